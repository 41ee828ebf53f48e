import { HEIGHT, REACH } from '../canvas.js';
import { times } from '../geometry.js';
import { mix } from '../palette.js';
import { hazy } from './land.js';

export const LAMPLIGHT = '#ffd98a';

export const archway = (x, y, width, height) =>
  `M${x - width / 2} ${y}h${width}v${width * 0.8 - height}q0 ${-width * 0.55} ${-width / 2} ${-width * 0.8}q${-width / 2} ${width * 0.25} ${-width / 2} ${width * 0.8}Z`;

/** Each sits on a tower 20 wide whose top is at the origin. */
const ROOFS = {
  cone: 'M-13 1Q-4-12 0-34Q4-12 13 1Z',
  spire: 'M-11 1V-14L-8-3-5-8 0-58 5-8 8-3 11-14V1Z',
  dome: 'M-11.5 1V-2H-10Q-10-14-1.5-17V-21L0-27 1.5-21V-17Q10-14 10-2H11.5V1Z',
  battlement: 'M-10 5L-13 1V-8h5v4h5v-4h6v4h5v-4h5V1L10 5Z',
};

export function tower(c, { x, y, width, height, roof, color }) {
  c.rect(x - width / 2, y - height, width, height, color);
  c.place({ x, y: y - height, scale: width / 20 }, () => c.path(ROOFS[roof], color));
  c.path(archway(x, y - height + width * 0.8, width * 0.2, width * 0.5), LAMPLIGHT, 0.9);
}

/** Towers that step up to a keep, about 200 wide and 240 high at scale 1. */
export function castle(c, place, color, roof = 'cone') {
  c.place(place, () => {
    c.path('M-96 60V-44H-50V-84H50V-44H96V60Z', color);
    [-92, 92, -60, 62, -30, 32, 0].forEach((x) => {
      const height = 175 - Math.abs(x) * 1.1 + c.between(-18, 12);
      tower(c, { x, y: 0, width: x === 0 ? 34 : c.between(17, 25), height, roof, color });
    });
    c.path(archway(0, -4, 20, 40), LAMPLIGHT, 0.9);
  });
}

export function skyscraper(c, { x, top, width, depth, lit }) {
  const fill = hazy(c, top, top + 320, depth);
  c.rect(x, top, width, HEIGHT - top, fill);
  c.rect(x + width * 0.2, top - c.between(6, 22), width * 0.6, 24, fill);
  if (c.chance(0.35)) c.line(`M${x + width / 2} ${top}v${-c.between(36, 70)}`, c.depth(depth), 2.5);
  c.rect(x, top, width * 0.14, HEIGHT - top, c.horizon, 0.1);
  const panes = times(20, (floor) =>
    times(Math.floor((width - 8) / 11), (bay) =>
      c.chance(lit) ? `M${x + 7 + bay * 11} ${top + 12 + floor * 17}h5v8h-5Z` : '',
    ),
  );
  c.path(panes.flat().join(''), c.pick([LAMPLIGHT, c.accent, c.horizon]), 0.85);
}

/** A row of towers. With `valley`, they stand low in the middle to leave a view. */
export function skyline(c, { y, rise, depth, lit = 0, width = 52, valley = false }) {
  for (let x = -REACH; x < REACH;) {
    const wide = width * c.between(0.65, 1.3);
    const share = valley ? Math.min(1, 0.12 + (Math.abs(x + wide / 2) / 290) ** 1.5) : 1;
    if (Math.abs(x) < c.edge + 130)
      skyscraper(c, {
        x,
        top: y - rise * share * c.between(valley ? 0.7 : 0.25, 1),
        width: wide,
        depth,
        lit,
      });
    x += wide + c.between(-3, 5);
  }
}

export function house(c, place, wall, roof) {
  c.place(place, () => {
    c.rect(38, -92, 11, 30, roof);
    c.path('M-50 8V-44L-16-80 18-44V8Z', wall);
    c.path('M18 8V-44H74V8Z', mix(wall, c.ink, 0.35));
    c.path('M-16-84H52L82-42H20L-16-76-52-38-58-42Z', roof);
    c.path(`${archway(-16, 8, 20, 36)}M30-30h12v14H30ZM52-30h12v14H52Z`, LAMPLIGHT);
    c.circle(-16, -48, 6, LAMPLIGHT);
  });
}

/** Cross-braced legs, 100 high at scale 1, narrowing from `foot` to `head` either side. */
export function lattice(c, foot, head, color) {
  const half = (level) => foot + ((head - foot) * level) / 4;
  const braces = times(
    4,
    (n) =>
      `M${-half(n)} ${-25 * n}L${half(n + 1)} ${-25 * (n + 1)}H${-half(n + 1)}L${half(n)} ${-25 * n}`,
  );
  c.line(braces.join(''), color, 1.1);
  c.line(`M${-half(-1)} 25L${-head} -100M${half(-1)} 25L${head} -100`, color, 2.6);
}

export function watchtower(c, place, color) {
  c.place(place, () => {
    c.glow(0, -116, 70, LAMPLIGHT, 0.7);
    lattice(c, 26, 15, color);
    c.path('M-31-98v-4H-21V-126H-32L0-143 32-126H21V-102H31v4Z', color);
    c.line('M-30-101v-9H30v9M0-142v-9', color, 1.2);
    times(3, (n) => c.rect(-17.5 + n * 12.3, -123, 10.4, 11, LAMPLIGHT));
  });
}

export function pagoda(c, place, color) {
  c.place(place, () => {
    times(5, (n) =>
      c.place({ y: -n * 38, scale: 1 - n * 0.11 }, () => {
        c.path('M-34 22V-22Q-58-20-72-36Q-40-32-22-48H22Q40-32 72-36Q58-20 34-22V22Z', color);
        c.rect(-7, -19, 14, 12, LAMPLIGHT, 0.85);
      }),
    );
    c.line('M0-176v-46M-5-192h10M-4-202h8', color, 3);
  });
}

export function column(c, { x, top, width, color }) {
  c.rect(x - width / 2, top, width, HEIGHT - top, color);
  c.rect(x - width * 0.72, top - width * 0.2, width * 1.44, width * 0.22, color);
  c.rect(x - width * 0.62, top, width * 1.24, width * 0.24, color, 1, width * 0.12);
  times(4, (n) =>
    c.line(
      `M${x + (n - 1.5) * width * 0.22} ${top + width * 0.45}V${HEIGHT}`,
      c.horizon,
      width * 0.05,
      0.14,
    ),
  );
}

/** An isometric box standing on (x, y), `size` from its middle to a side corner. */
export function cube(c, { x, y, size, height = size * 1.1, top, side = top }) {
  const half = size / 2;
  c.path(
    `M${x - size} ${y - height}h${2 * size}v${height}l${-size} ${half}l${-size} ${-half}Z`,
    mix(side, c.ink, 0.18),
  );
  c.path(`M${x} ${y - height}h${size}v${height}l${-size} ${half}Z`, mix(side, c.ink, 0.48));
  c.path(`M${x - size} ${y - height}l${size} ${-half}l${size} ${half}l${-size} ${half}Z`, top);
}
