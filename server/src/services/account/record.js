import { randomUUID } from 'node:crypto';
import { applyEvents, LIMITS } from '@laurel/rules';
import { lockAccount } from '../../db/accountReads.js';
import { writeAccountChanges } from '../../db/accountWrites.js';
import { Refusal } from '../../refusal.js';
import { historyRows, stateRows } from './changes.js';
import { loadForEvents, requireHead } from './load.js';
import { canonical, screenEvents } from './screen.js';

const REFUSALS = {
  unknown_game: [404, 'That game is not in the catalogue.'],
  unknown_card: [404, 'This account has no such recommendation.'],
  collection_full: [409, `A collection holds up to ${LIMITS.games} games.`],
  waiting_full: [409, `A waiting list holds up to ${LIMITS.waiting} games.`],
};

async function record(trx, uid, events) {
  const head = requireHead(await lockAccount(trx, uid));
  if (events.length === 0) return { revision: head.revision, results: [] };

  const { account: before, known } = await loadForEvents(trx, uid, head, events);
  const batch = screenEvents(events, known);
  const open = batch.filter(({ result }) => !result);
  const { account: after, results } = applyEvents(
    before,
    open.map(({ event }) => event),
  );
  open.forEach((item, index) => (item.result = results[index]));

  const received = batch
    .filter(({ result }) => result.status !== 'duplicate')
    .map((item, index) => ({ ...item, revision: head.revision + index + 1 }));
  const revision = head.revision + received.length;
  if (received.length > 0) {
    const changes = { ...historyRows(received), ...stateRows(before, after, revision) };
    await writeAccountChanges(trx, uid, changes);
  }
  return { revision, results: batch.map(({ result }) => result) };
}

/**
 * Appends events to an account's history and applies the rules, in one transaction under the
 * account's lock. An event received before is not applied again; one that can no longer apply is
 * acknowledged as `ignored`, so it never blocks a phone's outbox.
 * @param {import('knex').Knex} db A connection pool, or a transaction to take part in.
 * @param {string} uid
 * @param {import('@laurel/rules').Event[]} events
 * @returns {Promise<{revision: number, results: {id: string, status: string, reason?: string}[]}>}
 */
export function recordEvents(db, uid, events) {
  return db.transaction((trx) => record(trx, uid, canonical(events)));
}

/**
 * Like `recordEvents`, for a caller who waits for the answer: an unknown id or a full list refuses
 * the whole request. Events without an `id` or `at` get them here.
 */
export function recordOrRefuse(db, uid, events) {
  const now = new Date().toISOString();
  const stamped = events.map(({ id = randomUUID(), at = now, ...rest }) => ({ id, at, ...rest }));
  return db.transaction(async (trx) => {
    const receipt = await record(trx, uid, canonical(stamped));
    const refused = receipt.results.find(({ reason }) => reason in REFUSALS);
    if (!refused) return receipt;
    const [status, message] = REFUSALS[refused.reason];
    throw new Refusal(status, refused.reason, message);
  });
}
