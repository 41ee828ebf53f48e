import {
  addWords,
  findKnownWords,
  findNames,
  findSimilarWords,
  findVisibleGames,
  replaceNames,
} from '../../db/search.js';
import { conditionsAsTyped, conditionsWithMistake, correctableWords } from './conditions.js';
import { findByTitles } from './exactTitles.js';
import { nameRowsOf, vocabularyOf } from './indexing.js';
import { parseQuery } from './query.js';
import { rankNames } from './ranking.js';
import { piecesOf } from './spelling.js';

const PAGE_SIZE = 20;
// About the most that a famous game can score through a typo.
const CONVINCING_SCORE = 8;

/** Title search over an index that lives in PostgreSQL. */
export function createSearch({ db }) {
  async function rank(text) {
    const query = parseQuery(text);
    if (!query.key) return [];

    const joins = query.spans.flatMap((spans) => spans.slice(1).map((span) => span.text));
    const knownWords = await findKnownWords(db, [...joins, ...query.words.flatMap(piecesOf)]);
    const names = await findNames(db, { key: query.key, ...conditionsAsTyped(query, knownWords) });
    const asTyped = rankNames(query, names, { allowMistake: false });
    if (asTyped[0]?.score >= CONVINCING_SCORE || query.key.length < 4) return asTyped;

    const similarWords = await findSimilarWords(db, correctableWords(query));
    const further = await findNames(db, conditionsWithMistake(query, knownWords, similarWords));
    return rankNames(query, [...names, ...further], { allowMistake: true });
  }

  return {
    /** Brings the index in line with these rows of the games table, in the caller's transaction. */
    async indexGames(trx, gameRows) {
      const gameIds = gameRows.map((game) => game.id);
      const names = gameRows.filter((game) => !game.hidden).flatMap(nameRowsOf);
      await replaceNames(trx, gameIds, names);
      await addWords(trx, vocabularyOf(names));
    },

    /** @returns {Promise<{games: object[], nextOffset: number | null}>} the likeliest game first */
    async find(text, { limit = PAGE_SIZE, offset = 0 } = {}) {
      const results = await rank(text);
      const ids = results.slice(offset, offset + limit).map((result) => result.gameId);
      const games = await findVisibleGames(db, ids);
      return {
        games: ids.flatMap((id) => games.get(id) ?? []),
        nextOffset: offset + limit < results.length ? offset + limit : null,
      };
    },

    findByTitles: (titles) => findByTitles(db, titles),
  };
}
