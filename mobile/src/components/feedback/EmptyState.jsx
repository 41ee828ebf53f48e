import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Wreath } from '../brand/Wreath.jsx';
import { Text } from '../text/Text.jsx';

/** Below this window height, a full-size wreath would push the actions under the tab bar. */
const COMPACT_HEIGHT = 700;

/** Stands where content would be: says why there is none, with buttons for what to do next. */
export function EmptyState({ icon, title, message, style, children }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  return (
    <View style={[styles.state, isCompact && styles.compact, style]}>
      <Wreath size={isCompact ? 72 : 112} icon={icon} />
      <Text role="heading" aria-level={2} preset="title" center>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  compact: { paddingVertical: 0 },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});
