import { ring, times } from '../geometry.js';
import { planet, stars } from '../shapes/sky.js';
import { starship } from '../shapes/vehicles.js';

/** Ships climb past a giant planet. */
export function orbit(c) {
  c.band(0, 800, c.fade(0, 800, c.ink, c.zenith, c.sky));
  times(6, () =>
    c.glow(
      c.between(-c.edge, c.edge),
      c.between(100, 700),
      c.between(200, 360),
      c.pick([c.sky, c.horizon]),
      0.4,
    ),
  );
  stars(c, 900, 220);
  planet(c, {
    ...c.inTurn([
      { x: 70, y: 280, radius: 175 },
      { x: -90, y: 220, radius: 120 },
      { x: 150, y: 300, radius: 270 },
    ]),
    ringed: c.inTurn([true, true, false]),
  });
  planet(c, { x: c.inTurn([-205, 200]), y: 95, radius: 30, color: c.accent });
  [30, 16, 6].forEach((width) => c.line(ring(-120, 1560, 900), c.horizon, width * 2, 0.25));
  c.circle(-120, 1560, 900, c.fade(660, 800, c.depth(0.45), c.ink));
  const turn = c.inTurn([38, 24, 52, 30]);
  [
    [-70, 560, 1.2],
    [150, 600, 0.5],
    [-225, 510, 0.4],
  ].forEach(([x, y, scale]) => starship(c, { x, y, scale, turn }));
}
