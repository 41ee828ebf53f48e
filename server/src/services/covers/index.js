import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { findCover, findPoolCoversWithoutColor, saveCoverColor } from '../../db/covers.js';
import { createBackgroundJob } from '../backgroundJob.js';
import { createImageHost } from './imageHost.js';
import { leadingColor } from './leadingColor.js';

const ENTRY_OVERHEAD_BYTES = 512;
const VANISHED_FOR_MS = 3_600_000;
const COLOR_WAIT_MS = 2000;
const WARM_REST_MS = 5000;

/** Serves covers from a bounded cache, and works out each one's colour when it first passes by. */
export function createCovers({ db, settings, log }) {
  const host = createImageHost(settings);
  const job = createBackgroundJob({ name: 'Warming covers', restMs: WARM_REST_MS, log, work });
  // Every download listens for the server stopping.
  setMaxListeners(0, job.signal);

  // Concurrent requests for one cover share a single call of `fetchMethod`.
  const cache = new LRUCache({
    maxSize: Math.ceil(settings.COVER_CACHE_MB * 2 ** 20),
    sizeCalculation: ({ image }) => (image?.length ?? 0) + ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { size, imageId }, options }) {
      const known = await findCover(db, imageId);
      if (!known) return undefined;
      const image = await host.download(size, imageId, job.signal);
      if (image) return { image, color: known.color ?? (await workOutColor(imageId, image)) };
      options.ttl = VANISHED_FOR_MS;
      return {};
    },
  });
  const load = (size, imageId) => cache.fetch(`${size}/${imageId}`, { context: { size, imageId } });

  async function workOutColor(imageId, image) {
    const color = await leadingColor(image);
    await saveCoverColor(db, imageId, color);
    return color;
  }

  async function colorOf(imageId) {
    try {
      return (await load('list', imageId))?.color ?? null;
    } catch (error) {
      log.debug({ imageId }, `No colour for this cover yet: ${error.message}`);
      return null;
    }
  }

  async function work(signal) {
    for (const imageId of await findPoolCoversWithoutColor(db)) {
      await colorOf(imageId);
      await sleep(1000 / settings.COVER_WARM_PER_SECOND, undefined, { signal });
    }
  }

  return {
    start() {
      if (settings.COVER_WARM_PER_SECOND > 0) job.start();
    },
    stop: job.stop,

    /**
     * @param {'list'|'full'} size
     * @returns {Promise<?Buffer>} null for an unknown or vanished image. Rejects if the host fails.
     */
    async image(size, imageId) {
      return (await load(size, imageId))?.image ?? null;
    },

    /** The game with its cover's colour, or as it was when the image host is slow or down. */
    async withColor(game) {
      if (game.coverColor || !game.coverImageId) return game;
      const givingUp = sleep(COLOR_WAIT_MS, null, { ref: false });
      return { ...game, coverColor: await Promise.race([colorOf(game.coverImageId), givingUp]) };
    },
  };
}
