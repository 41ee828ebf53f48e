import { rankingOf } from '../../index.js';
import { Player } from './player.js';

// Situations that the tests and the benchmark both put a simulated player in.

/** The duels per game behind a list that is in use. */
export const PLAYED_IN = 5;

/** A player who has tapped this many games, in an order unrelated to taste. */
export function onboardedPlayer(games, { seed = 0.5, pool = 0 } = {}) {
  const player = new Player(seed);
  player.add(player.imagine(games));
  player.pool = player.imagine(pool);
  return player;
}

/** A consistent player with the uneven ratings that play leaves, dealt out in the right order. */
export function playerWithRightList(games, seed) {
  const player = onboardedPlayer(games, { seed });
  player.play(PLAYED_IN * games);
  const ratings = rankingOf(player.account.entries).map(({ elo }) => elo);
  const order = player.byTaste(player.shownIds);
  player.rig(({ gameId }) => ({ elo: ratings[order.indexOf(gameId)] }));
  player.isConsistent = true;
  return player;
}

/** Places a game, and says how far it is from where it belongs and how many answers that defies. */
export function judgePlacement(player, gameId, options) {
  const answers = player.place(gameId, options);
  const { shownIds } = player;
  const place = shownIds.indexOf(gameId);
  const isAbove = (opponentId) => place < shownIds.indexOf(opponentId);
  return {
    error: Math.abs(place - player.byTaste(shownIds).indexOf(gameId)),
    contradictions: answers.filter(({ opponentId, won }) => won !== isAbove(opponentId)).length,
  };
}

/** Judges each game's placement on the list as it stands now. */
export function judgeEachPlacement(player, gameIds) {
  const { account } = player;
  return gameIds.map((gameId) => {
    const verdict = judgePlacement(player, gameId);
    player.account = account;
    return verdict;
  });
}

/**
 * The fewest of 40 ranked favourites left in the Top 10 while 200 imports that the player likes
 * less are measured, by their placements or else on the Duel tab.
 */
export function importOverFavourites({ seed, isPlaced }) {
  const player = new Player(seed);
  const gameIds = player.imagine(240);
  const favourites = new Set(player.byTaste(gameIds).slice(0, 40));
  const isFavourite = (gameId) => favourites.has(gameId);
  const importIds = gameIds.filter((gameId) => !isFavourite(gameId));
  player.add(gameIds.filter(isFavourite));
  player.play(PLAYED_IN * favourites.size);
  player.add(importIds, 'import');

  const kept = importIds.map((gameId) => {
    if (isPlaced) player.place(gameId);
    else player.play(2);
    return player.shownIds.slice(0, 10).filter(isFavourite).length;
  });
  return Math.min(...kept);
}
