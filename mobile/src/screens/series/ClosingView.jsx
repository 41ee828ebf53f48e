import { SERIES_MATCHES } from '@laurel/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSide } from '../../components/duels/useSide.js';
import { Button, GameRow, Heading, Reveal, Screen, Text } from '../../components/index.js';
import { selectRanking } from '../../store/account/selectors.js';
import { motion, space } from '../../theme/index.js';
import { landingOf } from './landingOf.js';
import { MatchLog } from './MatchLog.jsx';
import { SeriesBar } from './SeriesBar.jsx';

function Neighbour({ gameId, place, isSubject }) {
  const { game } = useSide(gameId);
  return (
    <GameRow
      testID="neighbour-row"
      game={game}
      position={place}
      caption={game.year}
      lit={isSubject}
      coverWidth={isSubject ? 78 : 40}
    />
  );
}

/** Where the game landed. `next` ({label, onPress}) replaces Done while more games wait. */
export function ClosingView({ draft, result, undo, next, onClose, onOpenTab }) {
  const { t } = useTranslation();
  const ranking = useSelector(selectRanking);
  const { place, isSettling, neighbours } = landingOf(ranking, draft);
  const values = { position: place, count: ranking.length };
  const standing = t(place === ranking.length ? 'series.lastOf' : 'series.outOf', values);

  const settle = () => onOpenTab('Duel', { focus: 'settling' });
  const finish = isSettling
    ? { label: t('series.settle'), icon: 'sword-cross', onPress: settle }
    : { label: t('common.done'), onPress: onClose };

  const header = (
    <SeriesBar
      title={t(`series.finished.${draft.kind}`)}
      played={SERIES_MATCHES}
      onClose={onClose}
      onUndo={undo}
    />
  );

  return (
    <Screen scroll header={header} footer={<Button {...(next ?? finish)} />}>
      <View style={styles.verdict}>
        <Heading center>
          {t(isSettling ? 'series.settlesAround' : 'series.placedAt', values)}
        </Heading>
        <Text tone="muted" center>
          {isSettling ? `${standing} ${t('series.whySettling')}` : standing}
        </Text>
      </View>
      <Reveal rise={space.xl} duration={motion.slow} style={styles.rows}>
        {neighbours.map((row) => (
          <Neighbour key={row.gameId} {...row} isSubject={row.gameId === draft.gameId} />
        ))}
      </Reveal>
      <MatchLog gameId={draft.gameId} answers={result.answers} />
      <Button
        kind="text"
        icon="podium-gold"
        label={t('series.seeRanking')}
        onPress={() => onOpenTab('Ranking')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: space.xs, paddingVertical: space.md },
  rows: { gap: space.sm },
});
