import { land, playDuel } from './answer.js';
import { landsNextDuel } from './duel.js';

function reasonToIgnore(draft, { kind, gameId, finished }) {
  const entry = draft.account.entries[gameId];
  if (kind === 'rerank') return entry ? null : 'not_owned';
  if (!finished) return 'not_finished';
  if (entry) return entry.state === 'pending' ? null : 'already_owned';
  return draft.hasRoomFor(1) ? null : 'collection_full';
}

/** Takes a played game off the waiting list and spends its card. Returns what Undo puts back. */
function markPlayed(draft, { gameId, recId }) {
  const restore = {};
  if (draft.account.waiting[gameId]) {
    restore.waitingSince = draft.account.waiting[gameId];
    delete draft.edit('waiting')[gameId];
  }
  if (recId) {
    restore.card = { recId, state: draft.account.cards[recId] ?? 'new' };
    draft.setCard(recId, 'spent');
  }
  return restore;
}

/** A whole placement or re-rank: its add, its duels and, if it finished, its landing. */
export function series(draft, event) {
  const ignored = reasonToIgnore(draft, event);
  if (ignored) return { ignored };

  const { kind, gameId, source = 'search', recId, finished, at } = event;
  const joins = !draft.account.entries[gameId];
  if (joins) draft.addEntry({ gameId, source, recId, addedAt: at });
  const played = finished && (kind === 'placement' || source === 'waiting' || recId);
  const restore = played ? markPlayed(draft, event) : {};

  const before = draft.listEntries();
  const entryBefore = draft.account.entries[gameId];
  // Another phone may have removed an opponent meanwhile.
  const duels = event.duels.filter(
    ({ opponentId }) => opponentId !== gameId && draft.account.entries[opponentId],
  );
  const answers = duels.map(({ id, opponentId, won }) => {
    const winnerId = won ? gameId : opponentId;
    return playDuel(draft, { id, aId: gameId, bId: opponentId, winnerId, origin: kind });
  });
  if (answers.length === 0) return {};

  Object.assign(answers[0], restore, joins && { joinedIds: [gameId] });
  if (finished) {
    land(draft, answers.at(-1), { before, gameId, duels });
  } else if (landsNextDuel(entryBefore)) {
    // The re-rank was left, but it gave a newcomer its second duel, which ends its own series.
    land(draft, answers.at(-1), { before, gameId, duels: [...entryBefore.opening, ...duels] });
  }
  return { answers };
}
