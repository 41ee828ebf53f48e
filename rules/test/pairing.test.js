import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS, timesMet } from '../index.js';
import { idsOf, keyOf } from '../src/pairing/turn.js';
import { Player } from './support/player.js';
import { anyCollection, anySeed, between, forAll, playerOf } from './support/properties.js';
import { onboardedPlayer } from './support/scenes.js';

const gapOf = ({ entries }, { aId, bId }) => Math.abs(entries[aId].elo - entries[bId].elo);
const isSeen = ({ wins }, { aId, bId }) => timesMet(wins, aId, bId) > 0;

function unseenPairs(account) {
  const ids = Object.keys(account.entries).map(Number);
  return ids
    .flatMap((aId, index) => ids.slice(index + 1).map((bId) => ({ aId, bId })))
    .filter((pair) => !isSeen(account, pair));
}

/** Calls `check(pair, account, earlierPairs)` for each of forty pairs before it is answered. */
function forEveryOffer(check) {
  forAll([anyCollection], (collection) => {
    const player = playerOf({ ...collection, pool: 60, duels: 0 });
    const earlier = [];
    while (earlier.length < 40) {
      const { account } = player;
      const [pair] = player.play(1);
      check(pair, account, earlier);
      earlier.push(pair);
    }
  });
}

test('acceptance check 4: an answered pair 25 or more apart is not in the next 50 duels', () => {
  forAll(
    [anySeed, between(2, 6)],
    (seed, games) => {
      const player = onboardedPlayer(games, { seed, pool: 3 });
      const [aId, bId] = player.shownIds;
      player.answer({ aId, bId }, aId);
      assert.ok(gapOf(player.account, { aId, bId }) >= 25);
      for (let duel = 0; duel < 50; duel++) {
        const pair = player.offer();
        assert.notEqual(keyOf(pair), keyOf({ aId, bId }));
        player.skip(pair);
      }
    },
    30,
  );
});

test('a rematch or a pool game comes only when no owned pair is unseen', () => {
  forEveryOffer((pair, account, earlier) => {
    if (!isSeen(account, pair) && pair.newIds.length === 0) return;
    const run = earlier.slice(-3);
    const isResting = (id) => run.length === 3 && run.every((shown) => idsOf(shown).includes(id));
    assert.ok(unseenPairs(account).every((unseen) => idsOf(unseen).some(isResting)));
  });
});

test('a rematch is a near tie, not within ten duels of the last, and never follows another', () => {
  const rematches = new Set();
  forEveryOffer((pair, account, earlier) => {
    if (!isSeen(account, pair)) return;
    assert.ok(gapOf(account, pair) < 25);
    assert.ok(!earlier.slice(-10).map(keyOf).includes(keyOf(pair)));
    assert.ok(!rematches.has(earlier.at(-1)));
    rematches.add(pair);
  });
  assert.ok(rematches.size > 0);
});

test('no pair comes twice running and no game four times, across skips and restarts', () => {
  const anySteps = fc.array(fc.constantFrom('answer', 'skip'), { minLength: 30, maxLength: 30 });
  forAll([anyCollection, anySteps, fc.boolean()], (collection, steps, restarts) => {
    const player = playerOf({ ...collection, pool: 60 });
    const shown = [];
    for (const step of steps) {
      const pair = player.offer(restarts ? { recent: [] } : {});
      player[restarts ? 'answer' : step](pair);
      if (shown.length > 0) assert.notEqual(keyOf(pair), keyOf(shown.at(-1)));
      shown.push(pair);
      const lastFour = shown.slice(-4).flatMap(idsOf);
      for (const id of idsOf(pair)) assert.ok(lastFour.filter((other) => other === id).length < 4);
    }
  });
});

test('with two picks and the second winning, the next pair is a different one', () => {
  const player = onboardedPlayer(2, { pool: 5 });
  const pair = player.offer();
  player.answer(pair, player.shownIds[1]);
  assert.equal(gapOf(player.account, pair).toFixed(1), '22.9');
  assert.deepEqual(player.offer().newIds, [player.pool[0]]);
});

