import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateGames } from '@laurel/dev/catalogue/generated.js';
import { startCatalogueStandIn } from '@laurel/dev/catalogue/index.js';
import { createScratchDatabase } from '@laurel/dev/database.js';
import { startStack } from '@laurel/dev/stack.js';
import { waitUntil } from '../support/waitUntil.js';
import { onboarding, win } from '../support/events.js';
import { newPlayer } from '../support/player.js';

const MANY = generateGames({ count: 1200 });
const FEW = MANY.slice(0, 20);
// Three pages of best-known games come first, so this is one page into the pass over everything.
const MID_SYNC = { path: '/v4/games', after: 4 };

/** One IGDB and one database, on which the test starts and stops servers. */
async function setUp(t, options) {
  const igdb = await startCatalogueStandIn(options);
  const database = await createScratchDatabase();
  const running = new Set();
  t.after(async () => {
    await Promise.all([...running].map((stack) => stack.close()));
    await Promise.all([igdb.close(), database.drop()]);
  });

  async function startServer(settings) {
    const stack = await startStack({
      databaseUrl: database.url,
      catalogue: false,
      settings: { ...igdb.settings, LOG_LEVEL: 'silent', DATABASE_CONNECTIONS: 4, ...settings },
    });
    running.add(stack);
    const close = () => running.delete(stack) && stack.close();
    return { ...stack, ...stack.services.catalogue, close };
  }
  return { igdb, startServer };
}

const visibleIds = ({ db }) => db('games').where({ hidden: false }).orderBy('id').pluck('id');
const idsOf = (games) => games.map(({ id }) => id);
const queriesWith = (igdb, text) => igdb.requests.filter(({ body }) => body?.includes?.(text));
const tokensGiven = (igdb) => igdb.requests.filter(({ url }) => url.includes('token')).length;
const whenMidSync = (igdb) => waitUntil(() => queriesWith(igdb, 'id > 500;').length > 0);

async function letTimePass(server, interval) {
  await server.db.raw(
    `update catalogue_sync set synced_to = synced_to - cast(:interval as interval),
       fully_synced_to = fully_synced_to - cast(:interval as interval)`,
    { interval },
  );
  await server.whenSynced();
}

test('the sync keeps within the rate limit, on one token, and leaves adult titles out', async (t) => {
  const adult = { id: 5000, name: 'After Dark', themes: [1, 42], total_rating_count: 900 };
  const { igdb, startServer } = await setUp(t, { games: [...FEW, adult], rateLimit: true });
  const server = await startServer();
  await server.whenSynced();

  assert.deepEqual(await visibleIds(server), idsOf(FEW));
  assert.equal(await server.db('games').where({ id: adult.id }).first(), undefined);
  assert.deepEqual(new Set(igdb.requests.map(({ status }) => status)), new Set([200]));
  assert.equal(tokensGiven(igdb), 1);
});

test('with IGDB down mid-sync the server is usable, and finishes once it is back', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: MANY });
  igdb.setFault('down', MID_SYNC);
  const server = await startServer();
  await whenMidSync(igdb);

  const player = await newPlayer(server);
  const [a, b] = (await player.get('/top-pool')).body.starterIds;
  const results = await player.record([onboarding([a, b]), win(b, a)]);
  assert.equal(results[1].status, 'applied');

  igdb.setFault(null);
  await server.whenSynced();
  assert.deepEqual(await visibleIds(server), idsOf(MANY));
});

test('the best-known games arrive first, and until then the pool is refused', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: MANY });
  igdb.setFault('500');
  const server = await startServer();
  const player = await newPlayer(server);
  const { status, body } = await player.get('/top-pool');
  assert.deepEqual([status, body.code], [503, 'catalogue_loading']);

  igdb.setFault('stall', { path: '/v4/games', after: 1 });
  await waitUntil(async () => (await player.get('/top-pool')).status === 200);
  const mostRated = MANY.toSorted((a, b) => b.total_rating_count - a.total_rating_count);
  assert.deepEqual(new Set(await visibleIds(server)), new Set(idsOf(mostRated.slice(0, 500))));
});

for (const fault of ['429', 'html', 'truncated', 'wrong-shape', 'empty']) {
  test(`the sync recovers from ${fault} replies in the middle`, async (t) => {
    const { igdb, startServer } = await setUp(t, { games: MANY });
    igdb.setFault(fault, { ...MID_SYNC, times: 2 });
    const server = await startServer();
    await server.whenSynced();

    assert.ok(queriesWith(igdb, 'id > 500; sort').length > 1, 'the page was asked for again');
    assert.equal(queriesWith(igdb, 'id > 1000; sort').length, 1);
    assert.deepEqual(await visibleIds(server), idsOf(MANY));
  });
}

