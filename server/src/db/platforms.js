export async function upsertPlatforms(db, rows) {
  await db('platforms').insert(rows).onConflict('id').merge();
}

export async function recountPlatforms(db) {
  await db.raw(`
    with counts as materialized (
      select unnest(platform_ids) as id, count(*) as games from games where not hidden group by 1
    )
    update platforms
    set games = coalesce((select games from counts where counts.id = platforms.id), 0)`);
}

/** The platforms that have games, commonest first. */
export function findPlatforms(db) {
  return db('platforms')
    .select('id', 'name', 'short_name as shortName', 'maker', 'games')
    .where('games', '>', 0)
    .orderBy([{ column: 'games', order: 'desc' }, 'name']);
}
