import { createIdTokenVerifier } from './idTokens.js';
import { createOAuthClient } from './oauthClient.js';

/** @returns {import('./index.js').Provider} */
export function createGoogle({ settings, server, callbackUrl }) {
  const client = createOAuthClient({
    server,
    callbackUrl,
    clientId: settings.GOOGLE_CLIENT_ID,
    getSecret: () => settings.GOOGLE_CLIENT_SECRET,
  });
  const verify = createIdTokenVerifier({
    keysUrl: server.jwks_uri,
    // Google writes its issuer with or without the scheme.
    issuer: [server.issuer, new URL(server.issuer).host],
    audience: settings.GOOGLE_CLIENT_ID,
  });

  return {
    cancelError: 'access_denied',
    authorizationUrl: (attempt) =>
      client.authorizationUrl(attempt, {
        scope: 'openid profile',
        nonce: attempt.nonce,
        prompt: 'select_account',
      }),
    async identify(attempt, answer) {
      const tokens = await client.exchange(attempt, answer);
      const claims = await verify(tokens.id_token, attempt.nonce);
      return { subject: claims.sub, name: claims.name };
    },
  };
}
