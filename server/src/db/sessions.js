import { runPrepared } from './connection.js';

// An anonymous account has no other way in, so its session never lapses.
const HAS_LAPSED = `last_used_at < now() - interval '180 days'
  and (select provider from accounts where uid = sessions.uid) <> 'anonymous'`;

export async function insertAccount(db, provider) {
  const [{ uid }] = await db('accounts').insert({ provider }).returning('uid');
  return uid;
}

export async function setProvider(db, uid, provider) {
  await db('accounts').where({ uid }).update({ provider });
}

/** Every table with a uid cascades from this row. */
export async function deleteAccountRows(db, uid) {
  await db('accounts').where({ uid }).delete();
}

export async function insertSession(db, uid, tokenHash) {
  await db('sessions').insert({ uid, token_hash: tokenHash, last_used_at: db.fn.now() });
}

/** @returns {Promise<{uid: string, needsRenewal: boolean} | undefined>} */
export async function findSession(db, tokenHash) {
  const [session] = await runPrepared(
    db,
    `select uid, last_used_at < now() - interval '1 day' as "needsRenewal"
     from sessions where token_hash = ? and not (${HAS_LAPSED})`,
    [tokenHash],
  );
  return session;
}

export async function renewSession(db, tokenHash) {
  await db('sessions').where({ token_hash: tokenHash }).update({ last_used_at: db.fn.now() });
}

export async function deleteSession(db, tokenHash) {
  await db('sessions').where({ token_hash: tokenHash }).delete();
}

export async function deleteLapsedSessions(db) {
  await db('sessions').whereRaw(HAS_LAPSED).delete();
}
