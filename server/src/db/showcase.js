import { GAME_COLUMNS, toGame } from './games.js';

const BEST_KNOWN = 30;

/** Of the best-known games, the three best rated whose covers fill a 3:4 slot. */
export async function findShowcase(db) {
  const rows = await db('top_pool')
    .join('games', 'games.id', 'game_id')
    .select(GAME_COLUMNS)
    .where({ hidden: false })
    .whereRaw('cover_width between cover_height * 0.7 and cover_height * 0.8')
    .where('starter_rank', '<=', BEST_KNOWN)
    .orderBy('rank')
    .limit(3);
  return rows.map(toGame);
}
