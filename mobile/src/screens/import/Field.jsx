import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { radius, space, typeScale, useTheme } from '../../theme/index.js';

/** A field for game titles, which a keyboard's corrections would only spoil. */
export function Field({ label, style, ...inputProps }) {
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const look = {
    color: colors.onSurface,
    backgroundColor: colors.panel,
    borderColor: isFocused ? colors.primary : colors.border,
  };
  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={1.5}
      keyboardAppearance="dark"
      selectionColor={colors.primary}
      placeholderTextColor={colors.outline}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.field, look, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...typeScale.body,
    fontSize: 16,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
