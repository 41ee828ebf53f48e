import PQueue from 'p-queue';
import { lockAccount } from '../../db/accountReads.js';
import { requireHead } from './load.js';

const queues = new Map();

function getAccountQueue(uid) {
  if (!queues.has(uid)) {
    const queue = new PQueue({ concurrency: 1 });
    queue.on('idle', () => queues.delete(uid));
    queues.set(uid, queue);
  }
  return queues.get(uid);
}

/**
 * Runs `callback(trx, head)` in a transaction that holds the account's lock. An account's requests
 * queue here first: waiting in PostgreSQL, each would hold a connection that other players need.
 */
export function withAccountLock(db, uid, callback) {
  return getAccountQueue(uid).add(() =>
    db.transaction(async (trx) => callback(trx, requireHead(await lockAccount(trx, uid)))),
  );
}
