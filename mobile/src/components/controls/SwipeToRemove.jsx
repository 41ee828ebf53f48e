import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, radius, space, useTheme, withAlpha } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { SwipeContext } from './swipeContext.js';

const REMOVE_DISTANCE = 120;
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.1;
const SLOP = 14;

/**
 * Swiping either way calls `onRemove`. It is a shortcut: the row needs a button for it too.
 * `itemKey` names the item, so that a recycled row starts back in place.
 */
export function SwipeToRemove({
  itemKey,
  label,
  icon = 'trash-can-outline',
  onRemove,
  style,
  children,
}) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  useLayoutEffect(() => offset.set(0), [offset, itemKey]);
  const isSwiping = () => Math.abs(offset.get()) > 1;

  const swipe = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, completed) => {
      const direction = Math.sign(translationX);
      const reach = direction * (translationX + velocityX * FLICK_SECONDS);
      if (!completed || reach < REMOVE_DISTANCE) {
        offset.set(withSpring(0, motion.spring));
        return;
      }
      offset.set(
        withTiming(direction * width, { duration: motion.quick }, (finished) => {
          if (finished) scheduleOnRN(onRemove);
        }),
      );
    });

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // Rows are see-through, so the hint takes only the strip that the row has left.
  const uncovered = useAnimatedStyle(() => ({
    width: Math.max(0, Math.abs(offset.get()) - space.sm),
    alignSelf: offset.get() > 0 ? 'flex-start' : 'flex-end',
    opacity: Math.min(1, Math.abs(offset.get()) / REMOVE_DISTANCE),
  }));

  return (
    <View style={style}>
      <View aria-hidden style={styles.behind}>
        <Animated.View
          style={[styles.hint, { backgroundColor: withAlpha(colors.error, 0.14) }, uncovered]}
        >
          <Icon name={icon} tone="danger" />
          <Text preset="caption" tone="danger" numberOfLines={1}>
            {label}
          </Text>
        </Animated.View>
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={sliding}>
          <SwipeContext value={isSwiping}>{children}</SwipeContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hint: {
    flex: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
});
