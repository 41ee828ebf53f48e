import { bothSides, times } from '../geometry.js';
import { mountain } from '../shapes/land.js';
import { palm, pine } from '../shapes/plants.js';
import { sky, stars, stripedSun, sun } from '../shapes/sky.js';
import { car } from '../shapes/vehicles.js';
import { wisps } from '../shapes/weather.js';

/** A sports car on an open road to the mountains. */
export function highway(c) {
  sky(c, 450);
  stars(c, 220, 40);
  c.inTurn([stripedSun, sun])(c, 0, 300, c.inTurn([165, 110, 140]));
  wisps(c, 70, 260);
  bothSides((side) =>
    mountain(c, { x: side * 270, top: c.between(250, 320), base: 480, spread: 270, depth: 0.42 }),
  );
  c.band(460, 800, c.fade(460, 800, c.depth(0.35), c.depth(0.8)));
  const bend = c.inTurn([90, -70, 0]);
  const lane = (x) => `Q${bend + x * 0.12} 520 ${x} 800`;
  c.path(`M0 460${lane(-430)}H430Q${bend + 52} 520 0 460Z`, c.fade(460, 800, c.depth(0.55), c.ink));
  [-430, 430].forEach((x) => c.line(`M0 460${lane(x)}`, c.accent, 5));
  [-140, 140].forEach((x) => c.line(`M0 460${lane(x)}`, c.light, 3, 0.55));
  bothSides((side) =>
    times(4, (n) => {
      const [x, y, height, color] = [
        side * (110 + n * n * 26 + n * 36) + bend * 0.3,
        485 + n * n * 16,
        60 + n * n * 36 + n * 20,
        c.depth(0.6 + n * 0.13),
      ];
      c.inTurn([
        () => palm(c, { x, y, height, lean: -side * n * 8, color }),
        () => pine(c, x, y, height, color),
      ])();
    }),
  );
  car(c, { x: bend * 0.6 + 40, y: 560, scale: 0.42 }, c.light);
  car(c, { x: -10, y: 735, scale: 1.65, turn: -2 }, c.accent);
}
