import PQueue from 'p-queue';
import { createRequestLimiter } from '../requestLimiter.js';
import { createMatcher } from './matcher.js';
import { readInWorker } from './readInWorker.js';

/**
 * Parses import files and matches their rows to games, without writing to the database. Matching
 * stops when `isAbandoned()` returns true.
 */
export function createImporter({ db, search }) {
  const matchRows = createMatcher({ db, search });
  const runLimited = createRequestLimiter({
    name: 'import',
    concurrency: 16,
    getMaxQueueLength: () => 0,
    maxPerAccount: 4,
  });
  const workerQueue = new PQueue({ concurrency: 1 });

  return {
    /** Matches the file's first `limit` rows, and returns the others as `remaining`. */
    previewFile: (uid, bytes, { limit, isAbandoned }) =>
      runLimited(uid, async () => {
        const { rows, leftOut } = await workerQueue.add(() => readInWorker(bytes));
        const matched = await matchRows(rows.slice(0, limit), isAbandoned);
        return { rows: matched, remaining: rows.slice(limit), leftOut };
      }),

    matchRows: (uid, rows, { isAbandoned }) => runLimited(uid, () => matchRows(rows, isAbandoned)),
  };
}
