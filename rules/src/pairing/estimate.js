import { Evidence, priorBelief } from './belief.js';

/** Passes over new answers. A cold start, where all are new, has settled by then. */
const SETTLING_PASSES = 4;
/** Older answers weighed again with each new one, in rotation, so a long history costs no more. */
const REVISITS = 1000;

/** The private estimate of each game's strength. It chooses pairs, and never orders the list. */
export class Estimate {
  beliefs = new Map();
  /** Winner id to its row of `wins` as last read, and the evidence made from that row. */
  rows = new Map();
  toRevisit = [];
  wins = null;

  /** @returns {{mean: number, variance: number}} */
  strengthOf(gameId) {
    const { precision, pull } = this.beliefOf(gameId);
    return { mean: pull / precision, variance: 1 / precision };
  }

  /** Catches up with who beat whom, whether answers were added, undone or replaced by a sync. */
  update(wins) {
    if (wins === this.wins) return;
    this.wins = wins;
    const added = [];
    for (const winnerId of this.rows.keys()) {
      if (!wins[winnerId]) this.readRow(winnerId, {}, added);
    }
    for (const key of Object.keys(wins)) this.readRow(Number(key), wins[key], added);

    for (let pass = 0; pass < SETTLING_PASSES; pass++) {
      for (const evidence of added) evidence.weigh();
    }
    this.revisit();
  }

  beliefOf(gameId) {
    if (!this.beliefs.has(gameId)) this.beliefs.set(gameId, priorBelief());
    return this.beliefs.get(gameId);
  }

  /** Keeps the evidence that a row still holds, withdraws the rest, and puts the new in `added`. */
  readRow(winnerId, beaten, added) {
    const known = this.rows.get(winnerId);
    if (known?.beaten === beaten) return;

    const winner = this.beliefOf(winnerId);
    const unmatched = known?.evidence ?? [];
    const evidence = [];
    for (const loserId of Object.keys(beaten)) {
      const loser = this.beliefOf(Number(loserId));
      for (let win = 0; win < beaten[loserId]; win++) {
        const index = unmatched.findIndex((old) => old.loser.belief === loser);
        if (index === -1) added.push(new Evidence(winner, loser));
        evidence.push(index === -1 ? added.at(-1) : unmatched.splice(index, 1)[0]);
      }
    }
    unmatched.forEach((old) => old.withdraw());
    this.rows.set(winnerId, { beaten, evidence });
  }

  revisit() {
    if (this.toRevisit.length === 0) this.toRevisit = [...this.rows.keys()];
    for (let weighed = 0; weighed < REVISITS && this.toRevisit.length > 0;) {
      const { evidence } = this.rows.get(this.toRevisit.pop());
      for (const answer of evidence) answer.weigh();
      weighed += evidence.length;
    }
  }
}
