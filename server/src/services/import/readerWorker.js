import { parentPort, workerData } from 'node:worker_threads';
import { readLibrary } from './readLibrary.js';
import { Unreadable } from './unreadable.js';

try {
  parentPort.postMessage({ library: readLibrary(workerData) });
} catch (error) {
  if (!(error instanceof Unreadable)) throw error;
  // Structured cloning drops an error's class, so only its fields are posted.
  parentPort.postMessage({ code: error.code, row: error.row });
}
