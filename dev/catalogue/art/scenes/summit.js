import { mix } from '../palette.js';
import { ledge, mountain, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { sky, stars, sun } from '../shapes/sky.js';
import { cloudBank, motes, wisps } from '../shapes/weather.js';

/** A climber faces one great peak. */
export function summit(c) {
  sky(c, 640);
  stars(c, 340);
  sun(c, 20, 230, 120);
  wisps(c, 180, 420);
  range(c, 540, 0.25);
  mountain(c, { x: 20, top: 150, base: 720, spread: 400, depth: 0.56 });
  c.line('M20 152V112', c.ink, 3);
  c.path('M21 112q16-4 34 8q-18 2-34 12Z', c.accent);
  cloudBank(c, 680, mix(c.horizon, '#fff', 0.3), 0.3);
  cloudBank(c, 760, mix(c.horizon, c.sky, 0.4), 0.2);
  ledge(c, -140, 700);
  person(c, { x: -130, y: 696, scale: 1.55, pose: 'walk', gear: ['pack', 'scarf'] });
  motes(c, c.light, 60);
}
