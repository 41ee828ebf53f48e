import { applyEvents } from '@laurel/rules';
import { selectGame } from '../catalogue/selectors.js';
import { eventsRecorded } from './actions.js';
import { selectAccount } from './selectors.js';

const FULL_LISTS = ['collection_full', 'waiting_full'];

/** Tells the player when a limit turned one of their events away. */
export function reportFullList(results, notify) {
  const refused = results.find(({ reason }) => FULL_LISTS.includes(reason));
  if (refused) notify(refused.reason);
}

/** Times only go forward, whatever the clock does: the sync loop relies on their order. */
function stamp(state, drafts, { newId, now }) {
  const earlier = [state.outbox.events.at(-1)?.at, state.ratings.through].filter(Boolean);
  const first = Math.max(now(), ...earlier.map((at) => Date.parse(at) + 1));
  return drafts.map((draft, index) => ({
    ...draft,
    id: draft.id ?? newId(),
    at: new Date(first + index).toISOString(),
  }));
}

function gamesBroughtBy(state, events) {
  return events
    .filter(({ type }) => type !== 'snapshot')
    .flatMap((event) => event.gameIds ?? event.newIds ?? event.gameId ?? [])
    .flatMap((gameId) => selectGame(state, gameId) ?? []);
}

/**
 * The one way to change the account: applies events at once, and queues them for the server.
 * @param {...object} drafts Events as the rules describe them; `id` and `at` are filled in.
 * @returns A thunk that gives the rules' result for each.
 */
export const record =
  (...drafts) =>
  (dispatch, getState, extra) => {
    const state = getState();
    const stamped = stamp(state, drafts, extra);
    const { account, results } = applyEvents(selectAccount(state), stamped);
    const events = stamped.filter((_, index) => results[index].status === 'applied');
    if (events.length > 0) {
      dispatch(eventsRecorded({ events, account, games: gamesBroughtBy(state, events) }));
      extra.save();
    }
    reportFullList(results, extra.notify);
    return results;
  };

/** Records answers from the widget or a notification in time order, each exactly once. */
export const recordGlanceAnswers = (answers) => (dispatch, getState) => {
  const taken = new Set(getState().outbox.glanceIds);
  const duels = [...answers]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .filter(({ id }) => !taken.has(id) && taken.add(id))
    .map(({ id, aId, bId, winnerId, origin, newIds }) => {
      return { type: 'duel', id, aId, bId, winnerId, origin, newIds };
    });
  return dispatch(record(...duels));
};

export const changeSettings = (changes) => record({ type: 'settings', changes });

/** Makes the order that the player last saw the one that arrows compare with. */
export const takeSnapshot = (gameIds) => (dispatch, getState) => {
  const seen = selectAccount(getState()).snapshot?.gameIds ?? [];
  if (gameIds.join() !== seen.join()) dispatch(record({ type: 'snapshot', gameIds }));
};
