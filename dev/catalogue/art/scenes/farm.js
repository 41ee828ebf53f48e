import { across, times } from '../geometry.js';
import { mix } from '../palette.js';
import { house } from '../shapes/buildings.js';
import { hill, range } from '../shapes/land.js';
import { tree } from '../shapes/plants.js';
import { sky, sun, sunburst } from '../shapes/sky.js';
import { cloud } from '../shapes/weather.js';

/** A barn and a windmill above rows of crops. */
export function farm(c) {
  sky(c, 430);
  sunburst(c, -110, 300);
  sun(c, -110, 300, 72);
  [
    [170, 140, 1],
    [-230, 120, 0.6],
    [440, 220, 0.9],
  ].forEach((spot) => cloud(c, ...spot));
  range(c, 395, 0.2, 36);
  const leaf = mix(c.depth(0.6), '#3f9b3a', 0.55);
  const ridge = hill(c, 450, 0.4, 16);
  across(64, (x) => tree(c, x, ridge(x) + 8, c.between(44, 76), mix(leaf, c.horizon, 0.3)));
  c.band(505, 800, c.fade(505, 800, c.depth(0.4), c.depth(0.85)));
  c.place({ x: -170, y: 512 }, () => {
    c.path('M-34 0L-20-140 0-164 20-140 34 0Z', c.depth(0.78));
    times(4, (n) =>
      c.place({ y: -134, turn: n * 90 + 24 }, () => {
        c.line('M0 0V-112', c.ink, 4);
        c.rect(2, -112, 25, 86, mix(c.horizon, '#fff', 0.6));
        c.line('M2-112h25v86H2M2-84h25M2-56h25', c.ink, 1.6);
      }),
    );
  });
  tree(c, 245, 510, 190, leaf);
  house(c, { x: 70, y: 502, scale: 1.65 }, c.accent, c.depth(0.92));
  times(8, (row) => {
    const [y, scale] = [526 + row ** 1.7 * 10, 0.3 + row * 0.2];
    times(
      41,
      (n) =>
        Math.abs((n - 20) * 78 * scale) < c.edge + 60 &&
        c.place({ x: (n - 20) * 78 * scale, y, scale }, () => {
          c.ellipse(0, 2, 30, 7, c.ink, 0.3);
          c.path('M0 0Q-34-4-32-30Q-10-28 0 0Q34-4 32-30Q10-28 0 0', leaf);
          c.path('M0 0Q-20-26 0-48Q20-26 0 0', mix(leaf, c.horizon, 0.35));
          if (n % 2) c.circle(0, -6, 11, c.accent);
        }),
    );
  });
}
