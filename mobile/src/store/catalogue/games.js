import { createAction } from '@reduxjs/toolkit';
import { accountFetched, eventsRecorded } from '../account/actions.js';

/** Makes games from a reply known to every screen. The payload is `Game[]`. */
export const gamesSeen = createAction('games/seen');

export const byId = (list) => Object.fromEntries(list.map((game) => [game.id, game]));

function withGames(map, list) {
  const changed = list.filter((game) => JSON.stringify(game) !== JSON.stringify(map[game.id]));
  return changed.length > 0 ? { ...map, ...byId(changed) } : map;
}

/** `kept` is saved, and holds the games of the account's lists. `seen` lasts for this visit. */
export function games(state = { kept: {}, seen: {} }, action) {
  if (gamesSeen.match(action)) {
    const refreshed = action.payload.filter(({ id }) => state.kept[id]);
    return { kept: withGames(state.kept, refreshed), seen: withGames(state.seen, action.payload) };
  }
  if (eventsRecorded.match(action)) {
    const { games: brought } = action.payload;
    return { kept: withGames(state.kept, brought), seen: withGames(state.seen, brought) };
  }
  if (accountFetched.match(action)) {
    const { entries, waiting } = action.payload.account;
    const known = Object.values({ ...state.kept, ...byId(action.payload.games) });
    return { ...state, kept: byId(known.filter(({ id }) => entries[id] || waiting[id])) };
  }
  return state;
}
