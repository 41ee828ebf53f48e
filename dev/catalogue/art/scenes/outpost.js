import { across, ring } from '../geometry.js';
import { watchtower } from '../shapes/buildings.js';
import { hill, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { grass, pineHill } from '../shapes/plants.js';
import { moon, sky, stars } from '../shapes/sky.js';
import { helicopter } from '../shapes/vehicles.js';
import { motes } from '../shapes/weather.js';

/** An intruder slips past a searchlight and a wire fence. */
export function outpost(c) {
  sky(c, 620);
  stars(c, 300, 60);
  moon(c, -120, 190, c.inTurn([84, 130]));
  range(c, 470, 0.3);
  pineHill(c, 570, 0.45, 60);
  c.path('M-420 660V560H-250V530H-120L-80 570H20V660Z', c.depth(0.66));
  c.place({ x: -180, y: 490, turn: -30 }, () =>
    c.path('M-56-14Q0 50 56-14H3V-50H-3V-14ZM-8 10H8L-10 60H-30Z', c.depth(0.66)),
  );
  hill(c, 655, 0.6, 4);
  c.path('M150 300L-330 740H90Z', c.fade(300, 740, [c.light, 0.75], [c.light, 0.12]));
  watchtower(c, { x: 160, y: 640, scale: 2.9 }, c.depth(0.92));
  c.line(across(24, (x) => `M${x} 630l110 110M${x} 630l-110 110`).join(''), c.ink, 1.3, 0.55);
  c.line(
    across(20, (x) => ring(x, 616, 14)).join('') +
      across(150, (x) => `M${x} 600V750h3V600`).join(''),
    c.ink,
    2,
    0.85,
  );
  helicopter(c, { x: c.inTurn([-110, 40]), y: c.inTurn([200, 100]), scale: 0.75, turn: 8 }, c.ink);
  const ground = hill(c, 750, 1, 6);
  grass(c, ground, 30, c.ink);
  person(c, {
    x: -100,
    y: ground(-100),
    scale: 2.4,
    pose: 'aim',
    gear: c.inTurn([['rifle', 'scarf'], ['rifle'], ['rifle', 'helmet']]),
    trim: c.ink,
  });
  motes(c, c.light, 40);
}
