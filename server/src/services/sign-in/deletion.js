import { deleteAccountRows } from '../../db/sessions.js';
import { deleteRevocation, lockIdentity, queueRevocation, saveIdentity } from '../../db/signIn.js';
import { withAccountLock } from '../account/lock.js';

const REVOCATION_RETRIED_FOR = '30 days';

/** Removes an account and all its rows. An outage at Apple delays only the revocation. */
export async function deleteAccount(context, uid) {
  const revocations = await withAccountLock(context.db, uid, async (trx) => {
    const queued = await queueRevocation(trx, uid, REVOCATION_RETRIED_FOR);
    await deleteAccountRows(trx, uid);
    return queued;
  });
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
