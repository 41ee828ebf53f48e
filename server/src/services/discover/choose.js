import { explain } from './explain.js';
import { scoreShelf } from './scoring.js';
import { tasteOf } from './taste.js';

const DECK_SIZE = 20;
const CARDS_PER_SERIES = 2;
// A young crowd's few suggestions would be outscored by famous games, so some places are theirs.
const CROWD_PLACE_EVERY = 4;

const seriesOf = (item) => [...item.series, ...item.stem];
// IGDB splits a long series, such as Super Mario, into several. Players see only one.
const getSeriesLimitKeys = (item) => [...new Set([...seriesOf(item), item.titlePrefix])];

/** Knows which games may not be offered, and learns more with each card dealt. */
function createSieve(shelf, { owned, declined, platformIds }) {
  const families = new Set();
  const ruleOut = (item) => shelf.familyOf(item).forEach((mark) => families.add(mark));
  owned.forEach(ruleOut);
  declined.forEach(ruleOut);
  const ownedSeries = new Set(owned.flatMap(seriesOf));
  const offShelf = owned.filter(({ id }) => !shelf.slots.has(id));
  const offShelfTitles = new Set(offShelf.map(({ title }) => title));
  const dealt = new Map();

  return {
    passes: (item) =>
      item.canBeOffered &&
      (platformIds.length === 0 || item.platform.some((id) => platformIds.includes(id))) &&
      !shelf.familyOf(item).some((mark) => families.has(mark)) &&
      !item.bases.some((title) => offShelfTitles.has(title)) &&
      !(item.isBundle && seriesOf(item).some((series) => ownedSeries.has(series))) &&
      !getSeriesLimitKeys(item).some((key) => dealt.get(key) >= CARDS_PER_SERIES),
    noteDealt(item) {
      ruleOut(item);
      for (const key of getSeriesLimitKeys(item)) dealt.set(key, (dealt.get(key) ?? 0) + 1);
    },
  };
}

/** Lets a card jump a place or two, so that neighbours seldom name the same game. */
function spreadOut(cards) {
  const left = [...cards];
  const spread = [];
  const differs = ({ because }) => because.gameId !== spread.at(-1)?.because.gameId;
  while (left.length > 0) {
    spread.push(...left.splice(Math.max(0, left.slice(0, 3).findIndex(differs)), 1));
  }
  return spread;
}

/**
 * Chooses a player's cards, best first. Pure: the same knowledge and player give the same cards.
 * @param {{shelf: import('./shelf.js').Shelf, crowd: object}} knowledge
 * @param {object} player
 * @param {import('./shelf.js').Item[]} player.ranking Best first, and not empty.
 * @param {import('./shelf.js').Item[]} player.owned The whole collection, measured or not.
 * @param {import('./shelf.js').Item[]} player.declined Games waiting, or whose card was answered.
 * @param {number[]} player.platformIds Empty for any platform.
 * @returns {{gameId: number, because: import('@laurel/rules').Because}[]}
 */
export function chooseCards(knowledge, player) {
  const { shelf, crowd } = knowledge;
  const taste = tasteOf(player.ranking);
  const suggestions = crowd.suggestionsFor(taste);
  const scores = scoreShelf(knowledge, taste, suggestions);
  const sieve = createSieve(shelf, player);
  const cards = [];

  function dealFrom(pile) {
    while (pile.length > 0) {
      const item = shelf.items[pile.pop()];
      if (!sieve.passes(item)) continue;
      const because = explain(
        knowledge,
        taste,
        item,
        cards.map((card) => card.because),
      );
      if (!because) continue;
      sieve.noteDealt(item);
      return { gameId: item.id, because };
    }
    return null;
  }

  const bestLast = (slots) => [...slots].sort((a, b) => scores[a] - scores[b] || b - a);
  const everything = bestLast(scores.keys());
  const suggested = bestLast(suggestions.keys());
  while (cards.length < DECK_SIZE) {
    const isCrowdPlace = cards.length % CROWD_PLACE_EVERY === 1;
    const card = (isCrowdPlace && dealFrom(suggested)) || dealFrom(everything);
    if (!card) break;
    cards.push(card);
  }
  return spreadOut(cards);
}
