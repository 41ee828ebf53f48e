import { readDuels, readHistory } from '../../db/accountReads.js';
import { readEveryRecommendation, readIdentity } from '../../db/export.js';
import { findGames } from '../../db/games.js';
import { readCollection, listWaitingItems } from '../account/lists.js';
import { loadProfile } from '../account/load.js';

const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', readOnly: true };

/** Everything held about an account, bar its credentials, as it stood at one moment. */
export function readAccountData(db, uid) {
  return db.transaction(async (trx) => {
    const collection = await readCollection(trx, uid);
    const { entries, unplayed, snapshot, widgetPairs } = collection;
    const waiting = listWaitingItems(collection.waiting);
    const duels = await readDuels(trx, uid);
    const recommendations = await readEveryRecommendation(trx, uid);
    const unplayedIds = Object.keys(unplayed).map(Number);
    const mentionedIds = new Set([
      ...[...entries, ...waiting, ...recommendations].map(({ gameId }) => gameId),
      ...duels.flatMap(({ aId, bId }) => [aId, bId]),
      ...unplayedIds,
    ]);

    return {
      version: 1,
      exportedAt: new Date().toISOString(),
      account: await loadProfile(trx, uid),
      identity: await readIdentity(trx, uid),
      entries,
      waiting,
      unplayedIds,
      recommendations,
      snapshot,
      widgetPairs,
      duels,
      history: await readHistory(trx, uid),
      games: await findGames(trx, [...mentionedIds]),
    };
  }, ONE_SNAPSHOT);
}
