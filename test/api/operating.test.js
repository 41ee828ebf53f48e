import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startCatalogueStandIn } from '@laurel/dev/catalogue/index.js';
import { createScratchDatabase } from '@laurel/dev/database.js';
import { applyEvents, emptyAccount } from '@laurel/rules';
import { readDuels, readHistory } from '@laurel/server/src/db/accountReads.js';
import { connect, migrate } from '@laurel/server/src/db/connection.js';
import { loadAccount } from '@laurel/server/src/services/account/load.js';
import { onboarding, win } from '../support/events.js';
import { waitUntil } from '../support/waitUntil.js';
import { firstIds } from '../support/games.js';
import { newPlayer, playerOf } from '../support/player.js';
import { isHealthy, spawnRelease, startRelease } from '../support/releaseServer.js';

let database, catalogue, db, settings;

before(async () => {
  database = await createScratchDatabase();
  catalogue = await startCatalogueStandIn();
  settings = { ...catalogue.settings, DATABASE_URL: database.url, PGAPPNAME: 'release' };
  db = connect({ DATABASE_URL: database.url, DATABASE_CONNECTIONS: 2 }, console);
});

after(async () => {
  await db.destroy();
  await Promise.all([catalogue.close(), database.drop()]);
});

async function serve(t, more) {
  const server = await startRelease({ ...settings, ...more });
  t.after(() => server.stop());
  return server;
}

async function playerWithGames(server) {
  const player = await newPlayer(server);
  await waitUntil(async () => (await player.get('/top-pool')).status === 200);
  await player.record([onboarding(firstIds(20))]);
  return player;
}

const someDuels = (count) =>
  Array.from({ length: count }, (_, n) => win(1 + (n % 10), 11 + ((n * 7) % 10)));

async function assertCountedOnce({ uid }, duels) {
  const idsOf = (list) => list.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(await readDuels(db, uid)), idsOf(duels));
  const { account } = await loadAccount(db, uid);
  assert.equal(account.duelCount, duels.length);
  assert.deepEqual(applyEvents(emptyAccount(), await readHistory(db, uid)).account, account);
}

const serverConnections = () =>
  db('pg_stat_activity').whereRaw("application_name = 'release' and datname = current_database()");

/** Sends a batch, and runs `interrupt` while the server is stuck halfway through saving it. */
async function interruptSaving(player, duels, interrupt) {
  let reply;
  await db.transaction(async (trx) => {
    await trx.raw('lock table pairs_seen in share mode');
    reply = player.post('/duels', { duels }).catch(() => ({ status: 'no reply' }));
    await waitUntil(() => serverConnections().where({ wait_event_type: 'Lock' }).first());
    await interrupt();
  });
  return { reply };
}

/** Like `interruptSaving`, but also waits for the response. */
async function sendInterrupted(player, duels, interrupt) {
  const { reply } = await interruptSaving(player, duels, interrupt);
  return reply;
}

test('two servers migrate one new database together, and count each duel once', async (t) => {
  const servers = await Promise.all([serve(t), serve(t)]);
  const player = await playerWithGames(servers[0]);
  const batches = Array.from({ length: 10 }, () => someDuels(15));

  const replies = await Promise.all(
    servers.flatMap(({ url }) =>
      batches.map((duels) => playerOf(url, player.session).post('/duels', { duels })),
    ),
  );

  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  await assertCountedOnce(player, batches.flat());
});

test('a server killed mid-batch keeps what it acknowledged, and doubles nothing', async (t) => {
  const server = await serve(t);
  const player = await playerWithGames(server);
  const [acknowledged, cutShort] = [someDuels(30), someDuels(200)];
  await player.record(acknowledged);

  const { status } = await sendInterrupted(player, cutShort, () => server.stop('SIGKILL'));
  assert.equal(status, 'no reply');
  await assertCountedOnce(player, acknowledged);

  await playerOf((await serve(t)).url, player.session).record([...acknowledged, ...cutShort]);
  await assertCountedOnce(player, [...acknowledged, ...cutShort]);
});

test('cut database connections give 503, and the server recovers by itself', async (t) => {
  const player = await playerWithGames(await serve(t));
  const duels = someDuels(50);

  const { status, body } = await sendInterrupted(player, duels, () =>
    serverConnections().select(db.raw('pg_terminate_backend(pid, 10000)')),
  );
  assert.deepEqual([status, body.code], [503, 'unavailable']);

  await waitUntil(async () => (await player.post('/duels', { duels })).status === 200);
  await assertCountedOnce(player, duels);
});

test("a server that hangs while it holds an account's lock loses it", async (t) => {
  const [hung, healthy] = await Promise.all([serve(t, { DATABASE_LOCK_SECONDS: 4 }), serve(t)]);
  const player = await playerWithGames(healthy);
  const throughHung = playerOf(hung.url, player.session);
  const duels = someDuels(5);

  const { reply } = await interruptSaving(throughHung, duels, () =>
    process.kill(hung.pid, 'SIGSTOP'),
  );
  await player.record(duels).finally(() => process.kill(hung.pid, 'SIGCONT'));

  assert.equal((await reply).status, 503);
  await throughHung.record(duels);
  await assertCountedOnce(player, duels);
});

test('shutting down finishes the request in flight, and the log holds no token', async (t) => {
  const server = await serve(t);
  const player = await playerWithGames(server);
  await player.get('/auth/github/callback?code=secret-code');
  const duels = someDuels(5);

  let stopping;
  const { status } = await sendInterrupted(player, duels, async () => {
    stopping = server.stop();
    await waitUntil(async () => !(await isHealthy(server.url)));
  });

  const { exitCode, all: log } = await stopping;
  assert.deepEqual([status, exitCode], [200, 0]);
  await assertCountedOnce(player, duels);
  assert.match(log, /"path":"\/duels"/);
  for (const secret of [player.sessionToken, 'secret-code', settings.IGDB_CLIENT_SECRET]) {
    assert.ok(!log.includes(secret));
  }
});

test('starting names every setting that is missing or wrong', async () => {
  const { exitCode, all } = await spawnRelease({
    PORT: 'eighty',
    IGDB_CLIENT_ID: '',
    TRUSTED_PROXIES: 'true',
  });
  assert.equal(exitCode, 1);
  assert.match(all, /DATABASE_URL is not set/);
  assert.match(all, /IGDB_CLIENT_ID is not set/);
  assert.match(all, /IGDB_CLIENT_SECRET is not set/);
  assert.match(all, /PORT must be integer/);
  assert.match(all, /TRUSTED_PROXIES must be IP addresses/);
  assert.doesNotMatch(all, /\n\s+at /);
});

test('a database that is not there gets one plain line', async () => {
  const missing = Object.assign(new URL(database.url), { pathname: '/laurel_missing' });
  const { exitCode, all } = await spawnRelease({ ...settings, DATABASE_URL: missing.href });
  assert.equal(exitCode, 1);
  assert.match(all, /^Laurel cannot start\. PostgreSQL did not answer .* Check DATABASE_URL\.$/m);
});

test('a database that a later version has migrated is refused in plain words', async (t) => {
  await migrate(db);
  const later = { name: '999_later.js', batch: 2 };
  await db('knex_migrations').insert(later);
  t.after(async () => await db('knex_migrations').where(later).delete());

  const { exitCode, all } = await spawnRelease(settings);
  assert.equal(exitCode, 1);
  assert.match(all, /later version of Laurel\.\n.*999_later/);
  assert.doesNotMatch(all, /\n\s+at /);
});
