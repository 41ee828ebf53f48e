import { eloChange, START_ELO } from './elo.js';
import { countEntriesAbove, halvingOrder, ladderFor, openRange, veteransFirst } from './ladder.js';
import { SERIES_MATCHES } from './limits.js';
import { DUELS_TO_RANK } from './order.js';
import { isNearTie, timesMet } from './wins.js';

/** Halving a long list never reaches its ends, so an unbroken run plays its last match for one. */
function finalOpponent(ladder, duels) {
  if (duels.length !== SERIES_MATCHES - 1) return null;
  if (duels.every(({ won }) => won)) return ladder[0];
  return duels.every(({ won }) => !won) ? ladder.at(-1) : null;
}

/** The opponents to choose from, best first. */
function candidatesFor(ladder, range, { kind, duels }) {
  const inRange = range.last - range.first;
  // Once the place is known, further matches check it against the nearest games.
  if (inRange <= 0) return halvingOrder(ladder, range);

  const canBeExact = inRange < 2 ** (SERIES_MATCHES - duels.length);
  const order = kind === 'placement' && !canBeExact ? veteransFirst : halvingOrder;
  return order(ladder, range).slice(0, inRange);
}

/** The game's rating after the matches so far, which the account does not hold yet. */
function runningElo(entries, { gameId, duels }) {
  return duels.reduce((elo, { opponentId, won }) => {
    const opponent = entries[opponentId];
    if (!opponent) return elo;
    return won ? elo + eloChange(elo, opponent.elo) : elo - eloChange(opponent.elo, elo);
  }, entries[gameId]?.elo ?? START_ELO);
}

/** The first candidate that the rematch rule allows, else the one that the series met longest ago. */
function pickOpponent({ entries, wins }, series, candidates) {
  const elo = runningElo(entries, series);
  const playedIds = series.duels.map(({ opponentId }) => opponentId);
  const lastPlayed = (entry) => playedIds.lastIndexOf(entry.gameId);
  const isAllowed = (entry) =>
    lastPlayed(entry) === -1 &&
    (timesMet(wins, series.gameId, entry.gameId) === 0 || isNearTie(elo, entry.elo));
  return (
    candidates.find(isAllowed) ??
    candidates.reduce((best, entry) => (lastPlayed(entry) < lastPlayed(best) ? entry : best))
  );
}

/**
 * The next match of a placement or re-rank. The same answers always lead to the same match, so
 * Undo inside a series only has to drop the last duel.
 * @param {import('./account.js').Account} account As it was before the series.
 * @param {{kind: 'placement' | 'rerank', gameId: number, duels: import('./ladder.js').Match[]}} series
 * @returns {{opponentId: number, from: number, to: number, total: number} | null} With the places
 *   still open out of `total`, counted from 1. Null when the series is over.
 */
export function nextMatch(account, series) {
  const { kind, gameId, duels } = series;
  const ladder = ladderFor(Object.values(account.entries), gameId);
  if (ladder.length === 0 || duels.length >= SERIES_MATCHES) return null;

  const range = openRange(ladder, duels);
  const { first, last } = range;
  const isOpen = first < last;
  const playedEnough = duels.length >= Math.min(DUELS_TO_RANK, ladder.length);
  if (kind === 'placement' && !isOpen && playedEnough) return null;

  const opponent =
    (isOpen && finalOpponent(ladder, duels)) ||
    pickOpponent(account, series, candidatesFor(ladder, range, series));
  return {
    opponentId: opponent.gameId,
    from: Math.min(first, last) + 1,
    to: Math.max(first, last) + 1,
    total: ladder.length + 1,
  };
}

/** Where a game will stand once the settling games are ranked too, counted from 1. */
export function settledPlaceOf(entries, gameId) {
  const ladder = ladderFor(Object.values(entries), gameId);
  return countEntriesAbove(ladder, entries[gameId]) + 1;
}
