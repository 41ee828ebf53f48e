import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Unreadable } from './unreadable.js';

const WORKER_URL = new URL('readerWorker.js', import.meta.url);
const MEMORY_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 8 };
const TIMEOUT_MS = 15_000;
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/** Runs `readLibrary` in a worker thread, so that no file blocks the event loop or exhausts the heap. */
export async function readInWorker(bytes) {
  const worker = new Worker(WORKER_URL, { workerData: bytes, resourceLimits: MEMORY_LIMITS });
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const [{ library, code, row }] = await once(worker, 'message', { signal });
    if (!library) throw new Unreadable(code, row);
    return library;
  } catch (error) {
    throw LIMIT_ERROR_CODES.includes(error.code) ? new Unreadable('too_large') : error;
  } finally {
    await worker.terminate();
  }
}
