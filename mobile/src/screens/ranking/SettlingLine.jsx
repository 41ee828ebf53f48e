import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/index.js';
import { space, useHasLargeText } from '../../theme/index.js';

/** Says why the settling games sit where they do, and leads into their duels. */
export function SettlingLine({ leadsList, style }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <View testID="settling-line" style={[!hasLargeText && styles.line, style]}>
      <Text preset="caption" tone="muted" style={!hasLargeText && styles.words}>
        {t(leadsList ? 'ranking.settling.all' : 'ranking.settling.below')}
      </Text>
      <Button
        compact
        kind={leadsList ? 'gradient' : 'quiet'}
        icon="sword-cross"
        label={t('ranking.settling.duel')}
        onPress={() => navigate('Duel', { focus: 'settling' })}
        style={!hasLargeText && styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  button: { maxWidth: '55%' },
});
