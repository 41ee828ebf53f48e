import { isEstablished } from '../ladder.js';
import { byElo } from '../order.js';
import { pairOf } from './turn.js';
import { prospectsOf, worthOf } from './worth.js';

/** The games taken for each reason to duel: shown too low, shown too high, least known. */
const LEADS_PER_REASON = 6;
/** The games either side of a lead, in the estimated order, that it is tried against. */
const NEIGHBOURS = 20;

/** The few with the most of something, found without sorting a long list. */
function highest(games, measure) {
  const top = [];
  for (const game of games) {
    if (top.length === LEADS_PER_REASON && measure(game) <= measure(top.at(-1))) continue;
    top.push(game);
    top.sort((a, b) => measure(b) - measure(a)).splice(LEADS_PER_REASON);
  }
  return top;
}

/**
 * The unseen pair that improves the list most, out of a shortlist whose size is the same for any
 * long list: the games most in need of a duel, against each other and against their likely equals.
 * @param {import('./turn.js').Turn} turn
 * @param {import('./estimate.js').Estimate} estimate
 */
export function* improvingPairs(turn, estimate) {
  estimate.update(turn.account.wins);
  // What a queued game needs next depends on an answer that is not in yet.
  const games = prospectsOf(turn.games.filter(isEstablished), estimate).filter(
    ({ gameId }) => turn.timesQueued(gameId) === 0 && !turn.isShunned(gameId),
  );
  const leads = new Set([
    ...highest(games, ({ lift }) => lift),
    ...highest(games, ({ lift }) => -lift),
    ...highest(games, ({ doubt }) => doubt),
  ]);

  let best = { worth: -Infinity };
  for (const lead of leads) {
    const place = games.indexOf(lead);
    const neighbours = games.slice(Math.max(place - NEIGHBOURS, 0), place + NEIGHBOURS + 1);
    for (const opponent of [...leads, ...neighbours]) {
      const worth = opponent === lead ? -Infinity : worthOf(lead, opponent);
      if (worth <= best.worth) continue;
      const pair = pairOf(lead, opponent);
      if (turn.isUnseen(pair) && turn.isWelcome(pair)) best = { worth, pair };
    }
  }
  if (best.pair) yield best.pair;
}

/**
 * Every unseen pair, neighbours first, so that none is missed for being off the shortlist.
 * @param {import('./turn.js').Turn} turn
 */
export function* remainingPairs(turn) {
  const games = [...turn.games].sort(byElo);
  for (let apart = 1; apart < games.length; apart++) {
    for (let index = 0; index + apart < games.length; index++) {
      const pair = pairOf(games[index], games[index + apart]);
      if (turn.isUnseen(pair)) yield pair;
    }
  }
}
