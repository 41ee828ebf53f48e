import { randomUUID } from 'node:crypto';
import { applyEvents, emptyAccount } from '@laurel/rules';

/**
 * The events that add one account's games, duels and lists to another, and take nothing from it.
 * Duels keep their event ids, so bringing the same history twice counts each once.
 *
 * @param {object[]} history Every event of the account that is brought along, oldest first.
 * @param {object} target The account that receives them. Its settings stay as they are.
 * @param {string} now ISO time.
 */
export function eventsToBring(history, target, now) {
  const { account: source, results } = applyEvents(emptyAccount(), history);
  const duels = standingDuels(history, results, source).map((event) => sparePlace(event, target));
  const played = addsFor(source, target).concat(duels);

  const merged = applyEvents(target, played).account;
  const missing = (part, wanted) =>
    Object.keys(wanted)
      .filter((gameId) => !merged[part][gameId])
      .map(Number);
  // A placement takes its game off the waiting list, so the target's own list is restored too.
  const waiting = { ...source.waiting, ...target.waiting };
  const rest = [
    ...missing('waiting', waiting).map((gameId) => ({
      type: 'wait',
      gameIds: [gameId],
      since: waiting[gameId],
    })),
    ...missing('unplayed', source.unplayed).map((gameId) => ({ type: 'unplayed', gameId })),
  ];
  return played.concat(rest.map((event) => ({ id: randomUUID(), at: now, ...event })));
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
function standingDuels(history, results, { entries }) {
  const events = history.filter((_event, index) => results[index].status === 'applied');
  const duelIds = new Set(results.flatMap(({ answers }) => answers.map(({ id }) => id)));
  const removedAt = new Map();
  events.forEach((event, index) => {
    if (event.type === 'undo') duelIds.delete(event.duelId);
    if (event.type === 'remove') removedAt.set(event.gameId, index);
  });

  return events.flatMap((event, index) => {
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
