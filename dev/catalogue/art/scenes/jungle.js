import { across, bothSides, times } from '../geometry.js';
import { archway, LAMPLIGHT } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { hill, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { foliage, frond, vine } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { mist, shafts } from '../shapes/weather.js';

/** An explorer finds a stepped temple behind the leaves. */
export function jungle(c) {
  sky(c, 520);
  sun(c, 20, 240, 90);
  range(c, 440, 0.18);
  across(90, (x) => foliage(c, x, 540, 84, c.depth(0.3)));
  times(7, (n) => {
    const [half, top] = [44 + n * 27, 280 + n * 48];
    c.rect(20 - half, top, half * 2, 50, c.depth(0.5));
    c.rect(14 - half, top, half * 2 + 12, 9, c.depth(0.34));
    c.rect(20 + half * 0.5, top + 9, half * 0.5, 41, c.ink, 0.18);
  });
  times(24, (n) => c.rect(-2 - n * 1.5, 332 + n * 12, 44 + n * 3, 8, c.depth(0.16)));
  c.glow(20, 312, 90, c.accent);
  c.path(archway(20, 330, 26, 38), LAMPLIGHT);
  mist(c, 640, 90, 0.85);
  shafts(c, 100, -160);
  across(100, (x) => foliage(c, x, 730 - Math.abs(x) * 0.36, 90, c.depth(0.68)));
  across(46, (x) =>
    vine(c, x, -10, 40 + Math.abs(x) * c.between(0.3, 1.2), c.depth(c.pick([0.8, 1]))),
  );
  const ground = hill(c, 760, 1, 8);
  bothSides((side) =>
    times(5, (n) =>
      frond(
        c,
        {
          x: side * (c.edge + 20),
          y: 800 - n * 44,
          scale: 2.2,
          turn: side * (18 + n * 11),
          flip: side > 0,
        },
        c.depth(n % 2 ? 0.86 : 1),
      ),
    ),
  );
  person(c, { x: -40, y: ground(-40), scale: 1.9, gear: c.inTurn([['pack'], ['hat', 'pack']]) });
  birds(c, -90, 210, c.accent, 5);
}
