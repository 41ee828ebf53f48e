import { useWindowDimensions } from 'react-native';
import { layout } from '../../theme/index.js';

/** The width of a `Screen`'s column inside its gutters, known before anything is laid out. */
export function useColumnWidth() {
  return Math.min(useWindowDimensions().width, layout.column) - 2 * layout.gutter;
}
