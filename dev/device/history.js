// A phone's back stack goes with its screens. A browser's cannot be erased, so the entries of an
// account that has left are noted, and a visit to one is blanked and hidden from the router.
const KEY = 'laurel.forgottenHistory';

function blankIfForgotten(event) {
  const entryId = globalThis.navigation?.currentEntry.id;
  if (entryId && sessionStorage.getItem(KEY)?.includes(entryId)) {
    history.replaceState(null, '', '/');
    event?.stopImmediatePropagation();
  }
}

/** Call it before the app starts, to get ahead of the router. Gives the `forgetHistory` service. */
export function guardHistory() {
  blankIfForgotten();
  addEventListener('popstate', blankIfForgotten);

  return () => {
    const entries = globalThis.navigation?.entries() ?? [];
    sessionStorage.setItem(KEY, entries.map(({ id }) => id).join());
    history.replaceState(null, '', '/');
  };
}