test('fields of the wrong kind read as unknown, and cost no other game its place', async (t) => {
  const odd = {
    id: 21,
    name: 'Null\0 and \ud800',
    cover: { image_id: '../secret', width: 'wide' },
    first_release_date: 1e18,
    platforms: [6, 'PC', 2 ** 40],
    total_rating: 'great',
    collections: [{ id: 'x', name: 7 }],
  };
  const { startServer } = await setUp(t, { games: [...FEW, odd, { id: 22 }] });
  const server = await startServer();
  await server.whenSynced();

  assert.deepEqual(await visibleIds(server), [...idsOf(FEW), 21]);
  assert.deepEqual((await (await newPlayer(server)).get('/games/21')).body, {
    id: 21,
    name: 'Null and \ufffd',
    coverImageId: null,
    coverColor: null,
    year: null,
    platformIds: [6],
    genreIds: [],
    rating: null,
  });
});

test('a restart resumes with the page that was cut off', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: MANY });
  igdb.setFault('stall', { ...MID_SYNC, times: 1 });
  const first = await startServer();
  await whenMidSync(igdb);
  await first.close();

  const second = await startServer();
  await second.whenSynced();
  assert.deepEqual(await visibleIds(second), idsOf(MANY));
  assert.equal(queriesWith(igdb, 'offset 0;').length, 1);
  assert.equal(queriesWith(igdb, 'id > 0;').length, 1);
});

test('of two servers one syncs, both serve the pool, and the other takes over', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: MANY });
  igdb.setFault('stall', { ...MID_SYNC, times: 1 });
  const first = await startServer();
  await whenMidSync(igdb);
  const second = await startServer();
  await second.whenUsable();

  const poolOf = async (server) => (await (await newPlayer(server)).get('/top-pool')).body.games;
  assert.ok((await poolOf(second)).length > 0);
  assert.deepEqual(await poolOf(second), await poolOf(first));
  assert.equal(tokensGiven(igdb), 1);

  await first.close();
  await second.whenSynced();
  assert.equal(queriesWith(igdb, 'id > 1000; sort').length, 1);
});

test('the sync carries on after its database connection is cut', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: MANY });
  igdb.setFault('500', MID_SYNC);
  const server = await startServer();
  await whenMidSync(igdb);
  const { rowCount } = await server.db.raw(`
    select pg_terminate_backend(pid) from pg_locks join pg_database on oid = database
    where locktype = 'advisory' and datname = current_database()`);
  assert.ok(rowCount > 0);

  igdb.setFault(null);
  await server.whenSynced();
  assert.deepEqual(await visibleIds(server), idsOf(MANY));
});

test('a day later only the changes are copied, on a new token if need be', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: FEW });
  const server = await startServer();
  await server.whenSynced();
  const player = await newPlayer(server);
  await player.record([onboarding([1, 2])]);

  igdb.saveGame({ id: 1, name: 'Quillfeather' });
  igdb.saveGame({ id: 2, name: 'Quillfeather Nights', themes: [42] });
  igdb.saveGame({ id: 99, name: 'Quillfeather 2' });
  igdb.expireTokens();
  await letTimePass(server, '25 hours');

  assert.deepEqual(idsOf((await player.get('/search?q=quillfeather')).body.games), [1, 99]);
  assert.ok(!(await player.get('/top-pool')).body.starterIds.includes(2));
  assert.deepEqual(idsOf((await player.collection()).games), [1, 2], 'its owner keeps it');
  assert.equal(queriesWith(igdb, 'id > 0;').length, 1);
  assert.equal(tokensGiven(igdb), 2);
});

test('a month later a full pass hides what IGDB has deleted', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: FEW });
  const server = await startServer();
  await server.whenSynced();
  igdb.removeGame(7);
  await letTimePass(server, '31 days');
  assert.deepEqual(await visibleIds(server), idsOf(FEW).toSpliced(6, 1));
});

test('wrong credentials are named, and not tried over and over', async (t) => {
  const { igdb, startServer } = await setUp(t, { games: FEW });
  const server = await startServer({ IGDB_CLIENT_SECRET: 'mistyped' });
  await assert.rejects(server.whenUsable(), /Check IGDB_CLIENT_ID and IGDB_CLIENT_SECRET/);
  assert.equal(igdb.requests.length, 1);
});
