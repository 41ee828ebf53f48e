import { wyvern } from '../shapes/creatures.js';
import { ledge, mountain, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { pineHill } from '../shapes/plants.js';
import { moon, sky, sun } from '../shapes/sky.js';
import { mist, motes, wisps } from '../shapes/weather.js';

/** A dragon wheels over the peaks, and someone stands to meet it. */
export function dragon(c) {
  sky(c, 600);
  c.inTurn([moon, sun])(c, 50, 240, c.inTurn([140, 170, 110]));
  wisps(c, 80, 400);
  mountain(c, { x: -190, top: 340, base: 680, spread: 300, depth: 0.36 });
  mountain(c, { x: 190, top: 410, base: 700, spread: 300, depth: 0.44 });
  range(c, 650, 0.5, 40);
  mist(c, 690, 60);
  pineHill(c, 760, 0.75, 80);
  wyvern(
    c,
    { x: 10, y: 270, scale: c.inTurn([1.5, 1.6, 1.25]), turn: c.inTurn([-14, 8]), flip: true },
    c.depth(0.95),
  );
  ledge(c, -130, 690);
  person(c, {
    x: -125,
    y: 686,
    scale: 1.6,
    gear: c.inTurn([
      ['sword', 'shield', 'cape'],
      ['robe', 'staff', 'cape'],
    ]),
  });
  motes(c, c.light, 46);
}
