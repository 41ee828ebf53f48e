import { ladderFor } from '../ladder.js';
import { LIMITS } from '../limits.js';
import { opponentsFor } from './opening.js';

/**
 * The pool games that may be offered, with those skipped on this visit last. A queue holds each
 * only once, since "Haven't played" would spoil its later pairs.
 * @param {import('./turn.js').Turn} turn
 */
export function offerablePool(turn) {
  const { entries, waiting, unplayed } = turn.account;
  if (turn.games.length >= LIMITS.games) return [];
  return [...new Set(turn.pool)]
    .filter((id) => !entries[id] && !waiting[id] && !unplayed[id] && turn.timesQueued(id) === 0)
    .sort((a, b) => turn.timesSkipped(a) - turn.timesSkipped(b));
}

/**
 * A pool game against the middle of the list, or against another where no owned game can play.
 * @param {import('./turn.js').Turn} turn
 */
export function* poolPairs(turn) {
  const newIds = offerablePool(turn);
  const opponents = opponentsFor(turn, ladderFor(turn.games), []);
  for (const aId of newIds) {
    for (const { gameId } of opponents) yield { aId, bId: gameId };
  }
  for (const [index, aId] of newIds.entries()) {
    for (const bId of newIds.slice(index + 1)) yield { aId, bId };
  }
}
