import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { builtInGames } from '@laurel/dev/catalogue/built-in/index.js';
import { toGameRow } from '@laurel/server/src/services/catalogue/gameRow.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const SWITCH = 130;
const stack = serveDuringTests();
const rows = new Map(builtInGames.map((game) => [game.id, toGameRow(game)]));
const gameIdsOf = (cards) => cards.map(({ gameId }) => gameId);

async function rankedPlayer(gameIds = firstIds(6)) {
  const player = await newPlayer(stack);
  await player.record(rankedInOrder(gameIds));
  return { ...player, cards: async () => (await player.get('/recommendations')).body.cards };
}

test('Discover is locked until five games have had a duel', async () => {
  const [a, b, c, d, e, ...rest] = firstIds(8);
  const player = await newPlayer(stack);
  await player.record([onboarding([a, b, c, d, e, ...rest]), win(a, b), win(c, d)]);
  const { status, body } = await player.get('/recommendations');
  assert.equal(status, 403);
  assert.deepEqual(body, {
    code: 'discover_locked',
    message: 'Discover is locked: 4 of 5 ranked.',
  });

  await player.record([win(a, e)]);
  assert.equal((await player.get('/recommendations')).status, 200);
  await player.record([eventOf('remove', { gameId: e })]);
  assert.equal((await player.get('/recommendations')).status, 403);
});

test('cards come with their games, and keep their ids when asked for twice at once', async () => {
  const player = await rankedPlayer();
  const [{ body }, again] = await Promise.all([player.get('/recommendations'), player.cards()]);
  assert.equal(body.cards.length, 20);
  assert.deepEqual(
    body.games.map(({ id }) => id),
    gameIdsOf(body.cards),
  );
  assert.deepEqual(again, body.cards);
});

test("every reason is true and names one of the player's games at its position", async () => {
  const named = (column) => (a, b) =>
    a[column].some(({ id }) => b[column].some((other) => other.id === id));
  const listed = (column) => (a, b, id) => a[column].includes(id) && b[column].includes(id);
  const holds = {
    series: named('series'),
    franchise: named('franchises'),
    studio: named('studios'),
    genre: listed('genre_ids'),
    theme: listed('theme_ids'),
    acclaim: (game) => game.rating >= 75,
  };
  for (let from = 20; from < 200; from += 30) {
    const player = await rankedPlayer(firstIds(from + 7).slice(from));
    const ranking = gameIdsOf((await player.collection()).entries);
    for (const { gameId, reason, because } of await player.cards()) {
      assert.ok(!ranking.includes(gameId));
      assert.ok(
        holds[because.kind](rows.get(gameId), rows.get(because.gameId), because.traitId),
        reason,
      );
      const position = ranking.indexOf(because.gameId) + 1;
      assert.ok(
        reason.replace(/\s/g, ' ').endsWith(`${nameOf(because.gameId)}, your No. ${position}`),
        reason,
      );
    }
  }
});

test("reasons follow the account's language", async () => {
  const player = await rankedPlayer();
  const [english] = await player.cards();
  await player.put('/me', { locale: 'es-ES' });
  const [spanish] = await player.cards();
  assert.deepEqual(spanish.because, english.because);
  assert.match(spanish.reason, /tu n\.º\s\d/);
});

test('waiting and answered games are not offered, until the card is new again', async () => {
  const player = await rankedPlayer();
  const [waiting, dismissed, added, spent] = await player.cards();
  await player.post('/waiting', { gameId: waiting.gameId });
  for (const [state, { id }] of Object.entries({ dismissed, added, spent })) {
    assert.equal((await player.post(`/recommendations/${id}/state`, { state })).status, 200);
  }
  const offered = gameIdsOf(await player.cards());
  assert.equal(offered.length, 20);
  for (const { gameId } of [waiting, dismissed, added, spent]) assert.ok(!offered.includes(gameId));

  await player.post(`/recommendations/${dismissed.id}/state`, { state: 'new' });
  assert.ok((await player.cards()).some(({ id }) => id === dismissed.id));
});

test("a card can't be answered by another account, or with an unknown state", async () => {
  const [owner, other] = [await rankedPlayer(), await newPlayer(stack)];
  const [{ id }] = await owner.cards();
  const answer = async (player, cardId, state) =>
    (await player.post(`/recommendations/${cardId}/state`, { state })).status;
  assert.equal(await answer(other, id, 'dismissed'), 404);
  assert.equal(await answer(owner, randomUUID(), 'dismissed'), 404);
  assert.equal(await answer(owner, 'first', 'dismissed'), 400);
  assert.equal(await answer(owner, id, 'loved'), 400);
  assert.deepEqual((await owner.collection()).cards, {});
});

test('cards keep to owned platforms once any are set', async () => {
  const player = await rankedPlayer();
  const allOnSwitch = (cards) =>
    cards.every(({ gameId }) => rows.get(gameId).platform_ids.includes(SWITCH));
  assert.ok(!allOnSwitch(await player.cards()));
  await player.put('/me', { platformIds: [SWITCH] });
  const cards = await player.cards();
  assert.equal(cards.length, 20);
  assert.ok(allOnSwitch(cards));
});

test('a pair counts from the fifth player who ranks it highly, until one is deleted', async () => {
  const [mine, ...others] = firstIds(270).slice(230);
  const theirs = others.pop();
  const player = await rankedPlayer([mine, ...others.splice(0, 5)]);
  const fromPlayers = async () =>
    (await player.cards()).filter(({ because }) => because.kind === 'players');
  const addFan = () => rankedPlayer([mine, theirs, ...others.splice(0, 4)]);

  for (let fans = 0; fans < 4; fans++) await addFan();
  await rankedPlayer([mine, ...others.splice(0, 5), theirs]);
  assert.deepEqual(await fromPlayers(), []);

  const fifth = await addFan();
  const [card] = await fromPlayers();
  assert.equal(card.gameId, theirs);
  assert.equal(card.reason, `Players who rank ${nameOf(mine)} highly rank this too`);

  await fifth.delete('/me/data');
  assert.deepEqual(await fromPlayers(), []);
});
