import { titleKey } from '../search/normalise.js';
import {
  familyOf,
  getTitlePrefix,
  instalmentOf,
  isAddOn,
  isBundle,
  possibleBases,
  stemOf,
} from './editions.js';

/**
 * @typedef {ReturnType<typeof toItem>} Item A game as the recommender sees it.
 * @typedef {ReturnType<typeof createShelf>} Shelf
 */

export const TRAIT_KINDS = ['series', 'stem', 'franchise', 'studio', 'genre', 'theme', 'platform'];

const idsOf = (named) => [...new Set(named.map(({ id }) => id))];

/** @param {object} row A row of `games`. */
export function toItem(row) {
  const title = titleKey(row.name);
  return {
    id: row.id,
    year: row.year,
    rating: row.rating,
    ratingCount: row.rating_count,
    title,
    bases: possibleBases(row),
    marks: [row.id, row.parent_id, row.version_parent_id, title, instalmentOf(row.name)].filter(
      Boolean,
    ),
    isBundle: isBundle(row),
    canBeOffered: !row.hidden && !isAddOn(row),
    series: idsOf(row.series),
    // IGDB leaves many games out of their series, so the title stands in for it.
    stem: [stemOf(row.name)],
    titlePrefix: getTitlePrefix(row.name),
    franchise: idsOf(row.franchises),
    studio: idsOf(row.studios),
    genre: row.genre_ids,
    theme: row.theme_ids,
    platform: row.platform_ids,
  };
}

function indexTrait(items, kind) {
  const holders = new Map();
  items.forEach((item, slot) => {
    for (const trait of item[kind]) {
      if (!holders.has(trait)) holders.set(trait, []);
      holders.get(trait).push(slot);
    }
  });
  // Sharing a rare trait says more than sharing a common one.
  const rarest = Math.log(items.length + 1);
  const rarities = new Map(
    [...holders].map(([trait, { length }]) => [trait, rarest - Math.log(length)]),
  );
  const rarity = (trait) => rarities.get(trait) ?? rarest;
  const lengthOf = (item) => Math.sqrt(item[kind].reduce((sum, id) => sum + rarity(id), 0)) || 1;
  return { holders, rarity, lengthOf, lengths: Float32Array.from(items, lengthOf) };
}

/**
 * The games that cards are chosen from, indexed by trait. A game's place in `items` is its slot,
 * and every array of scores is laid out by slot.
 * @param {Item[]} unsorted
 */
export function createShelf(unsorted) {
  const items = unsorted.toSorted((a, b) => b.ratingCount - a.ratingCount || a.id - b.id);
  // Of two games with one title, the better known is the one that editions are named after.
  const byTitle = new Map(items.map((item) => [item.title, item]).reverse());
  return {
    items,
    slots: new Map(items.map(({ id }, slot) => [id, slot])),
    traits: Object.fromEntries(TRAIT_KINDS.map((kind) => [kind, indexTrait(items, kind)])),
    familyOf: (item) => familyOf(item, byTitle),
  };
}
