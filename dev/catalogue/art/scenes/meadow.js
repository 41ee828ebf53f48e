import { ring, times, towards } from '../geometry.js';
import { spectrum } from '../palette.js';
import { house } from '../shapes/buildings.js';
import { birds, fox } from '../shapes/creatures.js';
import { hill, mountain } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { grass, tree } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { cloud } from '../shapes/weather.js';

/** A child and a small companion set out through flowers. */
export function meadow(c) {
  sky(c, 520);
  sun(c, c.inTurn([20, -120, 130]), 370, c.inTurn([110, 64]));
  if (c.inTurn([true, false]))
    times(5, (n) => c.line(ring(20, 520, 380 - n * 13), spectrum(c.accent, n, 6), 13, 0.35));
  [
    [-200, 210, 1.1],
    [210, 130, 0.8],
    [450, 260, 1],
  ].forEach((spot) => cloud(c, ...spot));
  mountain(c, { x: -190, top: 340, base: 540, spread: 260, depth: 0.28 });
  hill(c, 520, 0.28);
  const pasture = hill(c, 580, 0.44);
  house(c, { x: 140, y: pasture(140) + 8, scale: 0.5 }, c.horizon, c.accent);
  [-420, -250, 225, 280, 440].forEach((x) =>
    tree(c, x, pasture(x) + 8, c.between(90, 140), c.depth(0.58)),
  );
  hill(c, 660, 0.56);
  const ground = hill(c, 715, 0.9, 12);
  grass(c, ground, 38, c.depth(0.9));
  person(c, { x: -60, y: ground(-60), scale: 2, pose: 'walk', gear: ['cap', 'pack', 'scarf'] });
  fox(c, { x: 62, y: ground(62) - 4, scale: 1.7 }, c.ink);
  times(60, () => {
    const [x, y, color] = [
      c.between(-c.edge, c.edge),
      c.between(725, 800),
      c.pick([c.accent, c.light, c.horizon]),
    ];
    times(5, (petal) =>
      c.circle(...towards([x, y], petal * 72, (y - 690) / 20), (y - 690) / 28, color),
    );
  });
  birds(c, 40, 220, c.depth(0.7));
}
