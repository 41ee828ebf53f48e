import { times } from '../geometry.js';
import { birds } from '../shapes/creatures.js';
import { mesa, water } from '../shapes/land.js';
import { sky, sun } from '../shapes/sky.js';
import { galleon } from '../shapes/vehicles.js';
import { wisps } from '../shapes/weather.js';

/** A galleon under full sail on a rolling sea. */
export function voyage(c) {
  sky(c, 560);
  const sunX = c.inTurn([40, -90, 110]);
  sun(c, sunX, 370, c.inTurn([175, 100]));
  wisps(c, 70, 380);
  mesa(c, { x: -260, y: 560, scale: 0.7, depth: 0.35 });
  water(c, 560, sunX);
  const swell = (y, depth, size) => {
    const start = -700 - c.between(0, size);
    const crests = `M${start} ${y}${times(Math.ceil(1500 / size), () => `q${size * 0.6} ${size * c.between(0.25, 0.42)} ${size} 0`).join('')}`;
    c.path(
      `${crests}V800H${start}Z`,
      c.fade(y, y + 110, c.depth(depth - 0.14), c.depth(depth + 0.1)),
    );
    c.line(crests, c.horizon, 3, 0.6);
  };
  swell(610, 0.5, 90);
  galleon(
    c,
    { x: -10, y: 640, scale: c.inTurn([1.6, 1.25]), turn: -5 },
    c.inTurn([c.depth(0.82), c.depth(0.62)]),
  );
  [0.64, 0.78, 0.92].forEach((depth, n) => swell(645 + n * 46, depth, 130 + n * 55));
  birds(c, -170, 180, c.ink);
}
