import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEvents, eloChange, isNearTie, roundElo, timesMet } from '../index.js';
import {
  anyAnswers,
  anyCollection,
  anySeed,
  between,
  forAll,
  playerOf,
} from './support/properties.js';
import { judgePlacement, onboardedPlayer, playerWithRightList } from './support/scenes.js';

const rerank = (player, gameId, answers) =>
  player.place(gameId, { kind: 'rerank', wins: (_, index) => answers[index] });

const leftEarly = (gameId, duels) => ({
  type: 'series',
  kind: 'rerank',
  gameId,
  duels,
  finished: false,
});

test('a re-rank plays five matches in any list with an opponent', () => {
  forAll([anyCollection, fc.nat(), anyAnswers], (collection, index, answers) => {
    const player = playerOf(collection);
    const { shownIds, account } = player;
    fc.pre(shownIds.length >= 2);
    rerank(player, shownIds[index % shownIds.length], answers);
    assert.equal(player.account.duelCount, account.duelCount + 5);
  });
});

test('a re-rank repeats a pair only where the rematch rule allows no other in range', () => {
  forAll([anySeed, between(0, 14), anyAnswers], (seed, index, answers) => {
    const player = onboardedPlayer(15, { seed });
    player.play(50);
    const { account, shownIds: ladder } = player;
    const [gameId] = ladder.splice(index, 1);
    const matches = rerank(player, gameId, answers);
    const playsForAnEnd = new Set(answers.slice(0, 4)).size === 1;

    matches.slice(0, playsForAnEnd ? 4 : 5).forEach(({ opponentId, from, to }, played) => {
      const soFar = leftEarly(gameId, matches.slice(0, played));
      const { entries, wins } = applyEvents(account, [soFar]).account;
      const isAllowed = (id) =>
        timesMet(wins, gameId, id) === 0 || isNearTie(entries[gameId].elo, entries[id].elo);
      assert.ok(isAllowed(opponentId) || !ladder.slice(from - 1, to - 1).some(isAllowed));
    });
  });
});

test('a re-rank carries a game that the player now likes best from last to No. 1', () => {
  const player = playerWithRightList(60, 0.5);
  const gameId = player.shownIds.at(-1);
  player.tastes.set(gameId, Infinity);
  const verdict = judgePlacement(player, gameId, { kind: 'rerank' });
  assert.deepEqual(verdict, { error: 0, contradictions: 0 });
});

test('re-ranking a rightly placed game contradicts no answer and leaves it close by', () => {
  const player = playerWithRightList(40, 0.5);
  const { account, shownIds } = player;
  for (const gameId of shownIds) {
    player.account = account;
    const { error, contradictions } = judgePlacement(player, gameId, { kind: 'rerank' });
    assert.equal(contradictions, 0);
    assert.ok(error <= 3, `moved ${error} places`);
  }
});

test('a re-rank left at Match 3 keeps both answers, with no landing', () => {
  const player = playerWithRightList(30, 0.5);
  const { account, shownIds } = player;
  const gameId = shownIds.at(-1);
  const duels = [14, 6].map((rung) => ({ id: `${rung}`, opponentId: shownIds[rung], won: true }));
  player.act(leftEarly(gameId, duels));

  const win = (elo, { opponentId }) =>
    roundElo(elo + eloChange(elo, account.entries[opponentId].elo));
  assert.equal(player.account.entries[gameId].elo, duels.reduce(win, account.entries[gameId].elo));
  assert.equal(player.account.duelCount, account.duelCount + 2);
});

test('a newcomer whose second loss comes in a re-rank left early still lands below both', () => {
  const player = playerWithRightList(60, 0.5);
  const { shownIds } = player;
  const [newId] = player.imagine(1);
  player.answer({ aId: newId, bId: shownIds[30], newIds: [newId] }, shownIds[30]);
  player.act(leftEarly(newId, [{ id: 'second', opponentId: shownIds[45], won: false }]));
  assert.ok(player.shownIds.indexOf(newId) > 45);
});
