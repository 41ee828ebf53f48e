import { deleteLapsedSessions } from '../../db/sessions.js';
import { deleteExpired, findRevocations } from '../../db/signIn.js';
import { createBackgroundJob } from '../backgroundJob.js';
import { tryRevocation } from './deletion.js';

const HOUR_MS = 60 * 60_000;

/** Every hour, drops what has expired and retries the revocations that a provider missed. */
export function createSweeper({ db, providers, log }) {
  async function sweep(signal) {
    await deleteExpired(db);
    await deleteLapsedSessions(db);
    for (const revocation of await findRevocations(db)) {
      signal?.throwIfAborted();
      await tryRevocation({ db, providers, log }, revocation);
    }
  }

  const name = 'Sweeping expired sign-ins';
  const { start, stop } = createBackgroundJob({ name, restMs: HOUR_MS, log, work: sweep });
  return { sweep, start, stop };
}
