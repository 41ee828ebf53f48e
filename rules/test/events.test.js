import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEvents, emptyAccount, LIMITS, recordOf, UNDO_DEPTH } from '../index.js';
import { anyAnswers, anyCollection, between, forAll, playerOf } from './support/properties.js';
import { onboardedPlayer } from './support/scenes.js';

/** Serials are never reused, and answers that fell out of Undo's reach do not come back. */
const restorable = ({ addedCount, undoable, ...rest }) => rest;

function assertUndoRestores(player, act) {
  const before = structuredClone(player.account);
  act();
  for (let left = player.account.duelCount - before.duelCount; left > 0; left--) {
    player.act({ type: 'undo', duelId: player.account.undoable.at(-1).id });
  }
  assert.deepEqual(restorable(player.account), restorable(before));
}

test('Undo puts back ratings, counts, pairs seen and pool games exactly, landings included', () => {
  forAll([anyCollection, between(1, UNDO_DEPTH)], (collection, duels) => {
    const player = playerOf(collection);
    assertUndoRestores(player, () => player.play(duels));
  });
});

test('Undo takes back a whole series, with its waiting item and its card', () => {
  const anyKind = fc.constantFrom('placement', 'rerank');
  forAll([anyCollection, anyKind, anyAnswers], (collection, kind, answers) => {
    const player = playerOf(collection);
    fc.pre(player.shownIds.length >= 2);
    const [gameId] = kind === 'rerank' ? player.shownIds : player.imagine(1);
    player.act({ type: 'wait', gameIds: [gameId] });
    const wins = (_, index) => answers[index];
    assertUndoRestores(player, () => player.place(gameId, { kind, wins, recId: 'card' }));
  });
});

test('an event that can no longer apply is acknowledged with its reason and changes nothing', () => {
  const player = onboardedPlayer(10);
  player.play(1);
  const [oldest] = player.account.undoable;
  player.play(UNDO_DEPTH);
  const [aId, bId] = player.shownIds;
  const tooMany = player.imagine(LIMITS.games + 1);

  for (const [reason, event] of [
    ['not_undoable', { type: 'undo', duelId: oldest.id }],
    ['not_owned', { type: 'duel', aId, bId: 1, winnerId: aId }],
    ['not_a_duel', { type: 'duel', aId, bId: aId, winnerId: aId }],
    ['not_a_duel', { type: 'duel', aId, bId, winnerId: 1 }],
    [
      'already_owned',
      { type: 'series', kind: 'placement', gameId: aId, duels: [], finished: true },
    ],
    ['already_owned', { type: 'add', gameIds: [aId], source: 'import' }],
    ['collection_full', { type: 'add', gameIds: tooMany, source: 'import' }],
    ['waiting_full', { type: 'wait', gameIds: tooMany }],
  ]) {
    const { account, results } = applyEvents(player.account, [{ id: 'late', ...event }]);
    assert.deepEqual(results, [{ id: 'late', status: 'ignored', reason, answers: [] }]);
    assert.deepEqual(account, player.account);
  }
});

test('a batch gives the same account as its events applied one at a time', () => {
  const anyGameId = between(1, 6);
  const anyAction = fc.oneof(
    anyGameId.map((gameId) => ({ type: 'add', gameIds: [gameId], source: 'onboarding' })),
    anyGameId.map((gameId) => ({ type: 'remove', gameId })),
    between(0, 39).map((duelId) => ({ type: 'undo', duelId })),
    {
      weight: 4,
      arbitrary: fc
        .tuple(anyGameId, anyGameId)
        .map(([aId, bId]) => ({ type: 'duel', aId, bId, winnerId: aId, newIds: [aId, bId] })),
    },
  );
  forAll([fc.array(anyAction, { minLength: 40, maxLength: 40 })], (actions) => {
    const events = actions.map((action, id) => ({ id, ...action }));
    const expected = events.reduce(
      (account, event) => applyEvents(account, [event]).account,
      emptyAccount(),
    );
    assert.deepEqual(applyEvents(emptyAccount(), events).account, expected);
  });
});

test('playing never changes the account that it started from', () => {
  forAll([anyCollection], (collection) => {
    const player = playerOf(collection);
    const { account } = player;
    const copy = structuredClone(account);
    player.play(5);
    player.place(player.imagine(1)[0]);
    player.shownIds.forEach((gameId) => player.act({ type: 'remove', gameId }));
    assert.deepEqual(account, copy);
  });
});

test('removing a game leaves its opponents alone, and adding it again starts afresh', () => {
  const player = onboardedPlayer(6);
  player.play(12);
  const gameId = player.shownIds[2];
  const { [gameId]: removed, ...others } = player.account.entries;
  player.act({ type: 'remove', gameId });
  assert.deepEqual(player.account.entries, others);

  player.add([gameId], 'addMore');
  const { elo, duels, state } = player.account.entries[gameId];
  assert.deepEqual([elo, duels, state], [1500, 0, 'pending']);
  assert.deepEqual(recordOf(player.account.wins, gameId), { beat: [], lostTo: [] });
});
