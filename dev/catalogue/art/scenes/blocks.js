import { across, times } from '../geometry.js';
import { mix, spectrum } from '../palette.js';
import { sky, sparkle, stars } from '../shapes/sky.js';

/** Bright tiles fall into a stack. */
export function blocks(c) {
  sky(c, 900);
  stars(c, 600, 60);
  const size = 60;
  c.line(across(size, (x) => `M${x} 0V800M-600 ${x + 620}H600`).join(''), c.light, 1, 0.1);
  const tile = (column, row, color) =>
    c.place({ x: column * size, y: 740 - row * size }, () => {
      c.rect(1, 1, 58, 58, color, 1, 5);
      c.path('M2 2H58L48 12H12V48L2 58Z', '#fff', 0.42);
      c.path('M58 58H2L12 48H48V12L58 2Z', c.ink, 0.32);
    });
  const hue = (n) => spectrum(c.accent, n, 6);
  c.rect(-60, 0, 180, 740, c.fade(0, 740, [c.light, 0], [c.light, 0.22], [c.light, 0]));
  times(20, (n) => {
    const column = n - 10;
    const height = [3, 2, 3][column + 1] ?? Math.round(c.between(3, 4.6) + Math.abs(column) * 0.45);
    times(height, (row) =>
      tile(
        column,
        row,
        mix(
          hue(Math.floor((n + (row % 2)) / 2) + Math.floor(row / 2) * 2),
          c.zenith,
          0.42 - row * 0.07,
        ),
      ),
    );
  });
  c.glow(30, 330, 260, c.light, 0.7);
  [
    [-1, 7],
    [0, 7],
    [1, 7],
    [0, 6],
  ].forEach(([column, row]) => tile(column, row, hue(0)));
  c.place({ x: -330, y: -330, turn: -14, scale: 0.7 }, () =>
    [
      [0, 0],
      [1, 0],
      [0, 1],
      [0, 2],
    ].forEach(([column, row]) => tile(column, row, hue(3))),
  );
  times(7, () => sparkle(c, c.between(-140, 200), c.between(120, 500), c.between(7, 18)));
}
