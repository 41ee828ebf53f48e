import { measuredCount, notMeasuredOf, rankingOf, standingsOf } from '@laurel/rules';
import { createSelector } from '@reduxjs/toolkit';
import { gameOrBlank, selectKeptGames } from '../catalogue/selectors.js';

const UNSEEN_EVENTS = ['snapshot', 'widgetQueue'];

/** @returns {import('@laurel/rules').Account} */
export const selectAccount = (state) => state.account;
export const selectEntries = (state) => state.account.entries;
export const selectEntry = (state, gameId) => state.account.entries[gameId];
export const selectSettings = (state) => state.account.settings;
export const selectIsWaiting = (state, gameId) => gameId in state.account.waiting;

/** False until the server has been heard once, so a failed load is never an empty account. */
export const selectIsLoaded = (state) => state.ratings.confirmed !== null;

export const selectConfirmed = (state) => ({ ...state.ratings.confirmed, wins: state.pairs.wins });

/** The outbox, less any events that the confirmed account was saved with just before a crash. */
export const selectUnconfirmed = createSelector(
  [(state) => state.outbox.events, (state) => state.ratings.through],
  (events, through) => events.filter(({ at }) => at > through),
);

/** What waits to be sent: `{duels, changes}`, where changes are all else that a player would miss. */
export const selectUnsent = createSelector([selectUnconfirmed], (events) => {
  const unsent = { duels: 0, changes: 0 };
  for (const { type, duels } of events) {
    if (type === 'duel' || duels?.length) unsent.duels += duels?.length ?? 1;
    else if (!UNSEEN_EVENTS.includes(type)) unsent.changes += 1;
  }
  return unsent;
});

export const selectRanking = createSelector([selectEntries], rankingOf);
export const selectMeasuredCount = createSelector([selectEntries], measuredCount);
export const selectGameCount = createSelector([selectEntries], (all) => Object.keys(all).length);

/** The ranking as rows of `{gameId, game, entry, position, movement}`. */
export const selectRows = createSelector(
  [selectRanking, (state) => state.account.snapshot, selectKeptGames],
  (ranking, snapshot, games) =>
    standingsOf(ranking, snapshot).map((row) =>
      Object.assign(row, { game: gameOrBlank(games, row.gameId) }),
    ),
);

const selectPositions = createSelector(
  [selectRanking],
  (ranking) => new Map(ranking.map(({ gameId }, index) => [gameId, index + 1])),
);

/** Undefined for a game that is not in the order. */
export const selectPosition = (state, gameId) => selectPositions(state).get(gameId);

export const selectTopGame = (state) => selectKeptGames(state)[selectRanking(state)[0]?.gameId];

/** Rows of `{gameId, game, entry}`, in the order added. */
export const selectNotMeasured = createSelector([selectEntries, selectKeptGames], (all, games) =>
  notMeasuredOf(all).map((entry) => ({
    gameId: entry.gameId,
    game: gameOrBlank(games, entry.gameId),
    entry,
  })),
);

/** Rows of `{gameId, game, addedAt}`, newest first. */
export const selectWaitingRows = createSelector(
  [(state) => state.account.waiting, selectKeptGames],
  (waiting, games) =>
    Object.keys(waiting)
      .map(Number)
      .map((gameId) => ({ gameId, game: gameOrBlank(games, gameId), addedAt: waiting[gameId] }))
      .sort((a, b) => Number(a.addedAt < b.addedAt) - Number(a.addedAt > b.addedAt)),
);
