import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEvents, emptyAccount, LIMITS } from '@laurel/rules';
import { readHistory } from '@laurel/server/src/db/accountReads.js';
import { loadAccount } from '@laurel/server/src/services/account/load.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds } from '../support/games.js';
import { newPlayer, playerOf } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';
import { handOff, newLogin, PROVIDERS, signedInPlayer } from '../support/signIn.js';

const stack = serveDuringTests();
const [a, b, c, d, e, f] = firstIds(6);

const stored = async ({ uid }) => (await loadAccount(stack.db, uid)).account;
const idsIn = (part) => new Set(Object.keys(part).map(Number));

async function link(player, login, provider = 'github') {
  const { proof } = await handOff(stack, provider, { login });
  return player.post('/auth/link', proof);
}

/** An anonymous player who has just tried to link an identity that has games of its own. */
async function clash() {
  const [guest, owner] = [await newPlayer(stack), await signedInPlayer(stack)];
  await owner.record([
    ...rankedInOrder([a, b, c]),
    eventOf('settings', { changes: { accent: 'a4' } }),
  ]);
  const undone = win(e, d);
  await guest.record([
    onboarding([c, d, e, a]),
    win(d, c),
    win(d, a),
    undone,
    eventOf('undo', { duelId: undone.id }),
    eventOf('remove', { gameId: a }),
    eventOf('wait', { gameIds: [f] }),
    eventOf('settings', { changes: { accent: 'a2' } }),
  ]);
  const before = { guest: await stored(guest), owner: await stored(owner) };
  return { guest, owner, before, offer: (await link(guest, owner.login)).body };
}

async function assertNoMerge(guest, code) {
  const { status, body } = await guest.post('/auth/merge');
  assert.deepEqual([status, body.code], [409, code]);
}

for (const provider of PROVIDERS) {
  test(`linking ${provider} keeps the account, and opens it on another phone`, async () => {
    const [player, login] = [await newPlayer(stack), newLogin()];
    await player.record(rankedInOrder([a, b, c]));
    const before = await stored(player);

    assert.equal((await link(player, login, provider)).body.existing, null);
    assert.equal((await player.get('/me')).body.provider, provider);
    assert.deepEqual(await stored(player), before);
    assert.equal((await signedInPlayer(stack, provider, login)).uid, player.uid);
  });
}

test('linking the same identity again is harmless, and a second one is refused', async () => {
  const player = await signedInPlayer(stack);
  assert.equal((await link(player, player.login)).body.existing, null);
  assert.equal((await link(player, newLogin())).body.code, 'already_linked');
});

test('an identity that has an account changes nothing until the player chooses', async () => {
  const { guest, owner, before, offer } = await clash();
  assert.deepEqual(offer.existing, { games: 3, duels: 3 });

  await guest.delete('/auth/merge');
  await assertNoMerge(guest, 'no_merge_offer');
  assert.equal((await guest.get('/me')).body.provider, 'anonymous');
  assert.deepEqual({ guest: await stored(guest), owner: await stored(owner) }, before);
});

test('bringing games along adds what still stands, and removes nothing there', async () => {
  const { guest, owner } = await clash();
  const { body: session } = await guest.post('/auth/merge');
  assert.equal((await playerOf(stack.url, session).get('/me')).body.uid, owner.uid);

  const merged = await stored(owner);
  assert.deepEqual(idsIn(merged.entries), new Set([a, b, c, d, e]));
  assert.deepEqual(idsIn(merged.waiting), new Set([f]));
  assert.deepEqual(merged.wins, { [a]: { [b]: 1, [c]: 1 }, [b]: { [c]: 1 }, [d]: { [c]: 1 } });
  assert.equal(merged.settings.accent, 'a4');

  const history = await readHistory(stack.db, owner.uid);
  assert.deepEqual(applyEvents(emptyAccount(), history).account, merged);
});

test('a merge that is sent again counts nothing twice', async () => {
  const { guest, owner } = await clash();
  await guest.post('/auth/merge');
  const merged = await stored(owner);

  const retries = await Promise.all([guest.post('/auth/merge'), guest.post('/auth/merge')]);
  for (const { body } of retries) assert.equal(body.uid, owner.uid);
  assert.deepEqual(await stored(owner), merged);
});

test('a merge needs a sign-in to the other account within ten minutes', async () => {
  const { guest } = await clash();
  await assertNoMerge(await newPlayer(stack), 'no_merge_offer');
  await stack.db.raw("update merge_offers set expires_at = expires_at - interval '10 minutes'");
  await assertNoMerge(guest, 'no_merge_offer');
});

test('a merge past the limit is refused whole', async () => {
  const { guest, owner, before } = await clash();
  const gameIds = Array.from({ length: LIMITS.games - 4 }, (_, index) => 2e9 + index);
  await stack.db('games').insert(gameIds.map((id) => ({ id, name: `Filler ${id}` })));
  await owner.record([eventOf('add', { gameIds, source: 'import' })]);
  const full = await stored(owner);

  await assertNoMerge(guest, 'collection_full');
  assert.deepEqual(await stored(owner), full);
  assert.deepEqual(await stored(guest), before.guest);
});
