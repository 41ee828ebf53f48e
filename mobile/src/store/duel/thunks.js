import { DISCOVER_UNLOCK } from '@laurel/rules';
import { record } from '../account/record.js';
import {
  selectAccount,
  selectEntry,
  selectMeasuredCount,
  selectPosition,
} from '../account/selectors.js';
import { selectDuelPool } from '../catalogue/selectors.js';
import { isPlayable, selectLastAnswer, selectPair, selectWinnerId } from './selectors.js';
import { answerUndone, pairAnswered, pairShown } from './slice.js';

/** Gives the next pair without showing it, or null when there is none. */
export const choosePair =
  (chooser, focus) =>
  (_dispatch, getState, { newId, random }) => {
    const state = getState();
    const isSpent = focus === 'unlock' && selectMeasuredCount(state) >= DISCOVER_UNLOCK;
    const pair = chooser.next(selectAccount(state), {
      random,
      pool: selectDuelPool(state),
      recent: state.duel.recent,
      skipped: state.duel.skipped,
      focus: isSpent ? undefined : focus,
    });
    return pair && { ...pair, id: newId(), origin: 'app' };
  };

/** Shows the Monday notification's duel, and says so, unless it is answered or out of date. */
export const showNotifiedPair = (pair) => (dispatch, getState) => {
  const isOpen = isPlayable(getState(), pair) && !getState().outbox.glanceIds.includes(pair.id);
  if (isOpen) dispatch(pairShown({ newIds: [], ...pair, origin: 'notification' }));
  return isOpen;
};

/** Records an answer. A repeated tap, or one on a pair that is no longer shown, does nothing. */
export const answerPair = (duelId, winnerId) => (dispatch, getState) => {
  const before = getState();
  const pair = selectPair(before);
  if (pair?.id !== duelId || selectWinnerId(before) !== null) return;

  const [{ answers }] = dispatch(record({ type: 'duel', ...pair, winnerId }));
  if (answers.length === 0) return;

  const [{ change, shifts = {} }] = answers;
  const games = [pair.aId, pair.bId].map((gameId) => ({
    ...selectEntry(getState(), gameId),
    won: gameId === winnerId,
    change: gameId === winnerId ? change : -change,
    landed: gameId in shifts,
    from: selectPosition(before, gameId),
    to: selectPosition(getState(), gameId),
  }));
  const outcome = { duelId, games: games.sort((a, b) => a.to - b.to) };
  dispatch(pairAnswered({ winnerId, outcome }));
};

/** Takes back the latest answer and asks its pair again. */
export const undoAnswer =
  () =>
  (dispatch, getState, { newId }) => {
    const answer = selectLastAnswer(getState());
    if (!answer) return;
    const { id: duelId, aId, bId, joinedIds = [] } = answer;
    dispatch(record({ type: 'undo', duelId }));
    dispatch(answerUndone(duelId));
    dispatch(pairShown({ id: newId(), aId, bId, newIds: joinedIds, origin: 'app' }));
  };
