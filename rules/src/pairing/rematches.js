import { byElo } from '../order.js';
import { isNearTie, timesMet } from '../wins.js';
import { keyOf, pairOf } from './turn.js';

/** The duels that must pass before an answered pair returns. */
const REMATCH_REST = 10;

/** A queue holds no rematch, because an earlier answer in it could end the near tie. */
export function mayRematch({ account, isQueue }, pair) {
  const [a, b] = [account.entries[pair.aId], account.entries[pair.bId]];
  if (isQueue || !a || !b || !isNearTie(a.elo, b.elo)) return false;
  return account.undoable.slice(-REMATCH_REST).every((answer) => keyOf(answer) !== keyOf(pair));
}

/** Whether the pair just shown had been answered before it was shown. */
export function followsRematch({ account, previous, isSkipped }) {
  if (!previous) return false;
  return timesMet(account.wins, previous.aId, previous.bId) > (isSkipped(previous) ? 0 : 1);
}

/**
 * Nearly tied pairs: the least often asked first, then the closest.
 * @param {import('./turn.js').Turn} turn
 */
export function* rematchPairs(turn) {
  const games = [...turn.games].sort(byElo);
  const ties = [];
  games.forEach((game, index) => {
    for (let next = index + 1; games[next] && isNearTie(game.elo, games[next].elo); next++) {
      const pair = pairOf(game, games[next]);
      const times = timesMet(turn.account.wins, pair.aId, pair.bId);
      ties.push({ pair, times, gap: game.elo - games[next].elo });
    }
  });
  ties.sort((a, b) => a.times - b.times || a.gap - b.gap);
  for (const { pair } of ties) if (mayRematch(turn, pair)) yield pair;
}
