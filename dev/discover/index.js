import { setTimeout as sleep } from 'node:timers/promises';
import { BusyError } from '@laurel/server/src/services/requestLimiter.js';

export const MODES = ['real', 'canned', '429', '503', 'stall'];

const CANNED_CARDS = 8;
const RETRY_AFTER_SECONDS = 8;
// Longer than the app waits, so the reply arrives after it has given up.
const STALL_MS = 15_000;

/** The best of the top pool, whatever the player's taste. */
async function cannedCards(db, { rankingIds, ownedIds, declinedIds }) {
  const gameIds = await db('top_pool')
    .whereRaw('game_id <> all(?)', [[...ownedIds, ...declinedIds]])
    .orderBy('rank')
    .limit(CANNED_CARDS)
    .pluck('game_id');
  return gameIds.map((gameId) => ({ gameId, because: { kind: 'acclaim', gameId: rankingIds[0] } }));
}

/** Puts a switch in front of the real recommender: canned cards, a busy reply, or a stall. */
export function withDiscoverSwitch(real, { db }) {
  let mode = 'real';
  let retryAfter = RETRY_AFTER_SECONDS;
  let stall = new AbortController();

  async function recommend(player) {
    if (mode === 'canned') return cannedCards(db, player);
    if (mode === '429' || mode === '503') {
      throw new BusyError('discover', Number(mode), retryAfter);
    }
    const delay =
      mode === 'stall' && sleep(STALL_MS, null, { signal: stall.signal }).catch(() => {});
    const [picks] = await Promise.all([real.recommend(player), delay]);
    return picks;
  }

  return {
    recommender: { ...real, recommend },
    getMode: () => mode,
    /** Also lets go of any stalled replies. */
    setMode(next, seconds = RETRY_AFTER_SECONDS) {
      [mode, retryAfter] = [String(next), seconds];
      stall.abort();
      stall = new AbortController();
    },
  };
}
