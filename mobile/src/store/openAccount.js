import { applyEvents } from '@laurel/rules';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { accountRestored } from './account/actions.js';
import { selectConfirmed, selectIsLoaded, selectUnconfirmed } from './account/selectors.js';
import { reducers } from './reducers.js';
import { saveEnded } from './status.js';
import { keyPrefixOf, SAVED_SLICES } from './storage/format.js';
import { guardStorage, UnreadableCopy } from './storage/savedCopy.js';
import { createSync, keepInSync } from './sync/loop.js';

/**
 * @typedef {object} Tools What thunks get as their third argument.
 * @property {string} uid
 * @property {import('axios').AxiosInstance} api
 * @property {object} services The phone's, as the entry point handed them in.
 * @property {() => string} newId
 * @property {() => number} now
 * @property {() => number} random
 * @property {(problem: string) => void} notify Tells the player of a refused change.
 * @property {() => Promise<boolean>} save Writes the state now, and says whether that worked.
 * @property {() => Promise<void>} sync
 */

function persistedReducers(uid, storage) {
  const shared = { storage, keyPrefix: keyPrefixOf(uid), timeout: 0 };
  const persisted = Object.entries(SAVED_SLICES).map(([key, config]) => [
    key,
    persistReducer({ ...shared, ...config, key }, reducers[key]),
  ]);
  return { ...reducers, ...Object.fromEntries(persisted) };
}

function showSavedAccount({ dispatch, getState }) {
  const state = getState();
  if (!selectIsLoaded(state)) return;
  dispatch(accountRestored(applyEvents(selectConfirmed(state), selectUnconfirmed(state))));
}

/**
 * Builds the store of one account from its saved copy. Each account has its own, so a reply that
 * arrives after a switch has nowhere to land.
 * @param {Omit<Tools, 'save' | 'sync'>} given
 * @returns {Promise<{store: object, close: () => Promise<void>}>}
 * @throws {UnreadableCopy}
 */
export async function openAccount(given) {
  const tools = { ...given };
  const storage = guardStorage(given.services.storage, (end) => store.dispatch(saveEnded(end)));

  const unreadable = [];
  const listeners = createListenerMiddleware();
  listeners.startListening({
    predicate: ({ type, err }) => type === REHYDRATE && Boolean(err),
    effect: ({ key }) => unreadable.push(key),
  });

  const store = configureStore({
    reducer: persistedReducers(given.uid, storage),
    middleware: (defaults) =>
      // The two checks walk the whole state on every action, which a large account cannot afford.
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  if (unreadable.length > 0) throw new UnreadableCopy(unreadable);
  showSavedAccount(store);
  storage.unlock();

  tools.save = () => persistor.flush().then(storage.settle);
  tools.sync = createSync(store, tools);
  const stopSyncing = store.dispatch(keepInSync());

  return {
    store,
    async close() {
      stopSyncing({ cancelActive: true });
      await tools.save();
      persistor.pause();
      await storage.lock();
    },
  };
}
