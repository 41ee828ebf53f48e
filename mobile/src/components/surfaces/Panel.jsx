import { StyleSheet } from 'react-native';
import { radius, space, useTheme, withAlpha } from '../../theme/index.js';
import { Gradient } from './Gradient.jsx';

/** The frosted card. `flush` suits rows that bring their own padding; `lit` takes the accent. */
export function Panel({ flush, lit, style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <Gradient
      {...viewProps}
      colors={[lit ? withAlpha(colors.primary, 0.13) : colors.panelHigh, colors.panelLow]}
      style={[
        styles.panel,
        flush ? styles.flush : styles.padded,
        { borderColor: lit ? withAlpha(colors.primary, 0.6) : colors.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg },
  flush: { paddingVertical: space.xs },
});
