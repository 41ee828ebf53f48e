import { solve } from './solve.js';

/** How much of each player's ranking the crowd knows. */
export const LIST_LENGTH = 50;
/** Fewer players than this prove nothing, and could be told apart. */
export const QUORUM = 5;

const RIDGE = 30;

/** "Highly" is the top half of a list, and the podium of a short one. */
const highlyRanked = (list) => list.slice(0, Math.max(3, Math.ceil(list.length / 2)));

/** The vector times the matrix of games listed together, without building that matrix. */
function multiply(lists, vector) {
  const product = new Float64Array(vector.length);
  for (let slot = 0; slot < vector.length; slot++) product[slot] = vector[slot] * RIDGE;
  for (const { list, say } of lists) {
    let sum = 0;
    for (let at = 0; at < list.length; at++) sum += vector[list[at]];
    sum *= say;
    if (sum !== 0) for (let at = 0; at < list.length; at++) product[list[at]] += sum;
  }
  return product;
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

  function slotsOf(ids) {
    const found = [];
    for (const id of ids) if (slots.has(id)) found.push(slots.get(id));
    return found;
  }

  function add(ranking) {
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

  rankings.forEach(add);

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

  return {
    /** Takes in one more player. Only before the crowd is first consulted. */
    add,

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
      const solution = solve((vector) => multiply(lists, vector), diagonal, target);
      solution.forEach((value, slot) => {
        if (paired[slot] && !target[slot])
          suggestions.set(slot, Math.max(0, -value * diagonal[slot]));
      });
      return suggestions;
    },
  };
}
