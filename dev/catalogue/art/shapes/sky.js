import { HEIGHT } from '../canvas.js';
import { across, ring, times, towards } from '../geometry.js';
import { mix } from '../palette.js';

export function sky(c, horizonY) {
  c.band(0, HEIGHT, c.fade(0, horizonY, c.zenith, c.sky, c.horizon));
}

export function sun(c, x, y, radius) {
  c.glow(x, y, radius * 2 + 220, c.horizon, 0.9);
  [1.75, 1.35].forEach((halo) => c.circle(x, y, radius * halo, c.light, 0.1));
  c.circle(x, y, radius, c.light);
}

/** A setting sun cut by bars of haze. */
export function stripedSun(c, x, y, radius) {
  c.glow(x, y, radius * 2.6, c.horizon);
  const bar = (top, height) => `M${x - radius} ${top}h${2 * radius}v${height}h${-2 * radius}Z`;
  const bars = times(8, (n) => bar(y - radius * (0.22 - n * 0.16), radius * (0.14 - n * 0.012)));
  c.clip(bar(y - radius, radius * 0.76) + bars.join(''), () =>
    c.circle(x, y, radius, c.fade(y - radius, y + radius, c.light, c.light, c.horizon)),
  );
}

export function moon(c, x, y, radius) {
  sun(c, x, y, radius);
  times(9, (n) => {
    const [craterX, craterY] = towards([x, y], n * 137, radius * (0.25 + n * 0.06));
    c.circle(craterX, craterY, radius * c.between(0.06, 0.2), c.horizon, 0.22);
  });
}

export function sparkle(c, x, y, size, color = c.light) {
  c.place({ x, y, scale: size / 10 }, () =>
    c.path('M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10', color),
  );
}

export function stars(c, lowest, count = 110) {
  times(count, () => {
    const y = c.between(0, lowest);
    c.circle(c.between(-c.edge, c.edge), y, c.between(0.7, 2.1), c.light, 1 - (0.9 * y) / lowest);
  });
  times(4, () =>
    sparkle(c, c.between(-c.edge, c.edge), c.between(20, lowest * 0.6), c.between(6, 12)),
  );
}

export function sunburst(c, x, y, opacity = 0.1) {
  times(18, (n) =>
    c.polygon(
      [[x, y], towards([x, y], n * 20, 1100), towards([x, y], n * 20 + 9, 1100)],
      c.light,
      opacity,
    ),
  );
}

export function planet(c, { x, y, radius, color = c.horizon, ringed = false }) {
  const rings = (sweep) =>
    [
      [1.45, 0.12],
      [1.68, 0.05],
      [1.82, 0.02],
    ].forEach(([reach, width]) => {
      const span = radius * reach;
      c.line(
        `M${-span} 0A${span} ${span * 0.22} 0 0 ${sweep} ${span} 0`,
        c.light,
        radius * width * 0.6,
        0.7,
      );
    });
  c.glow(x, y, radius * 2.1, color, 0.8);
  c.place({ x, y, turn: c.between(-32, -14) }, () => {
    if (ringed) rings(1);
    c.circle(0, 0, radius, c.fade(-radius, radius, c.light, color, mix(color, c.sky, 0.7)));
    c.clip(ring(0, 0, radius), () => {
      times(11, () => {
        const belt = `M${-radius} ${c.between(-radius, radius)}q${radius} ${radius * 0.3} ${2 * radius} 0`;
        c.line(belt, c.pick([c.light, c.sky, c.accent]), radius * c.between(0.03, 0.16), 0.22);
      });
      times(8, (n) => {
        const shift = -radius * (0.14 + n * 0.07);
        c.line(ring(shift, shift, radius * 1.6), c.zenith, radius, 0.15);
      });
    });
    if (ringed) rings(0);
  });
}

export function aurora(c, y) {
  [c.horizon, mix(c.horizon, c.light, 0.5)].forEach((color, n) => {
    const phase = c.between(0, 6);
    const curtain = c.fade(-190, 0, [color, 0], [color, 0.14], [color, 0.55]);
    across(6, (x) => {
      const hem = y - n * 90 + Math.sin(x / 120 + phase) * 48 - x * 0.2;
      c.place({ x, y: hem }, () => c.rect(0, -190, 6, 190, curtain, c.between(0.65, 1)));
    });
  });
}
