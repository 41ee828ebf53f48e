import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, useTheme } from '../../theme/index.js';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Holds the place of something that is loading. */
export function Skeleton({ width, height, rounded = radius.panel, style }) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const block = { width, height, borderRadius: rounded, backgroundColor: colors.panelHigh };
  return <Animated.View aria-hidden style={[block, !isStill && PULSE, style]} />;
}
