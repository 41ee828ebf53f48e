import { randomUUID } from 'node:crypto';

/** An event as a phone would stamp it. */
export function eventOf(type, fields) {
  return { id: randomUUID(), at: new Date().toISOString(), type, ...fields };
}

export function onboarding(gameIds) {
  return eventOf('add', { gameIds, source: 'onboarding' });
}

export function win(winnerId, loserId, fields) {
  return eventOf('duel', { aId: winnerId, bId: loserId, winnerId, origin: 'app', ...fields });
}

/** Onboards games and gives each at least two duels, the earlier one always winning. */
export function rankedInOrder(gameIds) {
  const duels = gameIds.flatMap((winnerId, index) =>
    gameIds.slice(index + 1, index + 3).map((loserId) => win(winnerId, loserId)),
  );
  return [onboarding(gameIds), ...duels];
}
