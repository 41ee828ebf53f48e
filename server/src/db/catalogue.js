import { GAME_COLUMNS, toGame } from './games.js';

/** Inserts or updates whole rows of `games`. A colour is kept for as long as its image is. */
export async function upsertGames(db, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  // One JSON parameter is several times faster to send and plan than ten thousand bindings.
  await db.raw(
    `insert into games (${columns})
     select ${columns} from json_populate_recordset(null::games, ?)
     on conflict (id) do update set
       ${columns.map((column) => `${column} = excluded.${column}`)},
       cover_color = case when games.cover_image_id = excluded.cover_image_id
                          then games.cover_color end,
       fetched_at = now()`,
    [JSON.stringify(rows)],
  );
}

const hide = (query) => query.where({ hidden: false }).update({ hidden: true }).returning('*');

/** @returns the rows that were visible until now */
export const hideGames = (db, ids) => hide(db('games').whereIn('id', ids));

/** Hides the games after `afterId` that an unbroken run of `ids` skips, and returns their rows. */
export const hideGamesMissingFrom = (db, ids, afterId) =>
  hide(db('games').whereRaw('id > ? and id < ? and id <> all(?)', [afterId, ids.at(-1), ids]));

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
