import { addListener, createAction, isAnyOf } from '@reduxjs/toolkit';
import pRetry from 'p-retry';
import { createSerialQueue } from '../../services/serialQueue.js';
import { eventsRecorded } from '../account/actions.js';
import { refreshPool } from '../catalogue/pool.js';
import { syncEnded } from '../status.js';
import { createExchange } from './exchange.js';

// A run of quick answers goes out as one request, once the player pauses.
const PAUSE_MS = 1000;
const BACK_OFF = { forever: true, minTimeout: 1000, maxTimeout: 60_000, randomize: true };

/** Asks for a sync now, retried until it succeeds: on launch, on return and on reconnecting. */
export const syncWanted = createAction('sync/wanted');

/** Sends all that waits. Resolves once the server has it, or rejects with an `ApiFailure`. */
export const syncNow = () => (_dispatch, _getState, extra) => extra.sync();

/** Runs rounds with the server one after another, and notes how each ended. */
export function createSync(store, extra) {
  const exchange = createExchange(store, extra);
  const enqueue = createSerialQueue();
  async function runRound() {
    try {
      await exchange();
      store.dispatch(syncEnded(null));
    } catch (failure) {
      store.dispatch(syncEnded(failure.kind ?? 'server'));
      throw failure;
    }
  }
  return () => enqueue(runRound);
}

/** Keeps the account in step with the server. Dispatching it returns the way to stop. */
export const keepInSync = () =>
  addListener({
    matcher: isAnyOf(eventsRecorded, syncWanted),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState, signal }) {
      cancelActiveListeners();
      if (eventsRecorded.match(action)) await delay(PAUSE_MS);

      async function attempt() {
        await Promise.all([dispatch(syncNow()), dispatch(refreshPool())]);
        if (getState().pool.games.length === 0) throw new Error('The top pool has not arrived.');
      }
      // Screens read failures from the status; this ends early only when a newer run takes over.
      await pRetry(attempt, { ...BACK_OFF, signal }).catch(() => {});
    },
  });
