import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@laurel/rules';
import { eventOf, win } from '../support/events.js';
import { newPlayer, playerOf } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests({ settings: { REQUESTS_PER_MINUTE: 20, SIGN_INS_PER_MINUTE: 10 } });

async function statusesOf(count, send) {
  const statuses = [];
  for (let n = 0; n < count; n++) statuses.push(await send(n));
  return statuses;
}

test('replies carry security headers', async () => {
  const { headers } = await playerOf(stack.url).get('/health');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('strict-transport-security'), /max-age/);
});

test('the OpenAPI document says which routes need a session', async () => {
  const { paths } = (await playerOf(stack.url).get('/openapi.json')).body;
  assert.deepEqual(paths['/duels'].post.security, [{ session: [] }]);
  assert.deepEqual(paths['/auth/anonymous'].post.security, []);
});

test('one player over the rate limit does not trouble another on the same network', async () => {
  const [hasty, calm] = [await newPlayer(stack), await newPlayer(stack)];
  const statuses = await statusesOf(20, async () => (await hasty.get('/me')).status);
  const refused = await hasty.get('/me');

  assert.deepEqual(new Set(statuses), new Set([200]));
  assert.deepEqual([refused.status, refused.body.code], [429, 'too_many_requests']);
  assert.ok(Number(refused.headers.get('retry-after')) > 0);
  assert.equal((await calm.get('/me')).status, 200);
});

test('behind a proxy, sign-ups are counted by the address that the proxy saw', async () => {
  async function signUp(forwardedFor) {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await stack.app.inject({ method: 'POST', url: '/auth/anonymous', headers })).statusCode;
  }
  // A caller can put anything at the front of the header; the proxy adds the true address last.
  const statuses = await statusesOf(11, (n) => signUp(`198.51.100.${n}, 203.0.113.7`));
  assert.deepEqual(statuses.slice(-2), [200, 429]);
  assert.equal(await signUp('203.0.113.8'), 200);
});

test('a batch past the limit is refused whole', async () => {
  const player = await newPlayer(stack);
  const duels = Array.from({ length: LIMITS.eventsPerRequest + 1 }, () => win(1, 2));
  const { status, body } = await player.post('/duels', { duels });
  assert.equal(status, 400);
  assert.match(body.message, /more than 500/);
  assert.equal((await player.get('/me')).body.revision, 0);
});

test('a full collection and a full waiting list refuse one more, and keep the rest', async () => {
  const gameIds = Array.from({ length: LIMITS.games }, (_, index) => 100_000 + index);
  await stack.db('games').insert(gameIds.map((id) => ({ id, name: `Game ${id}` })));
  const player = await newPlayer(stack);
  await player.record([
    eventOf('add', { gameIds, source: 'import' }),
    eventOf('wait', { gameIds }),
  ]);

  const adding = await player.post('/collection', { entries: [{ gameId: 1, source: 'search' }] });
  const waiting = await player.post('/waiting', { gameId: 1 });
  const [joining] = await player.record([win(1, gameIds[0], { newIds: [1] })]);

  assert.deepEqual([adding.status, adding.body.code], [409, 'collection_full']);
  assert.deepEqual([waiting.status, waiting.body.code], [409, 'waiting_full']);
  assert.equal(joining.reason, 'collection_full');
  const collection = await player.collection();
  assert.equal(collection.entries.length, LIMITS.games);
  assert.equal(Object.keys(collection.waiting).length, LIMITS.waiting);
});
