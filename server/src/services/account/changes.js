/** The keys whose values are new or replaced, and the keys that went. */
function compare(before = {}, after = {}) {
  if (before === after) return { changed: [], gone: [] };
  return {
    changed: Object.keys(after).filter((key) => after[key] !== before[key]),
    gone: Object.keys(before).filter((key) => !(key in after)),
  };
}

const gameKey = (gameId) => ({ game_id: gameId });

function entryRow({ gameId, addedAt, recId, ...columns }) {
  return { ...columns, game_id: gameId, added_at: addedAt, rec_id: recId };
}

function headRow({ settings, duelCount, addedCount, undoable }, revision) {
  const { platformIds, weeklyDuel, ...columns } = settings;
  return {
    ...columns,
    platform_ids: platformIds,
    weekly_duel: weeklyDuel,
    duel_count: duelCount,
    added_count: addedCount,
    undoable,
    revision,
  };
}

function winRows(before, after) {
  const rows = { wins: [], winsGone: [] };
  const winners = compare(before, after);
  for (const winnerId of [...winners.changed, ...winners.gone]) {
    const { changed, gone } = compare(before[winnerId], after[winnerId]);
    const row = (loserId) => ({
      winner_id: winnerId,
      loser_id: loserId,
      count: after[winnerId]?.[loserId],
    });
    rows.wins.push(...changed.map(row));
    rows.winsGone.push(...gone.map(row));
  }
  return rows;
}

/** The rows that turn the stored account `before` into `after`. */
export function stateRows(before, after, revision) {
  const [entries, waiting, unplayed, cards] = ['entries', 'waiting', 'unplayed', 'cards'].map(
    (part) => compare(before[part], after[part]),
  );
  const ifReplaced = (part, toRow) => (before[part] === after[part] ? [] : [toRow(after[part])]);
  return {
    head: [headRow(after, revision)],
    entries: entries.changed.map((gameId) => entryRow(after.entries[gameId])),
    entriesGone: entries.gone.map(gameKey),
    ...winRows(before.wins, after.wins),
    waiting: waiting.changed.map((id) => ({ ...gameKey(id), added_at: after.waiting[id] })),
    waitingGone: waiting.gone.map(gameKey),
    unplayed: unplayed.changed.map(gameKey),
    cards: [...cards.changed, ...cards.gone].map((id) => ({ id, state: after.cards[id] ?? 'new' })),
    snapshot: ifReplaced('snapshot', (it) => ({ game_ids: it.gameIds, taken_at: it.takenAt })),
    widgetQueue: ifReplaced('widgetPairs', (pairs) => ({ pairs })),
  };
}

/**
 * The rows that add newly received events to the history.
 * @param {{event: object, result: object, revision: number}[]} received
 */
export function historyRows(received) {
  const undoneIds = new Set(
    received
      .filter(({ event, result }) => event.type === 'undo' && result.status === 'applied')
      .map(({ event }) => event.duelId),
  );
  return {
    events: received.map(({ event, result, revision }) => ({
      id: event.id,
      revision,
      body: event,
      ignored_because: result.reason,
    })),
    duels: received.flatMap(({ event, result, revision }) =>
      result.answers.map((answer, index) => ({
        id: answer.id,
        revision,
        match: index + 1,
        a_id: answer.aId,
        b_id: answer.bId,
        winner_id: answer.winnerId,
        origin: answer.origin,
        at: event.at,
        elo_change: answer.change,
        undone: undoneIds.has(answer.id),
      })),
    ),
    duelsUndone: [...undoneIds].map((id) => ({ id })),
  };
}
