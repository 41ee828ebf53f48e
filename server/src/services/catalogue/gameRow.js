const EROTIC_THEME = 42;
const MAX_INTEGER = 2 ** 31 - 1;

/** What to ask IGDB for so that `toGameRow` has all it reads. */
export const GAME_FIELDS = [
  'name',
  'cover.image_id',
  'cover.width',
  'cover.height',
  'first_release_date',
  'platforms',
  'genres',
  'themes',
  'total_rating',
  'aggregated_rating',
  'total_rating_count',
  'game_type',
  'parent_game',
  'version_parent',
  'collections.name',
  'franchises.name',
  'involved_companies.developer',
  'involved_companies.company.name',
  'alternative_names.name',
].join(',');

export const IMAGE_ID = /^[\w-]{1,64}$/;

// A field of the wrong kind reads as unknown. Otherwise one odd row would fail its page for ever.
export const isId = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_INTEGER;
export const text = (value) =>
  typeof value === 'string' ? value.toWellFormed().replaceAll('\0', '').trim() : '';
const integer = (value) => (isId(value) ? value : null);
const list = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);
const ids = (value) => list(value).filter(isId);

function namedList(value) {
  const items = list(value).map(({ id, name }) => ({ id, name: text(name) }));
  const known = items.filter(({ id, name }) => isId(id) && name);
  return [...new Map(known.map((item) => [item.id, item])).values()];
}

function yearOf(seconds) {
  return Number.isFinite(seconds) ? integer(new Date(seconds * 1000).getUTCFullYear()) : null;
}

/** One of IGDB's games as a row of `games`. Adult and nameless ones come out `hidden`. */
export function toGameRow(game) {
  const name = text(game.name);
  const imageId = text(game.cover?.image_id);
  const themeIds = ids(game.themes);
  const rating = [game.total_rating, game.aggregated_rating].find(Number.isFinite);
  const developers = list(game.involved_companies).filter(({ developer }) => developer);
  return {
    id: game.id,
    name,
    cover_image_id: IMAGE_ID.test(imageId) ? imageId : null,
    cover_width: integer(game.cover?.width),
    cover_height: integer(game.cover?.height),
    year: yearOf(game.first_release_date),
    platform_ids: ids(game.platforms),
    genre_ids: ids(game.genres),
    theme_ids: themeIds,
    rating: rating === undefined ? null : Math.round(rating * 100) / 100,
    rating_count: integer(game.total_rating_count) ?? 0,
    game_type: integer(game.game_type),
    parent_id: integer(game.parent_game),
    version_parent_id: integer(game.version_parent),
    series: namedList(game.collections),
    franchises: namedList(game.franchises),
    studios: namedList(developers.map(({ company }) => company)),
    alternative_names: list(list(game.alternative_names).map((other) => text(other.name))),
    hidden: !name || themeIds.includes(EROTIC_THEME),
  };
}
