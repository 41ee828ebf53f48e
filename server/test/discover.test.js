import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toGameRow } from '../src/services/catalogue/gameRow.js';
import { chooseCards } from '../src/services/discover/choose.js';
import { createCrowd } from '../src/services/discover/crowd.js';
import {
  CONCURRENCY,
  createDiscoverLimiter,
  MAX_PER_ACCOUNT,
} from '../src/services/discover/shedding.js';
import { createShelf, toItem } from '../src/services/discover/shelf.js';

let lastId = 0;

function game(name, fields) {
  const ordinary = { game_type: 0, total_rating: 80, total_rating_count: 100, platforms: [6] };
  return { name, ...toItem(toGameRow({ id: ++lastId, name, ...ordinary, ...fields })) };
}

const named = (id) => [{ id, name: `Number ${id}` }];
const byStudio = (id) => ({ involved_companies: [{ developer: true, company: named(id)[0] }] });

function deal({ ranking, others, rankings = [], declined = [], offShelf = [] }) {
  const shelf = createShelf([...ranking, ...others].filter((item) => !offShelf.includes(item)));
  const player = { ranking, owned: ranking, declined, platformIds: [] };
  return chooseCards({ shelf, crowd: createCrowd(rankings, shelf) }, player).map(
    ({ gameId, because }) => ({ name: others.find(({ id }) => id === gameId).name, ...because }),
  );
}

const namesDealt = (table) => deal(table).map(({ name }) => name);

const TRAITS = {
  series: (id) => ({ collections: named(id) }),
  franchise: (id) => ({ franchises: named(id) }),
  studio: byStudio,
  genre: (id) => ({ genres: [id + 7] }),
  theme: (id) => ({ themes: [id + 16] }),
};

for (const [kind, having] of Object.entries(TRAITS)) {
  test(`a shared ${kind} counts for more the higher the player's game stands`, () => {
    const [ash, birch] = [game('Ash', having(1)), game('Birch', having(2))];
    const others = [game('Plain'), game('Cedar', having(1)), game('Damson', having(2))];
    assert.deepEqual(namesDealt({ ranking: [birch, ash], others }), ['Damson', 'Cedar', 'Plain']);
    const [first] = deal({ ranking: [ash, birch], others });
    assert.deepEqual([first.name, first.kind, first.gameId], ['Cedar', kind, ash.id]);
  });
}

test('the better of two like games comes first, and a poor one is never called well rated', () => {
  const others = [50, 80, 95].map((rating) => game(`${rating} points`, { total_rating: rating }));
  assert.deepEqual(namesDealt({ ranking: [game('Ash')], others }), ['95 points', '80 points']);
});

test('sub-series that share a title prefix get two cards in all', () => {
  const titles = ['Iron Vale World', 'Iron Vale Galaxy', 'The Iron Vale Odyssey'];
  const others = titles.map((title, index) => game(title, { collections: named(index + 1) }));
  assert.deepEqual(namesDealt({ ranking: [game('Ash')], others }), titles.slice(0, 2));
});

test("an author's name before several titles does not make them a series", () => {
  const titles = ["Ana Ruiz's Pirates", "Ana Ruiz's Railroads", "Ana Ruiz's Starships"];
  const others = titles.map((title) => game(title));
  assert.deepEqual(namesDealt({ ranking: [game('Ash')], others }), titles);
});

const SAME_GAME = [
  ['Iron Vale', 'Iron Vale', 8],
  ['Iron Vale', 'Iron Vale Remastered', 0],
  ['Iron Vale', 'IRON VALE™: Game of the Year Edition', 0],
  ['Iron Vale', 'Iron Vale: Director’s Cut', undefined],
  ['Iron Vale', 'Iron Vale 20th Anniversary Edition', undefined],
  ['Iron Vale', 'Iron Vale: The Sunken Halls', undefined],
  ['Iron Vale', 'Iron Vale - The Sunken Halls', 0],
  ['Iron Vale', 'Iron Vale Season Pass', undefined],
  ['Iron Vale', 'Iron Vale: Episode Two', 4],
  ['Iron Vale', 'Iron Vale 3D', 8],
  ['Iron Vale 5', 'Iron Vale 5 Royal', 10],
  ['Iron Vale IV', 'Ultra Iron Vale IV', 10],
  ['Iron Vale: First Light', 'Iron Vale HD: First Light', 9],
  ['Iron Vale II: The Old Kings', 'Iron Vale 2: HD Edition', 9],
];

