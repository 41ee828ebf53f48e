import { across, bothSides, times } from '../geometry.js';
import { skyline, skyscraper } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { hazy, hill } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { foliage, grass, vine } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { mist, shafts } from '../shapes/weather.js';

/** Two survivors walk into a city that the forest has taken back. */
export function overgrown(c) {
  sky(c, 560);
  sun(c, 10, 330, 60);
  skyline(c, { y: 560, rise: 330, depth: 0.2, valley: true });
  c.place({ x: 60, y: 40, turn: c.inTurn([-11, 7]) }, () =>
    skyscraper(c, { x: -20, top: 200, width: 84, depth: 0.34, lit: 0.1 }),
  );
  across(80, (x) => foliage(c, x, 590, 62, c.depth(0.34)));
  mist(c, 620, 90, 0.8);
  bothSides((side) => {
    const [x, top] = [side * (c.edge - 55) - 95, c.between(60, 200)];
    c.path(`M${x} 800V${top}h50l14 34 30-12 22 44 74-18V800Z`, hazy(c, top, 800, 0.72));
    times(11, (floor) =>
      times(4, (bay) =>
        c.rect(
          x + 16 + bay * 42,
          top + 80 + floor * 52,
          26,
          32,
          c.chance(0.2) ? c.horizon : c.ink,
          0.45,
        ),
      ),
    );
    times(6, (n) => vine(c, x + n * 36, top + 40, c.between(120, 420), c.depth(0.86)));
    times(3, (n) => foliage(c, x + n * 80, top + 24 + n * 12, 50, c.depth(0.8)));
  });
  shafts(c, 40, -120);
  hill(c, 680, 0.42, 6);
  bothSides((side) => foliage(c, side * (c.edge - 30), 700, 140, c.depth(0.92)));
  const ground = hill(c, 742, 1, 6);
  grass(c, ground, 38, c.ink);
  person(c, { x: -48, y: ground(-48), scale: 2.1, pose: 'walk', gear: ['pack'] });
  person(c, {
    x: 52,
    y: ground(52),
    scale: 1.62,
    pose: 'walk',
    gear: c.inTurn([['pack'], ['scarf'], ['staff']]),
  });
  birds(c, 0, 200, c.depth(0.7), 8);
}