test('onboarding picks open as 1–2, 1–3, 2–4, 3–5, whoever wins', () => {
  forAll([fc.infiniteStream(fc.constantFrom('aId', 'bId'))], (sides) => {
    const player = new Player(0.5);
    const keys = player.add([1, 2, 3, 4, 5, 6]).map(() => {
      const pair = player.offer();
      player.answer(pair, pair[sides.next().value]);
      return keyOf(pair);
    });
    assert.deepEqual(keys, ['1-2', '1-3', '2-4', '3-5', '4-6', '5-6']);
  });
});

test('a game with fewer than two duels goes first, and meets established games by halving', () => {
  const player = onboardedPlayer(31);
  player.play(60);
  const [newId, laterId] = player.add(player.imagine(2), 'import');
  for (const rung of [15, 7]) {
    const pair = player.offer();
    const opponentId = idsOf(pair).find((id) => id !== newId);
    assert.ok(Math.abs(player.shownIds.indexOf(opponentId) - rung) <= 1);
    player.answer(pair, newId);
  }
  assert.ok(idsOf(player.offer()).includes(laterId));
});

test('three games and two skips give three different pairs', () => {
  const player = onboardedPlayer(3, { pool: 5 });
  player.skip(player.offer());
  player.skip(player.offer());
  assert.deepEqual(
    [...player.skipped, player.offer()].map(keyOf).sort(),
    unseenPairs(player.account).map(keyOf).sort(),
  );
});

test('Skip never dead-ends, and changes nothing in the account', () => {
  forAll([anyCollection], (collection) => {
    const player = playerOf(collection);
    const before = structuredClone(player.account);
    fc.pre(player.offer() !== null);
    for (let skip = 0; skip < 40; skip++) {
      const pair = player.offer();
      assert.ok(pair);
      player.skip(pair);
    }
    assert.deepEqual(player.account, before);
  });
});

test('a game skipped twice is left alone while there are other pairs', () => {
  const player = onboardedPlayer(12);
  player.play(12);
  const [forgottenId] = player.add(player.imagine(1), 'import');
  player.skip(player.offer());
  player.skip(player.offer());
  assert.ok(!player.play(10).flatMap(idsOf).includes(forgottenId));
  assert.ok(idsOf(player.offer({ skipped: [] })).includes(forgottenId));
});

test('a pool game is never owned, waiting or unplayed, and joins only when answered', () => {
  const player = new Player(0.5);
  player.add([1]);
  player.act({ type: 'wait', gameIds: [2] });
  player.act({ type: 'unplayed', gameId: 3 });
  player.pool = [1, 2, 3, 4, 5];
  assert.deepEqual(player.offer().newIds, [4]);
  player.skip(player.offer());
  player.answer(player.offer(), 1);
  assert.deepEqual(player.shownIds, [1, 5]);
  assert.equal(player.account.entries[5].source, 'duelPool');
});

test('an empty collection is offered two pool games, or nothing without them', () => {
  const player = new Player(0.5);
  assert.deepEqual(player.offer({ pool: [7, 7, 8, 9] }).newIds.sort(), [7, 8]);
  assert.equal(player.offer({ pool: [7] }), null);
});

test('a full collection is offered no pool game', () => {
  const player = onboardedPlayer(LIMITS.games, { pool: 2 });
  player.rig(() => ({ duels: 2, state: 'ranked' }));
  assert.deepEqual(player.offer({ focus: 'unlock' }).newIds, []);
});

test('the better game sits on either side', () => {
  const player = onboardedPlayer(30);
  const onLeft = player.play(200).filter((pair) => player.byTaste(idsOf(pair))[0] === pair.aId);
  assert.ok(onLeft.length > 75 && onLeft.length < 125, `${onLeft.length} of 200`);
});

test('thirty games in a shuffled tap order make a good list in 130 duels', () => {
  const taus = fc.sample(anySeed, { seed: 1, numRuns: 11 }).map((seed) => {
    const player = onboardedPlayer(30, { seed });
    player.play(130);
    return player.tau;
  });
  assert.ok(taus.filter((tau) => tau >= 0.8).length >= 8, String(taus));
});

test('duels leave a right tap order nearly intact', () => {
  forAll(
    [anySeed],
    (seed) => {
      const player = new Player(seed);
      player.add(player.byTaste(player.imagine(30)));
      for (let duel = 0; duel < 90; duel++) {
        player.play(1);
        assert.ok(player.tau > 0.78, `tau ${player.tau}`);
      }
    },
    10,
  );
});
