import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEloChange } from '../../components/duels/formatEloChange.js';
import { useSide } from '../../components/duels/useSide.js';
import { Panel, Text } from '../../components/index.js';
import { space, useTheme } from '../../theme/index.js';

function LogLine({ words, change, tone, style }) {
  return (
    <View accessible style={[styles.line, style]}>
      <Text preset="caption" tone="muted" style={styles.words}>
        {words}
      </Text>
      <Text preset="caption" weight="semibold" tone={tone}>
        {formatEloChange(change)}
      </Text>
    </View>
  );
}

function MatchLine({ bId, winnerId, change }) {
  const { t } = useTranslation();
  const { name } = useSide(bId).game;
  return winnerId === bId ? (
    <LogLine words={t('series.lostTo', { name })} change={-change} tone="danger" />
  ) : (
    <LogLine words={t('series.beat', { name })} change={change} tone="success" />
  );
}

/** What each match did to the game's Elo, with the landing apart from them. */
export function MatchLog({ gameId, answers }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shift = answers.at(-1).shifts?.[gameId];
  return (
    <Panel style={styles.log}>
      <Text role="heading" aria-level={2} preset="label">
        {t('series.eloChanges')}
      </Text>
      {answers.map((answer) => (
        <MatchLine key={answer.id} {...answer} />
      ))}
      {shift !== undefined && (
        <LogLine
          words={t('series.landing')}
          change={shift}
          tone="accent"
          style={[styles.landing, { borderColor: colors.border }]}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  log: { gap: 6 },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  landing: { borderTopWidth: 1, marginTop: space.xs, paddingTop: space.sm },
});
