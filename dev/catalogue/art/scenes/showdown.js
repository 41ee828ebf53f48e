import { across, bothSides } from '../geometry.js';
import { pagoda, skyline } from '../shapes/buildings.js';
import { range, spikes } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { sky, sparkle, sun, sunburst } from '../shapes/sky.js';
import { motes } from '../shapes/weather.js';

/** Two fighters meet in front of the sun. */
export function showdown(c) {
  sky(c, 680);
  sunburst(c, 0, 430, 0.14);
  sun(c, 0, 430, 205);
  range(c, 630, 0.3, 40);
  c.inTurn([
    () =>
      bothSides((side) => pagoda(c, { x: side * (c.edge - 30), y: 670, scale: 1.3 }, c.depth(0.6))),
    () => skyline(c, { y: 700, rise: 340, depth: 0.6, lit: 0.2, valley: true }),
    () => spikes(c, 700, 380, c.depth(0.6)),
  ])();
  c.band(680, 800, c.fade(680, 800, c.depth(0.8), c.ink));
  c.line(across(70, (x) => `M${x} 681L${x * 2} 800`).join(''), c.horizon, 2, 0.2);
  person(c, {
    x: -78,
    y: 600,
    scale: 2.7,
    turn: -6,
    pose: 'kick',
    gear: ['scarf'],
    trim: c.depth(0.65),
  });
  person(c, { x: 135, y: 684, scale: 3.1, flip: true, pose: 'guard' });
  sparkle(c, 42, 385, 52, c.depth(0.4));
  motes(c, c.light, 36);
}
