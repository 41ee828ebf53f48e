import { LIMITS } from '@laurel/rules';
import { planImport } from '../src/store/transfer/importPlan.js';

const row = (id, shelf, rating = null) => ({ game: id && { id }, shelf, rating });
const holding = (ids) => Object.fromEntries(ids.map((id) => [id, true]));
const range = (from, length) => Array.from({ length }, (_, at) => from + at);

test('a game joins once, played over waiting, the best rated first', () => {
  const rows = [
    row(1, 'waiting'),
    row(1, 'played'),
    row(2, 'played', 9),
    row(3, 'waiting'),
    row(3, 'waiting'),
    row(null, 'played'),
  ];
  expect(planImport(rows, { entries: {}, waiting: {} })).toEqual({
    played: [{ id: 2 }, { id: 1 }],
    waiting: [{ id: 3 }],
    excess: 0,
  });
});

test('what the account has is left alone, bar a waiting game that has now been played', () => {
  const rows = [row(1, 'played'), row(1, 'waiting'), row(2, 'waiting'), row(3, 'played')];
  const plan = planImport(rows, { entries: holding([1]), waiting: holding([2, 3]) });
  expect(plan).toEqual({ played: [{ id: 3 }], waiting: [], excess: 0 });
});

test('games past either limit are counted before anything is written', () => {
  const account = {
    entries: holding(range(10, LIMITS.games - 1)),
    waiting: holding(range(10_000, LIMITS.waiting)),
  };
  expect(planImport([row(1, 'played')], account).excess).toBe(0);
  expect(planImport([row(1, 'played'), row(2, 'played'), row(3, 'waiting')], account).excess).toBe(
    2,
  );
});
