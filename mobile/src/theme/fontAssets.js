import bold from '../../assets/fonts/Outfit-Bold.ttf';
import regular from '../../assets/fonts/Outfit-Regular.ttf';
import semibold from '../../assets/fonts/Outfit-SemiBold.ttf';
import { fonts } from './tokens.js';

/** What to hand to expo-font's `useFonts`. */
export const fontAssets = {
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};
