import { ring, times } from '../geometry.js';
import { mix, spectrum } from '../palette.js';
import { sparkle } from '../shapes/sky.js';

/** A fanned hand of cards over a swirl, with stacks of chips. */
export function cards(c) {
  const suits = [
    'M0-44C20-16 42-6 42 14C42 34 16 38 5 22L12 46H-12L-5 22C-16 38-42 34-42 14C-42-6-20-16 0-44Z',
    'M0 44C-20 18-42 4-42-18C-42-44-8-48 0-22C8-48 42-44 42-18C42 4 20 18 0 44Z',
    'M0-48Q16-20 36 0Q16 20 0 48Q-16 20-36 0Q-16-20 0-48Z',
  ];
  c.band(0, 800, c.fade(0, 800, c.zenith, c.sky, c.zenith));
  times(12, (n) =>
    c.place({ y: 380, turn: n * 30 }, () =>
      c.path(
        'M0 0C120-120 60-380 380-620L520-500C200-380 220-120 0 0Z',
        n % 2 ? c.horizon : c.accent,
        0.16,
      ),
    ),
  );
  c.glow(0, 380, 400, c.horizon, 0.8);
  [-2, 2, -1, 1, 0].forEach((slot) =>
    c.place({ y: 720, turn: slot * 14 }, () => {
      const suit = (Math.abs(slot) + c.inTurn([0, 1, 2])) % 3;
      const color = suit === 0 ? c.ink : '#dc2f3c';
      const top = slot === 0 ? -530 : -490;
      c.rect(-112, top - 2, 224, 322, c.ink, 0.3, 20);
      c.rect(
        -105,
        top,
        210,
        305,
        c.fade(top, top + 305, '#fffdf5', mix('#fffdf5', c.horizon, 0.45)),
        1,
        16,
      );
      c.line(ring(0, top + 152, 80, 104), c.accent, 2.5);
      [
        [0, 152, 1.35, 0],
        [-78, 34, 0.34, 0],
        [78, 271, 0.34, 180],
      ].forEach(([x, y, scale, turn]) =>
        c.place({ x, y: top + y, scale, turn }, () => c.path(suits[suit], color)),
      );
    }),
  );
  [
    [-190, 6],
    [185, 8],
    [-70, 3],
    [65, 4],
  ].forEach(([x, count], stack) =>
    times(count, (n) => {
      const [chipX, y, color] = [
        x + c.between(-4, 4),
        735 + stack * 8 - n * 17,
        spectrum(c.accent, stack, 5),
      ];
      c.ellipse(chipX, y + 12, 58, 22, mix(color, c.ink, 0.5));
      c.ellipse(chipX, y, 58, 22, color);
      c.line(ring(chipX, y, 38, 13), '#fff', 3, 0.8);
    }),
  );
  times(9, () => sparkle(c, c.between(-c.edge, c.edge), c.between(30, 200), c.between(6, 20)));
}
