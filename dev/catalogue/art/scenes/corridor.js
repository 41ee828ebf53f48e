import { allBut, bothSides, through, times, towards } from '../geometry.js';
import { mix } from '../palette.js';
import { person } from '../shapes/people.js';
import { motes } from '../shapes/weather.js';

/** A suited figure in the light of an airlock. */
export function corridor(c) {
  const centre = [0, 410];
  const sides = c.inTurn([8, 6, 24]);
  const frame = (radius) =>
    `${through(times(sides, (n) => towards(centre, (-(n + 0.5) * 360) / sides, radius)))}Z`;
  c.band(0, 800, c.horizon);
  c.glow(...centre, 200, c.light);
  times(6, (n) => {
    const radius = 135 * 1.32 ** n;
    c.path(allBut(frame(radius)), c.depth(0.28 + n * 0.145));
    c.line(frame(radius), c.horizon, 2 + n, 0.4 - n * 0.05);
    c.line(frame(radius * 1.14), c.ink, 4 + n * 3, 0.25);
    bothSides((side) => {
      c.glow(side * radius, 410, 40 + n * 16, c.accent, 0.7);
      c.line(
        `M${side * radius} ${400 - n * 6}v${20 + n * 12}`,
        mix(c.accent, '#fff', 0.4),
        3 + n * 1.5,
      );
    });
  });
  times(8, (n) =>
    c.line(
      through([135, 800].map((radius) => towards(centre, n * 45 + 22.5, radius))),
      c.ink,
      5,
      0.4,
    ),
  );
  c.path('M-56 535H56L250 800H-250Z', c.fade(535, 800, [c.light, 0.6], [c.horizon, 0.05]));
  times(5, () =>
    c.line(
      `M${c.between(-380, -60)} 0Q${c.between(-80, 80)} ${c.between(200, 420)} ${c.between(80, 380)} 0`,
      c.ink,
      c.between(3, 9),
    ),
  );
  const adrift = c.inTurn([false, false, true]);
  if (!adrift) c.path('M-36 640L-90 800H90L36 640Z', c.ink, 0.65);
  person(c, {
    scale: 2.7,
    gear: ['helmet', 'pack'],
    ...(adrift ? { x: -50, y: 570, turn: 24, pose: 'leap' } : { x: 0, y: 640 }),
  });
  motes(c, c.horizon, 30);
}
