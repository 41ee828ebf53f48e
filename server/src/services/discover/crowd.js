/** How much of each player's ranking the crowd knows. */
export const LIST_LENGTH = 50;
/** Fewer players than this prove nothing, and could be told apart. */
export const QUORUM = 5;

const RIDGE = 30;
const SOLVER_STEPS = 4;

/** "Highly" is the top half of a list, and the podium of a short one. */
export const highlyRanked = (list) => list.slice(0, Math.max(3, Math.ceil(list.length / 2)));

function dot(a, b) {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
  return sum;
}

/** A few steps of preconditioned conjugate gradients towards `multiply(x) = target`. */
function solve(multiply, diagonal, target) {
  const solution = new Float64Array(target.length);
  const residual = target.slice();
  const scaled = new Float64Array(target.length);
  const direction = new Float64Array(target.length);
  let lastError = Infinity;
  for (let step = 0; step < SOLVER_STEPS; step++) {
    for (let at = 0; at < scaled.length; at++) scaled[at] = residual[at] / diagonal[at];
    const error = dot(residual, scaled);
    if (error < Number.EPSILON) break;
    for (let at = 0; at < scaled.length; at++) {
      direction[at] = scaled[at] + (error / lastError) * direction[at];
    }
    const change = multiply(direction);
    const stride = error / dot(direction, change);
    for (let at = 0; at < scaled.length; at++) {
      solution[at] += stride * direction[at];
      residual[at] -= stride * change[at];
    }
    lastError = error;
  }
  return solution;
}

/**
 * What players rank highly together.
 * @param {number[][]} rankings The top of each player's ranking, as game ids, best first.
 * @param {import('./shelf.js').Shelf} shelf
 */
export function createCrowd(rankings, { items, slots }) {
  const lists = [];
  const listed = new Uint32Array(items.length);
  const diagonal = new Float64Array(items.length).fill(RIDGE);
  const fans = items.map(() => []);
  const slotsOf = (ids) => ids.map((id) => slots.get(id)).filter((slot) => slot !== undefined);

  for (const ranking of rankings) {
    const list = slotsOf(ranking);
    // A long list says less about any one of its pairs.
    const say = 1 / Math.sqrt(ranking.length);
    lists.push({ list, say });
    for (const slot of list) {
      listed[slot]++;
      diagonal[slot] += say;
    }
    const favourites = slotsOf(highlyRanked(ranking));
    for (const slot of favourites) fans[slot].push(favourites);
  }

  function countPartners(slot) {
    const counts = new Uint32Array(items.length);
    for (const favourites of fans[slot]) for (const other of favourites) counts[other]++;
    const partners = [];
    for (let other = 0; other < counts.length; other++) {
      if (counts[other] >= QUORUM && other !== slot) partners.push(other);
    }
    const bondOf = (other) => counts[other] / Math.sqrt(fans[slot].length * fans[other].length);
    return { partners: Uint32Array.from(partners), bonds: Float32Array.from(partners, bondOf) };
  }

  const counted = [];
  function partnersOf({ id }) {
    const slot = slots.get(id);
    if (!(fans[slot]?.length >= QUORUM)) return { partners: [], bonds: [] };
    return (counted[slot] ??= countPartners(slot));
  }

  function multiply(vector) {
    const product = vector.map((value) => value * RIDGE);
    for (const { list, say } of lists) {
      let sum = 0;
      for (let at = 0; at < list.length; at++) sum += vector[list[at]];
      if (sum !== 0) for (let at = 0; at < list.length; at++) product[list[at]] += sum * say;
    }
    return product;
  }

  return {
    /** By slot, how many players have the game near the top of their ranking. */
    listed,

    /** From 0 to 1, how far two games have the same fans. 0 unless a quorum ranks both highly. */
    bond(item, other) {
      const { partners, bonds } = partnersOf(item);
      return bonds[partners.indexOf(slots.get(other.id))] ?? 0;
    },

    /**
     * The games that a quorum pairs with one of the player's, and how well each completes their
     * list. This is the EASE ridge regression, solved for one list rather than inverted for all,
     * so that there is no model to train or store.
     * @param {import('./taste.js').Taste} taste
     * @returns {Map<number, number>} Slot to strength.
     */
    suggestionsFor(taste) {
      const paired = new Uint8Array(items.length);
      const target = new Float64Array(items.length);
      for (const { item, weight } of taste) {
        for (const slot of partnersOf(item).partners) paired[slot] = 1;
        if (slots.has(item.id)) target[slots.get(item.id)] = Math.sqrt(weight);
      }
      const suggestions = new Map();
      if (!paired.includes(1)) return suggestions;
      solve(multiply, diagonal, target).forEach((value, slot) => {
        if (paired[slot] && !target[slot])
          suggestions.set(slot, Math.max(0, -value * diagonal[slot]));
      });
      return suggestions;
    },
  };
}
