import { selectGame } from '../catalogue/selectors.js';

/** Whether both games are still there to be asked about. */
export function isPlayable(state, { aId, bId, newIds = [] }) {
  const isOffered = (gameId) => state.account.entries[gameId] || newIds.includes(gameId);
  return aId !== bId && [aId, bId].every((id) => isOffered(id) && selectGame(state, id));
}

export function selectPair(state) {
  const { pair } = state.duel;
  return pair && isPlayable(state, pair) ? pair : null;
}

export const selectWinnerId = (state) => state.duel.winnerId;
export const selectLastAnswer = (state) => state.account.undoable.at(-1);

/** The last duel's result, for as long as it is the account's latest answer. */
export function selectOutcome(state) {
  const { outcome } = state.duel;
  return outcome?.duelId === selectLastAnswer(state)?.id ? outcome : null;
}
