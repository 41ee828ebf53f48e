import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountFetched } from '@laurel/mobile/src/store/account/actions.js';
import { record, recordGlanceAnswers } from '@laurel/mobile/src/store/account/record.js';
import { refreshPool } from '@laurel/mobile/src/store/catalogue/pool.js';
import { selectStorageFull } from '@laurel/mobile/src/store/status.js';
import { resetSavedCopy } from '@laurel/mobile/src/store/storage/savedCopy.js';
import { syncNow } from '@laurel/mobile/src/store/sync/loop.js';
import { applyEvents, emptyAccount, LIMITS } from '@laurel/rules';
import { eventOf, onboarding, win } from '../support/events.js';
import { memoryStorage, openPhone } from '../support/headlessPhone.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests();

const MB = 1024 * 1024;

/** A synced phone with three games, and a way to launch it again on the same storage. */
async function syncedPhone(t) {
  const player = await newPlayer(stack);
  await player.record([onboarding([1, 2, 3])]);
  const storage = memoryStorage();
  async function launch(tools) {
    const opened = await openPhone(stack, player, { storage, ...tools });
    t.after(opened.close);
    return opened;
  }
  const phone = await launch();
  await phone.dispatch(syncNow());
  return { player, storage, phone, launch, keyOf: (slice) => `laurel:${player.uid}:${slice}` };
}

const gameOf = (id) => ({
  id,
  name: `The Legend of a Fairly Long Title ${id}`,
  coverImageId: `co${id}`,
  coverColor: '#a1b2c3',
  year: 2017,
  platformIds: [6, 48, 49, 130, 167],
  genreIds: [12, 31, 32],
  rating: 88.14,
});

for (const [owned, waiting] of [
  [2000, 200],
  [LIMITS.games, LIMITS.waiting],
]) {
  test(`${owned} games, ${waiting} waiting and 50,000 duels fit Android's storage`, async (t) => {
    const { phone, storage, launch } = await syncedPhone(t);
    const ids = Array.from({ length: owned + waiting }, (_, index) => 300_000 + index);
    const duels = Array.from({ length: 50_000 }, (_, n) =>
      win(ids[n % owned], ids[(n + 1 + Math.floor(n / owned)) % owned]),
    );
    const lists = [onboarding(ids.slice(0, owned)), eventOf('wait', { gameIds: ids.slice(owned) })];
    const { account } = applyEvents(emptyAccount(), [...lists, ...duels]);
    const games = ids.map(gameOf);
    phone.dispatch(accountFetched({ confirmed: account, account, games, through: '' }));
    phone.dispatch(refreshPool.fulfilled({ games: games.slice(0, 1000) }));
    await phone.close();

    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    assert.ok(Math.max(...sizes) < 2 * MB);
    assert.ok(sizes.reduce((sum, size) => sum + size) < 6 * MB);
    const reopened = (await launch()).getState();
    assert.equal(reopened.account.duelCount, 50_000);
    assert.deepEqual(reopened.account, account);
    assert.deepEqual(Object.values(reopened.games.kept), games);
  });
}

test('every saved value carries the format version', async (t) => {
  const { phone, storage } = await syncedPhone(t);
  await phone.close();
  const versionOf = (value) => JSON.parse(JSON.parse(value)._persist).version;
  assert.deepEqual(new Set([...storage.values.values()].map(versionOf)), new Set([1]));
});

test('a failed read never overwrites saved data', async (t) => {
  const { phone, storage, launch, keyOf } = await syncedPhone(t);
  phone.dispatch(record(win(2, 1)));
  await phone.close();
  const saved = new Map(storage.values);

  const getItem = (key) =>
    key === keyOf('outbox') ? Promise.reject(new Error('Disk busy')) : storage.getItem(key);
  await assert.rejects(launch({ storage: { ...storage, getItem } }), { slices: ['outbox'] });
  await sleep(100);

  assert.deepEqual(storage.values, saved);
  assert.equal((await launch()).getState().account.duelCount, 1);
});

test('restoring a corrupt copy keeps the duels that were waiting', async (t) => {
  const { phone, player, storage, launch, keyOf } = await syncedPhone(t);
  phone.dispatch(record(win(2, 1)));
  await phone.close();
  storage.values.set(keyOf('ratings'), '{"confirmed":"{\\"entr');
  await assert.rejects(launch(), { slices: ['ratings'] });

  await resetSavedCopy(storage, player.uid, ['ratings']);
  const restored = await launch();
  await restored.dispatch(syncNow());
  assert.deepEqual(restored.getState().account.wins, { 2: { 1: 1 } });
});

test('a full phone says so, and saves everything once there is room', async (t) => {
  const { phone, storage, launch } = await syncedPhone(t);
  await phone.save();
  const { setItem } = storage;
  storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  phone.dispatch(record(win(2, 1)));
  assert.deepEqual([await phone.save(), selectStorageFull(phone.getState())], [false, true]);

  storage.setItem = setItem;
  assert.deepEqual([await phone.save(), selectStorageFull(phone.getState())], [true, false]);
  assert.equal((await launch()).getState().account.duelCount, 1);
});

test('a crash between saving the ratings and the outbox does not count a duel twice', async (t) => {
  const { phone, storage, launch, keyOf } = await syncedPhone(t);
  phone.dispatch(record(win(2, 1)));
  await phone.save();
  const outboxBeforeSync = storage.values.get(keyOf('outbox'));
  await phone.dispatch(syncNow());
  await phone.close();

  storage.values.set(keyOf('outbox'), outboxBeforeSync);
  assert.equal((await launch()).getState().account.duelCount, 1);
});

test('a widget answer read again after a sync and a restart counts once', async (t) => {
  const { phone, launch } = await syncedPhone(t);
  const answer = win(3, 1, { origin: 'widget' });
  phone.dispatch(recordGlanceAnswers([answer, answer]));
  await phone.dispatch(syncNow());
  await phone.close();

  const reopened = await launch();
  reopened.dispatch(recordGlanceAnswers([answer]));
  assert.equal(reopened.getState().account.duelCount, 1);
});

test('an event that the server cannot read does not block the others', async (t) => {
  const { phone, player } = await syncedPhone(t);
  phone.dispatch(record(win(2, 1), win(3, 1, { id: 'not-a-uuid' }), win(3, 2)));
  await phone.dispatch(syncNow());

  assert.deepEqual((await player.collection()).wins, { 2: { 1: 1 }, 3: { 2: 1 } });
  assert.equal(phone.getState().account.duelCount, 2);
  assert.deepEqual(phone.getState().outbox.events, []);
  assert.deepEqual(phone.problems, ['change_refused']);
});
