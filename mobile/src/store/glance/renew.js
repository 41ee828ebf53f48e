import { createPairChooser, WIDGET_PAIRS } from '@laurel/rules';
import { shortcutsFor } from '../../services/glance/shortcuts.js';
import { mondayHour19, WEEKS_AHEAD } from '../../services/glance/weekly.js';
import { widgetFace } from '../../services/glance/widgetFace.js';
import { record } from '../account/record.js';
import { selectAccount, selectGameCount, selectSettings } from '../account/selectors.js';
import { selectDuelPool, selectGame } from '../catalogue/selectors.js';
import { selectOwnedGames } from './selectors.js';

function choosePairs(state, count, random) {
  const owned = selectGameCount(state);
  if (owned === 0) return [];
  // A lone game rests after three duels while two pool games meet. Those pairs are left out: they
  // are about nothing the player owns, and there is room for only one "Haven't played".
  return createPairChooser()
    .queue(
      selectAccount(state),
      { random, pool: selectDuelPool(state) },
      owned === 1 ? 2 * count : count,
    )
    .filter(({ newIds }) => newIds.length < 2)
    .slice(0, count);
}

/**
 * Gives the widget, the coming Mondays and the shortcuts their games afresh.
 * @param {{t: Function, colors: object}} look The account's language and accent.
 */
export const renewGlance =
  ({ t, colors }) =>
  async (dispatch, getState, { uid, newId, random, services }) => {
    const { widget, notifications, shortcuts, apiUrl } = services;
    const state = getState();
    const { weeklyDuel } = selectSettings(state);

    const offers = choosePairs(state, WIDGET_PAIRS + (weeklyDuel ? WEEKS_AHEAD : 0), random)
      .map((pair) => ({ pair, games: [pair.aId, pair.bId].map((id) => selectGame(state, id)) }))
      .filter(({ games }) => games.every(Boolean))
      .map(({ pair, games }, index) => {
        const origin = index < WIDGET_PAIRS ? 'widget' : 'notification';
        return { duel: { ...pair, id: newId(), uid, origin }, games };
      });
    const onWidget = offers.slice(0, WIDGET_PAIRS);

    const pairs = onWidget.map(({ duel }) => [duel.aId, duel.bId]);
    if (String(pairs) !== String(selectAccount(state).widgetPairs)) {
      dispatch(record({ type: 'widgetQueue', pairs }));
    }
    await Promise.all([
      widget.show(widgetFace(onWidget, { t, colors, apiUrl })),
      weeklyDuel
        ? notifications.scheduleWeekly(mondayHour19(offers.slice(WIDGET_PAIRS), t))
        : notifications.cancel(),
      shortcuts.update(shortcutsFor(selectOwnedGames(state), t)),
    ]);
  };
