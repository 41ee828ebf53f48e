import { GAME_COLUMNS, toGame } from './games.js';

const NAME = 'game_id as "gameId", position, prominence, year, name, key, parts';

// The subquery hides a condition from the planner, which would answer a long one by table scan.
const meetsAll = (conditions) => conditions.map(() => 'terms @@ (select ?::tsquery)').join(' and ');

/** Names that start with `key`: the exact ones first, the best known of them leading. */
export function namesStartingWith(key) {
  return {
    sql: `select ${NAME} from search_names where key >= ? and key < ?
          order by key, prominence desc limit 80`,
    bindings: [key, `${key}\u{10ffff}`],
  };
}

/** The best-known names that meet every tsquery in `conditions`. */
export function ratedNames(conditions, { limit = 150, leastProminence = -Infinity } = {}) {
  return {
    sql: `select ${NAME} from search_names_rated where ${meetsAll(conditions)} and prominence >= ?
          order by prominence desc limit ?`,
    bindings: [...conditions, leastProminence, limit],
  };
}

/**
 * Unrated matches can be too many to sort, so the first found are taken. The index is asked for
 * `conditions` only; "materialized" keeps `filters` and the limit out of that plan, while its rows
 * are still read only as needed.
 */
export function unratedNames(conditions, filters = []) {
  return {
    sql: `with found as materialized (
            select * from search_names_unrated where ${meetsAll(conditions)}
          )
          select ${NAME} from found where ${meetsAll(filters) || 'true'} limit 100`,
    bindings: [...conditions, ...filters],
  };
}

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
  if (words.length === 0) return [];
  const { rows } = await db.raw(
    `select distinct word from unnest(?::text[]) as typed
     join search_words on search_word_variants(word) && search_word_variants(typed)`,
    [words],
  );
  return rows.map((row) => row.word);
}

/** Fetches several of the selections above in one round trip. */
export async function findNames(db, selections) {
  if (selections.length === 0) return [];
  const { rows } = await db.raw(
    selections.map(({ sql }) => `(${sql})`).join(' union '),
    selections.flatMap(({ bindings }) => bindings),
  );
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
