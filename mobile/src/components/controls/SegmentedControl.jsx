import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme/index.js';
import { Chip } from './Chip.jsx';

/**
 * One choice among a few, all in view.
 * @param {{label: string, options: {value: any, label: string}[], value: any, onChange: Function}} props
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={[styles.track, { backgroundColor: colors.panel, borderColor: colors.border }]} />
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          outlined={false}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 5 },
  track: { position: 'absolute', inset: 0, borderRadius: radius.pill, borderWidth: 1 },
  segment: { flexGrow: 1, flexShrink: 1 },
});
