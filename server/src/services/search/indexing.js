import { fold, isMinorWord, titleKey, titleParts } from './normalise.js';
import { isDigits, numeralForms } from './numerals.js';
import { isRated, prominenceOf } from './prominence.js';

export const INITIALS_LENGTH = 8;

/** Upper case keeps initials apart from words, which share their index. */
export const initialsTerm = (letters) => letters.slice(0, INITIALS_LENGTH).toUpperCase();

const packParts = (parts) => parts.map((words) => words.join(' ')).join(':');
export const unpackParts = (packed) => packed.split(':').map((part) => part.split(' '));

/**
 * The initials from a word to the end of the title, to be searched by prefix. They may start at
 * any word of a rated game; for the rest, only where a title or subtitle does.
 */
function initialsTerms(parts, rated) {
  const words = parts.flat();
  const canStart = parts.flatMap((part) =>
    part.map((_, at) => rated || at === 0 || (at === 1 && isMinorWord(part[0]))),
  );
  const letters = words.map((word) => (isDigits(word) ? word : word[0]));
  const withNumerals = (form) => words.map((word, at) => numeralForms(word)?.[form] ?? letters[at]);
  const spellings = [letters, withNumerals(0), withNumerals(1)];
  return words
    .slice(0, -1)
    .flatMap((_, at) => (canStart[at] ? spellings.map((initials) => initials.slice(at)) : []))
    .map((initials) => initialsTerm(initials.join('').match(/^[a-z\d]*/)[0]))
    .filter((term) => term.length > 1);
}

/** The search_names rows of one row of the games table. */
export function nameRowsOf(game) {
  const rated = isRated(game);
  const shared = { game_id: game.id, rated, prominence: prominenceOf(game), year: game.year };
  const rows = new Map();
  for (const name of [game.name, ...game.alternative_names]) {
    const key = titleKey(name);
    if (!key || rows.has(key)) continue;
    const parts = titleParts(name);
    rows.set(key, {
      ...shared,
      position: rows.size,
      name: fold(name),
      key,
      parts: packParts(parts),
      terms: [...new Set([...parts.flat(), ...initialsTerms(parts, rated)])],
    });
  }
  return [...rows.values()];
}

/** How many more names hold each word once `added` replace `removed`, as [word, change] pairs. */
export function changesInUse(added, removed) {
  const changes = new Map();
  const count = (names, step) => {
    for (const word of names.flatMap(({ parts }) => [...new Set(unpackParts(parts).flat())])) {
      changes.set(word, (changes.get(word) ?? 0) + step);
    }
  };
  count(added, 1);
  count(removed, -1);
  return [...changes].filter(([word, change]) => word && change !== 0);
}
