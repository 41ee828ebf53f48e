import { birds, rider } from '../shapes/creatures.js';
import { hill, mesa } from '../shapes/land.js';
import { cactus, grass } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { wisps } from '../shapes/weather.js';

/** A rider crosses the desert under a huge sun. */
export function western(c) {
  sky(c, 620);
  sun(c, 0, 440, 190);
  wisps(c, 110, 400, c.depth(0.3));
  mesa(c, { x: -235, y: 610, scale: 1.35, depth: 0.45 });
  mesa(c, { x: 250, y: 620, scale: 0.95, depth: 0.4 });
  hill(c, 625, 0.55, 6);
  const ground = hill(c, 680, 1, 12);
  grass(c, ground, 16, c.ink);
  rider(c, { x: -6, y: ground(0) + 3, scale: 2.3, gear: ['hat'] });
  cactus(c, { x: 236, y: ground(236), scale: 1.4 }, c.ink);
  birds(c, -130, 160, c.ink, 4);
}
