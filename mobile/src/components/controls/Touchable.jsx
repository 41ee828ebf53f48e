import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: a button by default, which shows that it is pressed or disabled. */
export function Touchable({ disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
