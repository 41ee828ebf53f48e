import { createApi } from './api.js';

/** The providers, in the order shown. Their names are the same in every language. */
export const PROVIDER_NAMES = { github: 'GitHub', google: 'Google', apple: 'Apple' };

/**
 * @typedef {{uid: string, provider: string, name: ?string, sessionToken: string}} Session
 * @typedef {{provider: string, token: string}} Proof What a trip to a provider brings back.
 */

/** The calls that need no account to be open. */
export function createSignInApi(apiUrl) {
  const api = createApi({ apiUrl });
  return {
    options: async () => (await api.get('/auth/options')).data,

    /**
     * @param {?Proof} proof Null for an anonymous account.
     * @param {string} locale The language of an account that this creates.
     * @returns {Promise<Session>}
     */
    async openSession(proof, locale) {
      const path = proof ? '/auth/session' : '/auth/anonymous';
      return (await api.post(path, { ...proof, locale })).data;
    },

    revoke: (sessionToken) => createApi({ apiUrl, sessionToken }).delete('/auth/session'),
  };
}
