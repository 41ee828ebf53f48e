import { REACH } from './canvas.js';

export const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));

/** Calls `make` at every `step` across the widest cover. */
export const across = (step, make) =>
  times(Math.ceil((2 * REACH) / step) + 1, (n) => make(n * step - REACH, n));

export const bothSides = (draw) => [-1, 1].forEach((side) => draw(side));

/** The point `distance` away, at `degrees` clockwise from straight up. */
export function towards([x, y], degrees, distance) {
  const angle = (degrees * Math.PI) / 180;
  return [x + Math.sin(angle) * distance, y - Math.cos(angle) * distance];
}

export const through = (points) => `M${points.join('L')}`;

export const ring = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** The whole cover bar `hole`, which must be drawn anticlockwise. */
export const allBut = (hole) => `M${-REACH} -10H${REACH}V810H${-REACH}Z${hole}`;
