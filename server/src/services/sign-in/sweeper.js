import { deleteLapsedSessions } from '../../db/sessions.js';
import { deleteExpired, findRevocations } from '../../db/signIn.js';
import { tryRevocation } from './deletion.js';

const HOUR_MS = 60 * 60_000;

/** Every hour, drops what has expired and retries the revocations that a provider missed. */
export function createSignInSweeper({ db, providers, log }) {
  let timer;

  async function sweep() {
    await deleteExpired(db);
    await deleteLapsedSessions(db);
    for (const revocation of await findRevocations(db)) {
      await tryRevocation({ db, providers, log }, revocation);
    }
  }

  return {
    sweep,
    start() {
      timer = setInterval(() => sweep().catch((error) => log.error(error)), HOUR_MS);
    },
    stop: () => clearInterval(timer),
  };
}
