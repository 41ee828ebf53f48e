import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Wreath } from '../brand/Wreath.jsx';
import { Text } from '../text/Text.jsx';

/** Stands where content would be: says why there is none, with buttons for what to do next. */
export function EmptyState({ icon, title, message, style, children }) {
  return (
    <View style={[styles.state, style]}>
      <Wreath size={112} icon={icon} />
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
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});
