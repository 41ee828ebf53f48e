import { SERIES_MATCHES } from '@laurel/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Arena } from '../../components/duels/Arena.jsx';
import { useSide } from '../../components/duels/useSide.js';
import { Heading, Panel, ProgressBar, Screen, Text } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { SeriesBar } from './SeriesBar.jsx';

const LONG_NAME = 22;
const SHORT_WINDOW = 700;

/** The places still open, narrowing with each answer. */
function OpenRange({ from, to, total }) {
  const { t } = useTranslation();
  const words = from === to ? t('series.checking', { from }) : t('series.between', { from, to });
  return (
    <Panel style={styles.range}>
      <Text preset="subtitle">{words}</Text>
      <ProgressBar from={from - 1} value={to} max={total} label={words} />
      <View style={styles.ends}>
        {[1, total].map((position) => (
          <Text key={position} preset="caption" tone="muted">
            {t('common.position', { position })}
          </Text>
        ))}
      </View>
    </Panel>
  );
}

export function MatchView({ draft, match, winnerId, answer, undo, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const sides = [useSide(draft.gameId), useSide(match.opponentId)];
  const { name } = sides[0].game;
  const played = draft.duels.length;
  const isTight = name.length > LONG_NAME || height < SHORT_WINDOW;

  const header = (
    <SeriesBar
      title={t('series.match', { number: played + 1, total: SERIES_MATCHES })}
      played={played}
      onClose={onClose}
      onUndo={undo}
    />
  );

  return (
    <Screen scroll header={header}>
      <View style={styles.stage}>
        <Heading center preset={isTight ? 'figure' : 'heading'}>
          {t('series.question', { name })}
        </Heading>
        <Arena key={played} sides={sides} winnerId={winnerId} onPick={answer} />
        <OpenRange {...match} />
        <Text preset="caption" tone="muted" center style={styles.note}>
          {t(`series.leaving.${draft.kind}`)}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingBottom: space.xl },
  range: { gap: space.sm },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  note: { marginTop: space.sm },
});
