export { ACCENTS, colorsFor, withAlpha } from './colors.js';
export { fontAssets } from './fontAssets.js';
export { ThemeProvider, useTheme } from './ThemeProvider.jsx';
export { fonts, layout, motion, radius, space, typeScale } from './tokens.js';
export { useHasLargeText } from './useHasLargeText.js';
export { useTone } from './useTone.js';
