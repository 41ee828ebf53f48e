import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timesMet } from '../index.js';
import { idsOf, keyOf } from '../src/pairing/turn.js';
import { Player } from './support/player.js';
import { anyCollection, forAll, playerOf } from './support/properties.js';
import { onboardedPlayer } from './support/scenes.js';

const queueOf = ({ chooser, account, random, pool }, count) => [
  ...chooser.queue(account, { random, pool }, count),
];

test('every queued pair is still unseen and counts, in any order and with any outcome', () => {
  const anyOrder = fc.shuffledSubarray([...Array(13).keys()]);
  forAll([anyCollection, anyOrder], (collection, order) => {
    const player = playerOf({ ...collection, pool: 60 });
    const queue = queueOf(player, 13);
    assert.equal(new Set(queue.map(keyOf)).size, 13);
    for (const pair of order.map((index) => queue[index])) {
      const { wins, duelCount } = player.account;
      assert.equal(timesMet(wins, pair.aId, pair.bId), 0);
      player.answer(pair, pair.aId);
      assert.equal(player.account.duelCount, duelCount + 1);
    }
  });
});

test('a pool game is in one queued pair at most, so "Haven\'t played" spoils no other', () => {
  forAll([anyCollection], (collection) => {
    const newIds = queueOf(playerOf(collection), 13).flatMap((pair) => pair.newIds);
    assert.equal(new Set(newIds).size, newIds.length);
  });
});

test('owned pairs come first, then pool games in their order, until nothing is left', () => {
  const player = new Player(0.5);
  player.add([1, 2, 3]);
  player.pool = [9, 8];
  const queue = queueOf(player, 13);
  assert.deepEqual(queue.slice(0, 3).map(keyOf), ['1-2', '1-3', '2-3']);
  assert.deepEqual(
    queue.slice(3).map((pair) => pair.newIds),
    [[9], [8]],
  );
});

test('the widget shows ten different games of a list that has them', () => {
  const player = onboardedPlayer(20);
  player.play(30);
  player.add(player.imagine(2), 'import');
  assert.equal(new Set(queueOf(player, 5).flatMap(idsOf)).size, 10);
});
