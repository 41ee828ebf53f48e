import { emptyAccount } from '@laurel/rules';
import {
  deleteAccountRows,
  deleteSession,
  findSession,
  insertAccount,
  insertSession,
  renewSession,
} from '../../db/sessions.js';
import { lockIdentity, saveIdentity } from '../../db/signIn.js';
import { withAccountLock } from '../account/lock.js';
import { recordInTransaction } from '../account/record.js';
import { hashSecret, randomSecret } from './secrets.js';

/** @returns {Promise<{uid: string, provider: string, name: ?string, sessionToken: string}>} */
export async function openSession(db, { uid, provider, name = null }) {
  const sessionToken = randomSecret();
  await insertSession(db, uid, hashSecret(sessionToken));
  return { uid, provider, name, sessionToken };
}

async function createAccount(trx, provider, locale) {
  const uid = await insertAccount(trx, provider);
  // As an event, so that replaying the history gives the same settings.
  if (locale && locale !== emptyAccount().settings.locale) {
    await recordInTransaction(trx, uid, [{ type: 'settings', changes: { locale } }]);
  }
  return uid;
}

export function openAnonymousSession(db, locale) {
  const provider = 'anonymous';
  return db.transaction(async (trx) =>
    openSession(trx, { uid: await createAccount(trx, provider, locale), provider }),
  );
}

/** Signs a verified identity in. `locale` only matters if this creates its account. */
export function openProviderSession(db, identity, locale) {
  return db.transaction(async (trx) => {
    const uid =
      (await lockIdentity(trx, identity)) ?? (await createAccount(trx, identity.provider, locale));
    await saveIdentity(trx, uid, identity);
    return openSession(trx, { ...identity, uid });
  });
}

/**
 * Use keeps a session alive, at the cost of one write a day.
 * @returns {Promise<string | undefined>} The uid of the token's account, if it has one.
 */
export async function uidOfToken(db, token) {
  const tokenHash = hashSecret(token);
  const session = await findSession(db, tokenHash);
  if (session?.needsRenewal) await renewSession(db, tokenHash);
  return session?.uid;
}

/** Revokes a token. An anonymous account goes with it, since nobody could reach it again. */
export function closeSession(db, uid, token) {
  return withAccountLock(db, uid, async (trx, { provider }) => {
    if (provider === 'anonymous') await deleteAccountRows(trx, uid);
    else await deleteSession(trx, hashSecret(token));
  });
}
