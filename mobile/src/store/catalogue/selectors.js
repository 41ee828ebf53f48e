import { createSelector } from '@reduxjs/toolkit';
import { byId } from './games.js';

/** `{games, starterIds, platforms, status: 'idle' | 'loading' | 'failed'}` */
export const selectPool = (state) => state.pool;
export const selectPlatforms = (state) => state.pool.platforms;
export const selectPlatformsById = createSelector([selectPlatforms], byId);
export const selectPoolById = createSelector([(state) => state.pool.games], byId);
export const selectKeptGames = (state) => state.games.kept;

/** Undefined for a game that the phone has not met. */
export const selectGame = (state, gameId) =>
  state.games.kept[gameId] ?? state.games.seen[gameId] ?? selectPoolById(state)[gameId];

/** A list can outlive its games' saved details; a blank holds the row until the next sync. */
export function gameOrBlank(games, id) {
  return games[id] ?? { id, name: '…', platformIds: [], genreIds: [] };
}

/** The pool games that a duel may bring in: best known first, on the player's platforms if set. */
export const selectDuelPool = createSelector(
  [(state) => state.pool.starterIds, selectPoolById, (state) => state.account.settings.platformIds],
  (starterIds, games, owned) =>
    starterIds.filter(
      (id) => owned.length === 0 || games[id].platformIds.some((it) => owned.includes(it)),
    ),
);
