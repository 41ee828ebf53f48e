import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SwipeContext } from './swipeContext.js';

/** Whatever can be tapped: a button by default, which shows that it is pressed or disabled. */
export function Touchable({ disabled, onPress, style, ...pressableProps }) {
  // Letting go of a swipe must not press the button on which it began.
  const isSwiping = use(SwipeContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={(event) => isSwiping() || onPress?.(event)}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
