/** What a phone's system does for the app: it starts it, and passes it links and pressed actions. */

import { pathOf } from '@laurel/mobile/src/services/glance/links.js';

const RUNNING = 'laurel-is-running';
const MESSAGE_KEY_PREFIX = 'phone-message:';
let appTab = null;

/** Uses storage events: a BroadcastChannel message can arrive before an earlier localStorage write. */
export function tellApp(subject, message) {
  localStorage.setItem(MESSAGE_KEY_PREFIX + subject, JSON.stringify(message));
  localStorage.removeItem(MESSAGE_KEY_PREFIX + subject);
}

/** Returns the way to stop listening. */
export function onTold(subject, listener) {
  function handleStorageEvent({ key, newValue }) {
    if (key === MESSAGE_KEY_PREFIX + subject && newValue) listener(JSON.parse(newValue));
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

/** Opens a deep link: a warm start if the app has a tab, and a cold one in a new tab if not. */
export async function openApp(link) {
  const { held } = await navigator.locks.query();
  if (held.some(({ name }) => name === RUNNING)) {
    tellApp('link', link);
    appTab?.focus();
    return 'warm';
  }
  appTab = window.open(pathOf(link));
  return 'cold';
}

/** The app's side of `openApp`. The address that its tab opened at is the link that started it. */
export function receiveLinks(links) {
  // The browser lets go of a lock when its tab closes.
  navigator.locks.request(RUNNING, { mode: 'shared' }, () => new Promise(() => {}));
  onTold('link', links.open);
  if (location.pathname === '/') return;
  links.open(`laurel:/${location.pathname}${location.search}`);
  history.replaceState(null, '', '/');
}
