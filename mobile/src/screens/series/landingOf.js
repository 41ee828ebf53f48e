import { byElo } from '@laurel/rules';

const NEIGHBOURS_SHOWN = 3;

/**
 * Where a series left its game. Among settling games the shown position would flatter it, since
 * they all sit below the ranked ones, so its place is then counted by Elo.
 * @returns {{place: number, isSettling: boolean, neighbours: {gameId: number, place: number}[]}}
 */
export function landingOf(ranking, { gameId, duels }) {
  const byRating = [...ranking].sort(byElo);
  const index = byRating.findIndex((entry) => entry.gameId === gameId);
  const involved = [gameId, ...duels.map(({ opponentId }) => opponentId)];
  const isSettling =
    ranking[index]?.gameId !== gameId ||
    ranking.some((entry) => entry.state === 'settling' && involved.includes(entry.gameId));

  const start = Math.max(0, Math.min(index - 1, ranking.length - NEIGHBOURS_SHOWN));
  const neighbours = (isSettling ? byRating : ranking)
    .slice(start, start + NEIGHBOURS_SHOWN)
    .map((entry, offset) => ({ gameId: entry.gameId, place: start + offset + 1 }));
  return { place: index + 1, isSettling, neighbours };
}
