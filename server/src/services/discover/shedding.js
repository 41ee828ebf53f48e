import PQueue from 'p-queue';
import { Refusal } from '../../refusal.js';

// Each running request holds at most one database connection, so the rest are left for duels.
export const AT_ONCE = 2;
export const IN_LINE = 64;
export const PER_ACCOUNT = 4;

/** A refusal that says after how many seconds to come back. */
export class Busy extends Refusal {
  constructor(statusCode, retryAfter) {
    super(statusCode, 'discover_busy', 'Discover is busy. Try again shortly.');
    this.retryAfter = retryAfter;
  }
}

/**
 * Runs Discover's requests a few at a time, and refuses at once those that would wait long.
 * @param {() => boolean} isUnderPressure While it is true, nobody may wait in line.
 * @returns {<T>(uid: string, work: () => Promise<T>) => Promise<T>}
 */
export function createLine(isUnderPressure) {
  const queue = new PQueue({ concurrency: AT_ONCE });
  const admitted = [];

  return async (uid, work) => {
    if (admitted.filter((other) => other === uid).length >= PER_ACCOUNT) throw new Busy(429, 2);
    if (admitted.length >= AT_ONCE + (isUnderPressure() ? 0 : IN_LINE)) throw new Busy(503, 5);
    admitted.push(uid);
    try {
      return await queue.add(work);
    } finally {
      admitted.splice(admitted.indexOf(uid), 1);
    }
  };
}
