import { across } from '../geometry.js';
import { castle } from '../shapes/buildings.js';
import { rider } from '../shapes/creatures.js';
import { hill, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { sky, sun, sunburst } from '../shapes/sky.js';
import { wisps } from '../shapes/weather.js';

/** Banners and spears gather below a walled city. */
export function empire(c) {
  sky(c, 520);
  sunburst(c, 30, 320);
  sun(c, 30, 320, c.inTurn([160, 110]));
  wisps(c, 80, 300);
  range(c, 480, 0.22, 54);
  castle(
    c,
    { x: 30, y: 490, scale: 1.35 },
    c.depth(0.56),
    c.inTurn(['dome', 'cone', 'battlement']),
  );
  c.path(
    'M-600 640Q-240 600-130 505H190Q300 600 600 630V800H-600Z',
    c.fade(500, 680, c.depth(0.56), c.depth(0.25)),
  );
  c.path('M20 490C-40 560 190 570-40 700H110C260 570 10 560 42 490Z', c.horizon, 0.55);
  [0.62, 0.8].forEach((depth, layer) => {
    const ground = hill(c, 670 + layer * 62, depth, 10);
    across(
      24 + layer * 12,
      (x) =>
        Math.abs(x) < c.edge + 20 &&
        person(c, {
          x,
          y: ground(x) + 4,
          scale: 0.48 + layer * 0.3,
          gear: ['staff', 'shield'],
          color: c.depth(depth),
        }),
    );
  });
  const ground = hill(c, 780, 1, 8);
  [c.edge - 110, 45 - c.edge].forEach((x) => {
    c.line(`M${x} 800V470`, c.ink, 6);
    c.path(`M${x + 3} 476q30-14 56 2t50 0l-24 34 26 30q-28 16-54 0t-54 2Z`, c.accent);
  });
  rider(c, { x: -70, y: ground(-70), scale: 1.65, gear: ['cape', 'helmet'] });
}
