import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/context.js';
import { layout, typeScale, useTheme } from '../../theme/index.js';

/** A heading in the accent's gradient. It hugs its words, so that they show the whole gradient. */
export function Heading({ preset = 'heading', center, style, ...textProps }) {
  const { GradientText } = useServices();
  const { colors, gradient } = useTheme();
  const isNarrow = useWindowDimensions().width < layout.narrow;
  return (
    <View style={[center ? styles.centered : styles.leading, style]}>
      <GradientText
        role="heading"
        maxFontSizeMultiplier={1.3}
        {...textProps}
        colors={gradient}
        style={[
          typeScale[preset],
          { color: colors.primary },
          isNarrow && preset === 'heading' && styles.narrow,
          center && styles.centeredText,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'flex-start' },
  centered: { alignItems: 'center' },
  centeredText: { textAlign: 'center' },
  narrow: { fontSize: 26, lineHeight: 33 },
});
