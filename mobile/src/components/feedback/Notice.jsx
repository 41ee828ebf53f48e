import { StyleSheet, View } from 'react-native';
import { radius, space, useHasLargeText, useTheme, useTone, withAlpha } from '../../theme/index.js';
import { Button } from '../controls/Button.jsx';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { KINDS } from './kinds.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A line about the state of things, with an optional `action` ({label, onPress}) or `trailing`. */
export function Notice({ kind = 'info', icon, message, action, trailing, style, ...viewProps }) {
  const { colors } = useTheme();
  const { tone } = KINDS[kind];
  const color = useTone(tone);
  const borderColor = kind === 'info' ? colors.border : withAlpha(color, 0.55);
  const isStacked = useHasLargeText() && Boolean(action);
  useAnnouncement(message);

  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      {...viewProps}
      style={[
        styles.notice,
        isStacked && styles.stacked,
        { backgroundColor: colors.panel, borderColor },
        style,
      ]}
    >
      <Icon name={icon ?? KINDS[kind].icon} size={20} tone={tone} />
      <Text
        tone={tone}
        maxFontSizeMultiplier={1.5}
        style={[styles.message, isStacked && styles.stackedMessage]}
      >
        {message}
      </Text>
      {trailing}
      {action && (
        <Button
          kind="text"
          compact
          {...action}
          style={isStacked ? styles.stackedAction : styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: space.md },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: space.sm },
  // Wide enough to push the action onto its own line.
  stackedMessage: { minWidth: '80%', paddingBottom: space.xs },
  stackedAction: { maxWidth: '100%' },
  action: { maxWidth: '45%', marginHorizontal: -space.sm },
});
