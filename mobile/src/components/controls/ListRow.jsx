import { StyleSheet, View } from 'react-native';
import { space, useHasLargeText } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { Touchable } from './Touchable.jsx';

/**
 * A setting or an action, in a flush `Panel` or a `Sheet`.
 * `value` is its current state in words; `trailing` is a control that replaces the chevron.
 */
export function ListRow({
  icon,
  label,
  caption,
  value,
  trailing,
  tone,
  onPress,
  chevron = Boolean(onPress) && !trailing,
  style,
  ...rest
}) {
  const Row = onPress ? Touchable : View;
  const hasLargeText = useHasLargeText();
  const valueText = value != null && (
    <Text preset="caption" tone="muted" style={!hasLargeText && styles.value}>
      {value}
    </Text>
  );
  return (
    <Row {...rest} {...(onPress && { onPress })} style={[styles.row, style]}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {Boolean(caption) && (
          <Text preset="caption" tone="muted">
            {caption}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
      {chevron && <Icon name="chevron-right" tone={tone} style={styles.chevron} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  value: { maxWidth: '40%', textAlign: 'right' },
  chevron: { marginHorizontal: -space.xs },
});
