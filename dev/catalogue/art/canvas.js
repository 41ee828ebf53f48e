import { randomLcg } from 'd3-random';
import { createPalette } from './palette.js';

/** Scenes are 800 high, with x = 0 in the middle, and fill the widest cover's width. */
export const HEIGHT = 800;
export const REACH = 600;

const short = (value) => String(value).replace(/(\.\d{3})\d+/g, '$1');

function tag(name, attributes, content = '') {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${short(value)}"`);
  return `<${name} ${pairs.join(' ')}>${content}</${name}>`;
}

function createDice(seed, take) {
  const random = randomLcg(seed * 7919);
  const between = (low, high) => low + random() * (high - low);
  return {
    between,
    chance: (odds) => random() < odds,
    pick: (options) => options[Math.floor(between(0, options.length))],
    /** Games that share a scene take its options in turn, so neighbours never look alike. */
    inTurn: (options) => options[take % options.length],
  };
}

/**
 * What a scene draws with: the palette's colours, seeded dice, and SVG shapes in painting order.
 * @param {{width: number, height: number, seed: number, mood: string, take: number}} cover
 */
export function createCanvas({ width, height, seed, mood, take }) {
  const dice = createDice(seed, take);
  const edge = (HEIGHT * width) / height / 2;
  const definitions = [];
  let layer = [];

  const add = (name, attributes) => layer.push(tag(name, attributes));

  function define(name, attributes, content) {
    const id = `d${definitions.length}`;
    definitions.push(tag(name, { id, ...attributes }, content));
    return `url(#${id})`;
  }

  function group(attributes, draw) {
    const outer = layer;
    layer = [];
    draw();
    outer.push(tag('g', attributes, layer.join('')));
    layer = outer;
  }

  /** Evenly spaced stops, each a colour or a [colour, opacity] pair. */
  const stopsOf = (stops) =>
    stops
      .map((stop, n) => {
        const [color, opacity = 1] = [stop].flat();
        return tag('stop', {
          offset: n / (stops.length - 1),
          'stop-color': color,
          'stop-opacity': opacity,
        });
      })
      .join('');

  return {
    ...dice,
    ...createPalette(mood, dice.between(-9, 9)),
    /** The x of this cover's right side, for whatever frames the scene. */
    edge,
    path: (d, fill, opacity = 1) => add('path', { d, fill, 'fill-opacity': opacity }),
    polygon: (points, fill, opacity = 1) =>
      add('polygon', { points: points.join(' '), fill, 'fill-opacity': opacity }),
    rect: (x, y, width, height, fill, opacity = 1, rx = 0) =>
      add('rect', { x, y, width, height, rx, fill, 'fill-opacity': opacity }),
    band: (top, bottom, fill) =>
      add('rect', { x: -REACH, y: top, width: 2 * REACH, height: bottom - top, fill }),
    circle: (cx, cy, r, fill, opacity = 1) =>
      add('circle', { cx, cy, r, fill, 'fill-opacity': opacity }),
    ellipse: (cx, cy, rx, ry, fill, opacity = 1) =>
      add('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity }),
    line: (d, stroke, width, opacity = 1) =>
      add('path', { d, stroke, fill: 'none', 'stroke-width': width, 'stroke-opacity': opacity }),
    glow(cx, cy, r, color, strength = 1) {
      const falloff = [1, 0.5, 0.22, 0.07, 0].map((share) => [color, share * strength]);
      add('circle', { cx, cy, r, fill: define('radialGradient', {}, stopsOf(falloff)) });
    },
    /** A fill that runs through `stops` from height `y1` to `y2`. */
    fade: (y1, y2, ...stops) =>
      define(
        'linearGradient',
        { x1: 0, x2: 0, y1, y2, gradientUnits: 'userSpaceOnUse' },
        stopsOf(stops),
      ),
    place({ x = 0, y = 0, scale = 1, turn = 0, flip = false }, draw) {
      const transform = `translate(${x} ${y}) rotate(${turn}) scale(${flip ? -scale : scale} ${scale})`;
      group({ transform }, draw);
    },
    clip: (d, draw) => group({ 'clip-path': define('clipPath', {}, tag('path', { d })) }, draw),
    toSvg: () =>
      tag(
        'svg',
        {
          xmlns: 'http://www.w3.org/2000/svg',
          width,
          height,
          viewBox: [-edge, 0, 2 * edge, HEIGHT].join(' '),
          'stroke-linecap': 'round',
          'stroke-linejoin': 'round',
        },
        tag('defs', {}, definitions.join('')) + layer.join(''),
      ),
  };
}
