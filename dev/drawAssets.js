/** Redraws the pictures in mobile/assets/. Run `node dev/drawAssets.js` after changing the mark. */
import { fileURLToPath } from 'node:url';
import {
  WREATH_LEAVES,
  WREATH_NUMERAL,
  WREATH_SIZE,
} from '@laurel/mobile/src/components/brand/wreathGeometry.js';
import sharp from 'sharp';
import { drawCover } from './catalogue/art/index.js';

const GRADIENTS = `
  <linearGradient id="accent" x2="1" y2="0.6">
    <stop stop-color="#C6E69A"/><stop offset="1" stop-color="#9CD3CE"/>
  </linearGradient>
  <radialGradient id="glow" cx="0.25" cy="0.05" r="1.05">
    <stop stop-color="#41562C"/><stop offset="0.6" stop-color="#172114"/>
    <stop offset="1" stop-color="#0C0F09"/>
  </radialGradient>`;

/** `share` is how much of the picture the mark spans. Android masks all but the middle 61%. */
const MARKS = [
  { name: 'icon.png', pixels: 1024, share: 0.74, grounded: true },
  { name: 'favicon.png', pixels: 64, share: 0.9, grounded: true },
  { name: 'adaptive-icon.png', pixels: 1024, share: 0.52 },
  { name: 'adaptive-icon-mono.png', pixels: 1024, share: 0.52, fill: '#fff' },
  { name: 'notification-icon.png', pixels: 96, share: 0.96, fill: '#fff' },
  { name: 'splash-icon.png', pixels: 1024, share: 0.8 },
];

const SHOWCASE = [
  { scene: 'cavern', mood: 'night' },
  { scene: 'quest', mood: 'dusk' },
  { scene: 'western', mood: 'blood' },
];

const assetPath = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

for (const { name, pixels, share, grounded, fill = 'url(#accent)' } of MARKS) {
  const side = WREATH_SIZE / share;
  const margin = (side - WREATH_SIZE) / 2;
  const picture = sharp(
    Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="0 0 ${side} ${side}">
      <defs>${GRADIENTS}</defs>
      <rect width="${side}" height="${side}" fill="${grounded ? 'url(#glow)' : 'none'}"/>
      <path transform="translate(${margin} ${margin})" fill="${fill}"
        d="${WREATH_LEAVES}${WREATH_NUMERAL}"/>
    </svg>`),
  );
  // The App Store refuses an icon that has an alpha channel.
  await (grounded ? picture.removeAlpha() : picture).toFile(assetPath(name));
}

for (const [index, art] of SHOWCASE.entries()) {
  const id = index + 1;
  const svg = drawCover({ id, cover: { width: 450, height: 600 }, art: { ...art, take: 0 } });
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 88, mozjpeg: true, chromaSubsampling: '4:4:4' })
    .toFile(assetPath(`showcase-${id}.jpg`));
}
