import { applyEvents, emptyAccount } from '@laurel/rules';

/** AsyncStorage over a Map. `snapshots` holds its content after each write. */
export function createMemoryStorage(values = new Map()) {
  const snapshots = [];
  return {
    values,
    snapshots,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => snapshots.push(new Map(values.set(key, value))),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The routes that a sync calls, over one account in memory. */
export function createMemoryApi() {
  let account = emptyAccount();
  let revision = 0;
  return {
    async get() {
      return { data: { ...account, entries: Object.values(account.entries), games: [], revision } };
    },
    async post(_path, { events }) {
      const applied = applyEvents(account, events);
      account = applied.account;
      revision += events.length;
      return { data: { revision, results: applied.results } };
    },
  };
}
