import { createPairChooser, WIDGET_PAIRS } from '@laurel/rules';
import { shortcutsFor } from '../../services/glance/shortcuts.js';
import { mondayHour19, WEEKS_AHEAD } from '../../services/glance/weekly.js';
import { widgetFace } from '../../services/glance/widgetFace.js';
import { record } from '../account/record.js';
import { selectAccount, selectGameCount } from '../account/selectors.js';
import { selectDuelPool, selectGame } from '../catalogue/selectors.js';
import { selectOwnedGames } from './selectors.js';

/**
 * Chooses the widget's pairs and then one for each coming Monday, all different.
 * @param {() => Promise<void>} [pause] Awaited between pairs, so that the screen stays responsive.
 */
export const chooseGlancePairs =
  (pause) =>
  async (_dispatch, getState, { random }) => {
    const state = getState();
    if (selectGameCount(state) === 0) return [];
    const account = selectAccount(state);
    const count = WIDGET_PAIRS + (account.settings.weeklyDuel ? WEEKS_AHEAD : 0);
    const options = { random, pool: selectDuelPool(state) };

    const pairs = [];
    for (const pair of createPairChooser().queue(account, options, 2 * count)) {
      // A lone game rests after three duels while two pool games meet. Those pairs are passed over:
      // they are about nothing the player owns, and there is room for only one "Haven't played".
      if (pair.newIds.length < 2) pairs.push(pair);
      if (pairs.length === count) break;
      await pause?.();
    }
    return pairs;
  };

/**
 * Hands those pairs to the widget and the notifications, and the collection to the shortcuts.
 * @param {{t: Function, colors: object}} look The account's language and accent.
 */
export const renewGlance =
  (pairs, { t, colors }) =>
  (dispatch, getState, { uid, newId, services: { widget, notifications, shortcuts, apiUrl } }) => {
    const state = getState();
    const { settings, widgetPairs } = selectAccount(state);
    const offers = pairs
      .map((pair) => ({ pair, games: [pair.aId, pair.bId].map((id) => selectGame(state, id)) }))
      .filter(({ games }) => games.every(Boolean))
      .map(({ pair, games }, index) => {
        const origin = index < WIDGET_PAIRS ? 'widget' : 'notification';
        return { duel: { ...pair, id: newId(), uid, origin }, games };
      });

    const onWidget = offers.slice(0, WIDGET_PAIRS);
    const queue = onWidget.map(({ duel }) => [duel.aId, duel.bId]);
    if (queue.join() !== widgetPairs.join())
      dispatch(record({ type: 'widgetQueue', pairs: queue }));

    // Where one of these fails its old games stay on offer, until the next change or visit.
    return Promise.allSettled([
      widget.show(widgetFace(onWidget, { t, colors, apiUrl })),
      settings.weeklyDuel
        ? notifications.scheduleWeekly(mondayHour19(offers.slice(WIDGET_PAIRS), t))
        : notifications.cancel(),
      shortcuts.update(shortcutsFor(selectOwnedGames(state), t)),
    ]);
  };
