import { times } from '../geometry.js';
import { ledge, spikes } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { mist, motes, smoke } from '../shapes/weather.js';

/** A lone fighter before an erupting mountain. */
export function volcano(c) {
  c.band(0, 800, c.fade(0, 620, c.ink, c.zenith, c.sky, c.horizon));
  c.glow(20, 290, 420, c.horizon);
  [-10, 40].forEach((x) =>
    c.place({ x: 20, flip: x < 0 }, () => smoke(c, 0, 300, c.depth(0.9), 340)),
  );
  times(22, () =>
    c.line(
      `M20 310q${c.between(-60, 60)} -${c.between(120, 260)} ${c.between(-190, 190)} -${c.between(20, 170)}`,
      c.pick([c.accent, c.light]),
      c.between(1, 4),
      0.8,
    ),
  );
  c.path(
    'M-520 700Q-130 540-36 300L-8 312 22 302 48 312 74 298Q170 540 560 700Z',
    c.fade(300, 700, c.depth(0.88), c.depth(0.5)),
  );
  [
    'M-8 314L-26 400-70 450-84 540-170 640',
    'M24 306L34 410 10 470 50 560 30 660',
    'M52 314L92 420 150 490 170 580 260 650',
  ].forEach((flow) =>
    [
      [20, 0.25],
      [6, 1],
    ].forEach(([width, opacity]) => c.line(flow, c.accent, width, opacity)),
  );
  c.glow(20, 300, 130, c.light);
  c.band(650, 800, c.fade(650, 800, c.light, c.horizon, c.sky));
  mist(c, 650, 70, 0.8);
  spikes(c, 810, 380, c.depth(0.92));
  ledge(c, -50, 720);
  person(c, {
    x: -50,
    y: 716,
    scale: 2.3,
    ...c.inTurn([
      { pose: 'aim', gear: ['helmet', 'rifle', 'pack'] },
      { pose: 'aim', gear: ['helmet', 'rifle'] },
      { gear: ['cape', 'staff'] },
    ]),
  });
  motes(c, c.accent, 70);
}
