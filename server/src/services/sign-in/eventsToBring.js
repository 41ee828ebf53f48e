import { randomUUID } from 'node:crypto';

const idsOf = (byGame) => Object.keys(byGame).map(Number);

/**
 * The events that add one account's games, duels and lists to another, and take nothing from it.
 * Duels keep their event ids, so bringing the same history twice counts each once.
 *
 * @param {object} source What is brought along.
 * @param {object} source.account
 * @param {object[]} source.history The events that took effect, oldest first.
 * @param {Set<string>} source.duelIds The duels that were played and not undone.
 * @param {object} target The account that receives them. Its settings stay as they are.
 * @param {string} now ISO time.
 */
export function eventsToBring(source, target, now) {
  const { account } = source;
  const duels = standingDuels(source).map((event) => sparePlace(event, target));

  // A series can take its game off the waiting list, so the target's own list is restored too.
  const placedIds = new Set(duels.map(({ gameId }) => gameId));
  const waiting = { ...account.waiting, ...target.waiting };
  const waits = idsOf(waiting)
    .filter((gameId) => !target.waiting[gameId] || placedIds.has(gameId))
    .map((gameId) => ({ type: 'wait', gameIds: [gameId], since: waiting[gameId] }));
  const unplayed = idsOf(account.unplayed)
    .filter((gameId) => !target.unplayed[gameId])
    .map((gameId) => ({ type: 'unplayed', gameId }));
  const lists = [...waits, ...unplayed].map((event) => ({ id: randomUUID(), at: now, ...event }));

  return [...addsFor(account, target), ...duels, ...lists];
}

/** Adds the games that the target lacks, in the order and the batches that they came in. */
function addsFor({ entries }, target) {
  const adds = [];
  const lacking = Object.values(entries).filter(({ gameId }) => !target.entries[gameId]);
  for (const { gameId, addedAt, source } of lacking.sort((a, b) => a.serial - b.serial)) {
    const batch = adds.at(-1);
    if (batch?.at === addedAt && batch.source === source) batch.gameIds.push(gameId);
    else adds.push({ id: randomUUID(), at: addedAt, type: 'add', gameIds: [gameId], source });
  }
  return adds;
}

/** A history's duels and series, less the answers that were undone or whose game was removed. */
function standingDuels({ account: { entries }, history, duelIds }) {
  const removedAt = new Map();
  history.forEach(({ type, gameId }, index) => type === 'remove' && removedAt.set(gameId, index));

  return history.flatMap((event, index) => {
    const isKept = (gameId) => gameId in entries && index > (removedAt.get(gameId) ?? -1);

    if (event.type === 'duel') {
      return isKept(event.aId) && isKept(event.bId) && duelIds.has(event.id) ? event : [];
    }
    if (event.type === 'series' && isKept(event.gameId)) {
      // Recommendations stay behind with their account.
      const { recId, ...series } = event;
      const counts = ({ id, opponentId }) => isKept(opponentId) && duelIds.has(id);
      return { ...series, duels: event.duels.filter(counts) };
    }
    return [];
  });
}

/** A game that has a place in the target takes a series' duels, but not its landing. */
function sparePlace(event, { entries }) {
  const entry = event.type === 'series' && entries[event.gameId];
  return entry && entry.state !== 'pending' ? { ...event, kind: 'rerank', finished: false } : event;
}
