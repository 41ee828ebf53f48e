import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, typeScale, useTone } from '../../theme/index.js';

/**
 * All of the app's text.
 * @param {object} props
 * @param {keyof typeof typeScale} [props.preset]
 * @param {Parameters<typeof useTone>[0]} [props.tone]
 * @param {keyof typeof fonts} [props.weight] Overrides the preset's.
 */
export function Text({ preset = 'body', tone, weight, center, style, ...rest }) {
  const color = useTone(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[preset],
        { color },
        weight && { fontFamily: fonts[weight] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
});
