import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rankedInOrder } from '../support/events.js';
import { firstIds } from '../support/games.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests({
  settings: { REQUESTS_PER_MINUTE: 1e6, SIGN_INS_PER_MINUTE: 1e6 },
});

const awkward = fc.oneof(
  fc.constantFrom(null, true, -1, 0, 1.5, 2 ** 31, 1e308, '', [], {}, [[]]),
  fc.constantFrom('\0', "a'\0b", '%_\\"', '\ud800', '__proto__', 'constructor', 'x'.repeat(3000)),
  fc.constantFrom('0000-01-01T00:00:00Z', '2016-12-31T23:59:60Z', '2027-02-30T00:00:00Z'),
  fc.constantFrom('2027-01-01T00:00:00+23:59', 'urn:uuid:00000000-0000-0000-0000-000000000000'),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values that follow a schema, save for the odd awkward one, so that they reach past validation. */
function nearly(schema = {}) {
  return fc.oneof({ weight: 12, arbitrary: following(schema) }, { weight: 1, arbitrary: awkward });
}

function following(schema) {
  const { type, format, oneOf = schema.anyOf, properties = {}, required = [] } = schema;
  if (oneOf) return fc.oneof(...oneOf.map(following));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return fc.constant('2027-01-01T00:00:00Z');
  if (type === 'integer' || type === 'number') return fc.integer({ min: 1, max: 12 });
  if (type === 'boolean') return fc.boolean();
  if (type === 'array') return fc.array(nearly(schema.items), { maxLength: 3 });
  if (type !== 'object') return fc.oneof(fc.string({ unit: 'binary' }), awkward);
  const fields = Object.entries(properties).map(([name, field]) => [name, nearly(field)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

function requestsFor(path, { parameters = [], requestBody }) {
  const json = nearly(requestBody?.content['application/json']?.schema).map(JSON.stringify);
  const payload = fc.oneof(
    { weight: 6, arbitrary: json },
    fc.string(),
    fc.uint8Array().map(Buffer.from),
  );
  const type = fc.oneof(
    { weight: 6, arbitrary: fc.constant('application/json') },
    fc.constantFrom('text/csv', 'text/plain', 'application/octet-stream', 'image/png', ';'),
  );
  const values = fc.tuple(...parameters.map(({ schema }) => fc.oneof(following(schema), awkward)));

  return fc.record({ payload, type, values }).map((drawn) => {
    const query = new URLSearchParams();
    let url = path;
    parameters.forEach(({ name, in: place }, index) => {
      const text = asText(drawn.values[index]);
      if (place === 'path') url = url.replace(`{${name}}`, () => encodeURIComponent(text));
      else query.append(name, text);
    });
    return { url: `${url}?${query}`, payload: drawn.payload, type: drawn.type };
  });
}

function* everyRoute() {
  for (const [path, methods] of Object.entries(stack.app.swagger().paths)) {
    for (const [method, operation] of Object.entries(methods)) yield { path, method, operation };
  }
}

async function senderFor(method) {
  const player = await newPlayer(stack);
  await player.record(rankedInOrder(firstIds(6)));
  return ({ url, payload, type }) => {
    const headers = { authorization: `Bearer ${player.sessionToken}`, 'content-type': type };
    return stack.app.inject({ method, url, payload, headers });
  };
}

function assertClearRefusal(reply) {
  assert.ok(reply.statusCode < 500, `${reply.statusCode} ${reply.body}`);
  if (reply.headers['content-type'].includes('html')) return;
  assert.match(reply.json().code, /^[a-z\d_]+$/);
  assert.ok(reply.json().message);
}

test('malformed input to any route gets a clear 4xx, never a 500', async (t) => {
  for (const { path, method, operation } of everyRoute()) {
    await t.test(`${method.toUpperCase()} ${path}`, async () => {
      const send = await senderFor(method);
      const check = async (request) => {
        const reply = await send(request);
        // Discover sheds load with a 503 when the machine is busy, whatever it was sent.
        const wasShed = path === '/recommendations' && reply.statusCode === 503;
        if (reply.statusCode >= 400 && !wasShed) assertClearRefusal(reply);
      };
      const numRuns = path === '/events' ? 400 : 60;
      await fc.assert(fc.asyncProperty(requestsFor(path, operation), check), { seed: 8, numRuns });
    });
  }
});

test('an oversized body to any route gets a 413', async () => {
  const payload = JSON.stringify({ filler: 'x'.repeat(6 * 1024 * 1024) });
  for (const { path, method } of everyRoute()) {
    if (method === 'get') continue;
    const send = await senderFor(method);
    const reply = await send({
      url: path.replace(/\{\w+}/g, '1'),
      payload,
      type: 'application/json',
    });
    assert.equal(reply.statusCode, 413, `${method} ${path}`);
    assertClearRefusal(reply);
  }
});

test('a broken address gets the same kind of answer', async () => {
  for (const url of ['/games/%E0%A4%A', '/nowhere'])
    assertClearRefusal(await stack.app.inject(url));
});
