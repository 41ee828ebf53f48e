import { createContext, useContext, useSyncExternalStore } from 'react';

const SessionContext = createContext(null);

/** @param {{keeper: ReturnType<import('./keeper.js').createSessionKeeper>}} props */
export function SessionProvider({ keeper, children }) {
  const value = useSyncExternalStore(keeper.subscribe, keeper.read);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * The steps of `createLifecycle`, with `status` (opening, signedOut, signedIn or unreadable) and,
 * once signed in, `session`, `store` and the account's own steps.
 */
export function useSession() {
  return useContext(SessionContext);
}
