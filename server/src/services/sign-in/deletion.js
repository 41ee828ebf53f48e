import { lockAccount } from '../../db/accountReads.js';
import { deleteAccountRows } from '../../db/sessions.js';
import { deleteRevocation, lockIdentity, queueRevocation, saveIdentity } from '../../db/signIn.js';

const REVOCATION_RETRIED_FOR = '30 days';

async function erase(trx, uid) {
  await lockAccount(trx, uid);
  const revocations = await queueRevocation(trx, uid, REVOCATION_RETRIED_FOR);
  await deleteAccountRows(trx, uid);
  return revocations;
}

/** Removes an account and all its rows. An outage at Apple delays only the revocation. */
export async function deleteAccount(context, uid) {
  const revocations = await context.db.transaction((trx) => erase(trx, uid));
  for (const revocation of revocations) await tryRevocation(context, revocation);
}

/** @returns {Promise<boolean>} Whether the identity had an account. */
export async function deleteAccountOf(context, identity) {
  const uid = await context.db.transaction(async (trx) => {
    const ownerUid = await lockIdentity(trx, identity);
    if (ownerUid) await saveIdentity(trx, ownerUid, identity);
    return ownerUid;
  });
  if (uid) await deleteAccount(context, uid);
  return Boolean(uid);
}

/** A revocation that fails stays queued for the sweeper. */
export async function tryRevocation({ db, providers, log }, revocation) {
  try {
    await providers.get(revocation.provider).revoke(revocation.refresh_token);
    await deleteRevocation(db, revocation.id);
  } catch (err) {
    log.warn({ err, provider: revocation.provider }, 'A token could not be revoked yet');
  }
}
