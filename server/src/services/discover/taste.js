/**
 * @typedef {{item: import('./shelf.js').Item, weight: number}[]} Taste The top of a ranking, best
 *   first, with weights that add up to 1.
 */

const GAMES_THAT_COUNT = 100;
const PLACES_TO_HALVE = 5;

/**
 * Weighs a player's games by position. The weight also fades towards the end of the list, since
 * last of five is no favourite while fifth of 500 is.
 * @returns {Taste}
 */
export function tasteOf(ranking) {
  const top = ranking.slice(0, GAMES_THAT_COUNT);
  const weights = top.map(
    (_item, at) => Math.sqrt(1 - at / ranking.length) / (1 + at / PLACES_TO_HALVE),
  );
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return top.map((item, at) => ({ item, weight: weights[at] / total }));
}

/** The share of a taste that each value holds, such as each of its years or platforms. */
export function sharesOf(taste, valuesOf, scaleOf = () => 1) {
  const shares = new Map();
  for (const { item, weight } of taste) {
    const share = weight / scaleOf(item);
    for (const value of valuesOf(item)) shares.set(value, (shares.get(value) ?? 0) + share);
  }
  return shares;
}
