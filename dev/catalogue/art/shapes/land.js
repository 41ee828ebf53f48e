import { HEIGHT, REACH } from '../canvas.js';
import { across, through, times } from '../geometry.js';
import { mix } from '../palette.js';

/** Land is darkest at its crest and sinks into haze, which is what parts one layer from the next. */
export const hazy = (c, top, bottom, depth) =>
  c.fade(top, bottom, c.depth(depth), c.depth(depth >= 1 ? 1 : depth - 0.16));

function fillBelow(c, heightAt, fill, roughness) {
  const crest = across(roughness ? 14 : 8, (x) => [
    x,
    heightAt(x) + c.between(-roughness, roughness),
  ]);
  c.polygon([...crest, [REACH, HEIGHT], [-REACH, HEIGHT]], fill);
  return heightAt;
}

/** Rolling ground. Returns its height at any x, for standing things on it. */
export function hill(c, y, depth, rise = 26) {
  const [phase, length] = [c.between(0, 6), c.between(130, 200)];
  const heightAt = (x) =>
    y + rise * (Math.sin(x / length + phase) + 0.3 * Math.sin(x / 71 + phase * 2));
  return fillBelow(c, heightAt, hazy(c, y - rise, y + 130, depth), 0);
}

export function range(c, y, depth, rise = 70) {
  const phase = c.between(0, 9);
  const zigzag = (turns) => Math.asin(Math.sin(turns)) / 1.57;
  const heightAt = (x) =>
    y +
    rise *
      (0.6 * zigzag(x / 52 + phase) + 0.3 * zigzag(x / 117 + phase * 3) + 0.16 * zigzag(x / 19));
  return fillBelow(c, heightAt, hazy(c, y - rise, y + 120, depth), 3);
}

const jagged = (c, [x1, y1], [x2, y2], sway) =>
  times(10, (n) => [
    x1 + (x2 - x1) * (n / 9) ** 1.2 + (n && c.between(-sway, sway)),
    y1 + ((y2 - y1) * n) / 9,
  ]);

/** One great peak, snow-capped and lit from the left. */
export function mountain(c, { x, top, base, spread, depth }) {
  const slope = (footX, sway) => jagged(c, [x, top], [footX, base], sway);
  const outline = through([...slope(x - spread, 11).reverse(), ...slope(x + spread, 11)]);
  const snowLine = across(22, (snowX, n) => [
    snowX,
    top + (base - top) * (0.33 + (n % 2) * c.between(0.03, 0.14)),
  ]);
  c.path(outline, hazy(c, top + 120, base, depth));
  c.clip(outline, () => {
    c.polygon([[-REACH, top], ...snowLine, [REACH, top]], mix(c.horizon, '#fff', 0.6));
    c.polygon(
      [...slope(x + spread * 0.1, 26), [REACH, base], [REACH, top]],
      c.fade(
        top,
        base,
        [c.depth(depth + 0.2), 0.6],
        [c.depth(depth + 0.25), 0.55],
        [c.depth(depth), 0],
      ),
    );
  });
}

/** A foreground ledge that juts from the left, flat around (x, y). */
export function ledge(c, x, y) {
  c.place({ x, y }, () => {
    c.path(
      'M-700 70L-260 44-170 20-90 10-50-1 40-2 84 4 96 16 70 40 74 62 40 96 46 130 8 190 20 400H-700Z',
      c.ink,
    );
    c.path('M84 4L96 16 70 40 74 62 40 96 46 130 8 190 14 110 36 58 22 26-60 14Z', c.depth(0.82));
    c.line('M-260 44L-170 20-90 10-50-1 40-2 84 4', c.depth(0.5), 2.5);
  });
}

export function mesa(c, { x, y, scale, depth }) {
  c.place({ x, y, scale, flip: c.chance(0.5) }, () => {
    c.path(
      'M-170 30L-84-52-74-160-60-172-10-174 0-160 6-168 30-166 38-84 48-82 52-150 64-152 72-56 170 30Z',
      hazy(c, -170, 20, depth),
    );
    c.path('M-10-174L0-160 6-168 30-166 38-84 72-56 170 30H40L4-56Z', c.depth(depth + 0.2), 0.35);
  });
}

/** A rock adrift in the sky, its flat top 200 wide at scale 1. */
export function floatingRock(c, depth) {
  c.path(
    'M-100 0L-88 30-70 38-58 78-40 70-22 124-8 112 6 168 26 98 42 104 56 54 78 44 100 0Z',
    c.fade(0, 190, c.depth(depth), c.depth(depth - 0.25)),
  );
  c.path('M6 168L26 98 42 104 56 54 78 44 100 0H18L0 60 12 84Z', c.depth(depth + 0.2), 0.5);
  c.path(
    'M-106 2Q0-16 106 2Q92 16 72 10Q52 24 28 12Q0 24-26 12Q-56 22-74 11Q-94 16-106 2',
    c.depth(depth - 0.18),
  );
}

/** Still water from `y` down, with the light's path across it. */
export function water(c, y, lightX) {
  c.band(
    y,
    HEIGHT,
    c.fade(
      y,
      HEIGHT,
      mix(c.horizon, c.sky, 0.4),
      mix(c.sky, c.zenith, 0.5),
      mix(c.zenith, c.ink, 0.5),
    ),
  );
  times(26, (n) =>
    c.ellipse(
      lightX + c.between(-1, 1) * (10 + n * 2),
      y + 4 + n ** 1.3 * 3.6,
      c.between(20, 70 + n),
      1.2 + n * 0.07,
      c.light,
      0.85 - n * 0.028,
    ),
  );
  times(36, () =>
    c.ellipse(
      c.between(-c.edge, c.edge),
      c.between(y + 8, HEIGHT),
      c.between(14, 50),
      1.2,
      c.horizon,
      0.3,
    ),
  );
}

/** Rock teeth along a floor, or hanging from a roof when `length` is negative. */
export function spikes(c, y, length, color) {
  const teeth = across(38, (x) => {
    const [tall, wide] = [
      length * c.between(0.3, 1) * (0.3 + Math.min(1.1, (x / c.edge) ** 2)),
      c.between(26, 46),
    ];
    return `M${x - wide} ${y}q${wide * 0.8} ${-tall * 0.35} ${wide} ${-tall}q${wide * 0.2} ${tall * 0.65} ${wide} ${tall}Z`;
  });
  c.path(teeth.join(''), color);
}
