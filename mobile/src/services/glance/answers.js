/**
 * @typedef {object} Duel A duel on offer outside the app.
 * @property {string} id Fixed in advance, so that a repeated answer is recognised.
 * @property {string} uid The account it was made for.
 * @property {'widget' | 'notification'} origin
 * @property {number} aId
 * @property {number} bId
 * @property {number[]} newIds The pool game in it, if there is one.
 */

/**
 * The duel, what was pressed and when (epoch milliseconds). The iOS widget and the Swift handler
 * cannot import anything, so writing one takes no more than that.
 * @typedef {Duel & {choice: string, at: number}} Answer
 */

export const winChoice = (gameId) => `win_${gameId}`;
export const unplayedChoice = (gameId) => `unplayed_${gameId}`;

/** @returns {{won: boolean, gameId: number}} */
export function readChoice(choice) {
  const gameId = Number(choice.split('_')[1]);
  return { won: choice === winChoice(gameId), gameId };
}

/** Both games of an answer, the pressed one first. */
export function gameIdsOf({ aId, bId, choice }) {
  return readChoice(choice).gameId === aId ? [aId, bId] : [bId, aId];
}

export function isDuel(duel) {
  return (
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(duel?.id) &&
    [duel.aId, duel.bId].every(Number.isInteger) &&
    duel.aId !== duel.bId &&
    Array.isArray(duel.newIds)
  );
}

export function isAnswer(answer) {
  if (!isDuel(answer) || !Number.isFinite(answer.at)) return false;
  const { aId, bId, newIds, choice } = answer;
  return [winChoice(aId), winChoice(bId), ...newIds.map(unplayedChoice)].includes(choice);
}
