import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEvents, landingElo, nextMatch, roundElo, settledPlaceOf } from '../index.js';
import { idsOf } from '../src/pairing/turn.js';
import { Player } from './support/player.js';
import { anyAnswers, anySeed, between, forAll } from './support/properties.js';
import {
  importOverFavourites,
  judgeEachPlacement,
  judgePlacement,
  onboardedPlayer,
  playerWithRightList,
} from './support/scenes.js';

const NEW_ID = 500_000;

test('placement in a right list of up to 31 games is exact', () => {
  for (let games = 3; games <= 31; games++) {
    const player = playerWithRightList(games, 1 / games);
    for (const verdict of judgeEachPlacement(player, player.imagine(40))) {
      assert.deepEqual(verdict, { error: 0, contradictions: 0 });
    }
  }
});

for (const [games, limit] of [
  [60, 1],
  [200, 2],
]) {
  test(`placement among ${games} games is out by at most ${limit} on average`, () => {
    const player = playerWithRightList(games, 0.5);
    const verdicts = judgeEachPlacement(player, player.imagine(300));
    const meanError = verdicts.reduce((total, { error }) => total + error, 0) / verdicts.length;
    assert.ok(meanError <= limit, `mean error ${meanError}`);
  });
}

test('a placement never contradicts an answer, even among tied ratings', () => {
  forAll([between(4, 80), between(1, 400), anyAnswers], (games, tieWidth, answers) => {
    const player = onboardedPlayer(games);
    player.rig(({ elo }) => ({ elo: elo - (elo % tieWidth), duels: 2, state: 'ranked' }));
    const wins = (_, index) => answers[index];
    assert.equal(judgePlacement(player, NEW_ID, { wins }).contradictions, 0);
  });
});

test('winning every match gives No. 1 and losing every match gives last, after meeting them', () => {
  for (const games of [30, 200]) {
    for (const [won, end] of [
      [true, 0],
      [false, -1],
    ]) {
      const player = onboardedPlayer(games);
      player.play(games);
      const holderId = player.shownIds.at(end);
      const matches = player.place(NEW_ID, { wins: () => won });
      assert.equal(matches.at(-1).opponentId, holderId);
      assert.equal(player.shownIds.at(end), NEW_ID);
    }
  }
});

test('a placement narrows its range over two to five matches, each with a new opponent', () => {
  forAll([between(3, 120), anyAnswers], (games, answers) => {
    const matches = onboardedPlayer(games).place(NEW_ID, { wins: (_, index) => answers[index] });
    assert.ok(matches.length >= 2 && matches.length <= 5);
    assert.equal(new Set(matches.map((match) => match.opponentId)).size, matches.length);
    assert.deepEqual([matches[0].from, matches[0].to, matches[0].total], [1, games + 1, games + 1]);
    matches.slice(1).forEach(({ from, to }, index) => {
      const earlier = matches[index];
      assert.ok(from >= earlier.from && to <= earlier.to && to - from < earlier.to - earlier.from);
      assert.ok(from < to, 'a match was played for a place already known');
    });
  });
});

test('a placement plays both of two opponents, the one of one, and none of none', () => {
  for (const games of [0, 1, 2]) {
    for (const won of [true, false]) {
      const player = onboardedPlayer(games);
      assert.equal(player.place(NEW_ID, { wins: () => won }).length, games);
      assert.equal(player.account.entries[NEW_ID].state, ['pending', 'settling', 'ranked'][games]);
    }
  }
});

test('games imported into an empty collection are placed against each other', () => {
  const player = new Player(0.5);
  player.add([3, 1, 4, 2], 'import');
  for (const gameId of [3, 4, 2])
    player.place(gameId, { wins: (opponentId) => gameId < opponentId });
  assert.ok(Object.values(player.account.entries).every(({ state }) => state === 'ranked'));
  assert.equal(player.shownIds[0], 1);
});

