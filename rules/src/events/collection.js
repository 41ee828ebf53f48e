import { START_ELO } from '../elo.js';
import { recordOf, timesBeaten } from '../wins.js';

const SEED_STEP = 10;

/** Adds games without a duel. Onboarding picks are seeded in tap order; the rest are pending. */
export function add(draft, { gameIds, source, at }) {
  const { entries } = draft.account;
  const newIds = [...new Set(gameIds)].filter((gameId) => !entries[gameId]);
  if (newIds.length === 0) return { ignored: 'already_owned' };
  if (!draft.hasRoomFor(newIds.length)) return { ignored: 'collection_full' };

  if (source === 'onboarding' && draft.listEntries().every(({ duels }) => duels === 0)) {
    const tapped = draft.listEntries().filter(({ state }) => state === 'settling');
    const first = Math.min(START_ELO, ...tapped.map(({ elo }) => elo - SEED_STEP));
    newIds.forEach((gameId, tap) =>
      draft.addEntry({ gameId, source, addedAt: at, elo: first - SEED_STEP * tap }),
    );
  } else {
    // Picks that arrive after duels, as from a second phone, must not displace a real ranking.
    const joinsAs = source === 'onboarding' ? 'addMore' : source;
    newIds.forEach((gameId) => draft.addEntry({ gameId, source: joinsAs, addedAt: at }));
  }
  return {};
}

/** Removes a game and forgets its pairs. Its opponents keep their ratings and counts. */
export function remove(draft, { gameId }) {
  const { account } = draft;
  if (!account.entries[gameId]) return { ignored: 'not_owned' };

  const forget = (winnerId, loserId) =>
    draft.addWins(winnerId, loserId, -timesBeaten(account.wins, winnerId, loserId));
  const { beat, lostTo } = recordOf(account.wins, gameId);
  beat.forEach((loserId) => forget(gameId, loserId));
  lostTo.forEach((winnerId) => forget(winnerId, gameId));

  draft.deleteEntry(gameId);
  account.undoable = account.undoable.filter(({ aId, bId }) => aId !== gameId && bId !== gameId);
  return {};
}
