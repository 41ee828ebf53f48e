import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout, space, useTheme, withAlpha } from '../../theme/index.js';
import { useBottomGap } from './useBarClearance.js';

/** A row of controls at the bottom of the screen, on a backing that hides what scrolls under it. */
export function FloatingBar({ style, children }) {
  const { colors } = useTheme();
  const paddingBottom = useBottomGap();
  return (
    <View testID="floating-bar" style={[styles.bar, style]}>
      <LinearGradient
        colors={[withAlpha(colors.background, 0), colors.background]}
        style={styles.fade}
      />
      <View style={{ backgroundColor: colors.background, paddingBottom }}>
        <View style={styles.controls}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { height: space.xl, pointerEvents: 'none' },
  controls: {
    width: '100%',
    maxWidth: layout.column,
    minHeight: layout.bar,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
