import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Text } from './Text.jsx';

/** The quiet line that names a group of rows. */
export function SectionTitle({ style, children }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      preset="caption"
      weight="semibold"
      tone="muted"
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm },
});
