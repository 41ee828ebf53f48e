import { createSelector } from '@reduxjs/toolkit';
import { selectAccount, selectNotMeasured, selectRows } from '../account/selectors.js';
import { selectDuelPool, selectKeptGames } from '../catalogue/selectors.js';

/** The whole collection, best first. */
export const selectOwnedGames = createSelector([selectRows, selectNotMeasured], (ranked, others) =>
  [...ranked, ...others.filter(({ entry }) => entry.state === 'pending')].map(({ game }) => game),
);

/** Differs whenever the pairs on offer outside the app may have gone stale. */
export function selectPairingKey(state) {
  const { duelCount, waiting, unplayed, settings } = selectAccount(state);
  const order = selectOwnedGames(state).map(({ id }) => id);
  const hasPool = selectDuelPool(state).length > 0;
  return JSON.stringify([
    order,
    duelCount,
    waiting,
    unplayed,
    hasPool,
    settings.platformIds,
    settings.weeklyDuel,
  ]);
}

/** The results with each row's game, less any whose games have been removed since. */
export const selectResults = createSelector(
  [(state) => state.glance.results, selectKeptGames],
  (results, games) =>
    results.flatMap(({ id, winnerId, loserId, change, ...result }) => {
      const rows = result.rows
        .map((row) => ({ ...row, game: games[row.gameId] }))
        .filter(({ game }) => game);
      const [winner, loser] = [winnerId, loserId].map((it) =>
        rows.find(({ gameId }) => gameId === it),
      );
      return winner && loser ? { id, change, rows, winner, loser } : [];
    }),
);
