import { randomUUID } from 'node:crypto';
import { configureStore } from '@reduxjs/toolkit';
import { createInbox } from '../../src/services/glance/inbox.js';
import { record } from '../../src/store/account/record.js';
import { refreshPool } from '../../src/store/catalogue/pool.js';
import { reducers } from '../../src/store/reducers.js';
import { gameOf, memoryStorage, UID } from './support.js';

const POOL_IDS = Array.from({ length: 80 }, (_, index) => index + 1);

/** The real store of a player who has picked games 1 to `owned`, on services that only listen. */
export function accountWith(owned) {
  const services = {
    inbox: createInbox(memoryStorage()),
    widget: { show: jest.fn(), collect: jest.fn() },
    notifications: { scheduleWeekly: jest.fn(), cancel: jest.fn() },
    shortcuts: { update: jest.fn() },
  };
  const save = jest.fn().mockResolvedValue(true);
  const extraArgument = {
    uid: UID,
    services,
    save,
    newId: randomUUID,
    now: Date.now,
    random: () => 0.3,
  };
  const store = configureStore({
    reducer: reducers,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  store.dispatch(
    refreshPool.fulfilled({ games: POOL_IDS.map(gameOf), starterIds: POOL_IDS, platforms: [] }),
  );
  store.dispatch(record({ type: 'add', gameIds: POOL_IDS.slice(0, owned), source: 'onboarding' }));
  return { ...store, ...services, save };
}
