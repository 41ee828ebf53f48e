import { across, ring, times, towards } from '../geometry.js';
import { mix } from '../palette.js';
import { hill } from './land.js';

export function pine(c, x, y, height, color) {
  const tiers = height > 150 ? 11 : 6;
  const flank = (side) =>
    times(tiers, (n) => {
      const down = (n + 1) / tiers;
      const [reach, tierY] = [
        side * height * 0.21 * down * c.between(0.8, 1.15),
        y - height * (1 - down * 0.9),
      ];
      return [
        [x + reach, tierY],
        [x + reach * 0.38, tierY - height * 0.015],
      ];
    }).flat();
  const trunk = [
    [x + height * 0.02, y - height * 0.1],
    [x + height * 0.02, y + 8],
    [x - height * 0.02, y + 8],
    [x - height * 0.02, y - height * 0.1],
  ];
  c.polygon([[x, y - height], ...flank(1), ...trunk, ...flank(-1).reverse()], color);
}

export function pineHill(c, y, depth, height) {
  const ground = hill(c, y, depth);
  across(height * 0.24, (x) =>
    pine(c, x, ground(x) + height * 0.2, height * c.between(0.65, 1.2), c.depth(depth)),
  );
  return ground;
}

/** A crown of leaves, lit on its upper left. */
export function foliage(c, x, y, radius, color, lit = 0.16) {
  const clumps = (shift, spread) =>
    times(16, (n) => {
      const [dx, dy] = towards([0, 0], n * 137, radius * spread * Math.sqrt(n / 16));
      return ring(x + dx - shift, y + dy * 0.7 - shift, radius * spread * c.between(0.26, 0.42));
    }).join('');
  c.path(clumps(0, 0.9), color);
  if (lit) c.path(clumps(radius * 0.2, 0.55), mix(color, c.horizon, lit));
}

export function tree(c, x, y, height, color) {
  c.place({ x, y, scale: height / 100 }, () => {
    c.path('M-7 6Q-2-20-4-56H4Q2-20 7 6Z', mix(color, c.ink, 0.5));
    foliage(c, 0, -64, 40, color);
  });
}

/** A branching tree. Returns its twigs' tips, for hanging leaves or lights on. */
export function bareTree(c, { x, y, height, color, lean = 0, forks = 6 }) {
  function grow(from, angle, length, left) {
    const to = towards(from, angle, length);
    const bend = towards(from, angle + c.between(-20, 20), length / 2);
    c.line(`M${from}Q${bend} ${to}`, color, height * 0.075 * 0.62 ** (forks - left));
    if (left === 0) return [to];
    return [-1, 1].flatMap((side) =>
      grow(to, angle + side * c.between(15, 38), length * c.between(0.64, 0.82), left - 1),
    );
  }
  return grow([x, y], lean, height * 0.32, forks);
}

/** A feathered leaf that arcs over to the right, 100 long at scale 1. */
export function frond(c, place, color) {
  const leaflets = times(15, (n) => {
    const along = (n + 1) / 15;
    const [x, y, size] = [
      along * 100,
      -62 * along * (1 - along) + along ** 2 * 14,
      4 + 20 * Math.sin(along * 2.7),
    ];
    return `M${x - 7} ${y}l${size * 0.7} ${size}L${x + 2} ${y}l${size * 0.55} ${-size * 0.5}Z`;
  });
  c.place(place, () => {
    c.path(leaflets.join(''), color);
    c.line('M0 0Q50-31 100 14', color, 2);
  });
}

export function palm(c, { x, y, height, lean, color }) {
  const [crownX, crownY, girth] = [x + lean, y - height, height * 0.024];
  c.path(
    `M${x - girth} ${y}Q${x - girth} ${y - height * 0.6} ${crownX - girth / 2} ${crownY}h${girth}Q${x + girth} ${y - height * 0.6} ${x + girth} ${y}Z`,
    color,
  );
  times(10, (n) => {
    const flip = n % 2 === 1;
    const turn = (flip ? -1 : 1) * (n * 12 - 62 + c.between(-6, 6));
    frond(
      c,
      { x: crownX, y: crownY, scale: (0.35 + height / 620) * c.between(0.85, 1.1), turn, flip },
      color,
    );
  });
}

export function grass(c, ground, height, color) {
  const blades = across(6, (x) => {
    const tall = height * c.between(0.35, 1);
    return `M${x - 3} ${ground(x) + 5}q1 ${-tall * 0.6} ${tall * c.between(-0.1, 0.5)} ${-tall}Q${x + 3} ${ground(x) - tall * 0.4} ${x + 4} ${ground(x) + 5}Z`;
  });
  c.path(blades.join(''), color);
}

export function cactus(c, place, color) {
  c.place(place, () => {
    c.line('M0 6V-100', color, 15);
    c.line('M0-36Q-26-34-26-52V-72M0-50Q24-48 24-64V-84', color, 11);
  });
}

export function mushroom(c, place, color) {
  c.place(place, () => {
    c.glow(0, -60, 110, color, 0.5);
    c.path('M-8 4Q0-30-5-56H6Q12-26 8 4Z', mix(color, c.ink, 0.55));
    c.path(
      'M-44-52Q-36-90 0-90T44-52Q0-42-44-52',
      c.fade(-90, -46, mix(color, '#fff', 0.6), color),
    );
  });
}

/** A leafy strand: a hanging vine, or seaweed when `length` is negative. */
export function vine(c, x, y, length, color) {
  const phase = c.between(0, 6);
  const knots = times(Math.round(Math.abs(length) / 13), (n) => [
    x + Math.sin(n / 3 + phase) * 9,
    y + n * 13 * Math.sign(length),
  ]);
  c.line(`M${knots.join('L')}`, color, 3);
  knots.forEach(([leafX, leafY], n) =>
    c.place({ x: leafX, y: leafY, flip: n % 2 === 0, turn: length < 0 ? 180 : 0 }, () =>
      c.path('M0 0Q16-2 20 16Q3 16 0 0', color),
    ),
  );
}
