import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyEvents, emptyAccount } from '../index.js';

test('acceptance check 2: a win between two games at 1500 leaves them at 1516 and 1484', () => {
  const at = '2027-01-01T00:00:00.000Z';
  const { account } = applyEvents(emptyAccount(), [
    { id: 'add', at, type: 'add', gameIds: [1, 2], source: 'search' },
    { id: 'duel', at, type: 'duel', aId: 1, bId: 2, winnerId: 1, origin: 'app' },
  ]);
  assert.deepEqual([account.entries[1].elo, account.entries[2].elo], [1516, 1484]);
});
