import { argbFromRgb, hexFromArgb, QuantizerMap, Score } from '@material/material-color-utilities';
import sharp from 'sharp';

const SAMPLE_SIDE = 32;
// Out of 255. A pixel darker or greyer than this has no hue worth the name.
const MIN_BRIGHTNESS = 64;
const MIN_SPREAD = 28;
// Below this share of coloured pixels a cover is black and white, whatever its age rating's logo.
const MIN_COLORED_SHARE = 0.02;

function hasHue(pixel) {
  const brightness = Math.max(...pixel);
  return brightness >= MIN_BRIGHTNESS && brightness - Math.min(...pixel) >= MIN_SPREAD;
}

/** A cover's leading hue as `#rrggbb`, passing over black, white and grey backgrounds. */
export async function leadingColor(image) {
  const channels = await sharp(image)
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill', kernel: 'nearest' })
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const pixels = Array.from({ length: SAMPLE_SIDE ** 2 }, (_, index) => [
    ...channels.subarray(3 * index, 3 * index + 3),
  ]);

  const colored = pixels.filter(hasHue).map((pixel) => argbFromRgb(...pixel));
  if (colored.length < MIN_COLORED_SHARE * pixels.length) {
    const grey = channels.reduce((sum, value) => sum + value) / channels.length;
    return hexFromArgb(argbFromRgb(grey, grey, grey));
  }
  const [leading] = Score.score(QuantizerMap.quantize(colored), { desired: 1, filter: false });
  return hexFromArgb(leading);
}
