import { isEstablished, ladderFor, openRange, veteransFirst } from '../ladder.js';
import { DUELS_TO_RANK } from '../order.js';
import { pairOf } from './turn.js';

/**
 * Opponents for a newcomer, led by those that halve the places still open to it. A queue shares
 * its newcomers out, or the widget would show the same middle game each time.
 * @param {import('./turn.js').Turn} turn
 * @param {import('../account.js').Entry[]} ladder
 * @param {import('../ladder.js').Match[]} opening The newcomer's duels so far.
 */
export function opponentsFor(turn, ladder, opening) {
  return veteransFirst(ladder, openRange(ladder, opening)).sort(
    (a, b) => turn.timesQueued(a.gameId) - turn.timesQueued(b.gameId),
  );
}

function* newcomerPairs(turn, newcomers) {
  if (newcomers.length === 0) return;
  // Thousands of imports may each be tried against a tiny list, so they are set aside only once.
  const listed = turn.games.filter(({ state }) => state !== 'pending');
  const rivals = [...new Set([...listed, ...newcomers.slice(0, 2)])];
  for (const game of newcomers) {
    const ladder = ladderFor(rivals, game.gameId);
    for (const opponent of opponentsFor(turn, ladder, game.opening)) yield pairOf(game, opponent);
  }
}

/**
 * The earliest pick meets the nearest of those with the fewest duels: 1–2, 1–3, 2–4, 3–5 and so
 * on. In a good tap order each pick then wins one and loses one, and stays where it was.
 */
function* pickPairs(turn, picks, duelsOf) {
  if (picks.length === 0) return;
  const established = turn.games.filter(isEstablished);
  const progress = (entry) => Math.min(duelsOf(entry), DUELS_TO_RANK);
  for (const pick of picks) {
    const gap = (entry) => Math.abs(entry.elo - pick.elo);
    const opponents = established
      .filter((entry) => entry !== pick)
      .sort(
        (a, b) =>
          progress(a) - progress(b) ||
          (progress(a) < DUELS_TO_RANK ? a.serial - b.serial : gap(a) - gap(b)),
      );
    for (const opponent of opponents) yield pairOf(pick, opponent);
  }
}

/**
 * Unseen pairs for the games with fewer than two duels.
 * @param {import('./turn.js').Turn} turn
 */
export function* openingPairs(turn) {
  const duelsOf = (entry) => entry.duels + turn.timesQueued(entry.gameId);
  const young = turn.games
    .filter((entry) => duelsOf(entry) < DUELS_TO_RANK)
    .sort((a, b) => a.serial - b.serial);
  // A newcomer's second opponent depends on its first answer, which a queue cannot know.
  const newcomers = young
    .filter((entry) => !isEstablished(entry) && turn.timesQueued(entry.gameId) === 0)
    .sort((a, b) => turn.timesSkipped(a.gameId) - turn.timesSkipped(b.gameId));
  const halfPlaced = newcomers.filter((entry) => entry.duels > 0);
  const pending = newcomers.filter((entry) => entry.duels === 0);

  for (const pairs of [
    newcomerPairs(turn, halfPlaced),
    pickPairs(turn, young.filter(isEstablished), duelsOf),
    newcomerPairs(turn, pending),
  ]) {
    for (const pair of pairs) if (turn.isUnseen(pair)) yield pair;
  }
}
