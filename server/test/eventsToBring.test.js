import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { applyEvents, emptyAccount, rankingOf, timesBeaten } from '@laurel/rules';
import fc from 'fast-check';
import { eventsToBring } from '../src/services/sign-in/eventsToBring.js';

const AT = '2026-01-05T19:00:00.000Z';
const GAME_IDS = [1, 2, 3, 4, 5, 6];
const RUNS = { seed: 6, numRuns: 500 };

const replay = (events, account = emptyAccount()) => applyEvents(account, events).account;

function bring(events, target) {
  const { account, results } = applyEvents(emptyAccount(), events);
  const history = events.filter((_event, index) => results[index].status === 'applied');
  const duelIds = new Set(results.flatMap(({ answers }) => answers.map(({ id }) => id)));
  history.forEach(({ type, duelId }) => type === 'undo' && duelIds.delete(duelId));
  return replay(eventsToBring({ account, history, duelIds }, target, AT), target);
}

const matches = (opponentIds, won) =>
  opponentIds.map((opponentId) => ({ id: randomUUID(), opponentId, won }));
const series =
  (kind) =>
  ([gameId, ...others], flag) => ({
    type: 'series',
    kind,
    gameId,
    duels: matches(others, flag),
    finished: true,
  });

const STEPS = {
  add: (gameIds, flag) => ({ type: 'add', gameIds, source: flag ? 'onboarding' : 'import' }),
  duel: ([aId, bId]) => ({ type: 'duel', aId, bId, winnerId: aId, origin: 'app', newIds: [bId] }),
  place: series('placement'),
  rerank: series('rerank'),
  wait: (gameIds) => ({ type: 'wait', gameIds }),
  unwait: ([gameId]) => ({ type: 'unwait', gameId }),
  unplayed: ([gameId]) => ({ type: 'unplayed', gameId }),
  accent: (_gameIds, flag) => ({ type: 'settings', changes: { accent: flag ? 'a2' : 'a3' } }),
  remove: ([gameId]) => ({ type: 'remove', gameId }),
  undo: (_gameIds, flag, { undoable }) => ({
    type: 'undo',
    duelId: undoable.at(flag ? -1 : 0)?.id,
  }),
};

function histories(stepNames = Object.keys(STEPS)) {
  const step = fc.tuple(
    fc.constantFrom(...stepNames),
    fc.shuffledSubarray(GAME_IDS, { minLength: 2, maxLength: 3 }),
    fc.boolean(),
  );
  return fc.array(step, { maxLength: 25, size: 'max' }).map((steps) => {
    const events = [];
    for (const [name, gameIds, flag] of steps) {
      events.push({ id: randomUUID(), at: AT, ...STEPS[name](gameIds, flag, replay(events)) });
    }
    return events;
  });
}

test('bringing an account along adds all its games, duels and lists, and removes nothing', () => {
  const property = fc.property(histories(), histories(), (history, targetHistory) => {
    const [source, target] = [replay(history), replay(targetHistory)];
    const merged = bring(history, target);

    for (const part of ['entries', 'waiting', 'unplayed']) {
      const both = { ...source[part], ...target[part] };
      assert.deepEqual(Object.keys(merged[part]), Object.keys(both), part);
    }
    for (const winnerId of GAME_IDS) {
      for (const loserId of GAME_IDS) {
        const wins = (account) => timesBeaten(account.wins, winnerId, loserId);
        assert.equal(wins(merged), wins(source) + wins(target));
      }
    }
    assert.deepEqual(merged.settings, target.settings);
  });
  fc.assert(property, RUNS);
});

test('a ranking brought to an empty account keeps its order and ratings', () => {
  const property = fc.property(histories(['add', 'duel', 'place', 'rerank']), (history) => {
    const merged = bring(history, emptyAccount());
    assert.deepEqual(rankingOf(merged.entries), rankingOf(replay(history).entries));
  });
  fc.assert(property, RUNS);
});
