import { runPrepared } from './connection.js';

const BEST_KNOWN = 8000;
const BEST_KNOWN_PER_PLATFORM = 60;

const ITEM_COLUMNS = `id, name, year, rating, rating_count, game_type, parent_id, version_parent_id,
  hidden, series, franchises, studios, genre_ids, theme_ids, platform_ids`;

/** Changes each time the catalogue's sync begins or ends a stage. */
export async function readCatalogueVersion(db) {
  return JSON.stringify(await db('catalogue_sync').first('stage', 'synced_to'));
}

/** The games worth recommending: the best known overall, and on each platform however small. */
export async function readCandidateIds(db) {
  const { rows } = await db.raw(
    `with rated as (
       select id, rating_count, platform_ids from games where rating_count > 0 and not hidden
     )
     (select id from rated order by rating_count desc, id limit ?)
     union
     select id from (
       select id, row_number() over (partition by platform order by rating_count desc, id) as place
       from rated, unnest(platform_ids) as platform
     ) as placed where place <= ?`,
    [BEST_KNOWN, BEST_KNOWN_PER_PLATFORM],
  );
  return rows.map(({ id }) => id);
}

export async function readItemRows(db, ids) {
  return (await db.raw(`select ${ITEM_COLUMNS} from games where id = any(?)`, [ids])).rows;
}

export function readRevisions(db) {
  return db('accounts').select('uid', 'revision').where('added_count', '>', 1);
}

/** The first `length` game ids of each account's ranking, in the order of `rankingOf`. */
export async function readRankingTops(db, uids, length) {
  const { rows } = await db.raw(
    `select uid, revision, to_json(array(
       select game_id from collection_entries as entry
       where entry.uid = accounts.uid and state <> 'pending'
       order by state = 'settling', elo desc, serial limit ?
     )) as "gameIds"
     from accounts where uid = any(?)`,
    [length, uids],
  );
  return rows;
}

/** As much of an account as its cards depend on. Undefined if the account is gone. */
export async function readPlayer(db, uid) {
  const [player] = await runPrepared(
    db,
    `select locale, platform_ids as "platformIds",
       (select coalesce(json_agg(entry), '[]') from (
          select game_id as "gameId", elo, duels, state, serial
          from collection_entries where uid = :uid
        ) as entry) as entries,
       to_json(array(
         select game_id from waiting_items where uid = :uid
         union select game_id from recommendations where uid = :uid and state <> 'new'
       )) as "declinedIds"
     from accounts where uid = :uid`,
    { uid },
  );
  return player;
}

/**
 * Gives each pick its card's id. A game keeps one card per account for good, with the reason for
 * which it was first offered, since a phone may answer it much later.
 * @returns {Promise<Map<number, string>>} By game id.
 */
export async function saveCards(db, uid, picks) {
  async function readIds() {
    const rows = await runPrepared(
      db,
      'select game_id, id from recommendations where uid = ? and game_id = any(?)',
      [uid, picks.map(({ gameId }) => gameId)],
    );
    return new Map(rows.map((row) => [row.game_id, row.id]));
  }

  const ids = await readIds();
  const rows = picks
    .filter(({ gameId }) => !ids.has(gameId))
    .map(({ gameId, because }) => ({ game_id: gameId, reason: because }));
  if (rows.length === 0) return ids;
  // The join skips an account deleted meanwhile, and the order keeps two requests from deadlock.
  await db.raw(
    `insert into recommendations (uid, game_id, reason)
     select uid, game_id, reason
     from (select uid from accounts where uid = ? for key share) as account,
       jsonb_to_recordset(?) as pick(game_id int, reason jsonb)
     order by game_id on conflict do nothing`,
    [uid, JSON.stringify(rows)],
  );
  return readIds();
}
