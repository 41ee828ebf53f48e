import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, radius, space, useTheme, useTone, withAlpha } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { Pill } from './Pill.jsx';
import { Touchable } from './Touchable.jsx';

const TONES = { gradient: 'onAccent', quiet: 'default', danger: 'danger', text: 'accent' };

/**
 * @param {object} props
 * @param {keyof typeof TONES} [props.kind] `gradient` is for a screen's main action.
 * @param {boolean} [props.compact] A smaller pill, inside a full-size touch target.
 * @param {boolean} [props.busy] Shows a spinner and ignores taps.
 */
export function Button({ label, kind = 'gradient', icon, compact, busy, onPress, style, ...rest }) {
  const { colors } = useTheme();
  const tone = TONES[kind];
  const color = useTone(tone);
  const surfaces = {
    quiet: { backgroundColor: colors.panel, borderColor: colors.border },
    danger: { backgroundColor: withAlpha(color, 0.1), borderColor: withAlpha(color, 0.45) },
  };

  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.target, style]}
    >
      <Pill
        lit={kind === 'gradient'}
        style={[compact ? styles.compact : styles.regular, surfaces[kind]]}
      >
        {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
        {!busy && icon && <Icon name={icon} size={18} tone={tone} />}
        <Text preset="label" tone={tone} center maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </Pill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  regular: { minHeight: 48, paddingHorizontal: space.lg },
  compact: { minHeight: 36, gap: 6 },
  label: { flexShrink: 1 },
});
