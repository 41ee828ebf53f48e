import { randomLcg, randomNormal } from 'd3-random';
import { builtInPlatforms } from './built-in/index.js';
import { createTitles } from './generatedTitles.js';

const FULL_CATALOGUE_SIZE = 334_499;

// IGDB's ids, roughly commonest first.
const GENRES = [31, 32, 12, 15, 13, 5, 9, 8, 33, 14, 10, 34, 4, 25, 2, 16, 24, 11, 7, 35];
const THEMES = [1, 17, 18, 19, 27, 38, 21, 22, 43, 33, 39, 23, 31, 35, 40];
const TYPE = { main: 0, addOn: 1, remaster: 9 };

const NUMERALS = ['II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII'];
const EDITIONS = ['Deluxe', 'Gold', "Collector's", 'Game of the Year', 'Complete'];
// About this many of IGDB's games have votes, however many it lists.
const RATED_GAMES = 6000;
const MOST_VOTES = 5800;

function createDice(seed) {
  const random = randomLcg(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const favour = (items) => items[Math.floor(random() ** 2 * items.length)];
  return {
    random,
    between,
    favour,
    chance: (share) => random() < share,
    pick: (items) => items[between(0, items.length - 1)],
    some: (items, most) => [...new Set(Array.from(Array(between(1, most)), () => favour(items)))],
  };
}

/**
 * An invented catalogue in IGDB's expanded shape, with series, editions, add-ons, shared names and
 * a long tail that nobody has rated. Ids run from 1, and the same seed gives the same games.
 */
export function generateGames({ count = FULL_CATALOGUE_SIZE, seed = 1 } = {}) {
  const dice = createDice(seed);
  const { random, between, chance, pick, favour, some } = dice;
  const titles = createTitles(dice);
  const quality = randomNormal.source(random)(70, 7);
  const platformIds = builtInPlatforms.map(({ id }) => id);
  const credits = Array.from({ length: Math.ceil(count / 40) }, (_, index) => [
    { id: index + 1, company: { id: index + 1, name: titles.studio() }, developer: true },
  ]);
  const games = [];

  function add(fields, year, fame) {
    const id = games.length + 1;
    const [width, height] = chance(0.92) ? [600, 800] : [pick([600, 840]), 600];
    const game = {
      id,
      game_type: TYPE.main,
      cover: { id, image_id: `gen${id.toString(36)}`, width, height },
      first_release_date: Date.UTC(Math.min(year, 2026), between(0, 11), between(1, 28)) / 1000,
      ...fields,
    };
    if (fame > 0) {
      game.total_rating_count = Math.ceil(fame * (0.4 + 0.6 * random()));
      game.total_rating = Math.min(97, quality() + 4 * Math.log10(game.total_rating_count));
    }
    games.push(game);
    return game;
  }

  function addWithOffshoots(fields, year, fame) {
    const { id, name } = add(fields, year, fame);
    const offshoot = (changes, later) => add({ ...fields, ...changes }, year + later, fame / 10);
    if (chance(0.06)) {
      offshoot({ name: `${name}: ${pick(EDITIONS)} Edition`, version_parent: id }, 1);
    }
    if (chance(0.02)) {
      offshoot({ name: `${name} Remastered`, game_type: TYPE.remaster, parent_game: id }, 8);
    }
    while (chance(0.1)) {
      offshoot(
        { name: `${name} - ${titles.subtitle()}`, game_type: TYPE.addOn, parent_game: id },
        1,
      );
    }
  }

  function addFamily() {
    const name = titles.title();
    const fame = chance(RATED_GAMES / count) ? MOST_VOTES / (1 + 200 * random()) : 0;
    const sequels = chance(fame ? 0.35 : 0.06) ? favour([1, 2, 3, 4, 5, 6, 7]) : 0;
    const shared = {
      platforms: some(platformIds, 4),
      genres: some(GENRES, 3),
      themes: some(THEMES, 3),
      involved_companies: favour(credits),
      collections: sequels > 0 ? [{ id: games.length + 1, name }] : undefined,
    };
    const year = 2026 - 2 * sequels - Math.floor(random() ** 2.5 * 36);
    const isRoman = chance(0.3);

    addWithOffshoots({ ...shared, name }, year, fame);
    for (let index = 0; index < sequels; index += 1) {
      const numbered = `${name} ${isRoman ? NUMERALS[index] : index + 2}`;
      const sequel = chance(0.4) ? `${numbered}: ${titles.subtitle()}` : numbered;
      addWithOffshoots({ ...shared, name: sequel }, year + 2 * (index + 1), fame);
    }
  }

  while (games.length < count) addFamily();
  return games.slice(0, count);
}
