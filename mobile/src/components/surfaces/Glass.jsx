import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, withAlpha } from '../../theme/index.js';

/**
 * The raised pill of floating bars and sheets. `blurred` frosts what is behind it. A bar's backing
 * already hides that, so there a blur would cost every scroll frame and show nothing.
 */
export function Glass({ blurred, style, children, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.glass, { borderColor: colors.border }, style]}>
      {blurred && <BlurView tint="dark" intensity={80} style={styles.layer} />}
      <View style={[styles.layer, { backgroundColor: withAlpha(colors.surface, 0.95) }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { borderRadius: radius.pill, borderWidth: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
