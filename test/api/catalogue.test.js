import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { generateGames } from '@laurel/dev/catalogue/generated.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const acclaimed = (id, name, fields) => ({
  id,
  name,
  game_type: 0,
  total_rating: 99,
  total_rating_count: 9000,
  ...fields,
});

const CLASSIC = acclaimed(9001, 'Evergreen', {
  first_release_date: Date.UTC(1998, 0, 1) / 1000,
  platforms: [130, 6],
  genres: [31],
});
const SEQUEL = acclaimed(9002, 'Evergreen 2', { game_type: 10, total_rating: 98 });
const ADORED_BY_TWO = acclaimed(9003, 'Cult', { total_rating: 100, total_rating_count: 2 });
const NOT_FULL_GAMES = [
  acclaimed(9004, 'Evergreen: Winter', { game_type: 1 }),
  acclaimed(9005, 'Evergreen: Gold Edition', { version_parent: 9001 }),
  acclaimed(9006, 'Evergreen HD', { game_type: 9 }),
  acclaimed(9007, 'Ever Greener', { game_type: 9, parent_game: 9001 }),
  acclaimed(9008, 'The Green Box', { game_type: 3 }),
];
const games = [
  ...generateGames({ count: 1600 }),
  CLASSIC,
  SEQUEL,
  ADORED_BY_TWO,
  ...NOT_FULL_GAMES,
];

const stack = serveDuringTests({ catalogue: { games } });
const get = async (path) => (await newPlayer(stack)).get(path);

test('the top pool is the 1,000 best full games, by rating weighted by votes', async () => {
  const ids = (await get('/top-pool')).body.games.map(({ id }) => id);
  assert.equal(ids.length, 1000);
  assert.deepEqual(ids.slice(0, 2), [CLASSIC.id, SEQUEL.id]);
  assert.ok(!ids.slice(0, 500).includes(ADORED_BY_TWO.id));
  for (const { id, name } of NOT_FULL_GAMES) assert.ok(!ids.includes(id), name);
});

test('the starter order varies series and era, and leaves games without a cover to the end', async () => {
  const { games: pool, starterIds } = (await get('/top-pool')).body;
  assert.deepEqual(new Set(starterIds), new Set(pool.map(({ id }) => id)));
  assert.ok(starterIds.slice(-3).includes(CLASSIC.id));

  const seriesIn = (some) => new Set(some.map((game) => game.collections?.[0].id ?? game.id)).size;
  const oldIn = (some) => some.filter((game) => game.first_release_date < Date.UTC(2001) / 1000);
  const grid = games.filter(({ id }) => starterIds.slice(0, 60).includes(id));
  assert.ok(seriesIn(grid) >= 50, `${seriesIn(grid)} series`);
  assert.ok(oldIn(grid).length >= 10);
});

test('a game is served by id', async () => {
  assert.deepEqual((await get('/games/9001')).body, {
    id: 9001,
    name: 'Evergreen',
    coverImageId: null,
    coverColor: null,
    year: 1998,
    platformIds: [130, 6],
    genreIds: [31],
    rating: 99,
  });
  assert.equal((await get('/games/8000')).body.code, 'unknown_game');
  assert.equal((await get('/games/99999999999')).status, 400);
});

test('platforms come commonest first, with the names players use', async () => {
  const { platforms } = (await get('/platforms')).body;
  assert.ok(platforms.slice(1).every((platform, at) => platform.games <= platforms[at].games));
  assert.deepEqual(
    platforms.find(({ id }) => id === 130),
    {
      id: 130,
      name: 'Nintendo Switch',
      shortName: 'Switch',
      maker: 'nintendo',
      games: games.filter((game) => game.platforms?.includes(130)).length,
    },
  );
});

test('accounts are still looked up by index after the first sync', async () => {
  const { rows } = await stack.db.raw('explain select from accounts where uid = ?', [randomUUID()]);
  assert.match(rows[0]['QUERY PLAN'], /^Index/);
});
