import { Image } from 'expo-image';

/** Few enough at once that covers on screen and API calls are not kept waiting. */
const BATCH_SIZE = 3;
const BATCH_PAUSE_MS = 150;

const stored = new Set();

/**
 * @param {'list' | 'full'} size
 * @returns {string | null} Null for a game without a cover.
 */
export function coverUrl(apiUrl, game, size = 'list') {
  if (!game?.coverImageId) return null;
  return `${apiUrl}/covers/${size}/${encodeURIComponent(game.coverImageId)}.jpg`;
}

function urlsOf(apiUrl, games, size) {
  return games.map((game) => coverUrl(apiUrl, game, size)).filter(Boolean);
}

/** Loads covers that are about to be shown. Resolves, once all are tried, to whether all came. */
export async function prefetchCovers(apiUrl, games, size = 'list') {
  const loads = urlsOf(apiUrl, games, size).map((url) => Image.prefetch(url, 'memory-disk'));
  return (await Promise.all(loads)).every(Boolean);
}

/** Copies list-size covers to disk for offline use, at a gentle pace, until `signal` aborts. */
export async function storeCovers(apiUrl, games, signal) {
  const missing = urlsOf(apiUrl, games, 'list').filter((url) => !stored.has(url));
  while (missing.length > 0) {
    await new Promise((resolve) => setTimeout(resolve, BATCH_PAUSE_MS));
    if (signal.aborted) return;
    const loads = missing.splice(0, BATCH_SIZE).map(async (url) => {
      if (await Image.prefetch(url, 'disk')) stored.add(url);
    });
    await Promise.all(loads);
  }
}
