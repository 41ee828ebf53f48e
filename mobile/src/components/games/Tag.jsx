import { StyleSheet, View } from 'react-native';
import { radius, space, useTone, withAlpha } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';

/** A small label beside a game: tinted with a `tone`, or dashed for something not yet firm. */
export function Tag({ label, icon, tone, style, ...viewProps }) {
  const color = useTone(tone ?? 'muted');
  const surface = tone
    ? { backgroundColor: withAlpha(color, 0.13) }
    : [styles.dashed, { borderColor: withAlpha(color, 0.5) }];
  return (
    <View {...viewProps} style={[styles.tag, surface, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        preset="caption"
        tone={tone ?? 'muted'}
        weight={tone && 'semibold'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 22,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
