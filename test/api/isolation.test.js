import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { fullAccount, rowsMentioning } from '../support/fullAccount.js';
import { nameOf } from '../support/games.js';
import { newPlayer, playerOf } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

// Requests are built from each route's own schema as it registers, so a new route is walked too.
const routesByApp = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  routesByApp.set(fastify, []);
  fastify.addHook('onRoute', (route) => routesByApp.get(fastify).push(route));
});

const stack = serveDuringTests({ settings: { SIGN_INS_PER_MINUTE: 10_000 } });

const routes = () =>
  routesByApp
    .get(stack.app)
    .filter(({ method, url }) => !['HEAD', 'OPTIONS'].includes(method) && !url.startsWith('/dev/'));

/** Values that fit a schema, made of the given ids: enough for every choice to appear once. */
function samples(schema, ids, turn = 0) {
  const branches = schema.oneOf ?? schema.anyOf;
  if (branches) return branches.flatMap((branch) => samples(branch, ids));
  if ('const' in schema) return [schema.const];
  if (schema.enum) return schema.enum;
  if (schema.format === 'uuid') return ids.uuids;
  if (schema.format === 'date-time') return [new Date().toISOString()];

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        samples(field, ids, name === 'bId' || name === 'opponentId' ? 1 : 0),
      ]);
      const length = Math.max(1, ...fields.map(([, values]) => values.length));
      return Array.from({ length }, (_, index) =>
        Object.fromEntries(fields.map(([name, values]) => [name, values[index % values.length]])),
      );
    }
    case 'array':
      return samples(schema.items, ids).map((_item, index, all) =>
        [...all, ...all].slice(index, index + (schema.minItems || 1)),
      );
    case 'integer':
    case 'number':
      return [...ids.games.slice(turn), ...ids.games.slice(0, turn)].map((gameId) =>
        Math.min(gameId, schema.maximum ?? Infinity),
      );
    case 'boolean':
      return [true];
    default:
      return ids.uuids;
  }
}

function requestsFor({ method, url, schema: { params, querystring, body } = {} }, x) {
  const ids = { uuids: [x.recId, x.duelId, x.uid], games: [...x.gameIds.slice(0, 2), x.waitingId] };
  const parts = Object.entries({ params, querystring, body }).filter(([, part]) => part?.type);

  return samples({ type: 'object', properties: Object.fromEntries(parts) }, ids).map((sample) => {
    const path = url.replace(/:(\w+)(\(.*?\))?/g, (_match, name) => sample.params[name]);
    const query = new URLSearchParams({ ...sample.querystring, uid: x.uid });
    return [method, `${path}?${query}`, sample.body && { ...sample.body, uid: x.uid }];
  });
}

/** Makes a request as a new player Y, and lists what of X's came back without having been sent. */
async function attempt(request, x) {
  const y = await newPlayer(stack);
  const { status, body } = await y.request(...request);
  const seen = JSON.stringify([body, await y.collection()]);
  await y.delete('/me/data');
  const unsent = x.gameIds.slice(2);
  const traces = [x.uid, x.recId, x.duelId, ...unsent.map(nameOf)]
    .filter((text) => seen.includes(text) && !JSON.stringify(request).includes(text))
    .concat(unsent.filter((gameId) => new RegExp(`(Id":|["[,])${gameId}[",}\\]]`).test(seen)));
  return { status, code: body.code, uid: body.uid, traces };
}

test('only sign-in, covers and the public pages answer without a session', async () => {
  const open =
    /^\/(health|openapi\.json|covers\/|delete-account|auth\/(options|anonymous|:provider))/;
  const x = await fullAccount(stack);
  for (const route of routes()) {
    const name = `${route.method} ${route.url}`;
    const { status } = await playerOf(stack.url).request(...requestsFor(route, x)[0]);
    assert.equal(status !== 401, open.test(route.url) || name === 'POST /auth/session', name);
  }
  await x.delete('/me/data');
});

test("no route lets Y read or change anything of X's, even with X's ids", async () => {
  const x = await fullAccount(stack);
  const rowsBefore = await rowsMentioning(stack, x.uid);
  const walked = [];

  for (const route of routes()) {
    const name = `${route.method} ${route.url}`;
    const replies = [];
    for (const request of requestsFor(route, x)) {
      replies.push({ name, request, ...(await attempt(request, x)) });
    }
    const gotIn = replies.some(({ code }) => code !== 'bad_request');
    assert.ok(gotIn || route.config?.public, `${name} accepted none of the sample requests`);
    assert.deepEqual(await rowsMentioning(stack, x.uid), rowsBefore, name);
    walked.push(...replies);
  }
  assert.ok(walked.some(({ name }) => name === 'POST /events'));

  // The catalogue names X's games to anyone. A leak is what stops appearing once X is gone.
  await x.delete('/me/data');
  for (const { name, request, status, uid, traces } of walked) {
    assert.ok(status < 500, `${name} answered ${status}`);
    assert.notEqual(uid, x.uid, name);
    if (traces.length > 0) assert.deepEqual(traces, (await attempt(request, x)).traces, name);
  }
});
