import { mix } from '../palette.js';
import { castle } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { hill, ledge, mountain, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { pineHill } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { cloudBank, mist, wisps } from '../shapes/weather.js';

/** A hero on a ledge looks over a kingdom to its castle. */
export function quest(c) {
  sky(c, 500);
  sun(c, c.inTurn([-70, 110, -120]), c.inTurn([330, 250]), c.inTurn([62, 120, 80]));
  wisps(c, 70, 300);
  cloudBank(c, 470, mix(c.horizon, '#fff', 0.5), 0.42);
  mountain(c, { x: c.inTurn([190, -190]), top: 210, base: 560, spread: 300, depth: 0.3 });
  range(c, 520, 0.28, 40);
  castle(c, { x: 130, y: 560, scale: 0.78 }, c.depth(0.52));
  hill(c, 580, 0.45, 14);
  mist(c, 610, 50, 0.4);
  pineHill(c, 670, 0.6, 44);
  pineHill(c, 760, 0.78, 76);
  birds(c, 20, 190, c.depth(0.7));
  ledge(c, -110, 600);
  person(c, {
    x: -105,
    y: 596,
    scale: 2.05,
    gear: c.inTurn([
      ['cape', 'sword'],
      ['scarf', 'sword', 'shield'],
    ]),
  });
}
