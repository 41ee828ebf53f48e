import { across, times, towards } from '../geometry.js';
import { mix } from '../palette.js';
import { hazy } from '../shapes/land.js';
import { person } from '../shapes/people.js';
import { tree } from '../shapes/plants.js';
import { sky, sparkle, sun, sunburst } from '../shapes/sky.js';
import { cloud } from '../shapes/weather.js';

/** A leap between floating blocks, over round hills and coins. */
export function hills(c) {
  sky(c, 640);
  const sunX = c.inTurn([170, -150, 0]);
  sunburst(c, sunX, 170);
  sun(c, sunX, 170, 58);
  [
    [-200, 170, 1],
    [230, 350, 0.8],
    [-440, 300, 1.1],
    [460, 150, 1],
  ].forEach((spot) => cloud(c, ...spot));
  [0.22, 0.42].forEach((depth, layer) =>
    across(170, (slot) => {
      const [x, top] = [slot + layer * 80, c.between(400, 520) + layer * 110];
      c.rect(x - 88, top, 176, 600, hazy(c, top, top + 260, depth + 0.08), 1, 88);
      times(3, (n) => c.ellipse(x - 40 + n * 36, top + 62 + (n % 2) * 42, 9, 17, c.horizon, 0.3));
    }),
  );
  const soil = mix(c.accent, '#8a4a24', 0.7);
  const turf = mix(c.depth(0.5), '#6fdc4a', 0.5);
  const platform = (x, y, width, height) => {
    c.rect(x, y, width, height, soil, 1, 14);
    times(Math.floor(width / 30), (column) =>
      times(
        Math.floor(height / 30),
        (row) => (column + row) % 2 && c.rect(x + column * 30, y + row * 30, 30, 30, c.ink, 0.2, 4),
      ),
    );
    times(width / 30, (n) => c.circle(x + 15 + n * 30, y + 14, 17, mix(turf, c.ink, 0.25)));
    c.rect(x - 8, y - 10, width + 16, 26, turf, 1, 13);
  };
  platform(-610, 660, 540, 180);
  platform(c.inTurn([100, 130]), c.inTurn([560, 500, 610]), 150, 60);
  platform(210, 730, 420, 120);
  tree(c, -235, 652, 170, mix(turf, c.ink, 0.3));
  times(4, (n) => {
    const [x, y] = towards([70, 470], n * 24 - 2, 190);
    c.glow(x, y, 48, '#fff3b0', 0.8);
    c.ellipse(x, y, 17, 22, '#e89a12');
    c.ellipse(x - 2, y - 1, 13, 19, '#ffd83d');
    sparkle(c, x - 2, y - 1, 11, '#fffbe0');
  });
  c.line('M-150 630Q-140 540-100 490M-122 630Q-114 570-90 530', '#fff', 5, 0.6);
  person(c, {
    x: -46,
    y: 520,
    scale: 2,
    pose: 'leap',
    gear: c.inTurn([['cap', 'scarf'], ['scarf'], ['cap', 'cape']]),
  });
}
