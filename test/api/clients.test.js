import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests();

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

function sendRequest(player, method, path, { type, body } = {}) {
  const headers = { authorization: `Bearer ${player.sessionToken}` };
  if (type) headers['content-type'] = type;
  return fetch(stack.url + path, { method, headers, body });
}

test('a request without a body may have any content type', async () => {
  for (const type of [undefined, 'application/json', FORM_CONTENT_TYPE, 'text/plain']) {
    const signUp = await sendRequest({}, 'POST', '/auth/anonymous', { type });
    assert.equal(signUp.status, 200, type);
    const player = await signUp.json();
    assert.equal((await sendRequest(player, 'POST', '/duels', { type })).status, 400, type);
    assert.equal((await sendRequest(player, 'DELETE', '/me/data', { type })).status, 204, type);
  }
});

test('JSON sent under another content type gets a 415 that names application/json', async () => {
  const player = await newPlayer(stack);
  for (const type of [FORM_CONTENT_TYPE, 'text/plain']) {
    const reply = await sendRequest(player, 'POST', '/waiting', { type, body: '{"gameId":1}' });
    assert.equal(reply.status, 415);
    assert.match((await reply.json()).message, /application\/json/);
  }
});

test('a value of the wrong type is refused, not coerced', async () => {
  const player = await newPlayer(stack);
  for (const gameId of [true, [2], null]) {
    assert.equal((await player.post('/waiting', { gameId })).status, 400);
  }
  for (const changes of [{ weeklyDuel: null }, { platformIds: 6 }, { locale: ['es-ES'] }]) {
    assert.equal((await player.put('/me', changes)).status, 400);
  }
  assert.equal((await player.get('/me')).body.revision, 0);
});

test('a validation error names the field and the expected value', async () => {
  const player = await newPlayer(stack);
  const responses = [
    await player.post('/waiting', { gameId: 1, id: 'abc' }),
    await player.post('/waiting', { gameId: 1, addedAt: '2027-01-04T19:00:00' }),
    await player.put('/me', { locale: 'es' }),
  ];
  assert.deepEqual(
    responses.map(({ body }) => body.message),
    [
      'body/id must be a UUID',
      'body/addedAt must be an ISO 8601 time with a zone, such as 2027-01-04T19:00:00Z',
      'body/locale must be en or es-ES',
    ],
  );
});

test('a client that is still uploading an oversized body receives the 413', async () => {
  const player = await newPlayer(stack);
  const body = Buffer.alloc(12 * 2 ** 20, ' ');
  for (const path of ['/import/preview', '/events']) {
    const response = await sendRequest(player, 'POST', path, { type: 'application/json', body });
    assert.deepEqual([response.status, (await response.json()).code], [413, 'too_large'], path);
  }
});

test('PUT /me accepts a modified GET /me response', async () => {
  const player = await newPlayer(stack);
  const { body: me } = await player.get('/me');
  const { body } = await player.put('/me', { ...me, accent: 'a3' });
  assert.deepEqual(body, { ...me, accent: 'a3', revision: 1 });
});

test('a waiting game is removed by path, query string or body', async () => {
  const player = await newPlayer(stack);
  for (const gameId of [1, 2, 3, 4]) await player.post('/waiting', { gameId });

  await player.delete('/waiting/1');
  await player.delete('/waiting?gameId=2');
  await player.request('DELETE', '/waiting', { gameId: 3 });
  assert.deepEqual(Object.keys((await player.collection()).waiting), ['4']);
});

test('DELETE /waiting without a gameId is refused', async () => {
  const player = await newPlayer(stack);
  await player.post('/waiting', { gameId: 1 });

  assert.equal((await player.delete('/waiting')).status, 400);
  assert.deepEqual(Object.keys((await player.collection()).waiting), ['1']);
});

test('a multipart upload is refused', async () => {
  const body = new FormData();
  body.set('file', new Blob(['Portal 2']), 'games.csv');
  const reply = await sendRequest(await newPlayer(stack), 'POST', '/import/preview', { body });
  assert.deepEqual([reply.status, (await reply.json()).code], [422, 'form_upload']);
});

const PRIVATE_PATHS = ['/me', '/collection', '/waiting', '/export/account.json'];

test('responses with account data have Cache-Control: no-store', async () => {
  const player = await newPlayer(stack);
  for (const path of PRIVATE_PATHS) {
    const { status, headers } = await sendRequest(player, 'HEAD', path);
    assert.deepEqual([status, headers.get('cache-control')], [200, 'no-store'], path);
  }
});

test('HEAD without a session gets a 401 with a Bearer challenge', async () => {
  for (const path of PRIVATE_PATHS) {
    const { status, headers } = await sendRequest({}, 'HEAD', path);
    assert.deepEqual([status, headers.get('www-authenticate')], [401, 'Bearer'], path);
  }
});
