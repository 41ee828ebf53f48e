import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion, radius, useTheme } from '../../theme/index.js';

const SPRING = { ...motion.spring, duration: motion.slow };

/** Springs a row `by` points from where it was laid out. One `onTop` hides those that it passes. */
export function Sliding({ by, lifted, onTop, style, ...viewProps }) {
  const { colors } = useTheme();
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateY: withSpring(by, SPRING) },
      { scale: withSpring(lifted ? 1.04 : 1, SPRING) },
    ],
  }));
  const covering = onTop && [styles.onTop, { backgroundColor: colors.surface }];
  return <Animated.View {...viewProps} style={[covering, style, place]} />;
}

const styles = StyleSheet.create({
  onTop: { zIndex: 1, borderRadius: radius.panel },
});
