import { QUORUM } from './crowd.js';
import { TRAIT_KINDS } from './shelf.js';
import { sharesOf } from './taste.js';

/**
 * Each signal's weight when the crowd has nothing to suggest, and when it has plenty. Tuned on half
 * of the benchmark's players, but held above zero: hours played say little about quality.
 */
const WEIGHTS = {
  series: [1, 1.2],
  stem: [1, 0.8],
  franchise: [0.3, 0.3],
  studio: [4, 0.5],
  genre: [1.8, 1.2],
  theme: [1.2, 0.6],
  platform: [4, 0.5],
  reach: [5, 4],
  era: [0.9, 0.5],
  fame: [0.7, 0.03],
  quality: [0.1, 0.05],
  listed: [0.2, 0.25],
  suggested: [12, 16],
};

const SUGGESTIONS_FOR_HALF_TRUST = 10;
const ERA_YEARS = 2;
const ORDINARY_RATING = 70;

/** By slot, the cosine between each game's traits of one kind and the player's. */
function likeness(shelf, taste, kind) {
  const { holders, rarity, lengthOf, lengths } = shelf.traits[kind];
  const cosines = new Float32Array(shelf.items.length);
  for (const [trait, share] of sharesOf(taste, (item) => item[kind], lengthOf)) {
    const pull = share * rarity(trait);
    for (const slot of holders.get(trait) ?? []) cosines[slot] += pull / lengths[slot];
  }
  return cosines;
}

/** By slot, the largest share of the player's games that one of the game's platforms runs. */
function reach(shelf, taste) {
  const largest = new Float32Array(shelf.items.length);
  for (const [platform, share] of sharesOf(taste, (item) => item.platform)) {
    for (const slot of shelf.traits.platform.holders.get(platform) ?? []) {
      largest[slot] = Math.max(largest[slot], share);
    }
  }
  return largest;
}

/** How near a year is to those of the player's games. */
function eraOf(taste) {
  const shares = [...sharesOf(taste, ({ year }) => (year ? [year] : []))];
  const known = new Map();
  return (year) => {
    if (!known.has(year)) {
      const near = ([other, share]) => share * Math.exp(-Math.abs(year - other) / ERA_YEARS);
      known.set(year, Math.log(shares.reduce((sum, share) => sum + near(share), 0.01)));
    }
    return known.get(year);
  };
}

/**
 * Scores every game on the shelf for one player. Higher is better.
 * @param {Map<number, number>} suggestions The crowd's, for this taste.
 * @returns {Float32Array} By slot.
 */
export function scoreShelf({ shelf, crowd }, taste, suggestions) {
  const trust = suggestions.size / (suggestions.size + SUGGESTIONS_FOR_HALF_TRUST);
  const weight = Object.fromEntries(
    Object.entries(WEIGHTS).map(([name, [alone, backed]]) => [
      name,
      alone + trust * (backed - alone),
    ]),
  );

  const reaches = reach(shelf, taste);
  const era = eraOf(taste);
  const scores = new Float32Array(shelf.items.length);
  shelf.items.forEach(({ year, rating, ratingCount }, slot) => {
    scores[slot] =
      weight.reach * reaches[slot] +
      weight.era * era(year) +
      weight.fame * Math.log(1 + ratingCount) +
      weight.quality * ((rating ?? ORDINARY_RATING) / 10) +
      weight.listed * Math.log(Math.max(1, crowd.listed[slot] / (QUORUM - 1)));
  });
  // Square roots make a first match count for more than a tenth.
  for (const kind of TRAIT_KINDS) {
    const cosines = likeness(shelf, taste, kind);
    const worth = weight[kind];
    for (let slot = 0; slot < scores.length; slot++)
      scores[slot] += worth * Math.sqrt(cosines[slot]);
  }
  for (const [slot, strength] of suggestions)
    scores[slot] += weight.suggested * Math.sqrt(strength);
  return scores;
}
