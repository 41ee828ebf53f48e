import sharp from 'sharp';
import { colorAt, SEAMS, SHAPES } from './markedArt.js';

/** Per channel, out of 255: more than two rounds of JPEG change, and less than a 10% veil does. */
const TOLERANCE = 18;

const isNear = (color, wanted, tolerance = TOLERANCE) =>
  wanted.every((value, channel) => Math.abs(color[channel] - value) <= tolerance);

export async function readPicture(input) {
  const { data, info } = await sharp(input)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const offset = 3 * (y * info.width + x);
    return [data[offset], data[offset + 1], data[offset + 2]];
  };
  return { width: info.width, height: info.height, at };
}

/** The pixels along one side of the art that are clear of its seams, each with its share of that side. */
function samplesAlong(start, length) {
  const blur = 2.5 + length * 0.012;
  return Array.from({ length }, (_, step) => Math.floor(start) + step)
    .map((pixel) => ({ pixel, share: (pixel + 0.5 - start) / length }))
    .filter(({ share }) => SEAMS.every((seam) => Math.abs(share - seam) * length > blur));
}

/**
 * Compares a box of the picture with whole marked art, or with what `wantedAt` gives. A crop or a
 * changed ratio moves the marks, and anything drawn on top changes a colour.
 * @returns {string | undefined} The first difference.
 */
export function flawIn(picture, { x, y, width, height }, wantedAt = colorAt) {
  const columns = samplesAlong(x, width);
  if (columns.length === 0) return 'too small to see';
  for (const row of samplesAlong(y, height)) {
    for (const column of columns) {
      const [found, wanted] = [
        picture.at(column.pixel, row.pixel),
        wantedAt(column.share, row.share),
      ];
      if (isNear(found, wanted)) continue;
      const [across, down] = [column, row].map(({ share }) => Math.round(share * 100));
      return `${across}% across and ${down}% down is ${found}, not ${wanted}`;
    }
  }
  return undefined;
}

/** Finds marked art on a dark ground by its first corner. Gives each one's shape, or what is wrong. */
export function coversIn(picture) {
  const boxes = [];
  const isArt = (x, y) => Math.max(...picture.at(x, y)) > 150;
  const isFound = (x, y) =>
    boxes.some((box) => x >= box.x && x <= box.x + box.width && y <= box.y + box.height);
  const reach = (x, y, stepX, stepY) => {
    let steps = 0;
    while (isArt(x + (steps + 1) * stepX, y + (steps + 1) * stepY)) steps += 1;
    return steps;
  };

  for (let y = 0; y < picture.height; y += 4) {
    for (let x = 0; x < picture.width; x += 4) {
      if (!isNear(picture.at(x, y), colorAt(0, 0)) || isFound(x, y)) continue;
      const [left, up] = [reach(x, y + 4, -1, 0), reach(x + 4, y, 0, -1)];
      const [width, height] = [left + 1 + reach(x, y + 4, 1, 0), up + 1 + reach(x + 4, y, 0, 1)];
      boxes.push({ x: x - left, y: y - up, width, height });
    }
  }

  return boxes.map((box) => {
    const fits = ({ width, height }) => Math.abs((box.height * width) / height - box.width) < 4;
    return (
      flawIn(picture, box) ?? Object.keys(SHAPES).find((name) => fits(SHAPES[name])) ?? 'stretched'
    );
  });
}
