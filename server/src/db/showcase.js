import { GAME_COLUMNS, toGame } from './games.js';

/** The three best-known games whose covers fill a 3:4 slot. */
export async function findShowcase(db) {
  const rows = await db('top_pool')
    .join('games', 'games.id', 'game_id')
    .select(GAME_COLUMNS)
    .where({ hidden: false })
    .whereRaw('cover_width between cover_height * 0.7 and cover_height * 0.8')
    .orderBy('starter_rank')
    .limit(3);
  return rows.map(toGame);
}
