import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { pagoda } from '../shapes/buildings.js';
import { hill, mountain } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { bareTree, grass, pineHill } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { mist, wisps } from '../shapes/weather.js';

/** A swordsman, a pagoda and leaves on the wind. */
export function shrine(c) {
  sky(c, 600);
  sun(c, 30, 270, 165);
  wisps(c, 200, 420);
  mountain(c, { x: -70, top: 340, base: 620, spread: 400, depth: 0.36 });
  pineHill(c, 630, 0.42, 36);
  pagoda(c, { x: 185, y: 630, scale: 1.35 }, c.depth(0.76));
  mist(c, 670, 70, 0.95);
  hill(c, 690, 0.3, 10);
  const ground = hill(c, 745, 1, 10);
  grass(c, ground, 52, c.ink);
  const leaf = (x, y) =>
    c.place({ x, y, turn: c.between(0, 360), scale: c.between(0.6, 1.2) }, () =>
      c.path('M-10 0Q0-9 10 0Q0 9-10 0', mix(c.accent, c.ink, c.between(0, 0.35))),
    );
  bareTree(c, { x: 30 - c.edge, y: 760, height: 470, color: c.ink, lean: -10 }).forEach(([x, y]) =>
    times(9, () => leaf(x + c.between(-30, 30), y + c.between(-22, 26))),
  );
  times(36, () => leaf(c.between(-c.edge, c.edge), c.between(250, 780)));
  person(c, { x: -20, y: ground(-20), scale: 2.2, gear: ['coat', 'hat', 'sword', 'scarf'] });
}
