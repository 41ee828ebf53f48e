import assert from 'node:assert/strict';
import { test } from 'node:test';
import { userIdOf } from '@laurel/dev/sign-in/logins.js';
import { fullAccount, rowsMentioning } from '../support/fullAccount.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';
import { attemptAt, nextStop, signedInPlayer, visit } from '../support/signIn.js';

const stack = serveDuringTests();

const isRevoked = ({ login }) => stack.signIn.revocation.logins.includes(login);
const statusOf = async (player) => (await player.get('/me')).status;
const sweep = () => stack.services.sweeper.sweep();

test("deleting data leaves no row in any table, and revokes Apple's token", async () => {
  const [player, neighbour] = [await fullAccount(stack), await fullAccount(stack)];
  const accountTables = await stack
    .db('information_schema.columns')
    .where({ table_schema: 'public', column_name: 'uid' })
    .pluck('table_name');
  const neighbourRows = await rowsMentioning(stack, neighbour.uid);
  assert.deepEqual(Object.keys(neighbourRows).sort(), accountTables.sort());

  assert.equal((await player.delete('/me/data')).status, 204);

  assert.deepEqual(await rowsMentioning(stack, player.uid), {});
  assert.deepEqual(await rowsMentioning(stack, String(userIdOf(player.login))), {});
  assert.deepEqual(await stack.db('pending_revocations'), []);
  assert.deepEqual(await rowsMentioning(stack, neighbour.uid), neighbourRows);
  assert.ok(isRevoked(player) && !isRevoked(neighbour));
  assert.equal(await statusOf(player), 401);

  const returning = await signedInPlayer(stack, 'apple', player.login);
  assert.deepEqual((await returning.collection()).entries, []);
});

test('an anonymous account can be deleted too', async () => {
  const player = await newPlayer(stack);
  await player.delete('/me/data');
  assert.deepEqual(await rowsMentioning(stack, player.uid), {});
});

test('while Apple is down the account still goes, and the revocation follows', async () => {
  const player = await signedInPlayer(stack, 'apple');
  stack.signIn.revocation.isDown = true;
  assert.equal((await player.delete('/me/data')).status, 204);
  stack.signIn.revocation.isDown = false;
  assert.deepEqual(await rowsMentioning(stack, player.uid), {});
  assert.ok(!isRevoked(player));

  await sweep();
  assert.ok(isRevoked(player));
  assert.deepEqual(await stack.db('pending_revocations'), []);
});

test('the sweep drops what has expired, but no anonymous session', async () => {
  const [lapsed, anonymous] = [await signedInPlayer(stack), await newPlayer(stack)];
  await visit(attemptAt(stack, 'github').startUrl);
  await stack.db('sessions').update({ last_used_at: new Date(0) });
  await stack.db('sign_in_steps').update({ expires_at: new Date(0) });

  await sweep();
  assert.deepEqual(await stack.db('sign_in_steps'), []);
  assert.deepEqual(await stack.db('sessions').where({ uid: lapsed.uid }), []);
  assert.equal(await statusOf(anonymous), 200);
});

test("the deletion page is public, and in the browser's language", async () => {
  const read = async (language) => {
    const headers = { 'accept-language': language };
    return (await fetch(`${stack.url}/delete-account`, { headers })).text();
  };
  assert.match(await read('fr-FR'), /Delete your Laurel account/);
  assert.match(await read('es-ES,en;q=0.5'), /Elimina tu cuenta de Laurel/);
});

test('a player without the app deletes their account on the web, once they confirm', async () => {
  const player = await signedInPlayer(stack, 'apple');
  const providerPage = await nextStop(`${stack.url}/delete-account/apple`);
  const confirmUrl = await nextStop(await nextStop(providerPage, { login: player.login }));

  assert.match(await (await visit(confirmUrl)).text(), /Delete this account\?/);
  assert.equal(await statusOf(player), 200);

  assert.match(await (await visit(confirmUrl, {})).text(), /Your account is deleted/);
  assert.deepEqual(await rowsMentioning(stack, player.uid), {});
  assert.ok(isRevoked(player));
  assert.match(await (await visit(confirmUrl, {})).text(), /Nothing was deleted/);
});
