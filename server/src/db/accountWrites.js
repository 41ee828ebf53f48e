import { runPrepared } from './connection.js';

/** Reads the JSON rows bound as `name`, whose keys are the table's columns. */
const rows = (name, table) => `json_populate_recordset(cast(null as ${table}), :${name})`;

function insert(name, table, onConflict = '') {
  return `insert into ${table} select * from ${rows(name, table)} ${onConflict}`;
}

function upsert(name, table, columns) {
  const updates = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  return insert(name, table, `on conflict on constraint ${table}_pkey do update set ${updates}`);
}

function matching(name, table, keys) {
  return `uid = :uid and (${keys}) in (select ${keys} from ${rows(name, table)})`;
}

const remove = (name, table, keys) => `delete from ${table} where ${matching(name, table, keys)}`;

const HEAD = `revision, duel_count, added_count, undoable, locale, accent, platform_ids, weekly_duel`;
const ENTRY = ['elo', 'duels', 'state', 'serial', 'added_at', 'source', 'rec_id', 'opening'];

const WRITES = {
  head: `update accounts set (${HEAD}) = (select ${HEAD} from ${rows('head', 'accounts')})
    where uid = :uid`,
  events: insert('events', 'events'),
  duels: insert('duels', 'duels'),
  duelsUndone: `update duels set undone = true where ${matching('duelsUndone', 'duels', 'id')}`,
  entries: upsert('entries', 'collection_entries', ENTRY),
  entriesGone: remove('entriesGone', 'collection_entries', 'game_id'),
  wins: upsert('wins', 'pairs_seen', ['count']),
  winsGone: remove('winsGone', 'pairs_seen', 'winner_id, loser_id'),
  waiting: upsert('waiting', 'waiting_items', ['added_at']),
  waitingGone: remove('waitingGone', 'waiting_items', 'game_id'),
  unplayed: insert('unplayed', 'unplayed_games', 'on conflict do nothing'),
  cards: `update recommendations as card set state = changed.state
    from ${rows('cards', 'recommendations')} as changed
    where card.uid = :uid and card.id = changed.id`,
  snapshot: upsert('snapshot', 'rank_snapshots', ['game_ids', 'taken_at']),
  widgetQueue: upsert('widgetQueue', 'widget_queues', ['pairs']),
};

/**
 * Saves an account's changed rows in one statement, so a duel costs one round trip.
 * @param {Record<keyof WRITES, object[]>} changes
 */
export async function writeAccountChanges(trx, uid, changes) {
  const names = Object.keys(WRITES).filter((name) => changes[name].length > 0);
  const bindings = { uid };
  for (const name of names) {
    bindings[name] = JSON.stringify(changes[name].map((row) => ({ ...row, uid })));
  }
  const steps = names.map((name) => `"save_${name}" as (${WRITES[name]})`);
  await runPrepared(trx, `with ${steps.join(', ')} select`, bindings);
}
