import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme/index.js';
import { Gradient } from '../surfaces/Gradient.jsx';

/** The shape of buttons, chips and segments. `lit` fills it with the accent, at the same size. */
export function Pill({ lit, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, lit && { backgroundColor: colors.primary }, style]}>
      {lit && <Gradient style={styles.fill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  fill: { position: 'absolute', inset: -1, borderRadius: radius.pill },
});
