import { HEIGHT } from '../canvas.js';
import { across, ring, times } from '../geometry.js';
import { mix } from '../palette.js';

/** Long thin clouds, lit from below. */
export function wisps(c, top, bottom, color = c.horizon) {
  times(7, (n) => {
    const place = {
      x: c.between(-c.edge, c.edge),
      y: top + ((bottom - top) * n) / 6,
      scale: c.between(0.7, 1.5),
      flip: c.chance(0.5),
    };
    c.place(place, () =>
      c.path(
        'M-150 0Q-100-3-80-9Q-55-20-30-14Q-5-30 28-17Q60-19 78-8Q120-3 165 0Q60 7 20 5Q-60 8-150 0',
        color,
        c.between(0.3, 0.6),
      ),
    );
  });
}

const PUFFS = [
  [-78, -8, 26],
  [-44, -24, 36],
  [2, -44, 48],
  [48, -20, 36],
  [84, -6, 24],
];

export function cloud(c, x, y, scale) {
  const white = mix(c.horizon, '#fff', 0.7);
  c.place({ x, y, scale, flip: c.chance(0.5) }, () =>
    c.clip('M-130 0H130V-120H-130Z', () =>
      c.path(
        PUFFS.map((puff) => ring(...puff)).join(''),
        c.fade(-70, 4, white, white, mix(white, c.sky, 0.5)),
      ),
    ),
  );
}

/** A sea of cloud that piles up towards the sides. */
export function cloudBank(c, y, color, pile = 0.25) {
  const puffs = across(44, (x) =>
    ring(x, y - Math.abs(x) * pile + c.between(-12, 22), c.between(30, 62)),
  );
  const body = `M-600 ${y - 600 * pile}V${HEIGHT}H600V${y - 600 * pile}L0 ${y}Z`;
  c.path(puffs.join('') + body, c.fade(y - 130, y + 170, color, mix(color, c.sky, 0.55)));
}

export function mist(c, y, height, strength = 0.6) {
  c.band(
    y - height,
    y + height,
    c.fade(y - height, y + height, [c.horizon, 0], [c.horizon, strength], [c.horizon, 0]),
  );
}

/** Beams that fan down from a light above the frame. */
export function shafts(c, x, lean = 0) {
  const beam = c.fade(0, 760, [c.light, 0.3], [c.light, 0]);
  times(6, (n) => {
    const foot = x + lean + (n - 3) * 120 + c.between(-25, 25);
    c.polygon(
      [
        [x, -160],
        [foot, 780],
        [foot + c.between(25, 90), 780],
      ],
      beam,
    );
  });
}

export function rain(c) {
  const drops = times(130, () => `M${c.between(-c.edge, c.edge)} ${c.between(-20, HEIGHT)}l-7 34`);
  c.line(drops.join(''), c.light, 1.1, 0.22);
}

/** Snow, embers, pollen or fireflies. */
export function motes(c, color, count = 40, top = 0) {
  times(count, (n) => {
    const [x, y] = [c.between(-c.edge, c.edge), c.between(top, HEIGHT)];
    if (n % 4 === 0) c.glow(x, y, 16, color, 0.7);
    c.circle(x, y, c.between(1, 3.2), color, c.between(0.45, 1));
  });
}

export function smoke(c, x, y, color, height = 380) {
  const puffs = times(26, (n) => {
    const risen = n / 25;
    return ring(
      x + risen ** 2 * height * 0.35 + c.between(-26, 26) * risen,
      y - risen * height,
      7 + risen * height * c.between(0.12, 0.2),
    );
  });
  c.path(puffs.join(''), c.fade(y - height * 1.2, y, [color, 0], [color, 0.6], [color, 0.9]));
}

export function fire(c, x, y, scale) {
  const tongue =
    'M0 0C-34 0-36-30-22-50C-20-38-14-36-12-38C-18-62-2-76 2-98C20-76 12-60 18-48C24-52 25-58 25-64C42-36 34 0 0 0';
  c.glow(x, y - 30 * scale, 230 * scale, '#ff9a3c', 0.85);
  ['#ff6a2b', '#ffb53d', '#fff3c4'].forEach((color, n) =>
    c.place({ x, y, scale: scale * (1 - n * 0.3), flip: n === 1 }, () => c.path(tongue, color)),
  );
}
