import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useServices } from '../../services/context.js';
import { SCHEME } from '../../services/glance/links.js';

const RETURN_PATH = 'signed-in';

/**
 * Prepares a trip to a provider ahead of the tap, and a fresh one after each.
 * @returns {() => Promise<?import('../../services/signIn.js').Proof>} Null if the player cancels.
 */
export function useProviderTrip(provider) {
  const { apiUrl } = useServices();
  const [state, setState] = useState(randomUUID);
  const redirectUri = makeRedirectUri({ native: `${SCHEME}://${RETURN_PATH}`, path: RETURN_PATH });
  const [request, , prompt] = useAuthRequest(
    { clientId: SCHEME, redirectUri, state },
    { authorizationEndpoint: `${apiUrl}/auth/${provider}/start` },
  );

  return async () => {
    const { type, params, error } = await prompt().finally(() => setState(randomUUID()));
    if (type === 'success') return { provider, token: `${params.code}.${request.codeVerifier}` };
    if (type === 'error' && error.code !== 'access_denied') throw error;
    return null;
  };
}
