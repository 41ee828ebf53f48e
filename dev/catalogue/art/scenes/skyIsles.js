import { bothSides } from '../geometry.js';
import { mix } from '../palette.js';
import { castle } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { floatingRock, ledge } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { tree } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { airship } from '../shapes/vehicles.js';
import { cloudBank, wisps } from '../shapes/weather.js';

/** An airship nears a city on a floating rock. */
export function skyIsles(c) {
  sky(c, 680);
  sun(c, c.inTurn([60, -110, 120]), 280, c.inTurn([150, 80]));
  wisps(c, 60, 400);
  cloudBank(c, 620, mix(c.horizon, '#fff', 0.4), 0.35);
  [
    [-215, 450, 0.5],
    [240, 170, 0.36],
    [-430, 260, 0.8],
    [440, 430, 0.7],
  ].forEach(([x, y, scale]) =>
    c.place({ x, y, scale }, () => {
      tree(c, 0, -4, 110, c.depth(0.42));
      floatingRock(c, 0.45);
    }),
  );
  c.place({ x: 60, y: c.inTurn([400, 370]), scale: c.inTurn([1.75, 1.45, 1.6]) }, () => {
    c.clip('M-120 0H120V-300H-120Z', () =>
      castle(c, { scale: 0.68 }, c.depth(0.72), c.inTurn(['dome', 'cone', 'spire'])),
    );
    floatingRock(c, 0.8);
    bothSides((side) => tree(c, side * 86, 0, 42, c.depth(0.66)));
    c.rect(-52, 8, 15, 230, c.fade(8, 238, '#fff', [c.horizon, 0.7], [c.horizon, 0]));
  });
  cloudBank(c, 770, mix(c.horizon, c.sky, 0.35), 0.3);
  airship(c, { x: -165, y: c.inTurn([160, 230]), scale: 0.95, turn: -5 }, c.ink);
  ledge(c, -170, 730);
  person(c, { x: -160, y: 726, scale: 1.35, gear: ['sword', 'scarf'] });
  birds(c, 190, 590, c.depth(0.7));
}
