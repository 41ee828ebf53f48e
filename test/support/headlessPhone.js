import { randomUUID } from 'node:crypto';
import { createApi } from '@laurel/mobile/src/services/api.js';
import { openAccount } from '@laurel/mobile/src/store/openAccount.js';

/** AsyncStorage over a Map. */
export function memoryStorage(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The app's real store and sync loop for one player, without its screens. */
export async function openPhone({ url }, player, { storage = memoryStorage(), ...tools } = {}) {
  const problems = [];
  const { store, close } = await openAccount({
    uid: player.uid,
    services: { storage },
    api: createApi({ apiUrl: url, sessionToken: player.sessionToken }),
    newId: randomUUID,
    now: Date.now,
    random: Math.random,
    notify: (problem) => problems.push(problem),
    ...tools,
  });
  const save = () => store.dispatch((_dispatch, _getState, extra) => extra.save());
  return { ...store, storage, problems, save, close };
}
