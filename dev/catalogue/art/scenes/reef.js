import { across, ring, times } from '../geometry.js';
import { mix, spectrum } from '../palette.js';
import { shoal, whale } from '../shapes/creatures.js';
import { hill, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { bareTree, vine } from '../shapes/plants.js';
import { shafts } from '../shapes/weather.js';

/** A diver meets a whale above the coral. */
export function reef(c) {
  c.band(0, 800, c.fade(0, 800, c.horizon, c.sky, c.depth(0.62), c.depth(0.9)));
  c.glow(40, 0, 380, c.light);
  shafts(c, 40);
  range(c, 660, 0.6, 60);
  whale(c, { x: 20, y: 300, scale: 1.85, turn: -14 }, c.fade(-40, 70, c.depth(0.68), c.depth(0.9)));
  shoal(c, -150, 140, c.depth(0.5));
  shoal(c, 150, 520, c.accent);
  person(c, { x: -190, y: 580, scale: 1.4, turn: 52, pose: 'leap', gear: ['helmet', 'pack'] });
  times(9, (n) =>
    c.line(ring(-80 + c.between(-10, 10), 480 - n * 16, c.between(2, 6)), c.light, 1.5, 0.7),
  );
  across(52, (x) => Math.abs(x) > 190 && vine(c, x, 800, -c.between(180, 400), c.depth(0.88)));
  across(62, (x) =>
    bareTree(c, {
      x,
      y: 790,
      height: c.between(90, 170),
      forks: 4,
      color: mix(spectrum(c.accent, c.pick([0, 1, 9]), 10), c.sky, 0.15),
    }),
  );
  hill(c, 782, 1, 10);
}
