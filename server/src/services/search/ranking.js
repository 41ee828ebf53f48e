import { matchName } from './matching.js';

const BONUS = { wholeTitle: 2, wholePart: 0.7, opening: 0.5, sameKey: 2, samePunctuation: 1 };
const PENALTY = { otherName: 1, leftOver: 0.5 };
const EXACT_FIT = BONUS.wholeTitle + BONUS.wholePart + BONUS.opening + BONUS.sameKey;

function fitOf(query, name, options) {
  if (name.key === query.key && name.position === 0) {
    return EXACT_FIT + (name.name === query.folded ? BONUS.samePunctuation : 0);
  }
  const match = matchName(query, name, options);
  if (!match) return name.key.startsWith(query.key) ? -EXACT_FIT : undefined;

  const { cost, partial, matched, leftOver } = match;
  const fillsItsParts = !leftOver.some((word) => matched.some(({ part }) => part === word.part));
  return (
    (leftOver.length === 0 && !partial ? BONUS.wholeTitle : 0) +
    (fillsItsParts ? BONUS.wholePart : 0) +
    (matched.some((word) => word.opensPart) ? BONUS.opening : 0) -
    PENALTY.leftOver * Math.log1p(leftOver.length) -
    cost
  );
}

/**
 * "zelda" means a famous game rather than the one called just that, but an exact title must always
 * find its game, so the best of those comes no lower than second.
 */
function withExactTitleInSight(results) {
  const at = results.findIndex((result) => result.exact);
  return at > 1 ? results.toSpliced(at, 1).toSpliced(1, 0, results[at]) : results;
}

/**
 * Orders the games behind a shortlist of names, each by its best name.
 * @returns {{gameId: number, score: number, exact: boolean}[]}
 */
export function rankNames(query, names, options) {
  const games = new Map();
  for (const name of names) {
    const fit = fitOf(query, name, options);
    if (fit === undefined) continue;
    const main = name.position === 0;
    const game = games.get(name.gameId) ?? { gameId: name.gameId, score: -Infinity, exact: false };
    game.score = Math.max(game.score, name.prominence + fit - (main ? 0 : PENALTY.otherName));
    game.exact ||= main && name.key === query.key;
    games.set(name.gameId, game);
  }
  const results = [...games.values()].sort((a, b) => b.score - a.score || a.gameId - b.gameId);
  return withExactTitleInSight(results);
}
