import { lockAccount, readAccountParts, readDuels, readHistory } from '../../db/accountReads.js';
import { setProvider } from '../../db/sessions.js';
import {
  deleteMergeOffer,
  findMergeTarget,
  lockIdentity,
  saveIdentity,
  saveMergeOffer,
} from '../../db/signIn.js';
import { Refusal } from '../../refusal.js';
import { loadAccount } from '../account/load.js';
import { withAccountLock } from '../account/lock.js';
import { recordInTransaction } from '../account/record.js';
import { eventsToBring } from './eventsToBring.js';
import { openSession } from './sessions.js';

const OFFER_LIFE = '10 minutes';

/**
 * Gives an anonymous account a verified identity. If that identity has an account already, nothing
 * changes yet: the player is told what is there, and may then call `bringAlong`.
 */
export function linkIdentity(db, uid, identity) {
  const { provider, name = null } = identity;
  return withAccountLock(db, uid, async (trx, head) => {
    const ownerUid = await lockIdentity(trx, identity);
    if (head.provider !== 'anonymous' && ownerUid !== uid) {
      throw new Refusal(409, 'already_linked', 'This account is linked to another sign-in.');
    }

    if (ownerUid && ownerUid !== uid) {
      await saveMergeOffer(trx, { uid, targetUid: ownerUid, life: OFFER_LIFE });
      const { size } = await readAccountParts(trx, ownerUid, { size: true });
      return { provider, name, existing: size };
    }

    await saveIdentity(trx, uid, identity);
    await setProvider(trx, uid, provider);
    await deleteMergeOffer(trx, uid);
    return { provider, name, existing: null };
  });
}

async function readSource(trx, uid) {
  return {
    account: (await loadAccount(trx, uid)).account,
    history: await readHistory(trx, uid),
    duelIds: new Set((await readDuels(trx, uid)).map(({ id }) => id)),
  };
}

/**
 * Copies an anonymous account into the one it was offered, whole or not at all, and opens a session
 * there. The anonymous account stays until its phone signs out, so a lost reply is safe to retry.
 */
export function bringAlong(db, uid) {
  return withAccountLock(db, uid, async (trx) => {
    const target = await findMergeTarget(trx, uid);
    if (!target || !(await lockAccount(trx, target.uid))) {
      throw new Refusal(409, 'no_merge_offer', 'Sign in to the other account again first.');
    }

    const { account } = await loadAccount(trx, target.uid);
    const events = eventsToBring(await readSource(trx, uid), account, new Date().toISOString());
    await recordInTransaction(trx, target.uid, events);
    return openSession(trx, target);
  });
}
