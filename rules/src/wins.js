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
