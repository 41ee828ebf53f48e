import { across } from '../geometry.js';
import { mix } from '../palette.js';
import { house, tower } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { person } from '../shapes/people.js';
import { moon, sky, sun } from '../shapes/sky.js';
import { mist, wisps } from '../shapes/weather.js';

/** A cloaked figure above the domes of an old city. */
export function rooftops(c) {
  sky(c, 560);
  c.inTurn([sun, moon])(c, -30, 290, c.inTurn([120, 190, 90]));
  wisps(c, 80, 360);
  const roof = c.inTurn(['dome', 'cone', 'spire']);
  [0.24, 0.44, 0.68].forEach((depth, layer) => {
    const [y, color] = [540 + layer * 105, c.depth(depth)];
    across(120, (x) =>
      tower(c, {
        x: x + c.between(-40, 40),
        y,
        width: c.between(24, 44),
        height: c.between(70, 160),
        roof: c.pick([roof, 'battlement']),
        color,
      }),
    );
    if (layer === 1)
      tower(c, { x: 140, y, width: roof === 'dome' ? 170 : 80, height: 190, roof, color });
    across(70 + layer * 22, (x) =>
      house(
        c,
        { x, y: y + c.between(-6, 22), scale: 0.6 + layer * 0.22, flip: c.chance(0.5) },
        color,
        mix(c.depth(depth + 0.12), c.accent, 0.3),
      ),
    );
    c.band(y, 800, color);
    mist(c, y + 30, 60, 0.45);
  });
  c.path('M-600 800V380H-290L-230 440V540H-60V556L-130 566-230 640V800Z', c.ink);
  person(c, {
    scale: 1.9,
    ...c.inTurn([
      { x: -105, y: 537, gear: ['cape', 'coat'] },
      { x: -20, y: 510, pose: 'leap', gear: ['scarf'] },
    ]),
  });
  birds(c, 120, 170, c.ink, 7);
}
