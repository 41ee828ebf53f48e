import { ring } from '../geometry.js';
import { mix } from '../palette.js';
import { house, watchtower } from '../shapes/buildings.js';
import { birds } from '../shapes/creatures.js';
import { water } from '../shapes/land.js';
import { foliage, palm } from '../shapes/plants.js';
import { sky, sun } from '../shapes/sky.js';
import { cloud, cloudBank } from '../shapes/weather.js';

/** A cottage under palms on a small island. */
export function island(c) {
  sky(c, 480);
  const sunX = c.inTurn([-160, 150, -40]);
  sun(c, sunX, c.inTurn([170, 330]), c.inTurn([56, 100]));
  cloudBank(c, 470, mix(c.horizon, '#fff', 0.5), 0.3);
  cloud(c, 190, 140, 0.8);
  water(c, 480, sunX);
  c.ellipse(0, 622, 300, 68, c.horizon, 0.35);
  c.line(ring(0, 616, 262, 50), '#fff', 4, 0.75);
  c.ellipse(0, 608, 240, 44, mix('#ffe2a0', c.horizon, 0.3));
  const leaf = mix(c.depth(0.7), '#2c9c4a', 0.5);
  c.path(
    'M-190 598Q-130 520 0 522T190 598Q0 636-190 598Z',
    c.fade(520, 630, mix(leaf, c.horizon, 0.45), leaf),
  );
  [
    [-110, 290, -50],
    [135, 330, 40],
    [165, 200, 66],
  ].forEach(([x, height, lean]) =>
    palm(c, { x, y: 585, height, lean, color: mix(leaf, c.ink, 0.5) }),
  );
  c.inTurn([
    () => house(c, { x: -10, y: 560, scale: 1.35 }, mix(c.horizon, '#fff', 0.6), c.accent),
    () => watchtower(c, { x: 10, y: 530, scale: 1.7 }, c.ink),
  ])();
  [-140, 110].forEach((x) => foliage(c, x, 584, 34, leaf, 0.3));
  c.place({ x: -150, y: 735 }, () => {
    c.path('M-52 0H56Q40 24 20 24H-36Z', c.ink);
    c.path('M0-6V-120Q44-60 50-6ZM-6-6V-96L-46-6Z', '#fff');
  });
  birds(c, 0, 150, c.depth(0.8), 5);
}
