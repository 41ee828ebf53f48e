import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onboarding, win } from '../support/events.js';
import { waitUntil } from '../support/waitUntil.js';
import { newPlayer, playerOf } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';
import { handOff, signedInPlayer } from '../support/signIn.js';

const stack = serveDuringTests({ settings: { DATABASE_LOCK_SECONDS: 600 } });

const selectBlockedConnections = () =>
  stack
    .db('pg_stat_activity')
    .whereRaw("datname = current_database() and wait_event_type = 'Lock'");

test('requests queued on one locked account leave the connections to other players', async () => {
  const [lockedPlayer, other] = [await newPlayer(stack), await newPlayer(stack)];
  await lockedPlayer.record([onboarding([1, 2])]);
  const duels = Array.from({ length: 4 * stack.settings.DATABASE_CONNECTIONS }, () => win(1, 2));
  let requestCount = 0;
  stack.app.server.on('request', () => (requestCount += 1));

  let pendingReplies;
  await stack.db.transaction(async (trx) => {
    await trx('accounts').where({ uid: lockedPlayer.uid }).forUpdate();
    pendingReplies = Promise.all(duels.map((duel) => lockedPlayer.record([duel])));
    await waitUntil(() => requestCount === duels.length && selectBlockedConnections().first());
    await other.record([onboarding([1, 2]), win(1, 2)]);
    assert.equal((await selectBlockedConnections()).length, 1);
  });

  await pendingReplies;
  assert.equal((await lockedPlayer.collection()).duelCount, duels.length);
});

test('signing in while the account is being deleted gives a new one', async () => {
  const player = await signedInPlayer(stack);
  const { proof } = await handOff(stack, 'github', { login: player.login });

  let pendingSignIn;
  await stack.db.transaction(async (trx) => {
    await trx('accounts').where({ uid: player.uid }).delete();
    pendingSignIn = playerOf(stack.url).post('/auth/session', proof);
    await waitUntil(() => selectBlockedConnections().first());
  });

  const { status, body } = await pendingSignIn;
  assert.equal(status, 200);
  assert.notEqual(body.uid, player.uid);
});
