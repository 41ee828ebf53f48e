import { createPublicKey, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { serveOpenId } from './openId.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const LONGEST_SECRET_S = 15_777_000;

export async function apple(app, { settings, revocation }) {
  const clientId = settings.APPLE_CLIENT_ID;
  const developerKey = createPublicKey(settings.APPLE_PRIVATE_KEY);
  const loginsByRefreshToken = new Map();

  const isSecret = (secret) =>
    jwtVerify(secret, developerKey, {
      algorithms: ['ES256'],
      issuer: settings.APPLE_TEAM_ID,
      subject: clientId,
      audience: APPLE_ISSUER,
    }).then(
      ({ payload, protectedHeader }) =>
        protectedHeader.kid === settings.APPLE_KEY_ID &&
        payload.exp - payload.iat <= LONGEST_SECRET_S,
      () => false,
    );

  await serveOpenId(app, {
    name: 'apple',
    title: 'Apple',
    clientId,
    cancelError: 'user_cancelled_authorize',
    // Apple refuses to answer in the query once any scope is asked for.
    accepts: (query) =>
      query.response_type === 'code' && query.response_mode === 'query' && !query.scope,
    isSecret,
    claimsFor: () => ({ iss: APPLE_ISSUER }),
    tokensFor({ login }) {
      const token = randomUUID();
      loginsByRefreshToken.set(token, login);
      return { refresh_token: token };
    },
  });

  app.post('/revoke', async ({ body }, reply) => {
    if (revocation.isDown) return reply.code(503).send('Service unavailable');
    if (body.client_id !== clientId || !(await isSecret(body.client_secret))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
    if (body.token_type_hint === 'refresh_token' && loginsByRefreshToken.has(body.token)) {
      revocation.logins.push(loginsByRefreshToken.get(body.token));
      loginsByRefreshToken.delete(body.token);
    }
    return reply.send();
  });
}
