import { ring, times } from '../geometry.js';
import { mix, spectrum } from '../palette.js';
import { sky, sparkle, stars, sun, sunburst } from '../shapes/sky.js';
import { car } from '../shapes/vehicles.js';
import { cloud, cloudBank } from '../shapes/weather.js';

/** Cars race down a striped ribbon of road in the clouds. */
export function skyway(c) {
  sky(c, 640);
  stars(c, 360, 50);
  sunburst(c, 110, 250);
  sun(c, 110, 250, 70);
  cloudBank(c, 520, mix(c.horizon, '#fff', 0.5));
  c.line(ring(-150, 300, 92, 112), c.depth(0.35), 24);
  c.line(ring(-150, 300, 92, 112), c.light, 3, 0.8);
  cloud(c, -160, 440, 1.3);
  cloudBank(c, 690, mix(c.horizon, c.sky, 0.4));
  const kerb = (n) => [
    [108 + n, 300],
    [330 + n * 26, 400],
    [-330 + n * 62, 440],
    [-400 + n * 135, 810],
  ];
  times(6, (n) => {
    const [[start, ...down], [end, ...up]] = [kerb(n), kerb(n + 1).reverse()];
    const color = spectrum(c.accent, n, 7);
    c.path(
      `M${start}C${down.join(' ')}L${end}C${up.join(' ')}Z`,
      c.fade(280, 700, mix(color, c.light, 0.7), color),
    );
  });
  [0, 6].forEach((n) => c.line(`M${kerb(n)[0]}C${kerb(n).slice(1).join(' ')}`, '#fff', 6));
  car(c, { x: 95, y: 478, scale: 0.4, turn: 4 }, spectrum(c.accent, 3, 7));
  car(c, { x: -70, y: 570, scale: 0.65, turn: 6 }, spectrum(c.accent, 4, 7));
  car(c, { x: 60, y: 740, scale: 1.4, turn: 6 }, c.accent);
  times(8, () => sparkle(c, c.between(-c.edge, c.edge), c.between(60, 600), c.between(8, 18)));
}
