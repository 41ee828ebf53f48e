import { addWordUses, findVisibleGames, replaceNames, settleIndexes } from '../../db/search.js';
import { findByTitles } from './exactTitles.js';
import { changesInUse, nameRowsOf } from './indexing.js';
import { findGameIds } from './passes.js';
import { findTypoNeighbors } from './typoNeighbors.js';

const PAGE_SIZE = 20;

/** Title search over an index that lives in PostgreSQL. */
export function createSearch({ db }) {
  return {
    /** Brings the index in line with these rows of the games table, in the caller's transaction. */
    async indexGames(trx, gameRows) {
      const gameIds = gameRows.map((game) => game.id);
      const names = gameRows.filter((game) => !game.hidden).flatMap(nameRowsOf);
      const replaced = await replaceNames(trx, gameIds, names);
      await addWordUses(trx, changesInUse(names, replaced));
      await settleIndexes(trx);
    },

    /** @returns {Promise<{games: object[], nextOffset: number | null}>} the likeliest game first */
    async find(text, { limit = PAGE_SIZE, offset = 0 } = {}) {
      const results = await findGameIds(db, text);
      const ids = results.slice(offset, offset + limit);
      const games = await findVisibleGames(db, ids);
      return {
        games: ids.flatMap((id) => games.get(id) ?? []),
        nextOffset: offset + limit < results.length ? offset + limit : null,
      };
    },

    findByTitles: (titles) => findByTitles(db, titles),
    findTypoNeighbors: (titles) => findTypoNeighbors(db, titles),
  };
}
