import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { SettingsError } from '../../../settings.js';
import { createIdTokenVerifier } from './idTokens.js';
import { createOAuthClient } from './oauthClient.js';

/** @returns {import('./index.js').Provider} */
export function createApple({ settings, server, callbackUrl }) {
  const clientId = settings.APPLE_CLIENT_ID;
  const key = readKey(settings.APPLE_PRIVATE_KEY);
  const getSecret = () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(clientId)
      .setAudience(server.issuer)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);

  // Apple documents no PKCE. The nonce ties its code to the attempt.
  const client = createOAuthClient({ server, callbackUrl, clientId, getSecret, pkce: false });
  const verify = createIdTokenVerifier({
    keysUrl: server.jwks_uri,
    issuer: server.issuer,
    audience: clientId,
  });

  return {
    cancelError: 'user_cancelled_authorize',
    // Asking for no scope keeps the callback a GET, and the player's name and email with Apple.
    authorizationUrl: (attempt) =>
      client.authorizationUrl(attempt, { response_mode: 'query', nonce: attempt.nonce }),
    async identify(attempt, answer) {
      const tokens = await client.exchange(attempt, answer);
      const claims = await verify(tokens.id_token, attempt.nonce);
      return { subject: claims.sub, refreshToken: tokens.refresh_token };
    },
    revoke: client.revoke,
  };
}

function readKey(pem) {
  try {
    return createPrivateKey(pem);
  } catch (cause) {
    throw new SettingsError('APPLE_PRIVATE_KEY must hold the whole text of the .p8 file.', {
      cause,
    });
  }
}
