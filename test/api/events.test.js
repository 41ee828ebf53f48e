import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readDuels } from '@laurel/server/src/db/accountReads.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds } from '../support/games.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests();

const ratings = ({ entries }) => entries.map(({ gameId, elo }) => [gameId, elo]);
const outcomes = (results) => results.map(({ status, reason }) => reason ?? status);

async function playerWith(events) {
  const player = await newPlayer(stack);
  await player.record(events);
  return player;
}

function placement(gameId, answers, fields) {
  const duels = answers.map(([opponentId, won]) => ({ id: randomUUID(), opponentId, won }));
  return eventOf('series', { kind: 'placement', gameId, duels, finished: true, ...fields });
}

test('onboarding picks are seeded in tap order, settling and without duels', async () => {
  const player = await newPlayer(stack);
  const addedAt = '2027-01-01T10:00:00.000Z';
  const pick = (gameId) => ({ id: randomUUID(), gameId, source: 'onboarding', addedAt });
  await player.post('/collection', { entries: [9, 2, 7].map(pick) });

  const { entries } = await player.collection();
  assert.deepEqual(
    entries.map((it) => [it.gameId, it.elo, it.duels, it.state, it.addedAt]),
    [
      [9, 1500, 0, 'settling', addedAt],
      [2, 1490, 0, 'settling', addedAt],
      [7, 1480, 0, 'settling', addedAt],
    ],
  );
});

test('acceptance check 2: a duel moves 16 points, once, however often it is sent', async () => {
  const player = await playerWith([eventOf('add', { gameIds: [1, 2], source: 'search' })]);
  const duel = win(2, 1);
  const shouted = { ...duel, id: duel.id.toUpperCase() };
  const replies = await Promise.all(
    [[duel, duel], [duel], [shouted]].map((duels) => player.post('/duels', { duels })),
  );

  const statuses = replies.flatMap(({ body }) => outcomes(body.results)).sort();
  assert.deepEqual(statuses, ['applied', 'duplicate', 'duplicate', 'duplicate']);
  assert.deepEqual(ratings(await player.collection()), [
    [2, 1516],
    [1, 1484],
  ]);
  const stored = await readDuels(stack.db, player.uid);
  assert.deepEqual(
    stored.map(({ id, eloChange }) => [id, eloChange]),
    [[duel.id, 16]],
  );
});

test('event ids are scoped by account', async () => {
  const events = [onboarding([1, 2]), win(2, 1)];
  await playerWith(events);
  const other = await newPlayer(stack);
  assert.deepEqual(outcomes(await other.record(events)), ['applied', 'applied']);
});

test('an event that cannot apply is acknowledged, and those after it still count', async () => {
  const first = win(1, 2);
  const player = await playerWith([onboarding([1, 2, 3]), first]);
  const reusing = placement(4, [[1, true]]);
  reusing.duels[0].id = first.id;

  const results = await player.record([
    win(1, 50),
    win(1, 1),
    win(1, 2, { winnerId: 3 }),
    placement(2, [[1, true]]),
    placement(999_999, [[1, true]]),
    eventOf('card', { recId: randomUUID(), state: 'spent' }),
    reusing,
    win(3, 2),
  ]);

  assert.deepEqual(outcomes(results), [
    'not_owned',
    'not_a_duel',
    'not_a_duel',
    'already_owned',
    'unknown_game',
    'unknown_card',
    'duel_id_in_use',
    'applied',
  ]);
  assert.equal((await player.collection()).duelCount, 2);
});

test('undo after a sync puts back ratings, counts, pairs and the waiting item', async () => {
  const player = await playerWith([
    ...rankedInOrder(firstIds(8)),
    eventOf('wait', { gameIds: [30] }),
  ]);
  const before = await player.collection();
  const series = placement(
    30,
    [
      [4, false],
      [7, false],
      [8, false],
    ],
    { source: 'waiting' },
  );
  const duel = win(8, 1);
  await player.record([series, duel]);
  assert.deepEqual((await player.collection()).waiting, {});

  for (const { id } of [...series.duels, duel].reverse()) {
    await player.record([eventOf('undo', { duelId: id })]);
  }

  const after = await player.collection();
  for (const part of ['entries', 'wins', 'waiting', 'duelCount']) {
    assert.deepEqual(after[part], before[part]);
  }
  assert.equal((await readDuels(stack.db, player.uid)).length, before.duelCount);
});

test('removing a game leaves its opponents alone, and adding it again starts afresh', async () => {
  const player = await playerWith(rankedInOrder([1, 2, 3]));
  const others = ratings(await player.collection()).filter(([gameId]) => gameId !== 2);

  await player.delete('/collection/2');
  await player.post('/collection', { entries: [{ gameId: 2, source: 'search' }] });

  const collection = await player.collection();
  assert.deepEqual(ratings(collection), [...others, [2, 1500]]);
  assert.deepEqual(collection.wins, { 1: { 3: 1 } });
});

test('the waiting list adds, lists newest first and removes', async () => {
  const player = await newPlayer(stack);
  await player.post('/waiting', { gameId: 5, addedAt: '2027-01-01T12:00:00+02:00' });
  await player.post('/waiting', { gameId: 6, addedAt: '2027-01-01T11:00:00Z' });
  await player.post('/waiting', { gameId: 5 });
  await player.post('/waiting', { gameId: 7 });
  await player.delete('/waiting/7');

  const { body } = await player.get('/waiting');
  assert.deepEqual(body.items, [
    { gameId: 6, addedAt: '2027-01-01T11:00:00.000Z' },
    { gameId: 5, addedAt: '2027-01-01T10:00:00.000Z' },
  ]);
  assert.equal((await player.post('/waiting', { gameId: 999_999 })).status, 404);
});

test('picks that include an unknown game are refused whole', async () => {
  const player = await newPlayer(stack);
  const entries = [1, 999_999].map((gameId) => ({ gameId, source: 'onboarding' }));
  const { status, body } = await player.post('/collection', { entries });
  assert.deepEqual([status, body.code], [404, 'unknown_game']);
  assert.deepEqual((await player.collection()).entries, []);
});

test('settings change one at a time, and a snapshot dates the last view', async () => {
  const snapshot = eventOf('snapshot', { gameIds: [2, 1] });
  const player = await playerWith([snapshot]);
  await player.put('/me', { locale: 'es-ES', platformIds: [6, 130] });
  const { body } = await player.put('/me', { accent: 'followTop', provider: 'apple' });

  assert.deepEqual(body, {
    uid: player.uid,
    provider: 'anonymous',
    locale: 'es-ES',
    accent: 'followTop',
    platformIds: [6, 130],
    weeklyDuel: false,
    lastRankingViewAt: snapshot.at,
    revision: 3,
  });
});
