import { StyleSheet, View } from 'react-native';
import { layout, radius, useTheme } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { Pill } from './Pill.jsx';
import { Touchable } from './Touchable.jsx';

/**
 * A label without `onPress`, a button with it, and a choice when `selected` is given too:
 * one of several by default, or any of several with `role="checkbox"`.
 */
export function Chip({ label, icon, selected, outlined = true, onPress, style, ...rest }) {
  const { colors } = useTheme();
  const tone = selected ? 'onAccent' : 'default';
  const pill = (
    <Pill
      lit={selected}
      style={[styles.pill, outlined && !selected && { borderColor: colors.border }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      {label != null && (
        <Text
          tone={tone}
          weight={selected ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pill>
  );
  if (!onPress)
    return (
      <View {...rest} style={[styles.chip, style]}>
        {pill}
      </View>
    );

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      {...rest}
      style={[styles.chip, styles.target, style]}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: { gap: 6 },
  label: { fontSize: 14, flexShrink: 1 },
});
