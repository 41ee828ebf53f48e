// A second duel lifts even a loser above every settling game. That is no win, so a winner is only
// ever marked for rising, and a loser for falling.

export const riseOf = ({ from, to }) => (from === null ? 'new' : Math.max(0, from - to));
export const fallOf = ({ from, to }) => (from === null ? 'new' : Math.min(0, from - to));

/** The word for what a duel did to its winner's place. */
export function outcomeOf({ from, to }) {
  if (from === null) return 'joined';
  if (from === to) return 'held';
  return to < from ? 'rose' : 'won';
}
