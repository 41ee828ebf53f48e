import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { hazy, mountain } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { sky, sun } from '../shapes/sky.js';
import { mist, motes } from '../shapes/weather.js';

/** A robed traveller crosses the sand towards a beacon. */
export function dunes(c) {
  sky(c, 470);
  sun(c, 50, 210, c.inTurn([46, 110]));
  c.rect(45, 0, 10, 240, c.fade(0, 240, [c.light, 0.2], c.light));
  c.inTurn([
    () => mountain(c, { x: 50, top: 200, base: 500, spread: 260, depth: 0.32 }),
    () =>
      [
        [-150, 0.5],
        [50, 1],
      ].forEach(([x, scale]) =>
        c.place({ x, y: 490, scale }, () => {
          c.path('M-250 0L0-270 250 0Z', hazy(c, -270, 0, 0.3));
          c.path('M70 0L0-270 250 0Z', hazy(c, -270, 0, 0.55));
        }),
      ),
  ])();
  mist(c, 480, 70, 0.9);
  [
    [-190, 470, 0.25],
    [210, 510, 0.36],
    [-230, 580, 0.46],
    [-20, 660, 0.6],
  ].forEach(([x, y, depth], n) =>
    c.place({ x, y, flip: n % 2 === 1 }, () => {
      c.path(
        'M-900 190Q-260 130 0 0Q300 130 900 110V400H-900Z',
        c.fade(0, 220, c.depth(depth - 0.14), c.depth(depth + 0.05)),
      );
      c.path(
        'M0 0C90 70-130 110 60 340H900V110Q300 130 0 0Z',
        c.fade(0, 240, c.depth(depth + 0.18), c.depth(depth)),
      );
    }),
  );
  times(8, (n) => c.ellipse(-40 - n * 16 + (n % 2) * 12, 684 + n * 15, 6, 2.5, c.ink, 0.35));
  person(c, {
    x: -20,
    y: 664,
    scale: 1.9,
    pose: 'walk',
    gear: ['robe', 'scarf'],
    color: mix(c.accent, c.ink, 0.55),
  });
  motes(c, c.light, 26, 300);
}
