import { applyEvents, loserOf, rankingOf } from '@laurel/rules';

/**
 * @typedef {object} Result One duel, and the part of the ranking that it changed.
 * @property {string} id
 * @property {number} winnerId
 * @property {number} loserId
 * @property {number} change The Elo points won.
 * @property {{gameId: number, from: number | null, to: number, settling: boolean}[]} rows The two
 *   games and the winner's new neighbours, in order. `from` is null for a newcomer.
 */

const ROWS_AROUND_WINNER = 4;

function rowsOf(before, after, winnerId, loserId) {
  const positionIn = (ranking, id) => ranking.findIndex(({ gameId }) => gameId === id) + 1 || null;
  const first = Math.max(
    0,
    Math.min(positionIn(after, winnerId) - 2, after.length - ROWS_AROUND_WINNER),
  );
  const isNear = (index) => index >= first && index < first + ROWS_AROUND_WINNER;
  return after
    .filter(({ gameId }, index) => isNear(index) || gameId === loserId)
    .map(({ gameId, state }) => ({
      gameId,
      from: positionIn(before, gameId),
      to: positionIn(after, gameId),
      settling: state === 'settling',
    }));
}

/**
 * Plays duels again one at a time, from the account as it was, to see what each of them moved.
 * @returns {Result[]}
 */
export function resultsOf(accountBefore, duels) {
  let account = accountBefore;
  return duels.map((duel) => {
    const before = rankingOf(account.entries);
    const played = applyEvents(account, [{ ...duel, type: 'duel' }]);
    account = played.account;
    const { id, winnerId, change } = played.results[0].answers[0];
    const loserId = loserOf(duel);
    const rows = rowsOf(before, rankingOf(account.entries), winnerId, loserId);
    return { id, winnerId, loserId, change, rows };
  });
}
