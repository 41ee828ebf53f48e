import { isEstablished } from '../ladder.js';
import { TOP_PLACES } from '../limits.js';
import { rankingOf } from '../order.js';
import { pairOf } from './turn.js';

/** How many places either side of the line are in contention. */
const CONTENDERS = 15;

/**
 * Unseen pairs of a game inside the Top 100 and one outside it, the nearest to the line first.
 * @param {import('./turn.js').Turn} turn
 */
export function cutoffPairs(turn) {
  const ranking = rankingOf(turn.account.entries);
  const inside = ranking.slice(TOP_PLACES - CONTENDERS, TOP_PLACES).reverse();
  const outside = ranking.slice(TOP_PLACES, TOP_PLACES + CONTENDERS).filter(isEstablished);
  return inside
    .flatMap((holder, above) =>
      outside.map((rival, below) => ({ ...pairOf(holder, rival), distance: above + below })),
    )
    .filter(turn.isUnseen)
    .sort((a, b) => a.distance - b.distance);
}
