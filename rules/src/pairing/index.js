import { DUELS_TO_RANK } from '../order.js';
import { cutoffPairs } from './cutoff.js';
import { Estimate } from './estimate.js';
import { improvingPairs, remainingPairs } from './improving.js';
import { openingPairs } from './opening.js';
import { offerablePool, poolPairs } from './pool.js';
import { followsRematch, mayRematch, rematchPairs } from './rematches.js';
import { describeTurn, idsOf, keyOf } from './turn.js';

/** @typedef {import('../account.js').Account} Account */

/**
 * @typedef {object} Pair
 * @property {number} aId
 * @property {number} bId
 * @property {number[]} newIds Its pool games, which join the collection if it is answered.
 */

/**
 * @typedef {object} PairOptions
 * @property {() => number} random From 0 up to 1.
 * @property {number[]} [pool] Games to bring in, in order of preference. Owned, waiting and
 *   unplayed ones are passed over.
 * @property {Pair[]} [recent] The pairs shown on this visit, oldest first.
 * @property {Pair[]} [skipped] The pairs set aside on this visit, oldest first.
 * @property {'unlock' | 'settling' | 'cutoff'} [focus] While there are any, only duels that raise
 *   the measured count, that settle a game, or that cross the line under the Top 100.
 */

function* where(pairs, isWanted) {
  for (const pair of pairs) if (isWanted(pair)) yield pair;
}

/** A game that the player keeps skipping loses its right to go first. */
function urgentPairs(turn) {
  return where(openingPairs(turn), (pair) => !idsOf(pair).some(turn.isShunned));
}

function* focusedPairs(turn, focus) {
  const hasGameUnder = (duels) => (pair) =>
    idsOf(pair).some((gameId) => turn.account.entries[gameId]?.duels < duels);

  if (focus === 'unlock') {
    yield* where(urgentPairs(turn), hasGameUnder(1));
    yield* poolPairs(turn);
  } else if (focus === 'settling' && turn.games.some(({ duels }) => duels < DUELS_TO_RANK)) {
    yield* urgentPairs(turn);
    yield* openingPairs(turn);
    yield* where(poolPairs(turn), hasGameUnder(DUELS_TO_RANK));
  } else if (focus === 'cutoff') {
    yield* cutoffPairs(turn);
  }
}

/** Every pair on offer, best first. Each source does its work only if those before it run out. */
function* pairsByPreference(turn, focus, estimate) {
  yield* focusedPairs(turn, focus);
  yield* urgentPairs(turn);
  yield* improvingPairs(turn, estimate);
  yield* openingPairs(turn);
  yield* remainingPairs(turn);
  if (followsRematch(turn)) yield* poolPairs(turn);
  yield* rematchPairs(turn);
  yield* poolPairs(turn);
}

/** With nothing else left, the pair set aside longest ago comes back, so Skip never dead-ends. */
function skippedPairToRetry(turn) {
  const poolIds = new Set(offerablePool(turn));
  const keys = turn.skipped.map(keyOf);
  const playable = turn.skipped.filter(
    (pair, index) =>
      keys.lastIndexOf(keys[index]) === index &&
      idsOf(pair).every((gameId) => turn.account.entries[gameId] || poolIds.has(gameId)) &&
      (turn.isUnseen(pair) || mayRematch(turn, pair)),
  );
  return playable.find(turn.isVaried) ?? playable[0];
}

/** Variety gives way only when no other pair exists. */
function lastResort(turn) {
  const [unseen] = remainingPairs(turn);
  return unseen ?? poolPairs(turn).next().value;
}

function choose(turn, focus, estimate) {
  const [best] = where(pairsByPreference(turn, focus, estimate), turn.isWelcome);
  const pair = best ?? skippedPairToRetry(turn) ?? lastResort(turn);
  if (!pair) return null;

  // Sides are drawn, or the player would learn where the favourite sits.
  const ids = turn.random() < 0.5 ? idsOf(pair) : idsOf(pair).reverse();
  const newIds = ids.filter((gameId) => !turn.account.entries[gameId]);
  return { aId: ids[0], bId: ids[1], newIds };
}

/**
 * Chooses duels. The chooser remembers only its estimate, to save fitting it again, so a new one
 * can take over at any time.
 */
export function createPairChooser() {
  const estimate = new Estimate();
  return {
    /**
     * @param {Account} account
     * @param {PairOptions} options
     * @returns {Pair | null} Null when the rules leave nothing to offer.
     */
    next(account, options) {
      return choose(describeTurn(account, options), options.focus, estimate);
    },

    /**
     * Up to `count` different pairs that stay fit to ask however the others are answered.
     * @param {Account} account
     * @param {PairOptions} options
     * @param {number} count
     * @returns {Iterable<Pair>} Chosen one at a time, so that a caller can pause between them.
     */
    *queue(account, options, count) {
      const pairs = [];
      while (pairs.length < count) {
        const pair = choose(describeTurn(account, options, pairs), options.focus, estimate);
        if (!pair) return;
        pairs.push(pair);
        yield pair;
      }
    },
  };
}
