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
