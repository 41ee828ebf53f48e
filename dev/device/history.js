// A phone's back stack goes with its screens. A browser's cannot be erased, so the entries of an
// account that has left are noted, and each is turned into the front page when it is visited.
const KEY = 'laurel.forgottenHistory';

function blankIfForgotten() {
  const entryId = globalThis.navigation?.currentEntry.id;
  if (entryId && sessionStorage.getItem(KEY)?.includes(entryId)) {
    history.replaceState(null, '', '/');
  }
}

/** Call before the app starts, so that it runs ahead of the router. Returns the `forgetHistory` service. */
export function guardHistory() {
  blankIfForgotten();
  addEventListener('popstate', blankIfForgotten);

  return () => {
    const entries = globalThis.navigation?.entries() ?? [];
    sessionStorage.setItem(KEY, entries.map(({ id }) => id).join());
    history.replaceState(null, '', '/');
  };
}
