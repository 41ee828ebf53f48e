import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createCovers } from '@laurel/server/src/services/covers/index.js';
import sharp from 'sharp';
import { waitUntil } from '../support/waitUntil.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const SHAPES = { portrait: [600, 800], square: [600, 600], wide: [900, 600], tall: [300, 900] };
const OTHERS = ['shared', 'flaky', 'vanished', 'unreachable', 'paged', 'warmed'];

const games = [...Object.keys(SHAPES), ...OTHERS].map((name, at) => {
  const [width, height] = SHAPES[name] ?? SHAPES.portrait;
  const cover = { image_id: name, width, height };
  return { id: at + 1, name, cover, total_rating: 80, total_rating_count: 50 };
});

// A small red emblem on black.
const drawCover = ({ cover: { width, height } }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
     <rect width="100%" height="100%" fill="#05060f"/>
     <rect x="35%" y="35%" width="30%" height="30%" fill="#d81818"/>
   </svg>`;
const RED = /^#[c-e].[0-2].[0-2].$/;

const stack = serveDuringTests({ catalogue: { games, drawCover } });
afterEach(() => stack.catalogueStandIn.setFault(null));

const idOf = (name) => games.find((game) => game.name === name).id;
const getCover = (imageId, size = 'list') => fetch(`${stack.url}/covers/${size}/${imageId}.jpg`);
const getGame = async (name) => (await newPlayer(stack)).get(`/games/${idOf(name)}`);
const downloadsOf = (imageId) =>
  stack.catalogueStandIn.requests.filter(({ url }) => url.endsWith(`/${imageId}.jpg`)).length;
const coversWith = (settings) =>
  createCovers({ db: stack.db, log: stack.app.log, settings: { ...stack.settings, ...settings } });

test('every shape keeps its proportions in both sizes', async () => {
  for (const [shape, [width, height]] of Object.entries(SHAPES)) {
    const measure = async (size) => sharp(await (await getCover(shape, size)).bytes()).metadata();
    const [list, full] = await Promise.all(['list', 'full'].map(measure));
    assert.ok(full.width > list.width);
    for (const image of [list, full]) {
      assert.ok(Math.abs(image.width / image.height - width / height) < 0.01, shape);
    }
  }
});

test('a cover needs no session, loads from any origin and is kept for a year', async () => {
  const { headers } = await getCover('portrait');
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
  assert.equal(headers.get('cross-origin-resource-policy'), 'cross-origin');
});

test('unknown ids and sizes never reach the image host', async () => {
  const before = stack.catalogueStandIn.requests.length;
  assert.equal((await getCover('nobodys')).status, 404);
  assert.equal((await getCover('..%2Fportrait')).status, 400);
  assert.equal((await getCover('portrait', 'thumb')).status, 400);
  assert.equal(stack.catalogueStandIn.requests.length, before);
});

test('many requests for one cover make one download', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => getCover('shared')));
  replies.push(await getCover('shared'));
  assert.ok(replies.every((reply) => reply.ok));
  assert.equal(downloadsOf('shared'), 1);
});

test('the cache forgets the oldest covers once it is full', async () => {
  const covers = coversWith({ COVER_CACHE_MB: 0.004 });
  const before = downloadsOf('portrait');
  for (const imageId of ['portrait', 'portrait', 'square', 'wide', 'tall', 'portrait']) {
    assert.ok(await covers.image('list', imageId));
  }
  assert.equal(downloadsOf('portrait') - before, 2);
});

test("the image host's failures are refused, and not remembered", async () => {
  for (const fault of ['down', '500', 'html']) {
    stack.catalogueStandIn.setFault(fault);
    const { status, headers } = await getCover('flaky');
    assert.equal(status, 503, fault);
    assert.doesNotMatch(headers.get('cache-control') ?? '', /max-age/);
  }
  stack.catalogueStandIn.setFault(null);
  assert.equal((await getCover('flaky')).status, 200);
});

test('a vanished image is asked for once', async () => {
  stack.catalogueStandIn.removeGame(idOf('vanished'));
  assert.equal((await getCover('vanished')).status, 404);
  assert.equal((await getCover('vanished')).status, 404);
  assert.equal(downloadsOf('vanished'), 1);
});

test("a game's colour is its leading hue, not its black background, and is worked out once", async () => {
  const { coverColor } = (await getGame('paged')).body;
  assert.match(coverColor, RED);
  const pool = (await (await newPlayer(stack)).get('/top-pool')).body.games;
  assert.equal(pool.find(({ name }) => name === 'paged').coverColor, coverColor);
  assert.equal(downloadsOf('paged'), 1);
});

test('a game is served without its colour when the image host stalls', async () => {
  stack.catalogueStandIn.setFault('stall');
  const { status, body } = await getGame('unreachable');
  assert.deepEqual([status, body.coverColor], [200, null]);
});

test("the pool's colours are warmed without anybody asking", async (t) => {
  const covers = coversWith({ COVER_WARM_PER_SECOND: 100 });
  t.after(covers.stop);
  covers.start();
  const color = async () => (await stack.db('games').where({ name: 'warmed' }).first()).cover_color;
  await waitUntil(color);
  assert.match(await color(), RED);
});
