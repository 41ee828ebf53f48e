import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApi } from '@laurel/mobile/src/services/api.js';
import { record } from '@laurel/mobile/src/store/account/record.js';
import { syncNow } from '@laurel/mobile/src/store/sync/loop.js';
import { applyEvents, emptyAccount, nextMatch } from '@laurel/rules';
import { readDuels, readHistory } from '@laurel/server/src/db/accountReads.js';
import { loadAccount } from '@laurel/server/src/services/account/load.js';
import fc from 'fast-check';
import { onboarding } from '../support/events.js';
import { memoryStorage, openPhone } from '../support/headlessPhone.js';
import { newPlayer } from '../support/player.js';
import { serveDuringTests } from '../support/server.js';

const stack = serveDuringTests();

const YEAR_MS = 365 * 86_400_000;
const gameId = fc.integer({ min: 1, max: 9 });

/** Each turns two games and some coin flips into the event that a player's tap would make. */
const TAPS = {
  duel: ({ entries }, aId, bId) => {
    const newIds = [aId, bId].filter((id) => !entries[id]);
    return { type: 'duel', aId, bId, winnerId: aId, origin: 'app', newIds };
  },
  series(account, id, _other, flips) {
    const isPlaced = account.entries[id] && account.entries[id].state !== 'pending';
    const draft = { kind: isPlaced ? 'rerank' : 'placement', gameId: id, duels: [] };
    for (let match; (match = nextMatch(account, draft));) {
      const won = flips[draft.duels.length];
      draft.duels.push({ id: randomUUID(), opponentId: match.opponentId, won });
    }
    return { ...draft, type: 'series', finished: true };
  },
  undo: ({ undoable }) => ({ type: 'undo', duelId: undoable.at(-1)?.id }),
  remove: (_, id) => ({ type: 'remove', gameId: id }),
  add: (_, a, b) => ({ type: 'add', gameIds: [a, b], source: 'addMore' }),
  wait: (_, id) => ({ type: 'wait', gameIds: [id] }),
  unwait: (_, id) => ({ type: 'unwait', gameId: id }),
  unplayed: (_, id) => ({ type: 'unplayed', gameId: id }),
  settings: (_, id) => ({ type: 'settings', changes: { platformIds: [id] } }),
  snapshot: (_, a, b) => ({ type: 'snapshot', gameIds: [a, b] }),
};

const step = fc.record({
  phone: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom('duel', 'duel', 'duel', 'series', 'undo') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(TAPS)) },
    { weight: 4, arbitrary: fc.constant('sync') },
    { weight: 1, arbitrary: fc.constantFrom('restart', 'setClock') },
  ),
  games: fc.uniqueArray(gameId, { minLength: 2, maxLength: 2 }),
  flips: fc.array(fc.boolean(), { minLength: 5, maxLength: 5 }),
  faults: fc.array(fc.constantFrom('none', 'lostReply', 'late', 'doubled', 'tapMeanwhile'), {
    maxLength: 2,
  }),
  clockError: fc.integer({ min: -YEAR_MS, max: YEAR_MS }),
});

/** A phone on a bad network. Requests that are `late` reach the server after later ones. */
async function unreliablePhone(player, { lateRequests, tappedIds }) {
  const api = createApi({ apiUrl: stack.url, sessionToken: player.sessionToken });
  let faults = [];
  let clockError = 0;
  let app;

  function tap(action, games, flips) {
    const [result] = app.dispatch(record(TAPS[action](app.getState().account, ...games, flips)));
    if (result.status === 'applied' && action !== 'snapshot') tappedIds.push(result.id);
  }

  async function deliver(request) {
    const fault = faults.shift();
    if (fault === 'late') lateRequests.push(request);
    const [reply] =
      fault === 'late' ? [] : await Promise.all([request(), fault === 'doubled' && request()]);
    if (fault === 'late' || fault === 'lostReply') throw new Error('The network dropped.');
    if (fault === 'tapMeanwhile') tap('duel', [1, 2]);
    return reply;
  }

  async function launch(values) {
    app = await openPhone(stack, player, {
      storage: memoryStorage(values),
      now: () => Date.now() + clockError,
      api: {
        get: (path) => deliver(() => api.get(path)),
        post: (path, body) => deliver(() => api.post(path, body)),
      },
    });
  }

  await launch();
  await app.dispatch(syncNow());
  return {
    app: () => app,
    async run({ action, games, flips, ...given }) {
      if (action === 'sync') {
        faults = [...given.faults];
        await app.dispatch(syncNow()).catch((error) => assert.match(error.message, /dropped/));
        faults = [];
      } else if (action === 'restart') {
        await app.close();
        await launch(app.storage.values);
      } else if (action === 'setClock') clockError = given.clockError;
      else tap(action, games, flips);
    },
  };
}

test('two phones end equal to the replay, whatever the network and clocks do', async () => {
  const play = async (steps) => {
    const player = await newPlayer(stack);
    await player.record([onboarding([1, 2, 3, 4])]);
    const world = { lateRequests: [], tappedIds: [] };
    const phones = [await unreliablePhone(player, world), await unreliablePhone(player, world)];
    try {
      for (const next of steps) {
        await phones[next.phone].run(next);
        if (next.flips[0] && next.flips[1]) await world.lateRequests.pop()?.();
      }
      for (const request of world.lateRequests) await request();
      for (const index of [0, 1, 0]) await phones[index].app().dispatch(syncNow());
    } finally {
      await Promise.all(phones.map((phone) => phone.app().close()));
    }

    const { account: stored } = await loadAccount(stack.db, player.uid);
    const history = await readHistory(stack.db, player.uid);
    assert.deepEqual(applyEvents(emptyAccount(), history).account, stored);
    for (const phone of phones) assert.deepEqual(phone.app().getState().account, stored);

    const receivedIds = await stack.db('events').where({ uid: player.uid }).pluck('id');
    assert.deepEqual(
      world.tappedIds.filter((id) => !receivedIds.includes(id)),
      [],
    );
    assert.equal((await readDuels(stack.db, player.uid)).length, stored.duelCount);
  };
  const steps = fc.array(step, { minLength: 15, maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, play), { seed: 3, numRuns: 60 });
});
