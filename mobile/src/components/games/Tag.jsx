import { StyleSheet, View } from 'react-native';
import { space, useTone, withAlpha } from '../../theme/index.js';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';

const HEIGHT = 22;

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
    minHeight: HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: HEIGHT / 2,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
