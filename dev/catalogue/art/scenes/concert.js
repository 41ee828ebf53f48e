import { across, bothSides, ring, times } from '../geometry.js';
import { person } from '../shapes/people.js';
import { motes } from '../shapes/weather.js';

/** A guitarist in the spotlights, above a sea of hands. */
export function concert(c) {
  c.band(0, 800, c.fade(0, 700, c.ink, c.sky, c.horizon));
  times(7, (n) => {
    const [x, color] = [(n - 3) * 95, n % 2 ? c.accent : c.light];
    c.path(`M${x} 60L${-x * 0.9 - 90} 680h180Z`, c.fade(60, 680, [color, 0.55], [color, 0.03]));
    c.glow(x, 62, 70, color);
    c.circle(x, 62, 13, '#fff');
  });
  c.line(`M-600 16H600M-600 46H600${across(30, (x) => `M${x} 16l15 30 15-30`).join('')}`, c.ink, 4);
  c.glow(0, 430, 300, c.light);
  bothSides((side) =>
    times(3, (n) => {
      c.rect(side * 240 - 55, 540 - n * 92, 110, 89, c.depth(0.88), 1, 6);
      [34, 12].forEach((radius) =>
        c.line(ring(side * 240, 585 - n * 92, radius), c.accent, 3, 0.6),
      );
    }),
  );
  c.band(628, 800, c.fade(628, 800, c.depth(0.7), c.depth(0.3)));
  person(c, { x: 0, y: 624, scale: 3.5, pose: 'strum', gear: ['guitar'] });
  across(46, (x) =>
    person(c, {
      x,
      y: c.between(860, 900),
      scale: 1.8,
      pose: c.pick(['leap', 'leap', 'stand']),
      flip: c.chance(0.5),
    }),
  );
  motes(c, c.accent, 50);
}
