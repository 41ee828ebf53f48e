import { DUELS_TO_RANK } from '../order.js';
import { land, playDuel } from './answer.js';

/** Whether this game's next duel ends its opening, and so lands it among the whole list. */
export function landsNextDuel(entry) {
  return entry.opening !== null && entry.duels === DUELS_TO_RANK - 1;
}

/** One answer outside a series. `newIds` are pool games, which join by being answered. */
export function duel(draft, event) {
  const { aId, bId, winnerId, at, newIds = [] } = event;
  if (aId === bId || ![aId, bId].includes(winnerId)) return { ignored: 'not_a_duel' };

  const joinedIds = [aId, bId].filter((gameId) => !draft.account.entries[gameId]);
  if (!joinedIds.every((gameId) => newIds.includes(gameId))) return { ignored: 'not_owned' };
  if (!draft.hasRoomFor(joinedIds.length)) return { ignored: 'collection_full' };
  joinedIds.forEach((gameId) => draft.addEntry({ gameId, source: 'duelPool', addedAt: at }));

  const landing = [aId, bId].map((gameId) => draft.account.entries[gameId]).filter(landsNextDuel);
  const before = landing.length > 0 && draft.listEntries();
  const answer = playDuel(draft, event);
  if (joinedIds.length > 0) answer.joinedIds = joinedIds;

  for (const { gameId, opening } of landing) {
    const latest = { opponentId: gameId === aId ? bId : aId, won: gameId === winnerId };
    land(draft, answer, { before, gameId, duels: [...opening, latest] });
  }
  return { answers: [answer] };
}
