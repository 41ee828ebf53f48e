import pTimeout from 'p-timeout';
import { selectUnconfirmed } from '../account/selectors.js';
import { byId } from '../catalogue/games.js';
import { syncNow, syncWanted } from '../sync/loop.js';
import { selectBasis, selectIsStale, selectRequest } from './selectors.js';
import { askedTooSoon, cardsDealt, cardsFailed, cardsRequested } from './slice.js';

const PATIENCE_MS = 10_000;
const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 60_000;
const JITTER = 0.25;
const PROBLEMS = { busy: 'busy', timeout: 'busy', offline: 'offline' };

/** The server must have the latest duels first: they may be what unlocks Discover. */
const fetchCards =
  (signal) =>
  async (dispatch, getState, { api }) => {
    if (selectUnconfirmed(getState()).length > 0) await dispatch(syncNow());
    const basis = selectBasis(getState());
    const { data } = await api.get('/recommendations', { signal });
    const games = byId(data.games);
    const cards = data.cards.map(({ id, gameId, because }) => ({
      id,
      game: games[gameId],
      because,
    }));
    return { cards, basis };
  };

const noteFailure =
  ({ kind, code, retryAfter = 0 }) =>
  (dispatch, getState, { now, random }) => {
    // Another phone has taken games away, which this one has yet to hear.
    if (code === 'discover_locked') dispatch(syncWanted());
    const { failures } = selectRequest(getState());
    const backOff = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
    const quietUntil = now() + retryAfter * 1000;
    const retryAt = Math.max(quietUntil, now() + backOff * (1 + JITTER * random()));
    dispatch(cardsFailed({ problem: PROBLEMS[kind] ?? 'failed', quietUntil, retryAt }));
  };

/**
 * Asks for cards, unless a request is already out or the server asked for a wait. A request that
 * runs out of time is abandoned, so its reply can never land on newer cards.
 * @returns A thunk that resolves to whether cards were dealt.
 */
export const refreshCards =
  () =>
  async (dispatch, getState, { now }) => {
    const { isLoading, quietUntil } = selectRequest(getState());
    if (isLoading) return false;
    if (now() < quietUntil) {
      dispatch(askedTooSoon());
      return false;
    }

    dispatch(cardsRequested());
    const request = new AbortController();
    try {
      const dealt = await pTimeout(dispatch(fetchCards(request.signal)), {
        milliseconds: PATIENCE_MS,
        fallback: () => Promise.reject({ kind: 'timeout' }),
      });
      dispatch(cardsDealt({ ...dealt, at: now() }));
      return true;
    } catch (failure) {
      request.abort();
      dispatch(noteFailure(failure));
      return false;
    }
  };

/** Asks for cards if they are out of date, or if the time has come to try again. */
export const refreshIfDue =
  () =>
  (dispatch, getState, { now }) => {
    const { problem, retryAt } = selectRequest(getState());
    if (problem ? now() >= retryAt : selectIsStale(getState(), now())) dispatch(refreshCards());
  };
