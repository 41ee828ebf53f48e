import { K_FACTOR, roundElo } from './elo.js';
import { ladderFor, openRange } from './ladder.js';
import { byElo } from './order.js';

const PAST_AN_END = K_FACTOR / 2;
/** Enough to break a tie with an opponent, and too little to pass any other game. */
const CLEARANCE = 0.00001;

function eloAtPlace(ladder, place) {
  const [above, below] = [ladder[place - 1], ladder[place]];
  if (!above) return below.elo + PAST_AN_END;
  if (!below) return above.elo - PAST_AN_END;
  return (above.elo + below.elo) / 2;
}

function clamp(value, lowest, highest) {
  return Math.min(Math.max(value, lowest), highest);
}

/**
 * The rating that puts a game at the place its series found. Five Elo duels move a game by at most
 * 160 points, so without this step it would end near 1500 whatever the player answered.
 * @param {object} series
 * @param {object} series.before Entries as they were before the series' latest event.
 * @param {object} series.after Entries with the series' Elo changes applied.
 * @param {number} series.gameId
 * @param {import('./ladder.js').Match[]} series.duels
 * @returns {number | null} Null when the game is already there, or the answers conflict.
 */
export function landingElo({ before, after, gameId, duels }) {
  const matches = duels.filter(({ opponentId }) => before[opponentId]);
  const opponents = matches.map(({ opponentId }) => before[opponentId]);
  // The answers were about the list as it stood, before they moved the opponents.
  const asked = [...new Set([...ladderFor(Object.values(before), gameId), ...opponents])];
  const { first, last } = openRange(asked.sort(byElo), matches);
  if (matches.length === 0 || first > last) return null;

  const ladder = asked.map((entry) => after[entry.gameId]).sort(byElo);
  const current = ladder.filter((entry) => byElo(entry, after[gameId]) < 0).length;
  // An even range has two middles, and the game takes the nearer.
  const middle = (first + last) / 2;
  const place = clamp(current, Math.floor(middle), Math.ceil(middle));
  if (place === current) return null;

  const opponentElos = (won) =>
    matches.filter((match) => match.won === won).map(({ opponentId }) => after[opponentId].elo);
  const lowest = Math.max(...opponentElos(true)) + CLEARANCE;
  const highest = Math.min(...opponentElos(false)) - CLEARANCE;
  return lowest > highest ? null : roundElo(clamp(eloAtPlace(ladder, place), lowest, highest));
}
