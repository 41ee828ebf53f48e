import { findNamesByKeys, findVisibleGames } from '../../db/search.js';
import { keyOfWords, titleKey, titleWords } from './normalise.js';
import { isDigits, numeralForms } from './numerals.js';

/** "Dark Souls 3" for "Dark Souls III", and the other way round. */
function keyWithOtherNumerals(title) {
  const swap = (word) => numeralForms(word)?.[isDigits(word) ? 1 : 0] ?? word;
  return keyOfWords(titleWords(title).map(swap));
}

/**
 * For each title, the games called just that: by their main name first, then by another name, then
 * with the numerals written the other way; the best known first within each.
 * @returns {Promise<{game: object, by: 'name'|'otherName'|'numeral', prominence: number}[][]>}
 */
export async function findByTitles(db, titles) {
  const keys = titles.map((title) => [titleKey(title), keyWithOtherNumerals(title)]);
  const names = await findNamesByKeys(db, [...new Set(keys.flat())]);
  const games = await findVisibleGames(db, [...new Set(names.map((name) => name.gameId))]);
  const namesByKey = new Map(keys.flat().map((key) => [key, []]));
  for (const name of names) if (games.has(name.gameId)) namesByKey.get(name.key).push(name);

  return keys.map(([key, numeralKey]) => {
    const found = new Map();
    const add = (by, matches) => {
      for (const { gameId, prominence } of matches) {
        if (!found.has(gameId)) found.set(gameId, { game: games.get(gameId), by, prominence });
      }
    };
    const exact = namesByKey.get(key);
    const mainNames = exact.filter((name) => name.position === 0);
    add('name', mainNames);
    add('otherName', exact);
    add('numeral', namesByKey.get(numeralKey));
    return [...found.values()];
  });
}
