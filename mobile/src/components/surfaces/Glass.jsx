import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, withAlpha } from '../../theme/index.js';

/** A pill of real blur. It is costly, so it is only for floating bars and sheets. */
export function Glass({ style, children, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.glass, { borderColor: colors.border }, style]}>
      <BlurView tint="dark" intensity={40} style={styles.layer} />
      <View style={[styles.layer, { backgroundColor: withAlpha(colors.surface, 0.95) }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { borderRadius: radius.pill, borderWidth: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
