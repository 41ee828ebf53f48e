import { times } from '../geometry.js';
import { hill, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { grass } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { helicopter } from '../shapes/vehicles.js';
import { mist, motes, smoke, wisps } from '../shapes/weather.js';

/** A patrol crosses a ridge under helicopters and smoke. */
export function battlefield(c) {
  sky(c, 600);
  sun(c, c.inTurn([0, 90, -80]), 440, c.inTurn([170, 110]));
  wisps(c, 90, 380);
  range(c, 570, 0.25, 36);
  [-230, 170].forEach((x) => smoke(c, x, 620, c.depth(0.7), c.between(380, 520)));
  const far = hill(c, 625, 0.5, 12);
  times(7, (n) =>
    person(c, {
      x: n * 110 - 340,
      y: far(n * 110 - 340) + 2,
      scale: 0.55,
      pose: 'aim',
      gear: ['helmet', 'rifle'],
      color: c.depth(0.55),
    }),
  );
  [
    [-90, 170, 1.35],
    [150, 270, 0.7],
    [-190, 330, 0.42],
  ].forEach(([x, y, scale]) =>
    helicopter(c, { x: x + c.between(-30, 30), y, scale, turn: 9 }, c.depth(0.5 + scale * 0.35)),
  );
  mist(c, 690, 70, 0.5);
  const ground = hill(c, 730, 1, 16);
  grass(c, ground, 32, c.ink);
  c.inTurn([
    [[-30, 2.7]],
    [
      [-170, 1.8],
      [-20, 2],
      [130, 1.8],
    ],
    [
      [-110, 2.4],
      [80, 1.7],
    ],
  ]).forEach(([x, scale]) =>
    person(c, { x, y: ground(x) + 4, scale, pose: 'aim', gear: ['helmet', 'pack', 'rifle'] }),
  );
  c.place({ x: 235, y: ground(235) }, () =>
    c.line('M-40 10L34-70M40 10L-30-70M0 10V-84', c.ink, 9),
  );
  motes(c, c.accent, 30, 300);
}
