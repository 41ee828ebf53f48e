import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { measuredCount } from '../index.js';
import { idsOf, keyOf } from '../src/pairing/turn.js';
import { anyCollection, forAll, playerOf } from './support/properties.js';
import { onboardedPlayer } from './support/scenes.js';

test("every duel from Discover's lock raises the count", () => {
  forAll([anyCollection], (collection) => {
    const player = playerOf({ ...collection, pool: 60, duels: collection.duels % 5 });
    for (let duel = 0; duel < 5; duel++) {
      const before = measuredCount(player.account.entries);
      player.play(1, { focus: 'unlock' });
      assert.ok(measuredCount(player.account.entries) > before);
    }
  });
});

test('the count goes 2, 3, 4, 5 however few games were picked', () => {
  for (const picks of [2, 3, 4, 5, 20]) {
    const player = onboardedPlayer(picks, { pool: 5 });
    for (const count of [2, 3, 4, 5]) {
      player.play(1, { focus: 'unlock' });
      assert.equal(measuredCount(player.account.entries), count);
    }
  }
});

test('settling duels rank every game, at two duels each', () => {
  forAll([anyCollection], (collection) => {
    const player = playerOf({ ...collection, pool: 60, duels: collection.duels % 8 });
    const youngIds = Object.values(player.account.entries)
      .filter(({ state }) => state !== 'ranked')
      .map(({ gameId }) => gameId);
    fc.pre(youngIds.length > 0);
    // A lone game takes one more, since the pool game that it meets has to settle too.
    player.play(Math.max(2 * youngIds.length, 3), { focus: 'settling' });
    for (const id of youngIds) assert.equal(player.account.entries[id].state, 'ranked');
  });
});

test('duels for the last places cross the line under No. 100, starting with 100 and 101', () => {
  for (const games of [101, 130]) {
    const player = onboardedPlayer(games);
    player.play(games);
    player.account = { ...player.account, wins: {}, undoable: [] };
    player.recent = [];
    const keys = new Set();
    for (let duel = 0; duel < 3 * (games - 100); duel++) {
      const { shownIds } = player;
      const [pair] = player.play(1, { focus: 'cutoff' });
      const positions = idsOf(pair).map((id) => shownIds.indexOf(id) + 1);
      const [inside, outside] = positions.sort((a, b) => a - b);
      if (duel === 0) assert.deepEqual([inside, outside], [100, 101]);
      assert.ok(inside > 85 && inside <= 100 && outside > 100 && outside <= 115, String(positions));
      assert.equal(keys.add(keyOf(pair)).size, duel + 1);
    }
  }
});

test('a focus with no duels of its own falls back to ordinary pairs', () => {
  const player = onboardedPlayer(8);
  player.play(8);
  for (const focus of ['unlock', 'settling', 'cutoff']) {
    assert.equal(keyOf(player.offer({ focus })), keyOf(player.offer()));
  }
});
