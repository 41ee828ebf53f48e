import { chanceBelow, density } from './normal.js';

// Bradley-Terry: every game has a strength, and the log-odds that one beats another is the
// difference. The fit is expectation propagation, because a player's answers are so consistent
// that the likeliest strengths alone understate both the gaps and the doubt.

/** How widely strengths differ before any answer: most pairs are an easy call for the player. */
export const PRIOR_VARIANCE = 44;
/** The normal curve of this variance is within 0.01 of Bradley-Terry's logistic one. */
export const ANSWER_VARIANCE = 2.9;
/** No one answer may remove all doubt, however great the upset. */
const MOST_DOUBT_REMOVED = 0.99;

/**
 * @typedef {object} Belief A normal curve over a game's strength, in the form in which evidence
 *   adds up.
 * @property {number} precision One over the variance.
 * @property {number} pull The mean times the precision.
 */

/** @returns {Belief} */
export function priorBelief() {
  return { precision: 1 / PRIOR_VARIANCE, pull: 0 };
}

/** One answer's share of the belief about one of its games. */
class Share {
  constructor(belief) {
    this.belief = belief;
    this.precision = 0;
    this.pull = 0;
  }

  get varianceWithout() {
    return 1 / (this.belief.precision - this.precision);
  }

  get meanWithout() {
    return (this.belief.pull - this.pull) * this.varianceWithout;
  }

  /** Becomes whatever share gives the belief this mean and variance. */
  bringBeliefTo(mean, variance) {
    const { belief } = this;
    this.precision += 1 / variance - belief.precision;
    this.pull += mean / variance - belief.pull;
    belief.precision = 1 / variance;
    belief.pull = mean / variance;
  }

  withdraw() {
    this.bringBeliefTo(this.meanWithout, this.varianceWithout);
  }
}

/** One answer, as evidence about its winner and loser. */
export class Evidence {
  /**
   * @param {Belief} winner
   * @param {Belief} loser
   */
  constructor(winner, loser) {
    this.winner = new Share(winner);
    this.loser = new Share(loser);
  }

  /** Weighs this answer afresh against what all the others now say. */
  weigh() {
    const { meanWithout: winnerMean, varianceWithout: winnerVariance } = this.winner;
    const { meanWithout: loserMean, varianceWithout: loserVariance } = this.loser;
    const variance = ANSWER_VARIANCE + winnerVariance + loserVariance;
    const spread = Math.sqrt(variance);
    const lead = (winnerMean - loserMean) / spread;
    const surprise = density(lead) / chanceBelow(lead);
    const step = surprise / spread;
    const narrowing =
      Math.min(Math.max(surprise * (surprise + lead), 0), MOST_DOUBT_REMOVED) / variance;

    this.winner.bringBeliefTo(
      winnerMean + winnerVariance * step,
      winnerVariance * (1 - winnerVariance * narrowing),
    );
    this.loser.bringBeliefTo(
      loserMean - loserVariance * step,
      loserVariance * (1 - loserVariance * narrowing),
    );
  }

  withdraw() {
    this.winner.withdraw();
    this.loser.withdraw();
  }
}
