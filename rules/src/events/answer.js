import { eloChange, roundElo } from '../elo.js';
import { landingElo } from '../landing.js';
import { DUELS_TO_RANK } from '../order.js';

/**
 * @typedef {object} Answer One duel, with all that Undo needs to take it back.
 * @property {string} id
 * @property {number} aId
 * @property {number} bId
 * @property {number} winnerId
 * @property {string} origin
 * @property {number} change The points that moved from loser to winner.
 * @property {Record<number, number>} [shifts] How far a landing then moved each game.
 * @property {Record<number, object[]>} [openings] The games' openings before this duel.
 * @property {number[]} [joinedIds] Games that joined the collection with this duel.
 * @property {string} [waitingSince] Set when the duel took `aId` off the waiting list.
 * @property {{recId: string, state: string}} [card] The card it spent, as it was before.
 */

export function loserOf({ aId, bId, winnerId }) {
  return winnerId === aId ? bId : aId;
}

/**
 * Applies one duel between two owned games.
 * @returns {Answer}
 */
export function playDuel(draft, { id, aId, bId, winnerId, origin }) {
  const winner = draft.account.entries[winnerId];
  const loser = draft.account.entries[loserOf({ aId, bId, winnerId })];
  const answer = { id, aId, bId, winnerId, origin, change: eloChange(winner.elo, loser.elo) };

  const score = ({ gameId, elo, duels, opening }, opponentId, won) => {
    if (opening) answer.openings = { ...answer.openings, [gameId]: opening };
    draft.updateEntry(gameId, {
      elo: roundElo(elo + (won ? answer.change : -answer.change)),
      duels: duels + 1,
      opening: opening && duels + 1 < DUELS_TO_RANK ? [...opening, { opponentId, won }] : null,
    });
  };
  score(winner, loser.gameId, true);
  score(loser, winner.gameId, false);
  draft.addWins(winnerId, loser.gameId, 1);
  draft.account.duelCount += 1;
  return answer;
}

/** Moves a game to the place that its series found, as part of the series' last answer. */
export function land(draft, answer, { before, gameId, duels }) {
  const elo = landingElo({ before, after: draft.listEntries(), gameId, duels });
  if (elo === null) return;
  answer.shifts = { ...answer.shifts, [gameId]: roundElo(elo - draft.account.entries[gameId].elo) };
  draft.updateEntry(gameId, { elo });
}
