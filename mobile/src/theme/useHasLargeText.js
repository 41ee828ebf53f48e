import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** True when the system's font scale is too large for side-by-side text, which must then reflow. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
