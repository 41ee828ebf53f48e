import { GAME_COLUMNS, toGame } from './games.js';

const NAME = 'game_id as "gameId", position, prominence, year, name, key, parts';

// Unrated matches are too many to sort, so the first found are taken. "materialized" keeps their
// limit from tempting the planner into a table scan; the rows are still read only as needed.
const SHORTLIST = `
  with unrated as materialized (
    select ${NAME} from search_names_unrated
    where terms @@ (:unrated)::tsquery and coalesce(terms @@ (:unratedFilter)::tsquery, true)
  )
  (select * from unrated limit 100)
  union
  (select ${NAME} from search_names_rated where terms @@ (:rated)::tsquery
   order by prominence desc limit 150)
  union
  (select ${NAME} from search_names_rated where terms @@ (:ratedLoose)::tsquery
   order by prominence desc limit 40)
  union
  (select ${NAME} from search_names where key >= :key and key < :key || chr(1114111)
   order by key, prominence desc limit 80)`;

export async function replaceNames(trx, gameIds, names) {
  await trx.raw('delete from search_names where game_id = any(?)', [gameIds]);
  await trx.raw(
    `insert into search_names (game_id, position, rated, prominence, year, name, key, parts, terms)
     select game_id, position, rated, prominence, year, name, key, parts, array_to_tsvector(terms)
     from json_to_recordset(?) as names (game_id integer, position smallint, rated boolean,
       prominence real, year smallint, name text, key text, parts text, terms text[])`,
    [JSON.stringify(names)],
  );
}

export async function addWords(trx, words) {
  // A fixed order keeps two writers from deadlocking.
  await trx.raw(
    'insert into search_words select unnest(?::text[]) order by 1 on conflict do nothing',
    [words],
  );
}

/** Those of `words` that some title holds. */
export async function findKnownWords(db, words) {
  if (words.length === 0) return new Set();
  return new Set(await db('search_words').whereRaw('word = any(?)', [words]).pluck('word'));
}

/** Every title word within one typo of any of `words`, along with some that are two away. */
export async function findSimilarWords(db, words) {
  const { rows } = await db.raw(
    `select distinct word from unnest(?::text[]) as typed
     join search_words on search_word_variants(word) && search_word_variants(typed)`,
    [words],
  );
  return rows.map((row) => row.word);
}

/** A bounded shortlist: names that start with `key`, and those meeting each tsquery given. */
export async function findNames(
  db,
  { key = null, rated = null, ratedLoose = null, unrated = null, unratedFilter = null },
) {
  const { rows } = await db.raw(SHORTLIST, { key, rated, ratedLoose, unrated, unratedFilter });
  return rows;
}

export function findNamesByKeys(db, keys) {
  return db('search_names')
    .select('game_id as gameId', 'position', 'prominence', 'key')
    .whereRaw('key = any(?)', [keys])
    .orderByRaw('prominence desc, game_id');
}

/** @returns {Promise<Map<number, object>>} the games by id, without those since hidden */
export async function findVisibleGames(db, ids) {
  const rows = await db('games').select(GAME_COLUMNS).whereRaw('id = any(?) and not hidden', [ids]);
  return new Map(rows.map((row) => [row.id, toGame(row)]));
}
