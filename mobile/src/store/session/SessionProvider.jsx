import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/context.js';
import { createLifecycle } from './lifecycle.js';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [state, setState] = useState({ status: 'opening' });
  const lifecycle = useMemo(() => createLifecycle(services, setState), [services]);
  useEffect(() => {
    lifecycle.open();
    return NetInfo.addEventListener(
      ({ isConnected }) => isConnected && lifecycle.sendRevocations(),
    );
  }, [lifecycle]);
  const value = useMemo(() => ({ ...state, ...lifecycle }), [state, lifecycle]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * The steps of `createLifecycle`, with `status` (opening, signedOut, signedIn or unreadable) and,
 * once signed in, `session` and `store`.
 */
export function useSession() {
  return useContext(SessionContext);
}
