import { ring, times } from '../geometry.js';
import { skyline } from '../shapes/buildings.js';
import { ledge } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { sky } from '../shapes/sky.js';
import { helicopter } from '../shapes/vehicles.js';
import { mist } from '../shapes/weather.js';

/** A vast tower draws a beam from the clouds above an occupied city. */
export function citadel(c) {
  sky(c, 620);
  const x = c.inTurn([50, 0, -30]);
  c.glow(x, 110, 380, c.horizon);
  times(6, (n) =>
    c.line(
      ring(x, 100, 80 + n * 62, 18 + n * 17),
      n % 2 ? c.horizon : c.light,
      16 - n * 2,
      0.4 - n * 0.05,
    ),
  );
  c.rect(x - 5, 0, 10, 220, c.light);
  c.place({ x }, () => {
    c.path(
      c.inTurn([
        'M-84 700L-58 330-44 310-38 150-14 110-10 210H12L18 140 42 190 48 380 64 400 88 700Z',
        'M-190 700Q-50 520-36 290L-120 250-30 214 0 130 30 214 120 250 36 290Q50 520 190 700Z',
      ]),
      c.fade(120, 680, c.depth(0.85), c.depth(0.35)),
    );
    c.line('M0 240V620M-24 340V600M26 400V640', c.accent, 2.5, 0.8);
    c.glow(0, 225, 80, c.accent);
  });
  [
    [-170, 280, 0.6],
    [205, 360, 0.4],
  ].forEach(([craftX, y, scale]) => helicopter(c, { x: craftX, y, scale, turn: 8 }, c.depth(0.8)));
  skyline(c, { y: 650, rise: 150, depth: 0.42, width: 40 });
  mist(c, 660, 90, 0.8);
  skyline(c, { y: 780, rise: 340, depth: 0.78, lit: 0.1, width: 66, valley: true });
  ledge(c, -100, 730);
  person(c, {
    x: -95,
    y: 726,
    scale: 1.9,
    ...c.inTurn([
      { gear: ['pack'] },
      { gear: ['sword', 'scarf'] },
      { pose: 'aim', gear: ['rifle', 'helmet'] },
    ]),
  });
}
