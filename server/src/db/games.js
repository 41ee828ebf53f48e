/**
 * A game as the app knows it. Whatever the catalogue doesn't know is null.
 *
 * @typedef {object} Game
 * @property {number} id IGDB's id
 * @property {string} name
 * @property {?string} coverImageId
 * @property {?string} coverColor `#rrggbb`, once it has been worked out
 * @property {?number} year
 * @property {number[]} platformIds
 * @property {number[]} genreIds
 * @property {?number} rating 0 to 100
 */

/** The columns that `toGame` reads. */
export const GAME_COLUMNS = [
  'id',
  'name',
  'cover_image_id',
  'cover_color',
  'year',
  'platform_ids',
  'genre_ids',
  'rating',
].map((column) => `games.${column}`);

/** @returns {Game} */
export function toGame(row) {
  return {
    id: row.id,
    name: row.name,
    coverImageId: row.cover_image_id,
    coverColor: row.cover_color,
    year: row.year,
    platformIds: row.platform_ids,
    genreIds: row.genre_ids,
    rating: row.rating,
  };
}

/**
 * The games with these ids, in the same order. Unknown ids are left out. Hidden games are found,
 * since a player may own one.
 *
 * @returns {Promise<Game[]>}
 */
export async function findGames(db, ids) {
  if (ids.length === 0) return [];
  const rows = await db('games').select(GAME_COLUMNS).whereRaw('id = any(?)', [ids]);
  const games = new Map(rows.map((row) => [row.id, toGame(row)]));
  return [...new Set(ids)].flatMap((id) => games.get(id) ?? []);
}
