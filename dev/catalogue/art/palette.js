import chroma, { interpolate, scale } from 'chroma-js';

/** Sky from top to horizon, the light, land from far to near, and one accent. */
export const MOODS = {
  ash: '#3b4148 #8b9194 #e6e2d6 #fffdf4 #a5a8a4 #585e62 #111417 #ff8a3c',
  aurora: '#07142e #0f4660 #58d6b0 #e6fff4 #2d8a92 #154562 #050e20 #ff7a59',
  blood: '#5c0615 #d3192a #ff8a3c #ffe9a8 #d83a26 #7d0d22 #17030b #ffd23f',
  candy: '#5a63e8 #e58ce8 #ffe0c2 #fffbe8 #c993ee #7655d4 #281a66 #ff4f8b',
  dawn: '#35599c #c79bbd #ffdca8 #fff8e2 #b598b8 #575d94 #171a3c #ff6b4a',
  day: '#1668d4 #58b8f2 #e4f7ee #fffce6 #7fc0cf #2f9468 #0b2f38 #ff5340',
  dusk: '#2a1a63 #c8437f #ffb565 #fff1c4 #c85a82 #5e2670 #170b2e #ffd166',
  ember: '#b02a2e #f5722b #ffd470 #fff6cf #ee8038 #a32c35 #280a1e #ffe27a',
  frost: '#27507f #7db2d6 #eef8fb #ffffff #a3c8e0 #4a7aa5 #0e1f3a #ff8c32',
  gilded: '#0e1512 #4a4a26 #e6b84f #fff2b8 #96803a #3f4227 #0a0d0b #ffc53d',
  gold: '#1690b8 #ffd27a #ffeab0 #fffdf0 #f5b055 #a8602c #2c1618 #e0382c',
  jade: '#0b4f55 #35a88a #e8f5b0 #fffde0 #6cc08e #1c7563 #04222a #ff9f43',
  lagoon: '#0a7fd0 #3fd0e0 #e9fcd8 #fffff0 #54d2cf #0f8aa6 #06304f #ff6f59',
  moss: '#32463c #8a9f6c #f3ecb4 #fffce0 #a0ad78 #4d6644 #101c16 #f0642f',
  neon: '#0d0630 #5b1487 #ff4fa0 #ffe9a0 #a62d9c #3d1473 #08041f #2df3f0',
  night: '#060a26 #16307a #62a2e0 #eef7ff #3767b5 #172a66 #040719 #ffb84a',
  paper: '#e2d2b4 #f1e5cb #fbf4e2 #e0382b #c4b8a6 #6f6866 #17141a #d92b26',
  rose: '#4b2f8f #e8659f #ffd3b4 #fff6ea #dd84ad #7d3f96 #221448 #58e6e0',
  rust: '#27494d #b98650 #f7d48e #fff4d2 #c88c52 #7b422b #1d100f #ff5a2a',
  sand: '#3c9aa3 #f2c48c #ffe9bd #fffdf2 #f5b766 #d2702f #4e1a1c #b3202c',
  spring: '#2b8fe6 #8fdcf5 #f7fcdc #fffef0 #a3dc8c #45a83f #123d2a #ff6b3d',
  storm: '#0d1520 #34495e #a9c0c8 #f4f8ee #62808f #2b4052 #070c13 #ffc247',
  teal: '#03222e #0a6470 #6fe0cc #f2ffe0 #2a9c9c #0d505f #02131c #ffbf4d',
  toxic: '#0a1712 #28572f #c2e65a #f7ffc9 #62993f #23492e #050d0a #ff7b2e',
  violet: '#100a33 #4a2a9c #e59bea #fff0fa #8a5ccc #3d2585 #0c0726 #ffb347',
  wine: '#130a1c #571c44 #d9787a #ffe8d6 #93455f #451a3a #0c0510 #ffab4d',
};

/**
 * @param {keyof typeof MOODS} mood
 * @param {number} hueShift Degrees, so that no two games have quite the same colours.
 */
export function createPalette(mood, hueShift) {
  const [zenith, sky, horizon, light, far, middle, ink, accent] = MOODS[mood]
    .split(' ')
    .map((color) => turnHue(color, hueShift));
  const land = scale([horizon, far, middle, ink]).domain([0, 0.25, 0.6, 1]).mode('oklab');
  /** Land fades into the horizon's haze: 0 is lost in it, 1 is the nearest silhouette. */
  const depth = (nearness) => land(nearness).hex();
  return { zenith, sky, horizon, light, ink, accent, depth };
}

function turnHue(color, degrees) {
  const [lightness, colorfulness, hue] = chroma(color).oklch();
  return chroma.oklch(lightness, colorfulness, (hue || 0) + degrees).hex();
}

export const mix = (from, to, amount) => interpolate(from, to, amount, 'oklab').hex();

/** The nth of `count` bright colours spaced round the wheel, starting from `color`'s hue. */
export const spectrum = (color, n, count) =>
  chroma.hsl((chroma(color).get('hsl.h') + (360 * n) / count) % 360, 0.92, 0.62).hex();
