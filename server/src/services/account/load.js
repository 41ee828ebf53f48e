import { emptyAccount, landsNextDuel } from '@laurel/rules';
import { readAccountParts } from '../../db/accountReads.js';
import { Refusal } from '../../refusal.js';
import { duelsOf, incomingGameIds } from './mentions.js';

const LIST_WIDE_EVENTS = ['add', 'remove', 'series'];

/** An account can be deleted between a request's session check and its work. */
export function requireHead(head) {
  if (!head) throw new Refusal(401, 'signed_out', 'This account no longer exists.');
  return head;
}

/**
 * The whole account, as the rules know it.
 * @returns {Promise<{account: import('@laurel/rules').Account, revision: number}>}
 */
export async function loadAccount(db, uid) {
  const { head, ...parts } = await readAccountParts(db, uid, {
    head: true,
    entries: true,
    wins: true,
    waiting: true,
    unplayed: true,
    cards: true,
    snapshot: true,
    widgetPairs: true,
  });
  const { provider, revision, ...rest } = requireHead(head);
  return { account: { ...parts, ...rest }, revision };
}

export async function loadProfile(db, uid) {
  const parts = await readAccountParts(db, uid, { head: true, snapshotTime: true });
  const { provider, revision, settings } = requireHead(parts.head);
  return { uid, provider, ...settings, lastRankingViewAt: parts.snapshotTime, revision };
}

/**
 * Just the rows that these events can read or change, so a duel costs the same in any account.
 * `known` says which of the ids they mention exist already.
 */
export async function loadForEvents(trx, uid, head, events) {
  const has = (...types) => events.some((event) => types.includes(event.type));
  const played = events.flatMap(duelsOf);
  const undone = head.undoable.filter(({ id }) => events.some((event) => event.duelId === id));
  const pairs = [...played, ...undone].flatMap(({ aId, bId }) => [
    [aId, bId],
    [bId, aId],
  ]);
  const wholeList = has(...LIST_WIDE_EVENTS) || events.some((event) => event.newIds?.length);
  const allWins = has('remove');

  const parts = await readAccountParts(trx, uid, {
    entries: wholeList,
    entriesOf: !wholeList && [...new Set(pairs.flat())],
    wins: allWins,
    winsBetween: !allWins && pairs,
    waiting: has('wait', 'unwait', 'series'),
    cardsOf: [...events, ...undone.map(({ card }) => card)].flatMap((it) => it?.recId ?? []),
    knownEvents: events.map(({ id }) => id),
    knownDuels: played.map(({ id }) => id),
    knownGames: events.flatMap(incomingGameIds),
  });

  let entries = parts.entries ?? parts.entriesOf ?? {};
  const mayLand = events.length > 1 ? (entry) => entry.opening || undone.length : landsNextDuel;
  if (!wholeList && played.length > 0 && Object.values(entries).some(mayLand)) {
    ({ entries } = await readAccountParts(trx, uid, { entries: true }));
  }

  const { provider, revision, ...rest } = head;
  const { waiting = {}, cardsOf: cards = {} } = parts;
  const { knownEvents = {}, knownDuels = {}, knownGames = {} } = parts;
  const wins = parts.wins ?? parts.winsBetween ?? {};
  return {
    account: { ...emptyAccount(), ...rest, entries, wins, waiting, cards },
    known: { events: knownEvents, duels: knownDuels, games: knownGames, cards },
  };
}
