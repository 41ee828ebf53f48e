import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/** Its `value` is what the entry point handed in: `apiUrl` and the phone's services. */
export const ServicesProvider = ServicesContext.Provider;

export function useServices() {
  return useContext(ServicesContext);
}
