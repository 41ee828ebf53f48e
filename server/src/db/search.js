import { runPrepared } from './connection.js';
import { GAME_COLUMNS, toGame } from './games.js';

const NAME = 'game_id as "gameId", position, prominence, year, name, key, parts';

// The subquery hides a condition from the planner, which would answer a long one by table scan.
const meetsAll = (conditions) => conditions.map(() => 'terms @@ (select ?::tsquery)').join(' and ');

/** Names that are exactly `key`, the best known first, and a few that start with it. */
export function namesStartingWith(key) {
  return {
    sql: `(select ${NAME} from search_names where key = ? order by prominence desc limit 100)
          union all
          (select ${NAME} from search_names where key > ? and key < ? order by key limit 20)`,
    bindings: [key, key, `${key}\u{10ffff}`],
  };
}

/**
 * Asks the index for the `indexed` tsqueries only. "materialized" keeps the filters and the limit
 * out of that plan, while its rows are still read only as needed.
 */
const namesMeeting = (table, { indexed, filters }) => `
  with found as materialized (select * from ${table} where ${meetsAll(indexed)})
  select ${NAME} from found where ${meetsAll(filters) || 'true'}`;

/** The best-known names that meet every condition. */
export function ratedNames(conditions, { limit = 120, leastProminence = -Infinity } = {}) {
  return {
    sql: `${namesMeeting('search_names_rated', conditions)} and prominence >= ?
          order by prominence desc limit ${limit}`,
    bindings: [...conditions.indexed, ...conditions.filters, leastProminence],
  };
}

/** Unrated matches can be too many to sort, so the first found are taken. */
export function unratedNames(conditions) {
  return {
    sql: `${namesMeeting('search_names_unrated', conditions)} limit 60`,
    bindings: [...conditions.indexed, ...conditions.filters],
  };
}

/** @returns the rows that were replaced */
export async function replaceNames(trx, gameIds, names) {
  const replaced = await trx('search_names')
    .whereRaw('game_id = any(?)', [gameIds])
    // With no statistics yet, only a range persuades the planner to use the index.
    .whereBetween('game_id', [Math.min(...gameIds), Math.max(...gameIds)])
    .delete(['parts']);
  await trx.raw(
    `insert into search_names (game_id, position, rated, prominence, year, name, key, parts, terms)
     select game_id, position, rated, prominence, year, name, key, parts, array_to_tsvector(terms)
     from json_to_recordset(?) as names (game_id integer, position smallint, rated boolean,
       prominence real, year smallint, name text, key text, parts text, terms text[])`,
    [JSON.stringify(names)],
  );
  return replaced;
}

/** @param {[word: string, change: number][]} changes */
export async function addWordUses(trx, changes) {
  // A fixed order keeps two writers from deadlocking.
  await trx.raw(
    `insert into search_words (word, uses) select * from unnest(?::text[], ?::integer[]) order by 1
     on conflict (word) do update set uses = search_words.uses + excluded.uses`,
    [changes.map(([word]) => word), changes.map(([, change]) => change)],
  );
}

/** New GIN entries wait in a list that every search would have to read from end to end. */
export async function settleIndexes(trx) {
  await trx.raw(`select gin_clean_pending_list('search_names_rated_terms_idx'),
                        gin_clean_pending_list('search_names_unrated_terms_idx'),
                        gin_clean_pending_list('search_words_search_word_variants_idx')`);
}

/** @returns {Promise<Map<string, number>>} those of `words` that names hold, and how many do */
export async function findKnownWords(db, words) {
  if (words.length === 0) return new Map();
  const sql = 'select word, uses from search_words where word = any(?) and uses > 0';
  const rows = await runPrepared(db, sql, [words]);
  return new Map(rows.map(({ word, uses }) => [word, uses]));
}

/** Every title word within one typo of any of `words`, along with some that are two away. */
export async function findSimilarWords(db, words) {
  if (words.length === 0) return [];
  const sql = `select word, uses from unnest(?::text[]) as typed
    join search_words on search_word_variants(word) && search_word_variants(typed)`;
  return runPrepared(db, sql, [words]);
}

/** Fetches several of the selections above in one round trip. */
export async function findNames(db, selections) {
  if (selections.length === 0) return [];
  return runPrepared(
    db,
    selections.map(({ sql }) => `(${sql})`).join(' union '),
    selections.flatMap(({ bindings }) => bindings),
  );
}

export function findNamesByKeys(db, keys) {
  return db('search_names')
    .select('game_id as gameId', 'position', 'prominence', 'key')
    .whereRaw('key = any(?)', [keys])
    .orderByRaw('prominence desc, game_id');
}

/** The main names of the rated games with at least `minProminence`, the best known first. */
export function findProminentTitles(db, minProminence) {
  return db('search_names_rated')
    .select('game_id as gameId', 'name', 'key')
    .where({ position: 0 })
    .where('prominence', '>=', minProminence)
    .orderByRaw('prominence desc, game_id');
}

/** @returns {Promise<Map<number, object>>} the games by id, without those since hidden */
export async function findVisibleGames(db, ids) {
  const sql = `select ${GAME_COLUMNS.join()} from games where id = any(?) and not hidden`;
  const rows = await runPrepared(db, sql, [ids]);
  return new Map(rows.map((row) => [row.id, toGame(row)]));
}
