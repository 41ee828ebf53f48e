import { runPrepared } from './connection.js';

const iso = (column) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;

const mapOf = (key, value, table, filter = 'true') =>
  `select coalesce(json_object_agg(${key}, ${value}), '{}') from ${table}
   where uid = :uid and ${filter}`;

const ENTRY = `json_build_object('gameId', game_id, 'elo', elo, 'duels', duels, 'state', state,
  'serial', serial, 'addedAt', ${iso('added_at')}, 'source', source, 'recId', rec_id,
  'opening', opening)`;

const winsAmong = (rows) =>
  `select coalesce(json_object_agg(winner_id, beaten), '{}') from (
     select winner_id, json_object_agg(loser_id, count) as beaten from (${rows}) as pairs
     group by winner_id
   ) as winners`;

const PAIRS = 'select winner_id, loser_id, count from pairs_seen where uid = :uid';

// `limit 1` holds the planner to one index probe per key, however large the account has grown.
const probe = (keys, table, match) =>
  `${keys}, lateral (select * from ${table} where uid = :uid and ${match} limit 1) as found`;

// The planner cannot see a JSON array's length, so it reuses one plan. With unnest it plans each call.
const selectKeys = (name, type) =>
  `(select cast(value as ${type}) as key
    from json_array_elements_text(to_json(cast(:${name} as ${type}[])))) as keys`;

const PARTS = {
  head: `select json_build_object('provider', provider, 'revision', revision,
    'duelCount', duel_count, 'addedCount', added_count, 'undoable', undoable,
    'settings', json_build_object('locale', locale, 'accent', accent,
      'platformIds', platform_ids, 'weeklyDuel', weekly_duel)) as head
    from accounts where uid = :uid`,
  size: `select json_build_object('duels', duel_count,
    'games', (select count(*) from collection_entries where uid = :uid))
    from accounts where uid = :uid`,
  entries: mapOf('game_id', ENTRY, 'collection_entries'),
  entriesOf: mapOf(
    'game_id',
    ENTRY,
    probe(selectKeys('entriesOf', 'int'), 'collection_entries', 'game_id = key'),
  ),
  wins: winsAmong(PAIRS),
  winsBetween: winsAmong(
    `select distinct winner_id, loser_id, count from ${probe(
      'json_array_elements(to_json(cast(:winsBetween as int[]))) as pair',
      'pairs_seen',
      'winner_id = cast(pair->>0 as int) and loser_id = cast(pair->>1 as int)',
    )}`,
  ),
  waiting: mapOf('game_id', iso('added_at'), 'waiting_items'),
  unplayed: mapOf('game_id', 'true', 'unplayed_games'),
  cards: mapOf('id', 'state', 'recommendations', "state <> 'new'"),
  cardsOf: mapOf('id', 'state', 'recommendations', 'id = any(:cardsOf)'),
  snapshot: `select json_build_object('takenAt', ${iso('taken_at')}, 'gameIds', game_ids)
    from rank_snapshots where uid = :uid`,
  snapshotTime: `select ${iso('taken_at')} from rank_snapshots where uid = :uid`,
  widgetPairs: `select coalesce((select pairs from widget_queues where uid = :uid), '[]')`,
  knownEvents: mapOf(
    'id',
    'ignored_because',
    probe(selectKeys('knownEvents', 'uuid'), 'events', 'id = key'),
  ),
  knownDuels: mapOf('id', 'true', probe(selectKeys('knownDuels', 'uuid'), 'duels', 'id = key')),
  knownGames: `select coalesce(json_object_agg(id, true), '{}') from games
    where id = any(:knownGames)`,
};

/**
 * Reads parts of an account in one statement: one round trip, and one consistent view.
 * @param {Partial<Record<keyof PARTS, boolean | unknown[]>>} requested `true` for a whole part, or
 *   the keys to look up. A part that is false or has no keys is left out.
 */
export async function readAccountParts(db, uid, requested) {
  const names = Object.keys(requested).filter(
    (name) => requested[name] === true || requested[name].length,
  );
  const columns = names.map((name) => `(${PARTS[name]}) as "${name}"`);
  const [parts] = await runPrepared(db, `select ${columns.join(', ')}`, { ...requested, uid });
  return parts;
}

/** Holds the account's lock until the transaction ends. Undefined if the account is gone. */
export async function lockAccount(trx, uid) {
  const [row] = await runPrepared(trx, `${PARTS.head} for no key update`, { uid });
  return row?.head;
}

/**
 * The events that took effect, oldest first. Each snapshot lists the whole ranking and replaces the
 * one before, so all but the last are left out: a year of them can run to hundreds of megabytes.
 */
export function readHistory(db, uid) {
  const selectAppliedEvents = () => db('events').where({ uid, ignored_because: null });
  const lastSnapshotRevision = selectAppliedEvents()
    .whereRaw("body->>'type' = 'snapshot'")
    .max('revision');
  return selectAppliedEvents()
    .whereRaw("(body->>'type' <> 'snapshot' or revision = ?)", [lastSnapshotRevision])
    .orderBy('revision')
    .pluck('body');
}

/** The duels that stand, oldest first. */
export function readDuels(db, uid) {
  return db('duels')
    .select('id', 'origin', 'at')
    .select({ aId: 'a_id', bId: 'b_id', winnerId: 'winner_id', eloChange: 'elo_change' })
    .where({ uid, undone: false })
    .orderBy(['revision', 'match']);
}
