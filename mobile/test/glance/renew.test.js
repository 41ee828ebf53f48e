import { WEEKS_AHEAD } from '../../src/services/glance/weekly.js';
import { changeSettings } from '../../src/store/account/record.js';
import { chooseGlancePairs, renewGlance } from '../../src/store/glance/renew.js';
import { selectPairingKey } from '../../src/store/glance/selectors.js';
import { accountWith } from './account.js';
import { look } from './support.js';

const renew = async (dispatch) => dispatch(renewGlance(await dispatch(chooseGlancePairs()), look));

test.each([1, 2, 4, 30])(
  'with %i games, the widget and every Monday get a pair of their own',
  async (owned) => {
    const { dispatch, getState, widget, notifications, shortcuts } = accountWith(owned);
    dispatch(changeSettings({ weeklyDuel: true }));
    await renew(dispatch);

    const [{ pairs }] = widget.show.mock.lastCall;
    const [{ notices }] = notifications.scheduleWeekly.mock.lastCall;
    const duels = [...pairs, ...notices].map(({ duel }) => duel);
    expect(pairs).toHaveLength(5);
    expect(new Set(duels.map(({ aId, bId }) => [aId, bId].sort().join())).size).toBe(
      5 + WEEKS_AHEAD,
    );
    for (const { aId, bId, newIds } of duels) {
      expect(newIds).toEqual([aId, bId].filter((id) => id > owned));
      expect(newIds.length).toBeLessThan(2);
    }
    expect(getState().account.widgetPairs).toEqual(pairs.map(({ duel }) => [duel.aId, duel.bId]));
    expect(shortcuts.update.mock.lastCall[0].games).toHaveLength(owned);
  },
);

test('with the weekly duel off, nothing stays scheduled', async () => {
  const { dispatch, notifications } = accountWith(4);
  await renew(dispatch);
  expect(notifications.scheduleWeekly).not.toHaveBeenCalled();
  expect(notifications.cancel).toHaveBeenCalled();
});

test('renewing is no reason to renew again', async () => {
  const { dispatch, getState } = accountWith(4);
  const key = selectPairingKey(getState());
  await renew(dispatch);
  expect(selectPairingKey(getState())).toBe(key);
});
