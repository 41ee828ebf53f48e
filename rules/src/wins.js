import { roundElo } from './elo.js';

/** How often `winnerId` has beaten `loserId`. */
export function timesBeaten(wins, winnerId, loserId) {
  return wins[winnerId]?.[loserId] ?? 0;
}

/** How often the player has answered this pair. */
export function timesMet(wins, aId, bId) {
  return timesBeaten(wins, aId, bId) + timesBeaten(wins, bId, aId);
}

/**
 * Whom a game has beaten and lost to.
 * @returns {{beat: number[], lostTo: number[]}}
 */
export function recordOf(wins, gameId) {
  return {
    beat: Object.keys(wins[gameId] ?? {}).map(Number),
    lostTo: Object.keys(wins)
      .filter((winnerId) => wins[winnerId][gameId])
      .map(Number),
  };
}

const NEAR_TIE = 25;

/** The rematch rule: an answered pair may be asked again only while its ratings are this close. */
export function isNearTie(elo, otherElo) {
  return roundElo(Math.abs(elo - otherElo)) < NEAR_TIE;
}
