import { useNetInfo } from '@react-native-community/netinfo';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/context.js';
import { createSignInApi, PROVIDER_NAMES } from '../../services/signIn.js';

// Most servers offer all three, so assuming it keeps the buttons from jumping.
const UNHEARD = { providers: Object.keys(PROVIDER_NAMES), showcase: null, isHeard: false };

/** What the server offers. `showcase` is null while it is being asked, and empty if it is silent. */
export function useSignInOptions() {
  const { apiUrl } = useServices();
  const isOffline = useNetInfo().isConnected === false;
  const [{ providers, showcase, isHeard }, setOptions] = useState(UNHEARD);

  const ask = useCallback(
    () =>
      createSignInApi(apiUrl)
        .options()
        .then((options) => setOptions({ ...options, isHeard: true })),
    [apiUrl],
  );
  useEffect(() => {
    ask().catch(() => setOptions((last) => (last.isHeard ? last : { ...last, showcase: [] })));
  }, [ask, isOffline]);

  return {
    providers,
    showcase,
    /** Rejects when a browser sent to the server would only show an error page. */
    requireServer: () => (isHeard && !isOffline) || ask(),
  };
}
