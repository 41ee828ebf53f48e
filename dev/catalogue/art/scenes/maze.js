import { times, towards } from '../geometry.js';
import { mix } from '../palette.js';
import { LAMPLIGHT } from '../shapes/buildings.js';
import { sparkle } from '../shapes/sky.js';

/** A spark of light in a glowing labyrinth. */
export function maze(c) {
  c.band(0, 800, c.fade(0, 800, c.ink, c.depth(0.8), c.ink));
  const centre = [0, 400];
  c.glow(...centre, 460, c.sky);
  times(9, (lap) => {
    const radius = 70 + lap * 56;
    const walls = 3 + lap;
    const offset = c.between(0, 360);
    const color = mix(c.accent, c.horizon, Math.min(1, lap / 5));
    times(walls, (n) => {
      const [from, to] = [
        offset + (n * 360) / walls,
        offset + ((n + 1) * 360) / walls - 3000 / radius,
      ];
      const spur = c.chance(0.6) ? `L${towards(centre, to, radius + 56)}` : '';
      const wall = `M${towards(centre, from, radius)}A${radius} ${radius} 0 0 1 ${towards(centre, to, radius)}${spur}`;
      [
        [26, 0.16],
        [11, 1],
      ].forEach(([width, opacity]) => c.line(wall, color, width, opacity));
      c.line(wall, '#fff', 3, 0.7);
    });
    times(walls * 5, (n) =>
      c.circle(
        ...towards(centre, (n * 72) / walls, radius + 28),
        n % 17 === 3 ? 10 : 3.5,
        LAMPLIGHT,
      ),
    );
  });
  c.glow(...centre, 130, LAMPLIGHT);
  sparkle(c, ...centre, 46, '#fff');
}
