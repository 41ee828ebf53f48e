import { setTimeout as sleep } from 'node:timers/promises';
import { readSyncState, withSyncLock } from '../../db/catalogueSync.js';
import { createBackgroundJob } from '../backgroundJob.js';
import { createIgdb, CredentialsRefused } from './igdb.js';
import { createQueries } from './queries.js';
import { dueStage, syncCatalogue } from './sync.js';

const CHECK_EVERY_MS = 2000;
const WATCH_EVERY_MS = 100;
const REST_AFTER_REFUSAL_MS = 600_000;

/**
 * Keeps the database's copy of IGDB up to date. Every server runs one; whichever takes the lock
 * does the work.
 *
 * @param {object} options
 * @param {(trx: object, rows: object[]) => Promise<void>} [options.onGamesSaved] called with rows of
 *   `games` that were saved or hidden, inside the transaction that did it
 */
export function createCatalogue({ db, settings, log, onGamesSaved = async () => {} }) {
  const igdb = createIgdb({ settings, log });
  const job = createBackgroundJob({
    name: 'The catalogue sync',
    restMs: CHECK_EVERY_MS,
    log,
    work,
  });
  let refusal = null;

  async function work(signal) {
    if (!dueStage(await readSyncState(db), settings)) return;
    const queries = createQueries(igdb, signal);
    try {
      await withSyncLock(db, (transact) =>
        syncCatalogue({ transact, queries, settings, log, onGamesSaved }),
      );
    } catch (error) {
      if (!(error instanceof CredentialsRefused)) throw error;
      log.error(error.message);
      refusal = error;
      await sleep(REST_AFTER_REFUSAL_MS, undefined, { signal });
      refusal = null;
    }
  }

  // Progress is read from the database, since another server may be the one making it.
  async function when(isReached) {
    while (!isReached(await readSyncState(db))) {
      if (refusal) throw refusal;
      await sleep(WATCH_EVERY_MS, undefined, { signal: job.signal });
    }
  }

  return {
    start: job.start,
    stop: job.stop,
    /** Resolves once the best-known games and the top pool are in. */
    whenUsable: () => when((state) => dueStage(state, settings) !== 'best-known'),
    /** Resolves once nothing is left to copy. */
    whenSynced: () => when((state) => !dueStage(state, settings)),
  };
}
