import { expectedScore, K_FACTOR } from '../elo.js';
import { byElo } from '../order.js';
import { ANSWER_VARIANCE } from './belief.js';
import { chanceBelow, density } from './normal.js';

const LESSON_WEIGHT = 1;

/** Each game's estimated strength, and how many places it is shown below its estimated place. */
export function prospectsOf(games, estimate) {
  const prospects = [...games]
    .sort(byElo)
    .map(({ gameId, elo }, shown) => ({ gameId, elo, shown, ...estimate.strengthOf(gameId) }))
    .sort((a, b) => b.mean - a.mean);
  prospects.forEach((game, place) => (game.lift = (game.shown - place) / games.length));
  return prospects;
}

/** What an answer would teach, plus how far it should move both games towards their places. */
export function worthOf(a, b) {
  const variance = ANSWER_VARIANCE + a.variance + b.variance;
  const lead = (a.mean - b.mean) / Math.sqrt(variance);
  const lesson = (density(lead) * 1.6 * (a.variance ** 2 + b.variance ** 2)) / variance;
  const drift = K_FACTOR * (chanceBelow(lead) - expectedScore(a.elo, b.elo));
  return LESSON_WEIGHT * lesson + drift * (a.lift - b.lift);
}
