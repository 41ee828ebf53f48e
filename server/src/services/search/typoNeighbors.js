import { findProminentTitles, findVisibleGames } from '../../db/search.js';
import { titleKey, titleWords } from './normalise.js';
import { numeralForms } from './numerals.js';
import { isOneTypoApart } from './spelling.js';

// About twenty votes.
const MIN_PROMINENCE = 4.5;

const removeNumerals = (title) =>
  titleWords(title)
    .filter((word) => !numeralForms(word))
    .join('');

/**
 * For each title, the known games whose title is one typo away, the best known first. A different
 * numeral is a sequel, not a typo.
 * @returns {Promise<import('../../db/games.js').Game[][]>}
 */
export async function findTypoNeighbors(db, titles) {
  if (titles.length === 0) return [];
  const knownTitles = await findProminentTitles(db, MIN_PROMINENCE);
  const neighborIds = titles.map((title) => {
    const key = titleKey(title);
    return knownTitles
      .filter((known) => isOneTypoApart(key, known.key))
      .filter((known) => removeNumerals(title) !== removeNumerals(known.name))
      .map(({ gameId }) => gameId);
  });
  const games = await findVisibleGames(db, neighborIds.flat());
  return neighborIds.map((ids) => ids.flatMap((id) => games.get(id) ?? []));
}
