/** The games that an event may add to a list, which the catalogue must therefore know. */
export function incomingGameIds(event) {
  if (event.type === 'add' || event.type === 'wait') return event.gameIds;
  if (event.type === 'series' || event.type === 'unplayed') return [event.gameId];
  return event.newIds ?? [];
}

/** @returns {{id: string, aId: number, bId: number}[]} The duels that an event plays. */
export function duelsOf(event) {
  if (event.type === 'duel') return [event];
  if (event.type !== 'series') return [];
  return event.duels.map(({ id, opponentId }) => ({ id, aId: event.gameId, bId: opponentId }));
}
