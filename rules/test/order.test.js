import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measuredCount, notMeasuredOf, rankingOf, standingsOf } from '../index.js';
import { Player } from './support/player.js';
import { anyCollection, forAll, playerOf } from './support/properties.js';
import { onboardedPlayer } from './support/scenes.js';

const movementsOf = ({ account }) =>
  standingsOf(rankingOf(account.entries), account.snapshot).map((row) => [
    row.gameId,
    row.movement,
  ]);

test('onboarding seeds picks ten points apart in tap order, settling and without a duel', () => {
  const player = new Player(0.5);
  player.add([30, 10, 20]);
  assert.deepEqual(
    rankingOf(player.account.entries).map((game) => [
      game.gameId,
      game.elo,
      game.duels,
      game.state,
    ]),
    [
      [30, 1500, 0, 'settling'],
      [10, 1490, 0, 'settling'],
      [20, 1480, 0, 'settling'],
    ],
  );
});

test('acceptance check 3: a new game that beats the top of ten still settles below them all', () => {
  const player = onboardedPlayer(10, { pool: 1 });
  player.play(10);
  const [newId] = player.pool;
  player.answer({ aId: newId, bId: player.shownIds[0], newIds: [newId] }, newId);
  assert.equal(player.shownIds.indexOf(newId), 10);
  assert.equal(player.account.entries[newId].state, 'settling');
});

test('a tie goes to the earlier added game', () => {
  const player = new Player(0.5);
  player.add([9, 7, 5, 3], 'import');
  player.answer({ aId: 5, bId: 3 }, 5);
  player.answer({ aId: 9, bId: 7 }, 9);
  assert.deepEqual(player.shownIds, [9, 5, 7, 3]);
});

test('the measured and the not measured games add up to the collection', () => {
  forAll([anyCollection], (collection) => {
    const { entries } = playerOf(collection).account;
    assert.equal(
      measuredCount(entries) + notMeasuredOf(entries).length,
      Object.keys(entries).length,
    );
  });
});

test('arrows count places since the snapshot, and a game that it lacks is new', () => {
  const player = new Player(0.5);
  player.add([1, 2, 3]);
  assert.deepEqual(movementsOf(player), [
    [1, 0],
    [2, 0],
    [3, 0],
  ]);
  player.act({ type: 'snapshot', gameIds: [1, 2, 3] });
  player.answer({ aId: 3, bId: 4, newIds: [4] }, 3);
  assert.deepEqual(movementsOf(player), [
    [1, 0],
    [3, 1],
    [2, -1],
    [4, 'new'],
  ]);
});
