import { K_FACTOR, roundElo } from './elo.js';
import { byElo } from './order.js';

const PAST_AN_END = K_FACTOR / 2;

/**
 * The rating that puts a game at the place its series found.
 * @param {object} series
 * @param {object} series.before Entries as they were before the series' latest event.
 * @param {object} series.after Entries with the series' Elo changes applied.
 * @param {number} series.gameId
 * @param {{opponentId: number, won: boolean}[]} series.duels
 * @returns {number | null} Null when the game is already there, or the answers conflict.
 */
export function landingElo({ after, gameId, duels }) {
  const others = Object.values(after)
    .filter((entry) => entry.gameId !== gameId && entry.state !== 'pending')
    .sort(byElo);
  const indexes = (won) =>
    duels
      .filter((duel) => duel.won === won && after[duel.opponentId])
      .map((duel) => others.indexOf(after[duel.opponentId]));
  const first = Math.max(-1, ...indexes(false)) + 1;
  const last = Math.min(others.length, ...indexes(true));
  if (first > last || others.length === 0) return null;

  const place = Math.floor((first + last) / 2);
  const [above, below] = [others[place - 1], others[place]];
  const game = after[gameId];
  if ((!above || byElo(above, game) < 0) && (!below || byElo(game, below) < 0)) return null;
  if (!above) return roundElo(below.elo + PAST_AN_END);
  if (!below) return roundElo(above.elo - PAST_AN_END);
  return roundElo((above.elo + below.elo) / 2);
}
