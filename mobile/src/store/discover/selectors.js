import { createSelector } from '@reduxjs/toolkit';
import { selectAccount, selectRanking, selectSettings } from '../account/selectors.js';

const PLACES_THAT_MATTER = 10;
const FRESH_FOR_MS = 6 * 3_600_000;
const FEW_CARDS = 3;

export const selectRequest = (state) => state.discover.request;
export const selectDealtCards = (state) => state.discover.cards;

/**
 * The cards that still stand. The account decides, not the reply, so no late reply can bring back
 * a game that was dismissed, kept for later or played meanwhile.
 */
export const selectCards = createSelector(
  [selectDealtCards, selectAccount],
  (dealt, { cards, entries, waiting, settings: { platformIds } }) =>
    dealt.filter(
      ({ id, game, because }) =>
        !cards[id] &&
        !entries[game.id] &&
        !waiting[game.id] &&
        (entries[because.gameId]?.state ?? 'pending') !== 'pending' &&
        (platformIds.length === 0 || game.platformIds.some((it) => platformIds.includes(it))),
    ),
);

/** Changes when the account has changed enough to be worth new cards. */
export function selectBasis(state) {
  const top = selectRanking(state).slice(0, PLACES_THAT_MATTER);
  return `${top.map(({ gameId }) => gameId)} on ${selectSettings(state).platformIds}`;
}

export function selectIsRunningLow(state) {
  const left = selectCards(state).length;
  return left <= FEW_CARDS && left < selectDealtCards(state).length;
}

export function selectIsStale(state, now) {
  const { basis, dealtAt } = state.discover;
  return (
    basis !== selectBasis(state) ||
    Math.abs(now - dealtAt) > FRESH_FOR_MS ||
    selectIsRunningLow(state)
  );
}
