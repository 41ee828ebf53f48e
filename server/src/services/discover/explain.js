import { canWordTrait } from '@laurel/rules';

/** How much a player learns from hearing of each kind of link. */
const TELLING = { series: 12, studio: 5, franchise: 4, players: 10, likeness: 1 };
const WELL_RATED = 75;

const shared = (a, b, kind) => a[kind].filter((trait) => b[kind].includes(trait));

/** The rarest genre or theme that two games share, and how alike they are in both. */
function likeness({ traits }, yours, item) {
  const link = { strength: 0 };
  let rarest = -Infinity;
  for (const kind of ['genre', 'theme']) {
    const { rarity, lengthOf } = traits[kind];
    const common = shared(yours, item, kind).filter((traitId) => canWordTrait(kind, traitId));
    for (const traitId of common) {
      link.strength +=
        (TELLING.likeness * rarity(traitId)) / (2 * lengthOf(yours) * lengthOf(item));
      if (rarity(traitId) > rarest) Object.assign(link, { kind, traitId });
      rarest = Math.max(rarest, rarity(traitId));
    }
  }
  return link;
}

function linksBetween({ shelf, crowd }, yours, item) {
  const kind = ['series', 'studio', 'franchise'].find((each) => shared(yours, item, each).length);
  return [
    kind ? { kind, strength: TELLING[kind] } : likeness(shelf, yours, item),
    { kind: 'players', strength: TELLING.players * crowd.bond(yours, item) },
  ];
}

/**
 * The most telling true link between a game and one of the player's, or null if there is none.
 * @param {import('@laurel/rules').Because[]} given Reasons on earlier cards. The games that they
 *   name give way, so that a deck doesn't speak only of the No. 1.
 * @returns {import('@laurel/rules').Because | null}
 */
export function explain(knowledge, taste, item, given) {
  let best = item.rating >= WELL_RATED ? { kind: 'acclaim', gameId: taste[0].item.id } : null;
  let bestWorth = 0;
  for (const { item: yours, weight } of taste) {
    const mentions = given.filter(({ gameId }) => gameId === yours.id).length;
    for (const { strength, ...link } of linksBetween(knowledge, yours, item)) {
      const worth = (strength * Math.sqrt(weight)) / (1 + mentions / 4);
      if (worth > bestWorth) [best, bestWorth] = [{ ...link, gameId: yours.id }, worth];
    }
  }
  return best;
}
