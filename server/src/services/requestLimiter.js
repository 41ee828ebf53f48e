import PQueue from 'p-queue';
import { Refusal } from '../refusal.js';

/** A 429 or 503 with the code `<limiterName>_busy` and a Retry-After header. */
export class BusyError extends Refusal {
  constructor(limiterName, statusCode, retryAfter) {
    super(statusCode, `${limiterName}_busy`, 'Busy, try again shortly.', { retryAfter });
  }
}

/**
 * Limits the concurrency of expensive requests, so that most database connections stay free for
 * duels. A request that does not fit in the queue is rejected immediately.
 * @param {object} options
 * @param {string} options.name
 * @param {number} options.concurrency
 * @param {() => number} options.getMaxQueueLength
 * @param {number} options.maxPerAccount Stops one account from filling the queue.
 * @returns {<T>(uid: string, task: () => Promise<T>) => Promise<T>}
 */
export function createRequestLimiter({ name, concurrency, getMaxQueueLength, maxPerAccount }) {
  const queue = new PQueue({ concurrency });
  const pendingUids = [];

  return async function runLimited(uid, task) {
    const accountRequestCount = pendingUids.filter((pendingUid) => pendingUid === uid).length;
    if (accountRequestCount >= maxPerAccount) throw new BusyError(name, 429, 2);
    if (pendingUids.length >= concurrency + getMaxQueueLength()) throw new BusyError(name, 503, 5);
    pendingUids.push(uid);
    try {
      return await queue.add(task);
    } finally {
      pendingUids.splice(pendingUids.indexOf(uid), 1);
    }
  };
}