test('a placement left at Match 3 leaves no trace', () => {
  const player = onboardedPlayer(30);
  player.act({ type: 'wait', gameIds: [NEW_ID] });
  const before = structuredClone(player.account);
  const series = { kind: 'placement', gameId: NEW_ID, recId: 'card', duels: [] };
  for (const id of ['first', 'second']) {
    series.duels.push({ id, ...nextMatch(player.account, series), won: true });
  }
  player.act({ type: 'series', ...series, finished: false });
  assert.deepEqual(player.account, before);
});

test('a landing moves only the placed game, to midway between its neighbours', () => {
  const { account, shownIds } = onboardedPlayer(31);
  const duels = [15, 23, 19, 21, 20].map((rung) => ({
    id: `against ${rung}`,
    opponentId: shownIds[rung],
    won: rung > 20,
  }));
  const event = {
    id: 's',
    type: 'series',
    kind: 'placement',
    gameId: NEW_ID,
    duels,
    finished: true,
  };
  const { account: after, results } = applyEvents(account, [event]);

  const expected = Object.fromEntries(shownIds.map((id) => [id, account.entries[id].elo]));
  for (const { bId, winnerId, change } of results[0].answers) {
    expected[bId] = roundElo(expected[bId] + (winnerId === bId ? change : -change));
  }
  for (const id of shownIds) assert.equal(after.entries[id].elo, expected[id]);
  const ratings = Object.values(expected).sort((a, b) => b - a);
  assert.equal(after.entries[NEW_ID].elo, roundElo((ratings[20] + ratings[21]) / 2));
});

test('a game lands 16 past an end, and not at all if it is there or its answers conflict', () => {
  const landing = (elo, ...outcomes) => {
    const games = [1400, 1300, elo].map((elo, gameId) => ({ gameId, elo, serial: gameId }));
    const duels = outcomes.map((won, opponentId) => ({ opponentId, won }));
    return landingElo({ before: games, after: games, gameId: 2, duels });
  };
  assert.equal(landing(1450, false, false), 1284);
  assert.equal(landing(1390, true, true), 1416);
  assert.equal(landing(1450, false, true), 1350);
  assert.equal(landing(1399, false, true), null);
  assert.equal(landing(1450, true, false), null);
});

test('among sixty ranked games, one from "Add more" that loses twice sits below both winners', () => {
  forAll(
    [anySeed],
    (seed) => {
      const player = onboardedPlayer(60, { seed });
      player.play(60);
      player.add([NEW_ID], 'addMore');
      const winnerIds = [1, 2].map(() => {
        const pair = player.offer();
        const winnerId = idsOf(pair).find((id) => id !== NEW_ID);
        player.answer(pair, winnerId);
        return winnerId;
      });
      const { shownIds, account } = player;
      assert.equal(account.entries[NEW_ID].state, 'ranked');
      for (const id of winnerIds) assert.ok(shownIds.indexOf(id) < shownIds.indexOf(NEW_ID));
    },
    10,
  );
});

test('a game that loses every match to four fresh picks settles in the bottom two', () => {
  forAll([fc.infiniteStream(fc.nat(1))], (sides) => {
    const player = onboardedPlayer(4);
    player.place(NEW_ID, { wins: () => false });
    assert.equal(settledPlaceOf(player.account.entries, NEW_ID), 5);
    while (Object.values(player.account.entries).some(({ state }) => state === 'settling')) {
      const pair = player.offer({ focus: 'settling' });
      const pickIds = idsOf(pair).filter((id) => id !== NEW_ID);
      player.answer(pair, pickIds[sides.next().value % pickIds.length]);
    }
    assert.ok(player.shownIds.indexOf(NEW_ID) >= 3);
  });
});

for (const [route, isPlaced] of [
  ['its placements', true],
  ['its first duels', false],
]) {
  test(`an import never buries a ranking: eight favourites keep the Top 10 through ${route}`, () => {
    forAll([anySeed], (seed) => assert.ok(importOverFavourites({ seed, isPlaced }) >= 8), 6);
  });
}
