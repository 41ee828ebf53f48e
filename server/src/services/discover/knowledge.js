import { setImmediate as breathe } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import {
  readCandidateIds,
  readCatalogueVersion,
  readItemRows,
  readRankingTops,
  readRevisions,
} from '../../db/discover.js';
import { splitIntoBatches } from '../batches.js';
import { createCrowd, LIST_LENGTH, QUORUM } from './crowd.js';
import { createShelf, toItem } from './shelf.js';

const ITEMS_KEPT = 25_000;
// Small reads, so that other requests are served in between.
const GAMES_PER_READ = 500;
const ACCOUNTS_PER_READ = 200;

async function* inPages(keys, size, read) {
  for (const batch of splitIntoBatches(keys, size)) yield* await read(batch);
}

function listedByQuorum(rankings) {
  const counts = new Map();
  for (const gameIds of rankings)
    for (const id of gameIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts.keys()].filter((id) => counts.get(id) >= QUORUM);
}

/**
 * One server's disposable copy of the candidate games and of the top of everybody's ranking. It
 * finds changes by comparing account revisions, so recording a duel does no work for it.
 */
export function createKnowledge(db) {
  const items = new LRUCache({ max: ITEMS_KEPT });
  let catalogue = { version: null, candidateIds: [] };
  let tops = new Map();
  let latest = null;

  /** @returns {Promise<Map<number, import('./shelf.js').Item>>} */
  async function itemsOf(ids) {
    const found = new Map(ids.map((id) => [id, items.get(id)]));
    const missing = [...found.keys()].filter((id) => !found.get(id));
    for await (const row of inPages(missing, GAMES_PER_READ, (page) => readItemRows(db, page))) {
      found.set(row.id, toItem(row));
      items.set(row.id, found.get(row.id));
    }
    return found;
  }

  async function updateCatalogue() {
    const version = await readCatalogueVersion(db);
    if (version === catalogue.version) return;
    catalogue = { version, candidateIds: await readCandidateIds(db) };
    items.clear();
  }

  async function updateTops() {
    const next = new Map();
    const changed = [];
    for (const { uid, revision } of await readRevisions(db)) {
      if (tops.get(uid)?.revision === revision) next.set(uid, tops.get(uid));
      else changed.push(uid);
    }
    const read = (page) => readRankingTops(db, page, LIST_LENGTH);
    for await (const top of inPages(changed, ACCOUNTS_PER_READ, read)) next.set(top.uid, top);
    if (changed.length > 0 || next.size !== tops.size) tops = next;
  }

  // Players can put a game on the shelf that nobody has rated on IGDB.
  async function shelfFor(rankings) {
    const ids = [...catalogue.candidateIds, ...listedByQuorum(rankings)];
    const stillServes =
      latest?.catalogue === catalogue && ids.every((id) => latest.shelf.slots.has(id));
    return stillServes ? latest.shelf : createShelf([...(await itemsOf(ids)).values()]);
  }

  async function update() {
    await updateCatalogue();
    await updateTops();
    if (latest?.catalogue === catalogue && latest.tops === tops) return latest;
    const rankings = [...tops.values()].map(({ gameIds }) => gameIds);
    const shelf = await shelfFor(rankings);
    const crowd = createCrowd([], shelf);
    for await (const ranking of inPages(rankings, ACCOUNTS_PER_READ, breathe)) crowd.add(ranking);
    latest = { catalogue, tops, shelf, crowd };
    return latest;
  }

  return { itemsOf, update };
}
