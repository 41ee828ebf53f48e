import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { cube, LAMPLIGHT } from '../shapes/buildings.js';
import { tree } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { airship } from '../shapes/vehicles.js';
import { cloud, cloudBank } from '../shapes/weather.js';

/** A toy town of towers, parks and streets, seen from above. */
export function town(c) {
  sky(c, 760);
  sun(c, c.inTurn([-150, 140]), 170, 66);
  [
    [190, 150, 0.9],
    [-230, 330, 0.7],
    [440, 380, 1],
    [-450, 180, 1],
  ].forEach((spot) => cloud(c, ...spot));
  cloudBank(c, 760, c.horizon, 0.3);
  cube(c, { x: 0, y: 590, size: 300, height: 40, top: c.depth(0.72), side: c.depth(0.55) });
  const lawn = mix('#6cc95a', c.horizon, 0.25);
  const tallest = c.inTurn([300, 130, 200]);
  times(5, (column) =>
    times(5, (row) => {
      const [x, y] = [(column - row) * 58, 434 + (column + row) * 29];
      const isPark = c.chance(0.12 + (column + row) * 0.04);
      cube(c, { x, y, size: 48, height: 4, top: isPark ? lawn : c.depth(0.15) });
      if (isPark)
        return [-16, 16].forEach((dx) =>
          tree(c, x + dx, y - 4 + dx / 4, c.between(42, 60), mix(lawn, c.ink, 0.35)),
        );
      const height =
        34 +
        tallest * c.between(0.3, 1) * Math.max(0.06, 1 - Math.hypot(column - 1, row - 1) / 3.4);
      const wall = c.pick([c.horizon, '#fff6e8', c.accent, c.sky]);
      cube(c, { x, y: y - 4, size: 35, height, top: mix(wall, '#fff', 0.45), side: wall });
      times(Math.floor(height / 19), (floor) =>
        c.line(
          `M${x - 28} ${y - height + 11 + floor * 18}l21 10.5m14 0l21-10.5`,
          c.chance(0.4) ? LAMPLIGHT : c.depth(0.8),
          5,
          0.8,
        ),
      );
      cube(c, { x, y: y - height - 4, size: 13, height: 9, top: c.depth(0.2) });
    }),
  );
  airship(c, { x: c.inTurn([40, -100]), y: 80, scale: 0.55 }, c.ink);
}
