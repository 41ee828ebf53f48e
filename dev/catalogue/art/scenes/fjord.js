import { bothSides, times } from '../geometry.js';
import { hazy, mountain, water } from '../shapes/land.js';
import { pine } from '../shapes/plants.js';
import { aurora, sky, stars } from '../shapes/sky.js';
import { longboat } from '../shapes/vehicles.js';

/** A longboat between cliffs, under the northern lights. */
export function fjord(c) {
  sky(c, 600);
  stars(c, 420);
  aurora(c, 310);
  mountain(c, { x: 30, top: 330, base: 580, spread: 260, depth: 0.36 });
  water(c, 570, 10);
  [0.58, 0.86].forEach((depth, layer) =>
    bothSides((side) =>
      c.place(
        {
          x: side * (c.edge - 210 + layer * 95),
          y: 585 + layer * 60,
          flip: side < 0,
          scale: c.between(0.85, 1.1) + layer * 0.25,
        },
        () => {
          c.path(
            'M0 0L34-40 48-120 76-150 88-232 130-270 170-262 330-330V20Z',
            hazy(c, -260, 40, depth),
          );
          c.path(
            'M0 0L34-40 48-120 76-150 88-232 130-270 108-200 104-130 72-90 60-20Z',
            c.horizon,
            0.14,
          );
          times(7, (n) => pine(c, 20 + n * 26, 8, c.between(50, 90), c.depth(depth + 0.1)));
        },
      ),
    ),
  );
  longboat(c, { x: -5, y: 710, scale: 1.3 });
}
