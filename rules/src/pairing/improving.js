import { isEstablished } from '../ladder.js';
import { byElo } from '../order.js';
import { pairOf } from './turn.js';
import { prospectsOf, worthOf } from './worth.js';

const SHORTLIST = 600;

/** Unseen pairs from a shortlist, the one that improves the list most first. */
export function* improvingPairs(turn, estimate) {
  estimate.update(turn.account.wins);
  const games = prospectsOf(turn.games.filter(isEstablished), estimate).filter(
    ({ gameId }) => turn.timesQueued(gameId) === 0,
  );
  const anyGame = () => games[Math.floor(turn.random() * games.length)];
  const scored = Array.from({ length: SHORTLIST }, () => [anyGame(), anyGame()])
    .filter(([a, b]) => a !== b)
    .map(([a, b]) => ({ pair: pairOf(a, b), worth: worthOf(a, b) }))
    .sort((a, b) => b.worth - a.worth);
  for (const { pair } of scored) if (turn.isUnseen(pair)) yield pair;
}

/** Every unseen pair, neighbours first, so that none is missed for being off the shortlist. */
export function* remainingPairs(turn) {
  const games = [...turn.games].sort(byElo);
  for (let apart = 1; apart < games.length; apart++) {
    for (let index = 0; index + apart < games.length; index++) {
      const pair = pairOf(games[index], games[index + apart]);
      if (turn.isUnseen(pair)) yield pair;
    }
  }
}
