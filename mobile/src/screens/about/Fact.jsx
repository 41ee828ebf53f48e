import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/index.js';
import { space, useHasLargeText } from '../../theme/index.js';

export function Fact({ icon, title, message, style }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.fact, style]}>
      {!hasLargeText && <Icon name={icon} tone="accent" />}
      <View style={styles.words}>
        <Text role="heading" aria-level={3} preset="subtitle">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: 2 },
});
