import { hazy, hill, range, spikes } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { mushroom } from '../shapes/plants.js';
import { planet, sky, stars } from '../shapes/sky.js';
import { starship } from '../shapes/vehicles.js';
import { mist } from '../shapes/weather.js';

/** An explorer among stone needles, under another world's sky. */
export function alienWorld(c) {
  sky(c, 600);
  stars(c, 400);
  planet(c, {
    ...c.inTurn([
      { x: 60, y: 300, radius: 165 },
      { x: -70, y: 390, radius: 260 },
      { x: 120, y: 210, radius: 105 },
    ]),
    ringed: c.inTurn([true, false, true]),
  });
  planet(c, { x: -190, y: 110, radius: 28, color: c.accent });
  mist(c, 560, 130, 0.95);
  range(c, 570, 0.22, 34);
  [0.4, 0.66].forEach((depth, layer) => {
    spikes(c, 640 + layer * 70, 250 + layer * 70, hazy(c, 380, 720, depth));
    hill(c, 625 + layer * 66, depth - 0.06, 8);
  });
  starship(c, { x: 170, y: 470, scale: 0.26, turn: 62 });
  const ground = hill(c, 745, 1, 12);
  [-235, -180, 170, 240].forEach((x) =>
    mushroom(c, { x, y: ground(x) + 14, scale: c.between(0.4, 1), turn: x / 20 }, c.accent),
  );
  const explorer = { x: -40, y: ground(-40), scale: 2.2 };
  person(c, {
    ...explorer,
    ...c.inTurn([
      { pose: 'aim', gear: ['helmet', 'pack', 'rifle'] },
      { pose: 'walk', gear: ['helmet', 'pack'] },
    ]),
  });
  c.place(explorer, () => c.ellipse(8, -89, 5.5, 3.6, c.accent));
}
