import { randomUUID } from 'node:crypto';
import { record } from '../../src/store/account/record.js';
import { selectResults } from '../../src/store/glance/selectors.js';
import { takeInbox } from '../../src/store/glance/takeInbox.js';
import { accountWith } from './account.js';
import { UID } from './support.js';

function win(aId, bId, fields) {
  return {
    id: randomUUID(),
    uid: UID,
    origin: 'widget',
    aId,
    bId,
    newIds: [],
    choice: `win_${aId}`,
    at: 1,
    ...fields,
  };
}
const queuedDuels = ({ getState }) =>
  getState().outbox.events.filter(({ type }) => type === 'duel');

test('answers are applied in time order, and leave the inbox', async () => {
  const account = accountWith(6);
  [4, 2, 5, 1, 3].forEach((at) => account.inbox.add(win(at, 6, { at })));
  await account.dispatch(takeInbox());
  expect(queuedDuels(account).map(({ winnerId }) => winnerId)).toEqual([1, 2, 3, 4, 5]);
  expect(account.inbox.read(UID)).toEqual([]);
});

test('an answer stays until it is saved, and counts once however often it is taken', async () => {
  const account = accountWith(4);
  const answer = win(2, 1);
  account.inbox.add(answer);
  account.save.mockResolvedValue(false);
  await Promise.all([account.dispatch(takeInbox()), account.dispatch(takeInbox())]);
  expect(account.inbox.read(UID)).toEqual([answer]);

  account.save.mockResolvedValue(true);
  await account.dispatch(takeInbox());
  // The iOS widget hands in its answers again until it gets new pairs.
  account.inbox.add(answer);
  await account.dispatch(takeInbox());
  expect(queuedDuels(account)).toHaveLength(1);
  expect(selectResults(account.getState())).toHaveLength(1);
  expect(account.inbox.read(UID)).toEqual([]);
});

test('a tap that arrives during the save is kept', async () => {
  const account = accountWith(4);
  const late = win(4, 3);
  account.inbox.add(win(2, 1));
  account.save.mockImplementation(async () => {
    account.inbox.add(late);
    return true;
  });
  await account.dispatch(takeInbox());
  expect(account.inbox.read(UID)).toEqual([late]);
});

test.each([
  ['another account’s answer', win(2, 1, { uid: randomUUID() })],
  ['an answer for a removed game', win(4, 1)],
  ['a winner from outside the pair', win(2, 1, { choice: 'win_3' })],
  ['an answer with no proper id', win(2, 1, { id: '../widget' })],
])('%s has no effect', async (_, answer) => {
  const account = accountWith(4);
  account.dispatch(record({ type: 'remove', gameId: 4 }));
  const before = account.getState();
  account.inbox.add(answer);
  await account.dispatch(takeInbox());
  expect(account.getState()).toBe(before);
  expect(account.inbox.read(UID)).toEqual([]);
});

test('each result has the winner’s place before and after that one duel', async () => {
  const account = accountWith(8);
  account.inbox.add(win(8, 1, { at: 1 }));
  account.inbox.add(win(8, 2, { at: 2 }));
  account.inbox.add(win(20, 3, { at: 3, newIds: [20] }));
  await account.dispatch(takeInbox());
  expect(
    selectResults(account.getState()).map(({ winner }) => [winner.gameId, winner.from, winner.to]),
  ).toEqual([
    [8, 8, 7],
    [8, 7, 1],
    [20, null, 2],
  ]);
});
