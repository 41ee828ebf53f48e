import { timesMet } from '../wins.js';

/** The most pairs running that one game may be in. */
const LONGEST_RUN = 3;
/** A game skipped this often on one visit is one that the player cannot judge just now. */
const SKIPS_TO_SHUN = 2;

export const idsOf = ({ aId, bId }) => [aId, bId];

/** The same for a pair whichever side each game is on. */
export const keyOf = ({ aId, bId }) => (aId < bId ? `${aId}-${bId}` : `${bId}-${aId}`);

export const pairOf = (a, b) => ({ aId: a.gameId, bId: b.gameId });

function countByGame(pairs) {
  const counts = new Map();
  for (const gameId of pairs.flatMap(idsOf)) counts.set(gameId, (counts.get(gameId) ?? 0) + 1);
  return (gameId) => counts.get(gameId) ?? 0;
}

/** The latest answers stand for what was shown before this visit began. */
function shownSoFar({ undoable }, recent) {
  const recentKeys = new Set(recent.slice(-undoable.length).map(keyOf));
  return [...undoable.filter((answer) => !recentKeys.has(keyOf(answer))), ...recent];
}

function gamesNeedingRest(shown) {
  const run = shown.slice(-LONGEST_RUN).map(idsOf);
  if (run.length < LONGEST_RUN) return [];
  return run[0].filter((gameId) => run.every((ids) => ids.includes(gameId)));
}

/**
 * What every source of pairs needs to know to offer the next one.
 * @typedef {ReturnType<typeof describeTurn>} Turn
 * @param {import('../account.js').Account} account
 * @param {import('./index.js').PairOptions} options
 * @param {import('./index.js').Pair[]} [queued] Given for a queue: its pairs so far, which count
 *   as answered with the outcome unknown.
 */
export function describeTurn(account, options, queued) {
  const { random, pool = [], recent = [], skipped = [] } = options;
  const ahead = queued ?? [];
  const shown = [...shownSoFar(account, recent), ...ahead];
  const previous = shown.at(-1);
  const restingIds = gamesNeedingRest(shown);
  const queuedKeys = new Set(ahead.map(keyOf));
  const skippedKeys = new Set(skipped.map(keyOf));
  const timesSkipped = countByGame(skipped);
  const isSkipped = (pair) => skippedKeys.has(keyOf(pair));
  /** Neither the pair just shown, nor one with a game that has had its run. */
  const isVaried = (pair) =>
    !(previous && keyOf(pair) === keyOf(previous)) &&
    !idsOf(pair).some((gameId) => restingIds.includes(gameId));

  return {
    account,
    games: Object.values(account.entries),
    random,
    pool,
    skipped,
    previous,
    isQueue: queued !== undefined,
    timesQueued: countByGame(ahead),
    timesSkipped,
    isShunned: (gameId) => timesSkipped(gameId) >= SKIPS_TO_SHUN,
    isSkipped,
    isUnseen: (pair) =>
      timesMet(account.wins, pair.aId, pair.bId) === 0 && !queuedKeys.has(keyOf(pair)),
    isVaried,
    isWelcome: (pair) => isVaried(pair) && !isSkipped(pair),
  };
}
