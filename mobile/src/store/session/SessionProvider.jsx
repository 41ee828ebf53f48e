import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/context.js';
import { openAccount } from '../openAccount.js';
import { removeSavedCopy, resetSavedCopy } from '../storage/savedCopy.js';
import { toolsFor } from './tools.js';

const SESSION_KEY = 'laurel.session';

const SessionContext = createContext(null);

function createActions(services, setState) {
  let session = null;
  let account = null;

  async function open() {
    try {
      session = JSON.parse(await services.secrets.get(SESSION_KEY));
      if (!session) return setState({ status: 'signedOut' });
      const opened = session;
      const onUnauthorized = () => session === opened && end({ keepOutbox: true });
      account = await openAccount(toolsFor(session, services, onUnauthorized));
      setState({ status: 'signedIn', session, store: account.store });
    } catch (error) {
      setState({ status: 'unreadable', unreadableSlices: error.slices });
    }
  }

  async function close() {
    setState({ status: 'opening' });
    await account?.close();
    account = null;
  }

  async function begin(newSession) {
    await services.secrets.set(SESSION_KEY, JSON.stringify(newSession));
    await open();
  }

  async function end({ keepOutbox } = {}) {
    const { uid } = session;
    session = null;
    await close();
    await services.secrets.remove(SESSION_KEY);
    await removeSavedCopy(services.storage, uid, { keepOutbox });
    setState({ status: 'signedOut' });
  }

  async function restore(unreadableSlices) {
    await close();
    try {
      await resetSavedCopy(services.storage, session.uid, unreadableSlices);
    } finally {
      await open();
    }
  }

  return { open, begin, end, restore };
}

export function SessionProvider({ children }) {
  const services = useServices();
  const [state, setState] = useState({ status: 'opening' });
  const actions = useMemo(() => createActions(services, setState), [services]);
  useEffect(() => {
    actions.open();
  }, [actions]);
  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession() {
  return useContext(SessionContext);
}
