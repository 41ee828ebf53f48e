const PREFIX = 'phone:';
const listeners = new Set();

const changed = () => listeners.forEach((listener) => listener());

/**
 * Stands in for the storage that a phone shares between the app and its widget.
 * @type {import('@laurel/mobile/src/services/glance/interfaces.js').SharedStorage}
 */
export const storage = {
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
  get: (key) => JSON.parse(localStorage.getItem(PREFIX + key)),
  set(key, value) {
    localStorage.setItem(PREFIX + key, JSON.stringify(value));
    changed();
  },
  remove(key) {
    localStorage.removeItem(PREFIX + key);
    changed();
  },
};

/** Reports every change, from this tab or another. Returns the way to stop. */
export function watchStorage(listener) {
  listeners.add(listener);
  window.addEventListener('storage', listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener('storage', listener);
  };
}
