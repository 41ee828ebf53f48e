import { eventOf, rankedInOrder } from './events.js';
import { firstIds } from './games.js';
import { newPlayer } from './player.js';
import { handOff, signedInPlayer } from './signIn.js';

/** An Apple player with a row in every table that belongs to accounts. */
export async function fullAccount(stack) {
  const [waitingId, unplayedId, cardId, ...gameIds] = firstIds(9);
  const player = await signedInPlayer(stack, 'apple');
  const [{ id: recId }] = await stack
    .db('recommendations')
    .insert({ uid: player.uid, game_id: cardId, reason: {} }, 'id');
  const played = rankedInOrder(gameIds);
  await player.record([
    ...played,
    eventOf('wait', { gameIds: [waitingId] }),
    eventOf('unplayed', { gameId: unplayedId }),
    eventOf('card', { recId, state: 'dismissed' }),
    eventOf('snapshot', { gameIds }),
    eventOf('widgetQueue', { pairs: [gameIds.slice(-2)] }),
  ]);
  const { proof } = await handOff(stack, 'apple', { login: player.login });
  await (await newPlayer(stack)).post('/auth/link', proof);
  return { ...player, gameIds, waitingId, recId, duelId: played.at(-1).id };
}

/** The rows that hold this text in any column, by table. Tables with none are left out. */
export async function rowsMentioning({ db }, text) {
  const found = {};
  for (const table of await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')) {
    const { rows } = await db.raw(
      'select cast(t as text) from ?? as t where strpos(cast(t as text), ?) > 0 order by 1',
      [table, text],
    );
    if (rows.length > 0) found[table] = rows;
  }
  return found;
}
