import { watchtower } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { mountain, range } from '../shapes/land.js';
import { pine, pineHill } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { wisps } from '../shapes/weather.js';

/** A fire tower above ridge upon ridge of forest. */
export function lookout(c) {
  sky(c, 440);
  sun(c, -90, 270, 78);
  wisps(c, 70, 280);
  mountain(c, { x: -40, top: 290, base: 520, spread: 340, depth: 0.22 });
  range(c, 460, 0.28, 40);
  [0.4, 0.55, 0.72].forEach((depth, layer) =>
    pineHill(c, 530 + layer * 76, depth, 36 + layer * 24),
  );
  watchtower(c, { x: 115, y: 660, scale: 2.9 }, c.ink);
  pineHill(c, 780, 1, 120);
  pine(c, 30 - c.edge, 820, 470, c.ink);
  birds(c, -110, 170, c.depth(0.75));
}
