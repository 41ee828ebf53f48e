export const SCHEME = 'laurel';

const link = (path, query) =>
  `${SCHEME}://${path}${query ? `?${new URLSearchParams(query).toString()}` : ''}`;

/** The deep links that the widget, the notification and the shortcuts open. */
export const linkTo = {
  app: () => link(''),
  ranking: () => link('ranking'),
  results: () => link('results'),
  game: (gameId) => link(`game/${gameId}`),
  topGame: () => link('game/top'),
  gameNamed: (name) => link('game', { name }),
  search: (q) => link('search', q && { q }),
  /** @param {import('./answers.js').Duel} duel */
  duel: ({ id, uid, aId, bId, newIds }) => link('duel', { id, uid, a: aId, b: bId, new: newIds }),
};

/** The end of a provider's sign-in arrives as a link too, and must not replace one that waits. */
const SIGN_IN_RETURN = link('signed-in');

export const pathOf = (url) => url.replace(/^\w+:\/*/, '/');

/**
 * Links from every source on their way to the screens. The latest is held while nobody listens,
 * which carries it through a cold start and through sign-in alike.
 */
export function createLinks() {
  let pendingUrl = null;
  let isPendingUrlUnread = false;
  const listeners = new Set();

  return {
    open(url) {
      if (!url || url.startsWith(SIGN_IN_RETURN)) return;
      if (listeners.size === 0) {
        pendingUrl = url;
        isPendingUrlUnread = true;
      }
      listeners.forEach((listener) => listener(url));
    },

    readPendingUrl() {
      isPendingUrlUnread = false;
      return pendingUrl;
    },

    /** `listener` gets every later URL, and the pending one unless `readPendingUrl` returned it. */
    subscribe(listener) {
      if (pendingUrl && isPendingUrlUnread) listener(pendingUrl);
      pendingUrl = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
