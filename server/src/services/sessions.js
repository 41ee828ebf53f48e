import { hash, randomBytes } from 'node:crypto';
import { findSession, insertAccount, insertSession } from '../db/sessions.js';

// Only hashes are stored, so a copy of the database signs nobody in.
const hashToken = (token) => hash('sha256', token, 'buffer');

export async function openSession(db, uid) {
  const sessionToken = randomBytes(32).toString('base64url');
  await insertSession(db, uid, hashToken(sessionToken));
  return sessionToken;
}

export function openAnonymousSession(db) {
  return db.transaction(async (trx) => {
    const uid = await insertAccount(trx, 'anonymous');
    return { uid, provider: 'anonymous', sessionToken: await openSession(trx, uid) };
  });
}

/** @returns {Promise<string | undefined>} The uid of the token's account, if it has one. */
export async function uidOfToken(db, token) {
  return (await findSession(db, hashToken(token)))?.uid;
}
