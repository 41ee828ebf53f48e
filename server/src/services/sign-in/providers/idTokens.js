import { createRemoteJWKSet, jwtVerify } from 'jose';

/**
 * @param {{keysUrl: string, issuer: string | string[], audience: string}} expected
 * @returns {(idToken: string, nonce: string) => Promise<object>} Gives a token's claims once its
 *   signature, issuer, audience, expiry and nonce all hold, and throws otherwise.
 */
export function createIdTokenVerifier({ keysUrl, issuer, audience }) {
  const keys = createRemoteJWKSet(new URL(keysUrl));

  return async (idToken, nonce) => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: '30 seconds',
    });
    if (payload.nonce !== nonce) throw new Error('The ID token belongs to another attempt');
    return payload;
  };
}
