import { argbFromHex, Hct } from '@material/material-color-utilities';
import * as fc from 'fast-check';
import { ACCENTS, colorsFor, withAlpha } from '../src/theme/colors.js';

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Lays colours, opaque or not, over one another from the bottom up. */
function stacked(...layers) {
  return layers.map(channelsOf).reduce((under, [r, g, b, alpha = 1]) => {
    return [r, g, b].map((channel, index) => channel * alpha + under[index] * (1 - alpha));
  });
}

/** WCAG's formula, written out so that the colour library does not mark its own work. */
function contrast(...pair) {
  const [a, b] = pair.map((channels) => {
    const linear = channels.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2] + 0.05;
  });
  return Math.max(a / b, b / a);
}

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
const EXTREMES = ['#000000', '#ffffff', '#808080', '#ff0000', '#00ff00', '#0000ff', '#ffff00'];
const runs = {
  seed: 7,
  numRuns: 300,
  examples: [...EXTREMES, ...Object.values(ACCENTS)].map((seed) => [seed]),
};
const hctOf = (hex) => Hct.fromInt(argbFromHex(hex));

test('text keeps 4.5:1 on the brightest ground, whatever colour a cover has', () => {
  const roles = [
    'onSurface',
    'onSurfaceVariant',
    'primary',
    'tertiary',
    'error',
    'fresh',
    'success',
    'warning',
  ];
  const property = fc.property(anyColor, (seed) => {
    const colors = colorsFor(seed);
    const grounds = [
      stacked(colors.glow, colors.panelHigh),
      stacked(colors.glow, withAlpha(colors.primary, 0.13)),
      stacked(colors.toast),
    ];
    const ratios = roles.flatMap((role) =>
      grounds.map((ground) => contrast(stacked(colors[role]), ground)),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, runs);
});

test("a button's label keeps 4.5:1 at both ends of its gradient", () => {
  const property = fc.property(anyColor, (seed) => {
    const { onPrimary, primary, tertiary } = colorsFor(seed);
    for (const end of [primary, tertiary]) {
      expect(contrast(stacked(onPrimary), stacked(end))).toBeGreaterThanOrEqual(4.5);
    }
  });
  fc.assert(property, runs);
});

test.each([...Object.values(ACCENTS), '#1a0505', '#0b2a6b'])('%s keeps its hue', (seed) => {
  const drift = Math.abs(hctOf(colorsFor(seed).primary).hue - hctOf(seed).hue);
  expect(Math.min(drift, 360 - drift)).toBeLessThan(3);
});

test('a grey cover gives a grey accent, not an arbitrary hue', () => {
  expect(hctOf(colorsFor('#777777').primary).chroma).toBeLessThan(6);
});
