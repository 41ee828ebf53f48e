import { bothSides, times } from '../geometry.js';
import { hill, range } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { pine, pineHill } from '../shapes/plants.js';
import { moon, planet, sky, stars } from '../shapes/sky.js';
import { fire, motes, smoke } from '../shapes/weather.js';

/** A rest by the fire under a crowded night sky. */
export function campfire(c) {
  sky(c, 700);
  times(7, (n) => c.glow(n * 90 - 270, 420 - n * 60, 170, c.horizon, 0.35));
  stars(c, 640, 260);
  c.inTurn([
    () => planet(c, { x: 70, y: 210, radius: 88, color: c.accent, ringed: true }),
    () => moon(c, -40, 220, 90),
  ])();
  c.line('M-190 90l110 50', c.light, 2, 0.7);
  range(c, 540, 0.36, 50);
  pineHill(c, 630, 0.62, 90);
  hill(c, 700, 1, 4);
  bothSides((side) =>
    times(2, (n) => pine(c, side * (c.edge - 10 - n * 66), 730, 540 - n * 210, c.ink)),
  );
  smoke(c, 50, 640, c.horizon, 260);
  c.ellipse(40, 722, 180, 30, '#ff9a3c', 0.22);
  fire(c, 50, 712, 1.3);
  c.line('M10 722L92 708M12 708L90 724', c.ink, 11);
  c.rect(-150, 690, 90, 34, c.ink, 1, 16);
  person(c, {
    x: -96,
    y: 720,
    scale: 2.4,
    pose: 'sit',
    gear: c.inTurn([['helmet', 'pack'], ['scarf'], ['helmet']]),
  });
  motes(c, c.accent, 16, 480);
}
