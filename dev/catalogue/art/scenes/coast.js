import { skyline } from '../shapes/buildings.js';
import { water } from '../shapes/land.js';
import { palm } from '../shapes/plants.js';
import { sky, stripedSun, sun } from '../shapes/sky.js';
import { coupe, helicopter } from '../shapes/vehicles.js';
import { wisps } from '../shapes/weather.js';

/** Palms, a parked car and a city across the bay. */
export function coast(c) {
  sky(c, 520);
  const sunX = c.inTurn([20, -60, 90]);
  c.inTurn([sun, stripedSun])(c, sunX, 380, 135);
  wisps(c, 90, 330);
  skyline(c, { y: 530, rise: 150, depth: 0.3, width: 34 });
  skyline(c, { y: 540, rise: 230, depth: 0.55, lit: 0.25, width: 42, valley: true });
  water(c, 545, sunX);
  helicopter(c, { x: 40, y: 130, scale: 0.55, turn: 8 }, c.depth(0.85));
  c.band(728, 800, c.ink);
  palm(c, { x: 40 - c.edge, y: 740, height: 540, lean: 70, color: c.ink });
  palm(c, { x: c.edge - 30, y: 740, height: 430, lean: -50, color: c.ink });
  coupe(c, { x: -10, y: 726, scale: 1.35 });
}
