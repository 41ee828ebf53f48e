import { keyPrefixOf, SAVED_SLICES } from './format.js';

// Android saves a longer value, and then cannot read it back.
const LONGEST_VALUE = 1_900_000;

/** Some of the saved copy could not be read. Nothing has been written over it. */
export class UnreadableCopy extends Error {
  /** @param {string[]} slices */
  constructor(slices) {
    super(`Could not read the saved ${slices.join(', ')}.`);
    this.slices = slices;
  }
}

/**
 * The storage that redux-persist gets for one account. Left to itself it would write over a value
 * that it failed to read, and write on after sign-out, so writes pass only between `unlock` and
 * `lock`. A value that fails to save is tried again with each `settle`.
 */
export function guardStorage(storage, onSaveEnded) {
  const unsaved = new Map();
  let isLocked = true;
  let queue = Promise.resolve();

  async function write(key, value) {
    try {
      if (value.length > LONGEST_VALUE) throw new RangeError(`${key} is too long to save.`);
      await storage.setItem(key, value);
      if (unsaved.delete(key)) onSaveEnded({ key, saved: true });
    } catch {
      if (!unsaved.has(key)) onSaveEnded({ key, saved: false });
      unsaved.set(key, value);
    }
  }

  function enqueue(work) {
    if (!isLocked) queue = queue.then(work);
    return queue;
  }

  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => enqueue(() => write(key, value)),
    unlock() {
      isLocked = false;
    },
    lock() {
      isLocked = true;
      return queue;
    },
    /** @returns {Promise<boolean>} Whether everything is saved. */
    async settle() {
      await enqueue(() => Promise.all([...unsaved].map(([key, value]) => write(key, value))));
      return !isLocked && unsaved.size === 0;
    },
  };
}

/** Removes an account's saved copy. `keepOutbox` leaves what is unsent for its next sign-in. */
export async function removeSavedCopy(storage, uid, { keepOutbox = false } = {}) {
  const prefix = keyPrefixOf(uid);
  const isKept = (key) => keepOutbox && key.startsWith(`${prefix}outbox`);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(prefix) && !isKept(key)));
}

/**
 * Clears the way for a fresh copy from the server. An outbox that can be read is still sent; a
 * damaged one is backed up if possible.
 */
export async function resetSavedCopy(storage, uid, unreadableSlices = []) {
  const keyOf = (slice) => keyPrefixOf(uid) + slice;
  if (unreadableSlices.includes('outbox')) {
    try {
      await storage.setItem(keyOf('outbox-damaged'), await storage.getItem(keyOf('outbox')));
    } catch {
      // The read failed again or the storage is full. Neither may block the reset.
    }
  }
  const isKept = (slice) => slice === 'outbox' && !unreadableSlices.includes(slice);
  const cleared = Object.keys(SAVED_SLICES).filter((slice) => !isKept(slice));
  await storage.multiRemove(cleared.map(keyOf));
}
