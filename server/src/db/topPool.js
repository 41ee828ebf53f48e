import { GAME_COLUMNS, toGame } from './games.js';

const SHOWCASE_MAX_STARTER_RANK = 30;

/**
 * The best games by a Bayesian average: each rating is blended with `prior.votes` imaginary votes
 * of `prior.rating`, so that a perfect score from three fans doesn't beat a classic.
 */
export function findBestRated(db, { gameTypes, prior, limit }) {
  return db('games')
    .select('id', 'name', 'year', 'cover_image_id', 'rating_count', 'game_type', 'parent_id')
    .select('series', 'franchises')
    .where({ hidden: false, version_parent_id: null })
    .whereRaw('rating_count > 0 and rating is not null')
    .whereRaw('coalesce(game_type = any(?), true)', [gameTypes])
    .orderByRaw('(rating * rating_count + ?) / (rating_count + ?) desc, id', [
      prior.rating * prior.votes,
      prior.votes,
    ])
    .limit(limit);
}

export async function replaceTopPool(trx, rows) {
  await trx('top_pool').delete();
  if (rows.length > 0) await trx('top_pool').insert(rows);
}

export async function findTopPool(db) {
  const rows = await db('top_pool')
    .join('games', 'games.id', 'top_pool.game_id')
    .select(...GAME_COLUMNS, 'starter_rank')
    .orderBy('rank');
  return {
    games: rows.map(toGame),
    starterIds: rows.toSorted((a, b) => a.starter_rank - b.starter_rank).map((row) => row.id),
  };
}

/** Of the best-known games, the three best rated whose covers fill a 3:4 slot. */
export async function findShowcase(db) {
  const rows = await db('top_pool')
    .join('games', 'games.id', 'game_id')
    .select(GAME_COLUMNS)
    .where({ hidden: false })
    .whereRaw('cover_width between cover_height * 0.7 and cover_height * 0.8')
    .where('starter_rank', '<=', SHOWCASE_MAX_STARTER_RANK)
    .orderBy('rank')
    .limit(3);
  return rows.map(toGame);
}
