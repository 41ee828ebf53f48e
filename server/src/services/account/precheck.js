import { duelsOf, incomingGameIds } from './mentions.js';

const ID_FIELDS = new Set(['id', 'duelId', 'recId']);
const TIME_FIELDS = new Set(['at', 'since']);

/** Spells ids and times as PostgreSQL gives them back, so that they compare as equal. */
export function canonical(events) {
  return JSON.parse(JSON.stringify(events), (field, value) => {
    if (ID_FIELDS.has(field)) return value.toLowerCase();
    return TIME_FIELDS.has(field) ? new Date(value).toISOString() : value;
  });
}

function reasonToIgnore(event, known, usedDuelIds) {
  if (incomingGameIds(event).some((gameId) => !known.games[gameId])) return 'unknown_game';
  if (event.type === 'card' && !known.cards[event.recId]) return 'unknown_card';
  for (const { id } of duelsOf(event)) {
    if (usedDuelIds.has(id)) return 'duel_id_in_use';
    usedDuelIds.add(id);
  }
  return null;
}

/**
 * Settles what only the server can know, before the rules see a batch: which events it has had
 * already, and which name something that does not exist. The others get no `result` yet.
 * @returns {{event: object, result?: object}[]}
 */
export function precheckEvents(events, known) {
  const seen = new Map(Object.entries(known.events));
  const usedDuelIds = new Set(Object.keys(known.duels));

  return events.map((event) => {
    const { id } = event;
    const settled = (status, reason) => ({ event, result: { id, status, reason, answers: [] } });
    if (seen.has(id)) return settled('duplicate', seen.get(id) ?? undefined);
    seen.set(id, null);

    const reason = reasonToIgnore(event, known, usedDuelIds);
    if (reason) return settled('ignored', reason);
    // The answers of a placement count even if its card is not this account's.
    const { recId, ...withoutCard } = event;
    return { event: known.cards[recId] ? event : withoutCard };
  });
}
