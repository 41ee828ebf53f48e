import { expectedScore } from '../elo.js';
import { byElo } from '../order.js';
import { ANSWER_VARIANCE } from './belief.js';
import { chanceBelow, density } from './normal.js';

// The weights are tuned on simulated players: `npm run bench -- ranking` shows what a change does.

/** Learning where games belong, against moving them there. */
const LESSON_WEIGHT = 0.4;
/** The weight grows as this power of the list's size, since a longer list has closer calls. */
const LESSON_GROWTH = 0.2;
/** A toss-up is worth a little even between well-measured games, or none would be checked again. */
const TOSS_UP_WORTH = 0.022;
/** How far a doubtful game's place is hedged towards the middle, so that no duels go on a fluke. */
const HEDGE = 0.4;

/**
 * @typedef {object} Prospect What a game stands to gain from a duel. Places are shares of the
 *   list, from 0 at the top to 1 at the bottom.
 * @property {number} gameId
 * @property {number} elo
 * @property {number} mean Of its estimated strength.
 * @property {number} variance
 * @property {number} lift How far it is shown below its estimated place; negative if above.
 * @property {number} doubt How readily an answer would change that estimated place.
 */

/**
 * @param {import('../account.js').Entry[]} games
 * @param {import('./estimate.js').Estimate} estimate
 * @returns {Prospect[]} In the estimated order, strongest first.
 */
export function prospectsOf(games, estimate) {
  const placeAt = (index) => (index + 0.5) / games.length;
  const prospects = [...games]
    .sort(byElo)
    .map(({ gameId, elo }, index) => {
      const { mean, variance } = estimate.strengthOf(gameId);
      return { gameId, elo, mean, variance, shown: placeAt(index), lift: 0, doubt: 0 };
    })
    .sort((a, b) => b.mean - a.mean);

  const listVariance =
    prospects.reduce((total, { mean, variance }) => total + mean ** 2 + variance, 0) / games.length;
  const lessonWeight = LESSON_WEIGHT * games.length ** LESSON_GROWTH;
  prospects.forEach((game, index) => {
    const spread = Math.sqrt(listVariance + game.variance);
    const shareAbove = chanceBelow(-game.mean / spread);
    game.lift = game.shown - ((1 - HEDGE) * placeAt(index) + HEDGE * shareAbove);
    game.doubt = (lessonWeight * game.variance * density(game.mean / spread)) / spread;
  });
  return prospects;
}

/**
 * How much a duel should improve the list: what its answer would teach, plus how far it should move
 * both ratings towards the estimated order.
 * @param {Prospect} a
 * @param {Prospect} b
 */
export function worthOf(a, b) {
  const spread = Math.sqrt(ANSWER_VARIANCE + a.variance + b.variance);
  const lead = (a.mean - b.mean) / spread;
  const chance = chanceBelow(lead);
  const lesson = ((a.doubt + b.doubt) * density(lead)) / spread;
  const tossUp = TOSS_UP_WORTH * 4 * chance * (1 - chance);
  // Points flow to `a` as far as it is likelier to win than its rating says. Each one puts right a
  // number of misordered pairs that grows with how far the two games are from their places.
  const repair = (chance - expectedScore(a.elo, b.elo)) * (a.lift - b.lift);
  return lesson + tossUp + repair;
}
