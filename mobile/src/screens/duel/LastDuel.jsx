import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector, useStore } from 'react-redux';
import { Reveal, Text, useAnnouncement } from '../../components/index.js';
import { selectGame } from '../../store/catalogue/selectors.js';
import { selectOutcome } from '../../store/duel/selectors.js';
import { space } from '../../theme/index.js';
import { OutcomeRow } from './OutcomeRow.jsx';
import { OutcomeTile } from './OutcomeTile.jsx';

/** In a shorter safe area, the tab bar would cover the second row. */
const MIN_HEIGHT_FOR_ROWS = 755;
const ROW_PITCH = 78;
const NUDGE = space.sm;

/** Rows that changed order cross over; others lean in from the side they came from. */
function offsetsOf([upper, lower]) {
  if (upper.from > lower.from) return [ROW_PITCH, -ROW_PITCH];
  return [upper, lower].map(({ from = Infinity, to }) => Math.sign(from - to) * NUDGE);
}

export const LastDuel = memo(function LastDuel() {
  const { t } = useTranslation();
  const store = useStore();
  const insets = useSafeAreaInsets();
  const safeAreaHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const currentOutcome = useSelector(selectOutcome);
  // Deferred, so that the winning cover is painted before these rows render.
  const deferredOutcome = useDeferredValue(currentOutcome);
  // Clearing is not deferred, because a sync may have removed the outcome's games from the store.
  const outcome = currentOutcome ? deferredOutcome : null;
  const spoken = outcome?.games.map(({ gameId, won, to }) => {
    const values = { name: selectGame(store.getState(), gameId).name, position: to };
    return won ? t('duel.spokenWin', values) : t('duel.spokenLoss', values);
  });
  useAnnouncement(spoken?.join(' '));

  if (!outcome) {
    return (
      <Text preset="caption" tone="muted" center style={styles.section}>
        {t('duel.hint')}
      </Text>
    );
  }
  if (safeAreaHeight < MIN_HEIGHT_FOR_ROWS) {
    return (
      <Reveal
        key={outcome.duelId}
        rise={NUDGE}
        role="group"
        aria-label={t('duel.last')}
        style={styles.tiles}
      >
        {outcome.games.map((result) => (
          <OutcomeTile key={result.gameId} result={result} />
        ))}
      </Reveal>
    );
  }
  const offsets = offsetsOf(outcome.games);
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} preset="caption" tone="muted">
        {t('duel.last')}
      </Text>
      <Reveal key={outcome.duelId} style={styles.rows}>
        {outcome.games.map((result, index) => (
          <OutcomeRow key={result.gameId} result={result} offset={offsets[index]} />
        ))}
      </Reveal>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  rows: { gap: space.sm },
  tiles: { flexDirection: 'row', gap: space.sm },
});
