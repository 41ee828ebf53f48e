import { randomUUID } from 'node:crypto';
import { record } from '../../src/store/account/record.js';
import { openAccount } from '../../src/store/openAccount.js';
import { resetSavedCopy } from '../../src/store/storage/savedCopy.js';
import { syncNow } from '../../src/store/sync/loop.js';
import { createMemoryApi, createMemoryStorage } from './support.js';

const UID = 'x';
const saveState = (_dispatch, _getState, { save }) => save();
const rejectWithDiskError = () => Promise.reject(new Error('Disk I/O error'));

function openStore(storage) {
  const tools = { uid: UID, newId: randomUUID, now: Date.now };
  return openAccount({ ...tools, services: { storage }, api: createMemoryApi() });
}

async function openWithUnsentDuel() {
  const storage = createMemoryStorage();
  const { store, close } = await openStore(storage);
  store.dispatch(record({ type: 'add', gameIds: [1, 2], source: 'onboarding' }));
  await store.dispatch(syncNow());
  store.dispatch(record({ type: 'duel', aId: 1, bId: 2, winnerId: 2, origin: 'app' }));
  await store.dispatch(saveState);
  return { storage, syncAndClose: () => store.dispatch(syncNow()).then(close), close };
}

async function readOfflineDuelCount(values) {
  const { store, close } = await openStore(createMemoryStorage(values));
  await close();
  return store.getState().account.duelCount;
}

test('a kill after any write of a sync leaves the duel counted once', async () => {
  const { storage, syncAndClose } = await openWithUnsentDuel();
  storage.snapshots.length = 0;
  await syncAndClose();

  const duelCounts = await Promise.all(storage.snapshots.map(readOfflineDuelCount));
  expect(duelCounts).toEqual([1, 1, 1]);
});

test('a synced duel survives a restart when the ratings cannot be written', async () => {
  const { storage, syncAndClose } = await openWithUnsentDuel();
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.endsWith('ratings') ? rejectWithDiskError() : setItem(key, value);
  await syncAndClose();

  expect(await readOfflineDuelCount(storage.values)).toBe(1);
});

test.each(['getItem', 'setItem'])(
  'an unreadable outbox is reset even if %s fails',
  async (name) => {
    const { storage, close } = await openWithUnsentDuel();
    await close();
    await resetSavedCopy({ ...storage, [name]: rejectWithDiskError }, UID, ['outbox']);
    expect(await storage.getAllKeys()).toEqual([]);
  },
);
