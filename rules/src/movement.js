/**
 * @typedef {number | 'new'} Movement Places risen since the snapshot (negative for a fall), or
 *   `new` for a game that the snapshot lacks.
 */

/**
 * Gives each game of a ranking its position and its movement since the player last looked.
 * @param {import('./account.js').Entry[]} ranking
 * @param {import('./account.js').Account['snapshot']} snapshot
 * @returns {{gameId: number, entry: object, position: number, movement: Movement}[]}
 */
export function standingsOf(ranking, snapshot) {
  const indexBefore = new Map(snapshot?.gameIds.map((gameId, index) => [gameId, index]));
  const unseen = snapshot ? 'new' : 0;
  return ranking.map((entry, index) => {
    const before = indexBefore.get(entry.gameId);
    const movement = before === undefined ? unseen : before - index;
    return { gameId: entry.gameId, entry, position: index + 1, movement };
  });
}
