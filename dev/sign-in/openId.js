import { randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { serveAuthorization } from './authorization.js';
import { ID_TOKEN_FAULTS } from './faults.js';
import { userIdOf } from './logins.js';

const TOKEN_LIFE_S = 3600;

/**
 * What Google and Apple have in common: published keys, and a code exchange that gives an ID token.
 *
 * @param {import('fastify').FastifyInstance} app
 * @param {object} provider As for `serveAuthorization`, plus the following.
 * @param {(secret: string) => boolean | Promise<boolean>} provider.isSecret
 * @param {(grant: object) => object} provider.claimsFor
 * @param {(grant: object) => object} [provider.tokensFor]
 */
export async function serveOpenId(app, provider) {
  const { clientId, isSecret, claimsFor, tokensFor } = provider;
  const spendCode = serveAuthorization(app, { ...provider, faults: ID_TOKEN_FAULTS });
  const header = { alg: 'RS256', kid: randomUUID() };
  const keys = await generateKeyPair(header.alg);

  async function idTokenFor(grant) {
    const now = Math.floor(Date.now() / 1000);
    const spoiled = {
      wrong_audience: { aud: 'another-app' },
      wrong_issuer: { iss: 'https://issuer.invalid' },
      wrong_nonce: { nonce: randomUUID() },
      no_nonce: { nonce: undefined },
      expired: { iat: now - 2 * TOKEN_LIFE_S, exp: now - TOKEN_LIFE_S },
    };
    const claims = {
      sub: String(userIdOf(grant.login)),
      aud: clientId,
      nonce: grant.query.nonce,
      iat: now,
      exp: now + TOKEN_LIFE_S,
      ...claimsFor(grant),
      ...spoiled[grant.fault],
    };
    if (grant.fault === 'no_id_token') return undefined;
    if (grant.fault === 'unsigned') return new UnsecuredJWT(claims).encode();

    const signer = grant.fault === 'wrong_signature' ? await generateKeyPair(header.alg) : keys;
    return new SignJWT(claims).setProtectedHeader(header).sign(signer.privateKey);
  }

  app.get('/keys', async () => ({
    keys: [{ ...(await exportJWK(keys.publicKey)), ...header, use: 'sig' }],
  }));

  app.post('/token', async ({ body }, reply) => {
    if (body.client_id !== clientId || !(await isSecret(body.client_secret))) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    const { grant } = spendCode(body);
    if (!grant) return reply.code(400).send({ error: 'invalid_grant' });
    if (grant.fault === 'outage') return reply.code(503).send('Service unavailable');

    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: TOKEN_LIFE_S,
      id_token: await idTokenFor(grant),
      ...tokensFor?.(grant),
    };
  });
}
