import { across, ring, times } from '../geometry.js';
import { LAMPLIGHT, skyline } from '../shapes/buildings.js';
import { shoal, whale } from '../shapes/creatures.js';
import { vine } from '../shapes/plants.js';
import { sparkle } from '../shapes/sky.js';
import { shafts } from '../shapes/weather.js';

/** A whale glides past lit towers on the sea floor. */
export function sunkenCity(c) {
  c.band(0, 800, c.fade(0, 800, c.horizon, c.sky, c.zenith));
  shafts(c, 0);
  skyline(c, { y: 620, rise: 330, depth: 0.4, lit: 0.12 });
  c.glow(0, 250, 300, c.accent, 0.6);
  times(5, (n) => {
    const [half, top] = [14 + n * 19, 200 + n * 66];
    c.rect(-half, top, half * 2, 600, c.depth(0.68 + n * 0.02), 1, 10);
    times(n + 1, (bay) => c.line(`M${(bay - n / 2) * 30} ${top + 18}v38`, LAMPLIGHT, 5, 0.9));
  });
  c.line('M0 200V110', c.depth(0.68), 5);
  sparkle(c, 0, 112, 30);
  whale(c, { x: -165, y: 240, scale: 0.85, turn: -12 }, c.depth(0.86));
  skyline(c, { y: 790, rise: 380, depth: 0.9, lit: 0.3, width: 66, valley: true });
  shoal(c, 170, 250, c.light, 16);
  across(60, (x) => vine(c, x, 810, -c.between(50, 170), c.ink));
  times(30, () =>
    c.line(
      ring(c.between(-c.edge, c.edge), c.between(0, 800), c.between(2, 8)),
      c.light,
      1.3,
      0.45,
    ),
  );
}
