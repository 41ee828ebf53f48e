import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Cover,
  GameRow,
  Heading,
  MovementPill,
  Reveal,
  Text,
  useAnnouncement,
} from '../../components/index.js';
import { space } from '../../theme/index.js';
import { fallOf, outcomeOf, riseOf } from './movement.js';
import { Sliding } from './Sliding.jsx';

/** Long enough to find the winner in the old order. */
const PAUSE_MS = 700;
const GAP = space.sm;
/** On a shorter screen the rows need all the room. */
const TALL_FROM = 780;

/** One result: the rows start in their old order, then slide to their new places. */
export function Move({ result: { winner, loser, rows, change }, style }) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const [hasMoved, setHasMoved] = useState(false);
  const [heights, setHeights] = useState({});
  useEffect(() => {
    const timer = setTimeout(() => setHasMoved(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  const outcome = t(`glance.results.outcome.${outcomeOf(winner)}`, { position: winner.to });
  useAnnouncement(`${t('glance.wins', { name: winner.game.name })}. ${outcome}`);

  const oldOrder = [...rows].sort((a, b) => (a.from ?? Infinity) - (b.from ?? Infinity) || 0);
  const topIn = (order, row) =>
    order
      .slice(0, order.indexOf(row))
      .reduce((top, { gameId }) => top + (heights[gameId] ?? 0) + GAP, 0);
  const measure = (gameId, height) => setHeights((known) => ({ ...known, [gameId]: height }));

  const points = Math.round(change);
  const duellists = new Map([
    [winner, { caption: t('glance.results.won', { points }), movement: riseOf(winner) }],
    [loser, { caption: t('glance.results.lost', { points }), movement: fallOf(loser) }],
  ]);

  return (
    <Reveal rise={space.sm} style={style}>
      <View style={styles.headline}>
        {isTall && <Cover game={winner.game} width={108} />}
        <View style={styles.words}>
          <Heading preset="figure">{outcome}</Heading>
          <Text preset="title" numberOfLines={isTall ? 3 : 1}>
            {winner.game.name}
          </Text>
          {isTall && (
            <Text tone="muted" numberOfLines={2}>
              {t('glance.results.beat', { name: loser.game.name })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.rows}>
        {oldOrder.map((row) => (
          <Sliding
            key={row.gameId}
            testID={row === winner ? 'result-winner' : undefined}
            by={hasMoved ? topIn(rows, row) - topIn(oldOrder, row) : 0}
            lifted={row === winner && !hasMoved}
            onTop={row === winner}
            onLayout={({ nativeEvent }) => measure(row.gameId, nativeEvent.layout.height)}
          >
            <GameRow
              game={row.game}
              position={hasMoved ? row.to : (row.from ?? '–')}
              caption={duellists.get(row)?.caption}
              tag={row.settling && t('common.stillSettling')}
              lit={row === winner}
              trailing={
                <MovementPill
                  movement={duellists.get(row)?.movement}
                  style={!hasMoved && styles.unseen}
                />
              }
            />
          </Sliding>
        ))}
      </View>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginTop: space.sm,
    marginBottom: space.lg,
  },
  words: { flex: 1, gap: 2 },
  rows: { gap: GAP },
  // It keeps its room, so that a title does not wrap afresh as the rows slide.
  unseen: { opacity: 0 },
});
