const SYNC_LOCK = "hashtext('catalogue_sync'), 0";
// Exceeds the IGDB client's total retry time, so only a hung server reaches it.
const IDLE_SESSION_TIMEOUT = '20min';

/**
 * @typedef {object} SyncState
 * @property {?('best-known'|'everything'|'changes')} stage the pass under way, if any
 * @property {number} cursor how far that pass has got
 * @property {?Date} started_at when it began
 * @property {?Date} synced_to every change before this time has been copied
 * @property {?Date} fully_synced_to and so has every deletion before this one
 */

/** @returns {Promise<SyncState>} */
export const readSyncState = (db) => db('catalogue_sync').first();

export const writeSyncState = (db, changes) => db('catalogue_sync').update(changes);

/**
 * Updates the planner's statistics after the first load. Account tables are excluded: analysed while
 * empty, they would get sequential scans as they grow.
 */
export const refreshStatistics = (db) =>
  db.raw('analyze (skip_locked) games, platforms, top_pool, search_names, search_words');

/**
 * Runs `work(transact)` unless another server holds the sync lock. `transact` opens transactions on
 * the very connection that holds the lock, so a server that loses the lock can no longer write, and
 * one that dies or hangs frees it.
 */
export async function withSyncLock(db, work) {
  const connection = await db.client.acquireConnection();
  const runSql = (sql) => db.raw(sql).connection(connection);
  try {
    const { rows } = await runSql(`select pg_try_advisory_lock(${SYNC_LOCK}) as locked`);
    if (!rows[0].locked) return;
    try {
      await runSql(`set idle_session_timeout = '${IDLE_SESSION_TIMEOUT}'`);
      await work((steps) => db.transaction(steps, { connection }));
    } finally {
      await runSql(`select pg_advisory_unlock(${SYNC_LOCK}); reset idle_session_timeout`);
    }
  } finally {
    await db.client.releaseConnection(connection);
  }
}
