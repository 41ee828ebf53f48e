import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createEventApplier, LIMITS } from '@laurel/rules';
import { lockAccount } from '../../db/accountReads.js';
import { writeAccountChanges } from '../../db/accountWrites.js';
import { Refusal } from '../../refusal.js';
import { splitIntoBatches } from '../batches.js';
import { historyRows, stateRows } from './changes.js';
import { loadForEvents } from './load.js';
import { withAccountLock } from './lock.js';
import { canonical, precheckEvents } from './precheck.js';

// A landing scans the whole list, so the event loop is released after this many events.
const EVENTS_PER_TICK = 20;

const REFUSALS = {
  unknown_game: [404, 'That game is not in the catalogue.'],
  unknown_card: [404, 'This account has no such recommendation.'],
  collection_full: [409, `A collection holds up to ${LIMITS.games} games.`],
  waiting_full: [409, `A waiting list holds up to ${LIMITS.waiting} games.`],
};

async function applyInBatches(before, events) {
  const { applyEvent, getAccount } = createEventApplier(before);
  const results = [];
  for (const batch of splitIntoBatches(events, EVENTS_PER_TICK)) {
    if (results.length > 0) await yieldToEventLoop();
    results.push(...batch.map(applyEvent));
  }
  return { after: getAccount(), results };
}

async function record(trx, uid, head, rawEvents) {
  if (rawEvents.length === 0) return { revision: head.revision, results: [] };

  const events = canonical(rawEvents);
  const { account: before, known } = await loadForEvents(trx, uid, head, events);
  const batch = precheckEvents(events, known);
  const open = batch.filter(({ result }) => !result);
  const openEvents = open.map(({ event }) => event);
  const { after, results } = await applyInBatches(before, openEvents);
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

async function recordStrictly(trx, uid, head, events) {
  const now = new Date().toISOString();
  const stamped = events.map(({ id = randomUUID(), at = now, ...rest }) => ({ id, at, ...rest }));
  const receipt = await record(trx, uid, head, stamped);
  const refused = receipt.results.find(({ reason }) => reason in REFUSALS);
  if (!refused) return receipt;
  const [status, message] = REFUSALS[refused.reason];
  throw new Refusal(status, refused.reason, message);
}

/**
 * Appends events to an account's history and applies the rules, in one transaction under the
 * account's lock. An event received before is not applied again; one that can no longer apply is
 * acknowledged as `ignored`, so it never blocks a phone's outbox.
 * @param {import('knex').Knex} db
 * @param {string} uid
 * @param {import('@laurel/rules').Event[]} events
 * @returns {Promise<{revision: number, results: {id: string, status: string, reason?: string}[]}>}
 */
export function recordEvents(db, uid, events) {
  return withAccountLock(db, uid, (trx, head) => record(trx, uid, head, events));
}

/**
 * Like `recordEvents`, for a caller who waits for the answer: an unknown id or a full list refuses
 * the whole request. Events without an `id` or `at` get them here.
 */
export function recordOrRefuse(db, uid, events) {
  return withAccountLock(db, uid, (trx, head) => recordStrictly(trx, uid, head, events));
}

/** Like `recordOrRefuse`, for any number of events, as one step of the caller's transaction. */
export async function recordInTransaction(trx, uid, events) {
  for (const batch of splitIntoBatches(events, LIMITS.eventsPerRequest)) {
    await recordStrictly(trx, uid, await lockAccount(trx, uid), batch);
  }
}
