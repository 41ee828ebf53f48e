const EXPIRING_TABLES = ['sign_in_steps', 'merge_offers', 'pending_revocations'];

// Expiry is on the database's clock, which every server shares.
const after = (db, interval) => db.raw('now() + cast(? as interval)', [interval]);
const unexpired = (db, table) => db(table).where('expires_at', '>', db.fn.now());

export async function insertStep(db, { kind, secretHash, details, life }) {
  await db('sign_in_steps').insert({
    kind,
    secret_hash: secretHash,
    details,
    expires_at: after(db, life),
  });
}

/** Deletes as it reads, so only one of two racing requests gets the details. */
export async function takeStep(db, kind, secretHash) {
  const [step] = await unexpired(db, 'sign_in_steps')
    .where({ kind, secret_hash: secretHash })
    .delete('details');
  return step?.details;
}

/**
 * The identity's uid, if it has one. Until the transaction ends, nobody else can claim the identity
 * or delete that account.
 */
export async function lockIdentity(trx, { provider, subject }) {
  await trx.raw('select pg_advisory_xact_lock(hashtext(?), hashtext(?))', [provider, subject]);
  const owner = trx('identities').where({ provider, subject }).select('uid');
  return (await trx('accounts').whereIn('uid', owner).forKeyShare().first('uid'))?.uid;
}

export async function saveIdentity(db, uid, { provider, subject, name, refreshToken }) {
  await db('identities')
    .insert({ provider, subject, uid, name, refresh_token: refreshToken })
    .onConflict(['provider', 'subject'])
    .merge(refreshToken ? ['name', 'refresh_token'] : ['name']);
}

export async function saveMergeOffer(db, { uid, targetUid, life }) {
  await db('merge_offers')
    .insert({ uid, target_uid: targetUid, expires_at: after(db, life) })
    .onConflict('uid')
    .merge();
}

/** @returns {Promise<{uid: string, provider: string, name: ?string} | undefined>} */
export function findMergeTarget(db, uid) {
  return unexpired(db, 'merge_offers')
    .join('identities', 'identities.uid', 'target_uid')
    .where('merge_offers.uid', uid)
    .first('identities.uid', 'provider', 'name');
}

export async function deleteMergeOffer(db, uid) {
  await db('merge_offers').where({ uid }).delete();
}

/** Copies the account's refresh token, if it has one, to where it outlives the account. */
export async function queueRevocation(db, uid, life) {
  const identity = await db('identities').where({ uid }).first('provider', 'refresh_token');
  if (!identity?.refresh_token) return [];
  return db('pending_revocations').insert({ ...identity, expires_at: after(db, life) }, '*');
}

export function findRevocations(db) {
  return unexpired(db, 'pending_revocations').orderBy('id');
}

export async function deleteRevocation(db, id) {
  await db('pending_revocations').where({ id }).delete();
}

export async function deleteExpired(db) {
  for (const table of EXPIRING_TABLES) {
    await db(table).where('expires_at', '<=', db.fn.now()).delete();
  }
}
