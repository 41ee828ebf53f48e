import { i18n } from '../../locales/index.js';
import { createTurns } from '../../services/glance/turns.js';
import { hideToast, showToast } from '../../services/toast.js';
import { openAccount } from '../openAccount.js';
import { removeSavedCopy, resetSavedCopy } from '../storage/savedCopy.js';
import { restoreLanguage } from './language.js';
import { createRevocations } from './revocations.js';
import { connectSession } from './tools.js';

const SESSION_KEY = 'laurel.session';
// The server plays every duel again, which takes a while for thousands of games.
const MERGE_TIMEOUT_MS = 90_000;

/** @typedef {import('../../services/signIn.js').Session} Session */

/**
 * Opens and closes accounts on this phone. Steps take turns, so one account is wholly gone before
 * the next is read.
 */
export function createLifecycle(services, setState) {
  const { secrets, storage, inbox } = services;
  const revocations = createRevocations(services);
  const inTurn = createTurns();
  let session = null;
  let connection = null;
  let account = null;

  const showAccount = () => setState({ status: 'signedIn', session, store: account.store });
  const showUnreadable = ({ slices }) =>
    setState({ status: 'unreadable', unreadableSlices: slices });
  const remember = (next) =>
    next ? secrets.set(SESSION_KEY, JSON.stringify(next)) : secrets.remove(SESSION_KEY);

  async function load() {
    session = JSON.parse(await secrets.get(SESSION_KEY));
    if (!session) return setState({ status: 'signedOut' });
    const { sessionToken } = session;
    connection = connectSession(session, services, () => inTurn(() => expire(sessionToken)));
    account = await openAccount(connection.tools);
    showAccount();
  }

  function open() {
    revocations.send();
    return load().catch(showUnreadable);
  }

  async function close() {
    setState({ status: 'opening' });
    hideToast();
    connection?.cut();
    await account?.close();
    account = null;
  }

  /** The token goes last, so an app killed midway reopens as the same player. But it always goes. */
  async function erase({ uid, sessionToken }, { next = null, keepUnsent = false, revoke = true }) {
    try {
      services.forgetHistory?.();
      await removeSavedCopy(storage, uid, { keepOutbox: keepUnsent });
      if (!keepUnsent) inbox.remove(inbox.read(uid).map(({ id }) => id));
    } finally {
      await remember(next);
      if (revoke) await revocations.add(sessionToken);
    }
  }

  async function leave(options) {
    if (!session) return;
    await close();
    await erase(session, options).then(open, showUnreadable);
  }

  async function expire(sessionToken) {
    if (session?.sessionToken !== sessionToken) return;
    await leave({ keepUnsent: true, revoke: false });
    showToast({ kind: 'warning', message: i18n.t('signIn.expired') });
  }

  const steps = {
    async open() {
      await restoreLanguage(storage);
      await open();
    },

    /** @param {Session} next */
    async begin(next) {
      if (session) return;
      await remember(next);
      await open();
    },

    /**
     * Signs out, and opens `next` if there is one. Whatever is unsent is lost, unless `keepOutbox`
     * holds it for this account's return.
     * @param {{next?: Session, keepOutbox?: boolean}} [options]
     */
    end: ({ next, keepOutbox } = {}) => leave({ next, keepUnsent: keepOutbox }),

    /** Gives up a session that was opened for a switch which then did not happen. */
    async abandon({ sessionToken }) {
      await revocations.add(sessionToken);
      revocations.send();
    },

    /** @returns `{provider, name, existing}`, where `existing` is an account in the way. */
    async link(proof) {
      const { data: outcome } = await connection.tools.api.post('/auth/link', proof);
      if (!outcome.existing) {
        session = { ...session, provider: outcome.provider, name: outcome.name };
        await remember(session);
        showAccount();
      }
      return outcome;
    },

    /** Brings this anonymous account's games to the one that `link` found, and moves there. */
    async merge() {
      const { api } = connection.tools;
      const { data: next } = await api.post('/auth/merge', {}, { timeout: MERGE_TIMEOUT_MS });
      await leave({ next });
    },

    /** The offer lapses by itself if this never arrives. */
    declineMerge() {
      connection.tools.api.delete('/auth/merge').catch(() => {});
    },

    async deleteData() {
      await connection.tools.api.delete('/me/data');
      await leave({ revoke: false });
    },

    async restore(unreadableSlices) {
      await close();
      try {
        if (session) await resetSavedCopy(storage, session.uid, unreadableSlices);
        else await remember(null);
      } finally {
        await open();
      }
    },
  };

  const inTurns = Object.entries(steps).map(([name, step]) => [
    name,
    (argument) => inTurn(() => step(argument)),
  ]);
  return { ...Object.fromEntries(inTurns), sendRevocations: revocations.send };
}
