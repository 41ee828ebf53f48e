import { across, bothSides, ring, times, towards } from '../geometry.js';
import { mix } from '../palette.js';
import { person } from '../shapes/people.js';
import { sky, stars } from '../shapes/sky.js';

/** A shot at goal under floodlights. */
export function stadium(c) {
  sky(c, 460);
  stars(c, 260, 50);
  c.path('M-600 200Q0 450 600 200V580H-600Z', c.fade(260, 560, c.ink, c.depth(0.55)));
  times(10, (row) =>
    across(13, (x) =>
      c.circle(
        x,
        345 + row * 19 - (x / 600) ** 2 * (125 - row * 12) + c.between(-3, 3),
        3.4,
        c.pick([c.light, c.accent, c.horizon, c.sky]),
        c.between(0.25, 0.9),
      ),
    ),
  );
  const turf = mix('#2fae55', c.sky, 0.15);
  times(7, (n) => c.band(540 + n ** 1.5 * 15, 800, mix(turf, c.ink, (n % 2) * 0.14 + n * 0.06)));
  c.line(`M-600 548H600M-170 548L-260 610H340L250 548${ring(0, 760, 330, 70)}`, '#fff', 3.5, 0.7);
  c.line(
    times(13, (n) => `M${-20 + n * 15} 470v78`).join('') +
      times(5, (n) => `M-20 ${480 + n * 15}h180`).join(''),
    '#fff',
    1,
    0.5,
  );
  c.line('M-20 548V468H160V548', '#fff', 6);
  bothSides((side) => {
    const x = side * 205;
    c.path(
      `M${x - 40} 130L${-side * 120 - 220} 760h440L${x + 40} 130Z`,
      c.fade(130, 760, [c.light, 0.3], [c.light, 0]),
    );
    c.line(`M${x} 320V150`, c.ink, 8);
    c.rect(x - 48, 98, 96, 54, c.ink, 1, 6);
    c.glow(x, 125, 200, c.light);
    times(8, (n) => c.circle(x - 33 + (n % 4) * 22, 114 + Math.floor(n / 4) * 22, 8.5, '#fff'));
  });
  c.ellipse(-110, 738, 100, 12, c.ink, 0.45);
  person(c, { x: -90, y: 730, scale: 3, pose: 'kick' });
  c.glow(150, 400, 120, c.accent);
  c.path('M70 500L124 382 172 424Z', c.accent, 0.55);
  c.circle(150, 400, 34, '#fff');
  c.polygon(
    times(5, (n) => towards([150, 400], n * 72, 13)),
    c.ink,
  );
  times(5, (n) => c.circle(...towards([150, 400], n * 72, 27), 6.5, c.ink));
}
