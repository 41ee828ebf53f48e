import { notMeasuredOf, rankingOf } from '@laurel/rules';
import { readAccountParts } from '../../db/accountReads.js';
import { findGames } from '../../db/games.js';
import { loadAccount } from './load.js';

/** The account for a phone to hold: entries in ranking order, pending last, with their games. */
export async function readCollection(db, uid) {
  const { account, revision } = await loadAccount(db, uid);
  const pending = notMeasuredOf(account.entries).filter(({ state }) => state === 'pending');
  const gameIds = Object.keys({ ...account.entries, ...account.waiting }).map(Number);
  return {
    ...account,
    revision,
    entries: [...rankingOf(account.entries), ...pending],
    games: await findGames(db, gameIds),
  };
}

/** An account's `waiting` as a list, newest first. */
export function listWaitingItems(waiting) {
  return Object.entries(waiting)
    .map(([gameId, addedAt]) => ({ gameId: Number(gameId), addedAt }))
    .sort((a, b) => b.addedAt.localeCompare(a.addedAt));
}

/** The waiting list with its games. */
export async function readWaitingList(db, uid) {
  const { waiting } = await readAccountParts(db, uid, { waiting: true });
  const games = await findGames(db, Object.keys(waiting).map(Number));
  return { items: listWaitingItems(waiting), games };
}
