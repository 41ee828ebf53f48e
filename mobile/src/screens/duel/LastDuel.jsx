import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { Reveal, Text, useAnnouncement } from '../../components/index.js';
import { selectGame } from '../../store/catalogue/selectors.js';
import { selectOutcome } from '../../store/duel/selectors.js';
import { space } from '../../theme/index.js';
import { OutcomeRow } from './OutcomeRow.jsx';

const ROW_PITCH = 90;
const NUDGE = space.sm;

/** Rows that changed order cross over; others lean in from the side they came from. */
function offsetsOf([upper, lower]) {
  if (upper.from > lower.from) return [ROW_PITCH, -ROW_PITCH];
  return [upper, lower].map(({ from = Infinity, to }) => Math.sign(from - to) * NUDGE);
}

export const LastDuel = memo(function LastDuel() {
  const { t } = useTranslation();
  const store = useStore();
  // Deferred, so that the winning cover is painted before these rows render.
  const outcome = useDeferredValue(useSelector(selectOutcome));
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
});
