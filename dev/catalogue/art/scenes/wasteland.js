import { across } from '../geometry.js';
import { lattice } from '../shapes/buildings.js';
import { fox } from '../shapes/creatures.js';
import { hazy, hill } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { grass } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { motes, smoke, wisps } from '../shapes/weather.js';

/** A drifter and a dog follow dead pylons to a ruined city. */
export function wasteland(c) {
  sky(c, 540);
  sun(c, 70, 350, c.inTurn([130, 80]));
  wisps(c, 80, 360);
  smoke(c, -110, 520, c.depth(0.45));
  across(64, (x) =>
    c.place(
      { x, y: 560, turn: c.between(-7, 7), scale: c.between(0.4, 1.1), flip: c.chance(0.5) },
      () =>
        c.path(
          'M-26 20V-170L-8-176-2-150 12-158 26-120V20ZM-14-130v16h10v-16ZM6-96v16h10v-16ZM-14-66v16h10v-16Z',
          hazy(c, -170, 0, 0.36),
        ),
    ),
  );
  hill(c, 560, 0.36, 5);
  hill(c, 630, 0.56, 10);
  c.path('M62 556H74L230 800H-220Z', c.fade(556, 800, c.horizon, c.depth(0.5)));
  [
    [-60, 580, 0.9],
    [-130, 630, 1.9],
    [-235, 720, 4],
  ].forEach(([x, y, scale]) =>
    c.place({ x, y, scale, turn: c.between(-5, 6) }, () => {
      const color = c.depth(0.5 + scale * 0.12);
      lattice(c, 15, 3, color);
      c.line('M-24-82H24L0-92ZM-17-100H17L0-112ZM24-82q4 22 16 30', color, 1.4);
    }),
  );
  const ground = hill(c, 762, 1, 8);
  grass(c, ground, 20, c.ink);
  person(c, {
    x: 10,
    y: ground(10),
    scale: 2.3,
    pose: 'walk',
    gear: c.inTurn([
      ['coat', 'hat'],
      ['pack', 'helmet'],
      ['pack', 'staff'],
    ]),
  });
  fox(c, { x: 135, y: ground(135) + 2, scale: 1.5 }, c.ink);
  motes(c, c.horizon, 30, 300);
}