for (const [title, variant, type] of SAME_GAME) {
  test(`"${title}" and "${variant}" rule each other out`, () => {
    const [base, other] = [game(title), game(variant, { game_type: type })];
    assert.deepEqual(deal({ ranking: [base], others: [other] }), []);
    assert.deepEqual(deal({ ranking: [base], others: [other], offShelf: [base] }), []);
    assert.deepEqual(deal({ ranking: [other], others: [base], offShelf: [other] }), []);
  });
}

test('sequels and spin-offs are not taken for editions', () => {
  for (const title of [
    'Iron Vale 2',
    'Iron Vale: New Shores',
    'Iron Vale III Remastered',
    'Iron Valet',
  ]) {
    assert.deepEqual(namesDealt({ ranking: [game('Iron Vale')], others: [game(title)] }), [title]);
  }
});

test('linked editions, add-ons and second editions of one card are left out', () => {
  const [owned, dismissed] = [game('Ash'), game('Birch')];
  const others = [
    dismissed,
    game('Birch: Deluxe Edition'),
    game('Embers', { version_parent: owned.id }),
    game('Cinders', { parent_game: owned.id, game_type: 8 }),
    game('Horse Armour', { game_type: 1 }),
    game('Cedar'),
    game('Cedar HD'),
  ];
  assert.deepEqual(namesDealt({ ranking: [owned], others, declined: [dismissed] }), ['Cedar']);
});

test('a series gets two cards at most, whether IGDB or only the title says so', () => {
  const listed = ['Birch', 'Cedar', 'Damson'].map((name) => game(name, TRAITS.series(1)));
  const numbered = ['Elm', 'Elm II', 'Elm 3: Roots'].map((name) => game(name));
  assert.equal(deal({ ranking: [game('Ash')], others: listed }).length, 2);
  assert.equal(deal({ ranking: [game('Ash')], others: numbered }).length, 2);
});

test('five players bring an unknown game in among famous ones, and four do not', () => {
  const mine = game('Ash', byStudio(1));
  const unknown = game('Gem', { total_rating: undefined, total_rating_count: 0 });
  const famous = Array.from({ length: 40 }, (_, at) =>
    game(`${at} Hits`, { ...byStudio(1), total_rating_count: 5000 }),
  );
  const dealAmong = (fans) =>
    deal({
      ranking: [mine],
      others: [unknown, ...famous],
      rankings: Array(fans).fill([mine.id, unknown.id]),
    });
  assert.deepEqual(dealAmong(4), dealAmong(0));
  assert.deepEqual(
    dealAmong(5).find(({ name }) => name === 'Gem'),
    { name: 'Gem', kind: 'players', gameId: mine.id },
  );
});

/** A limiter that holds one account's maximum of requests, pending until `finishRequests`. */
function createBusyLimiter(isUnderPressure) {
  let resolveTask;
  const task = new Promise((resolve) => (resolveTask = resolve));
  const runLimited = createDiscoverLimiter(isUnderPressure);
  const sendRequest = (uid) => runLimited(uid, () => task);
  const requestCount = Math.max(MAX_PER_ACCOUNT, CONCURRENCY);
  const requests = Array.from({ length: requestCount }, () => sendRequest('busy'));

  function finishRequests() {
    resolveTask('cards');
    return Promise.all(requests);
  }
  return { sendRequest, finishRequests };
}

test('one account cannot fill the queue', async () => {
  const { sendRequest, finishRequests } = createBusyLimiter(() => false);
  await assert.rejects(sendRequest('busy'), { statusCode: 429 });

  const otherRequest = sendRequest('other');
  await finishRequests();
  assert.equal(await otherRequest, 'cards');
});

test('under pressure, a request runs only if it does not have to queue', async () => {
  let isUnderPressure = false;
  const { sendRequest, finishRequests } = createBusyLimiter(() => isUnderPressure);
  isUnderPressure = true;
  await assert.rejects(sendRequest('other'), { statusCode: 503 });

  await finishRequests();
  assert.equal(await sendRequest('other'), 'cards');
});
