import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  CONCURRENCY,
  MAX_QUEUE_LENGTH,
  MAX_PER_ACCOUNT,
} from '@laurel/server/src/services/discover/shedding.js';
import { rankedInOrder, win } from '../support/events.js';
import { firstIds } from '../support/games.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const DISCOVER_PER_MINUTE = 10;
const stack = serveDuringTests({ settings: { DISCOVER_PER_MINUTE } });
const gameIds = firstIds(5);

afterEach(() => stack.discover.setMode('real'));

async function unlockedPlayer() {
  const player = await newPlayer(stack);
  await player.record(rankedInOrder(gameIds));
  return player;
}

const ask = (player, length) => Array.from({ length }, () => player.get('/recommendations'));

function assertBusy({ status, headers }, expected) {
  assert.equal(status, expected);
  assert.ok(Number(headers.get('retry-after')) >= 1);
}

async function assertDuelsFlow(player) {
  const [{ status }] = await player.record([win(gameIds[4], gameIds[0])]);
  assert.equal(status, 'applied');
}

test('an account that asks too often gets 429, and nothing else is held up', async () => {
  const [eager, calm] = [await unlockedPlayer(), await unlockedPlayer()];
  for (let asked = 0; asked < DISCOVER_PER_MINUTE; asked++) {
    assert.equal((await eager.get('/recommendations')).status, 200);
  }
  assertBusy(await eager.get('/recommendations'), 429);
  await assertDuelsFlow(eager);
  assert.equal((await calm.get('/recommendations')).status, 200);
});

test('a full line gets 503 at once, while duels keep flowing', async () => {
  const length = Math.floor((CONCURRENCY + MAX_QUEUE_LENGTH) / MAX_PER_ACCOUNT) + 1;
  const players = await Promise.all(Array.from({ length }, unlockedPlayer));
  stack.discover.setMode('stall');
  const replies = players.flatMap((player) => ask(player, MAX_PER_ACCOUNT));
  assertBusy(await Promise.race(replies), 503);
  await assertDuelsFlow(players[0]);

  stack.discover.setMode('real');
  const statuses = (await Promise.all(replies)).map(({ status }) => status);
  assert.deepEqual(new Set(statuses), new Set([200, 503]));
  assert.equal((await players[0].get('/recommendations')).status, 200);
});

test('the dev switch gives canned cards and busy replies', async () => {
  const player = await unlockedPlayer();
  for (const mode of [429, 503]) {
    await player.put('/dev/discover', { mode: String(mode) });
    assertBusy(await player.get('/recommendations'), mode);
  }
  await player.put('/dev/discover', { mode: 'canned' });
  const { cards } = (await player.get('/recommendations')).body;
  assert.deepEqual(
    cards.map(({ because }) => because.kind),
    Array(8).fill('acclaim'),
  );
  assert.deepEqual((await player.get('/dev/discover')).body, { mode: 'canned' });
});
