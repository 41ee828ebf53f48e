import { runPrepared } from './connection.js';

export async function insertAccount(db, provider) {
  const [{ uid }] = await db('accounts').insert({ provider }).returning('uid');
  return uid;
}

export async function insertSession(db, uid, tokenHash) {
  await db('sessions').insert({ uid, token_hash: tokenHash, last_used_at: db.fn.now() });
}

export async function findSession(db, tokenHash) {
  const [session] = await runPrepared(db, 'select uid from sessions where token_hash = ?', [
    tokenHash,
  ]);
  return session;
}
