import { K_FACTOR, roundElo } from './elo.js';
import { countEntriesAbove, openRange, selectLadderEntries } from './ladder.js';

const PAST_AN_END = K_FACTOR / 2;
/** Enough to break a tie with an opponent, and too little to pass any other game. */
const CLEARANCE = 0.00001;

const findEntry = (entries, gameId) => entries.find((entry) => entry.gameId === gameId);

function getEloAtIndex(ladder, index) {
  // A typed array sorts without a comparator, which is several times faster.
  const elos = new Float64Array(ladder.map(({ elo }) => elo)).sort().reverse();
  if (index === 0) return elos[0] + PAST_AN_END;
  if (index === elos.length) return elos[index - 1] - PAST_AN_END;
  return (elos[index - 1] + elos[index]) / 2;
}

function clamp(value, lowest, highest) {
  return Math.min(Math.max(value, lowest), highest);
}

/**
 * The rating that puts a game at the place its series found. Five Elo duels move a game by at most
 * 160 points, so without this step it would end near 1500 whatever the player answered.
 * @param {object} series
 * @param {import('./account.js').Entry[]} series.before As they were before the series' latest event.
 * @param {import('./account.js').Entry[]} series.after With the series' Elo changes applied. Only
 *   the game and its opponents differ.
 * @param {number} series.gameId
 * @param {import('./ladder.js').Match[]} series.duels
 * @returns {number | null} Null when the game is already there, or the answers conflict.
 */
export function landingElo({ before, after, gameId, duels }) {
  const matches = duels.filter(({ opponentId }) => findEntry(before, opponentId));
  const opponentIds = [...new Set(matches.map(({ opponentId }) => opponentId))];
  const unchanged = selectLadderEntries(before, gameId).filter(
    (entry) => !opponentIds.includes(entry.gameId),
  );
  const buildLadder = (entries) =>
    unchanged.concat(opponentIds.map((id) => findEntry(entries, id)));
  // The answers were about the list as it stood, before they moved the opponents.
  const { first, last } = openRange(buildLadder(before), matches);
  if (matches.length === 0 || first > last) return null;

  const ladder = buildLadder(after);
  const currentIndex = countEntriesAbove(ladder, findEntry(after, gameId));
  // An even range has two middles, and the game takes the nearer.
  const middle = (first + last) / 2;
  const targetIndex = clamp(currentIndex, Math.floor(middle), Math.ceil(middle));
  if (targetIndex === currentIndex) return null;

  const opponentElos = (won) =>
    matches
      .filter((match) => match.won === won)
      .map(({ opponentId }) => findEntry(after, opponentId).elo);
  const lowest = Math.max(...opponentElos(true)) + CLEARANCE;
  const highest = Math.min(...opponentElos(false)) - CLEARANCE;
  return lowest > highest
    ? null
    : roundElo(clamp(getEloAtIndex(ladder, targetIndex), lowest, highest));
}
