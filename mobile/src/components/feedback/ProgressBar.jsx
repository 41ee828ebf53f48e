import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, radius, useTheme } from '../../theme/index.js';
import { Gradient } from '../surfaces/Gradient.jsx';

/** Fills a track of length `max` up to `value`. With `from`, it shows the range between the two. */
export function ProgressBar({ value, from = 0, max = 1, label, style }) {
  const { colors } = useTheme();
  const percent = (amount) => `${max > 0 ? Math.min(100, Math.max(0, (100 * amount) / max)) : 0}%`;
  const left = percent(from);
  const width = percent(value - from);
  const extent = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: motion.slow }),
    width: withTiming(width, { duration: motion.slow }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <Animated.View style={[styles.fill, extent]}>
        <Gradient style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill, overflow: 'hidden' },
});
