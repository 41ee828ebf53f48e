import { i18n } from '../../locales/index.js';
import { clearGlance } from '../../services/glance/clear.js';
import { createSerialQueue } from '../../services/serialQueue.js';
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

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

/**
 * Opens and closes accounts on this phone. Steps run serially, so one account is fully removed
 * before the next is read.
 * @param {(state: object) => void} setState A signed-in state includes that account's own steps.
 */
export function createLifecycle(services, setState) {
  const { secrets, storage, inbox } = services;
  const revocations = createRevocations(services);
  const enqueue = createSerialQueue();
  let session = null;
  let connection = null;
  let account = null;

  const showAccount = () =>
    setState({ status: 'signedIn', session, store: account.store, ...bindAccountSteps(account) });
  const showUnreadable = ({ slices }) =>
    setState({ status: 'unreadable', unreadableSlices: slices });
  const readSession = async () => JSON.parse(await secrets.get(SESSION_KEY));
  const saveSession = (next) =>
    next ? secrets.set(SESSION_KEY, JSON.stringify(next)) : secrets.remove(SESSION_KEY);

  async function load() {
    session = await readSession();
    if (!session) {
      setState({ status: 'signedOut' });
      // On a first launch, this gives the widget and the shortcuts their initial content.
      await clearGlance(services);
      return;
    }
    const { sessionToken } = session;
    connection = connectSession(session, services, () => enqueue(() => expire(sessionToken)));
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
  async function erase({ uid, sessionToken }, { next = null, keepOutbox = false, revoke = true }) {
    try {
      services.forgetHistory?.();
      // Clearing the iOS widget copies its answers to the inbox, so the inbox is emptied afterwards.
      await clearGlance(services);
      await removeSavedCopy(storage, uid, { keepOutbox });
      if (!keepOutbox) inbox.remove(inbox.read(uid).map(({ id }) => id));
    } finally {
      await saveSession(next);
      if (revoke) await revocations.add(sessionToken);
    }
  }

  async function leave(options) {
    await close();
    await erase(session, options).then(open, showUnreadable);
  }

  async function expire(sessionToken) {
    if (session?.sessionToken !== sessionToken) return;
    await leave({ keepOutbox: true, revoke: false });
    showToast({ kind: 'warning', message: i18n.t('signIn.expired') });
  }

  const accountSteps = {
    /**
     * Signs out, and opens `next` if there is one. Whatever is unsent is lost, unless `keepOutbox`
     * holds it for this account's return.
     * @param {{next?: Session, keepOutbox?: boolean}} [options]
     */
    end: ({ next, keepOutbox } = {}) => leave({ next, keepOutbox }),

    /** @returns `{provider, name, existing}`, where `existing` is an account in the way. */
    async link(proof) {
      const { data: outcome } = await connection.tools.api.post('/auth/link', proof);
      if (!outcome.existing) {
        session = { ...session, provider: outcome.provider, name: outcome.name };
        await saveSession(session);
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
    async declineMerge() {
      connection.tools.api.delete('/auth/merge').catch(() => {});
    },

    async deleteData() {
      await connection.tools.api.delete('/me/data');
      await leave({ revoke: false });
    },
  };

  /**
   * Once `owner` is closed, its steps neither run nor settle, like its API calls. Running one would
   * act on the next account, or block the queue on a closed connection.
   */
  function enqueueAccountStep(owner, runStep) {
    return new Promise((resolve, reject) => {
      enqueue(async () => {
        if (account === owner) await runStep().then(resolve, reject);
      });
    });
  }

  function bindAccountSteps(owner) {
    const bindStep = (step) => (argument) => enqueueAccountStep(owner, () => step(argument));
    return mapValues(accountSteps, bindStep);
  }

  const sessionSteps = {
    async open() {
      // A repeated "Try again" must not build a second store over the same keys.
      if (account) return;
      await restoreLanguage(storage);
      await open();
    },

    /** @param {Session} next */
    async begin(next) {
      if (session) return;
      await saveSession(next);
      await open();
    },

    /** Gives up a session that was opened for a switch which then did not happen. */
    async abandon({ sessionToken }) {
      await revocations.add(sessionToken);
      revocations.send();
    },

    async restore(unreadableSlices) {
      await close();
      try {
        // The token is an anonymous account's only credential, so it is read again before removal.
        session ??= await readSession().catch(() => null);
        if (session) await resetSavedCopy(storage, session.uid, unreadableSlices);
        else await saveSession(null);
      } finally {
        await open();
      }
    },
  };

  return {
    ...mapValues(sessionSteps, (step) => (argument) => enqueue(() => step(argument))),
    sendRevocations: revocations.send,
  };
}
