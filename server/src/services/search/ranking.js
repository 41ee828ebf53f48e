import { matchName } from './matching.js';

const BONUS = { wholeTitle: 2, wholePart: 0.7, opening: 0.5, sameKey: 1.3, samePunctuation: 1 };
const PENALTY = { otherName: 1, leftOver: 0.5, leftOverInOtherName: 1.2 };
const LONG_TITLE = 14;
const EXACT_FIT = BONUS.wholeTitle + BONUS.wholePart + BONUS.opening + BONUS.sameKey;

const isExactTitle = (query, name) => name.key === query.key && name.position === 0;

/** Typing out a long title in full says more than a word or two that happen to be one. */
const lengthBonus = (query) =>
  Math.min(2, Math.max(0, query.words.filter((word) => word.length > 3).length - 2));

function fitOf(query, name, options) {
  if (isExactTitle(query, name)) {
    return (
      EXACT_FIT + lengthBonus(query) + (name.name === query.folded ? BONUS.samePunctuation : 0)
    );
  }
  const match = matchName(query, name, options);
  if (!match) return name.key.startsWith(query.key) ? -EXACT_FIT : undefined;

  const { cost, partial, matched, leftOver } = match;
  const fillsItsParts = !leftOver.some((word) => matched.some(({ part }) => part === word.part));
  return (
    (leftOver.length === 0 && !partial ? BONUS.wholeTitle + lengthBonus(query) : 0) +
    (fillsItsParts ? BONUS.wholePart : 0) +
    (matched.some((word) => word.opensPart) ? BONUS.opening : 0) -
    (name.position === 0 ? PENALTY.leftOver : PENALTY.leftOverInOtherName) *
      Math.log1p(leftOver.length) -
    cost
  );
}

/**
 * A famous game often lists its editions and remakes among its other names. It must not outrank the
 * game that really has that title, whereas with a short name like "WoW" it should.
 */
function prominenceOfLongTitles(names) {
  const titles = names
    .filter(({ position, key }) => position === 0 && key.length >= LONG_TITLE)
    .sort((a, b) => a.prominence - b.prominence);
  return new Map(titles.map(({ key, prominence }) => [key, prominence]));
}

/**
 * Scores the names of a shortlist, leaving out those that the query cannot mean.
 * @returns {{gameId: number, score: number, exact: boolean}[]}
 */
export function scoreNames(query, names, options) {
  const ceilings = prominenceOfLongTitles(names);
  return names.flatMap((name) => {
    const fit = fitOf(query, name, options);
    if (fit === undefined) return [];
    const prominence = Math.min(name.prominence, ceilings.get(name.key) ?? Infinity);
    const score = prominence + fit - (name.position === 0 ? 0 : PENALTY.otherName);
    return { gameId: name.gameId, score, exact: isExactTitle(query, name) };
  });
}

/** The ids of the games behind these scored names, each placed by its best one. */
export function rankGames(scoredNames) {
  const sorted = scoredNames.toSorted((a, b) => b.score - a.score || a.gameId - b.gameId);
  const ids = [...new Set(sorted.map((name) => name.gameId))];
  // "zelda" means a famous game rather than the one called just that, but an exact title must
  // always find its game, so the best of those comes no lower than third.
  const exact = sorted.find((name) => name.exact);
  return exact ? [...new Set(ids.toSpliced(2, 0, exact.gameId))] : ids;
}
