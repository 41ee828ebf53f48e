import { allBut, through, times, towards } from '../geometry.js';
import { tower } from '../shapes/buildings.js';
import { spikes } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { mushroom, vine } from '../shapes/plants.js';
import { mist, motes, shafts } from '../shapes/weather.js';

/** A small wanderer with a lantern, deep under vaults of rock. */
export function cavern(c) {
  c.band(0, 800, c.depth(0.2));
  c.glow(0, 430, 420, c.light);
  [-130, 0, 130].forEach((x) =>
    tower(c, {
      x: x * 0.8,
      y: 700,
      width: 46,
      height: 340 - Math.abs(x) * 0.6,
      roof: c.inTurn(['spire', 'dome']),
      color: c.depth(0.16),
    }),
  );
  mist(c, 600, 150, 0.9);
  [0.35, 0.55, 0.76].forEach((depth, layer) => {
    const mouth = times(44, (n) => {
      const [x, y] = towards([0, 0], (-n * 360) / 44, 190 + layer * 66 + c.between(-12, 12));
      return [(x * c.edge) / 320, 430 + y * 1.3 + (y < -90 && n % 2 ? c.between(20, 90) : 0)];
    });
    c.path(allBut(through(mouth)), c.depth(depth));
  });
  shafts(c, 40, -40);
  spikes(c, 0, -280, c.ink);
  times(5, () => vine(c, c.pick([-1, 1]) * c.between(130, c.edge), 0, c.between(200, 400), c.ink));
  c.path('M-600 720Q-200 720-90 654Q0 636 90 654Q200 720 600 720V800H-600Z', c.ink);
  spikes(c, 800, 260, c.ink);
  [
    [-205, 1.25],
    [-140, 0.6],
    [190, 0.95],
    [245, 0.55],
  ].forEach(([x, scale]) =>
    mushroom(c, { x, y: 725, scale, turn: x / 22 }, c.inTurn([c.horizon, c.accent])),
  );
  person(c, {
    x: -10,
    y: 644,
    scale: 1.6,
    gear: c.inTurn([
      ['robe', 'sword'],
      ['helmet', 'pack'],
      ['robe', 'scarf', 'staff'],
    ]),
  });
  motes(c, c.light, 40, 150);
}
