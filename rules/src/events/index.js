import { UNDO_DEPTH } from '../limits.js';
import * as collection from './collection.js';
import { Draft } from './draft.js';
import { duel } from './duel.js';
import * as lists from './lists.js';
import { series } from './series.js';
import { undo } from './undo.js';

export { loserOf } from './answer.js';
export { landsNextDuel } from './duel.js';

/**
 * @typedef {{id: string, at: string} & (
 *   | {type: 'add', gameIds: number[], source: string}
 *   | {type: 'remove', gameId: number}
 *   | {type: 'duel', aId: number, bId: number, winnerId: number, origin: string, newIds?: number[]}
 *   | {type: 'series', kind: 'placement' | 'rerank', gameId: number, source?: string, recId?: string,
 *      duels: {id: string, opponentId: number, won: boolean}[], finished: boolean}
 *   | {type: 'undo', duelId: string}
 *   | {type: 'wait', gameIds: number[], since?: string}
 *   | {type: 'unwait', gameId: number}
 *   | {type: 'unplayed', gameId: number}
 *   | {type: 'card', recId: string, state: string}
 *   | {type: 'settings', changes: object}
 *   | {type: 'snapshot', gameIds: number[]}
 *   | {type: 'widgetQueue', pairs: [number, number][]}
 * )} Event One thing that a player did, with a UUID and an ISO time.
 */

/**
 * @typedef {object} Result
 * @property {string} id The event's.
 * @property {'applied' | 'ignored'} status
 * @property {string} [reason] Why the event could no longer apply.
 * @property {import('./answer.js').Answer[]} answers The duels that the event played.
 */

const HANDLERS = { ...collection, ...lists, duel, series, undo };

/**
 * `applyEvents` one event at a time, for a caller that must yield between them. Each part of
 * `account` is copied at most once, however many events follow.
 * @param {import('../account.js').Account} account
 * @returns {{applyEvent: (event: Event) => Result, getAccount: () => import('../account.js').Account}}
 */
export function createEventApplier(account) {
  const draft = new Draft(account);

  function applyEvent(event) {
    const { ignored, answers = [] } = HANDLERS[event.type](draft, event);
    if (ignored) return { id: event.id, status: 'ignored', reason: ignored, answers };
    if (answers.length > 0) {
      draft.account.undoable = [...draft.account.undoable, ...answers].slice(-UNDO_DEPTH);
    }
    return { id: event.id, status: 'applied', answers };
  }

  return { applyEvent, getAccount: () => draft.account };
}

/**
 * Applies events in order. Phone and server share this code, so they reach the same account, and
 * replaying a whole history from `emptyAccount()` gives the stored one.
 * @param {import('../account.js').Account} account
 * @param {Event[]} events
 * @returns {{account: import('../account.js').Account, results: Result[]}}
 */
export function applyEvents(account, events) {
  const applier = createEventApplier(account);
  const results = events.map(applier.applyEvent);
  return { account: applier.getAccount(), results };
}
