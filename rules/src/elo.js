export const START_ELO = 1500;
export const K_FACTOR = 32;

const PRECISION = 1e6;

/** JavaScript engines differ in the last digits of a power, and phone and server must agree. */
export function roundElo(value) {
  return Math.round(value * PRECISION) / PRECISION;
}

/** The chance that a game rated `elo` beats one rated `opponentElo`. */
export function expectedScore(elo, opponentElo) {
  return 1 / (1 + 10 ** ((opponentElo - elo) / 400));
}

/** The points that a duel moves from its loser to its winner. */
export function eloChange(winnerElo, loserElo) {
  return roundElo(K_FACTOR * (1 - expectedScore(winnerElo, loserElo)));
}
