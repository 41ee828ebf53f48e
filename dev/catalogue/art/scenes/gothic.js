import { across } from '../geometry.js';
import { archway, castle, tower } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { hill } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { bareTree, grass } from '../shapes/plants.js';
import { moon, sky } from '../shapes/sky.js';
import { fire, mist, wisps } from '../shapes/weather.js';

/** Spires against the moon, and a lone fighter among the graves. */
export function gothic(c) {
  sky(c, 620);
  const x = c.inTurn([0, 70, -60]);
  moon(c, x * -0.6, 240, c.inTurn([175, 120]));
  wisps(c, 100, 380, c.sky);
  across(52, (spireX) =>
    tower(c, {
      x: spireX,
      y: 700,
      width: 30,
      height: c.between(170, 290),
      roof: 'spire',
      color: c.depth(0.3),
    }),
  );
  c.path(
    `M${x - 420} 760L${x - 200} 620 ${x - 160} 570h320L${x + 210} 630 ${x + 420} 760Z`,
    c.depth(0.68),
  );
  castle(
    c,
    { x, y: 600, scale: c.inTurn([1.75, 1.45]) },
    c.depth(0.68),
    c.inTurn(['spire', 'spire', 'battlement', 'cone']),
  );
  mist(c, 670, 130, 0.95);
  hill(c, 700, 0.45, 8);
  const ground = hill(c, 748, 1, 8);
  across(
    74,
    (graveX) =>
      Math.abs(graveX) > 110 &&
      c.place({ x: graveX, y: ground(graveX) + 6, turn: c.between(-12, 12) }, () =>
        c.path(
          c.pick([archway(0, 0, 32, 56), 'M-5 0V-50H-20V-60H-5V-78H5V-60H20V-50H5V0Z']),
          c.ink,
        ),
      ),
  );
  bareTree(c, { x: -c.edge + 10, y: 760, height: 360, color: c.ink, lean: 0 });
  grass(c, ground, 22, c.ink);
  if (c.inTurn([false, true, true])) fire(c, 84, ground(84), 0.7);
  person(c, {
    x: -24,
    y: ground(-24),
    scale: 2.1,
    gear: c.inTurn([
      ['coat', 'hat', 'sword'],
      ['cape', 'sword', 'shield'],
      ['helmet', 'sword', 'shield'],
    ]),
    trim: c.depth(0.85),
  });
  birds(c, 150, 150, c.ink, 8);
}
