const SYNC_LOCK = "hashtext('catalogue_sync'), 0";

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

/** After the first load, queries would be planned for empty tables until autovacuum came by. */
export const refreshStatistics = (db) => db.raw('analyze (skip_locked)');

/**
 * Runs `work(transact)` unless another server holds the sync lock. `transact` opens transactions on
 * the very connection that holds the lock, so a server that loses the lock can no longer write, and
 * one that dies frees it at once.
 */
export async function withSyncLock(db, work) {
  const connection = await db.client.acquireConnection();
  const select = (sql) => db.first(db.raw(sql)).connection(connection);
  try {
    const { locked } = await select(`pg_try_advisory_lock(${SYNC_LOCK}) as locked`);
    if (!locked) return;
    try {
      await work((steps) => db.transaction(steps, { connection }));
    } finally {
      await select(`pg_advisory_unlock(${SYNC_LOCK})`);
    }
  } finally {
    await db.client.releaseConnection(connection);
  }
}
