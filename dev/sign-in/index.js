import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { apple, APPLE_ISSUER } from './apple.js';
import { github } from './github.js';
import { google, GOOGLE_ISSUER } from './google.js';

/**
 * Starts a local server that speaks GitHub's, Google's and Apple's sign-in protocols.
 *
 * @returns {Promise<{settings: object, endpoints: object, revocation: {isDown: boolean, logins:
 *   string[]}, close: () => Promise<void>}>} `settings` and `endpoints` are for the real server.
 *   `revocation` lists whose Apple tokens were revoked, and can take that endpoint down.
 */
export async function startSignInStandIn({ port = 0 } = {}) {
  const settings = freshCredentials();
  const revocation = { isDown: false, logins: [] };

  const app = Fastify({ forceCloseConnections: true });
  app.register(formbody);
  app.register(github, { prefix: '/github', settings });
  app.register(google, { prefix: '/google', settings });
  app.register(apple, { prefix: '/apple', settings, revocation });
  const url = await app.listen({ port, host: '127.0.0.1' });

  const codeFlow = (name, issuer) => ({
    issuer,
    authorization_endpoint: `${url}/${name}/authorize`,
    token_endpoint: `${url}/${name}/token`,
  });
  const endpoints = {
    github: { ...codeFlow('github', `${url}/github`), userinfo_endpoint: `${url}/github/user` },
    google: { ...codeFlow('google', GOOGLE_ISSUER), jwks_uri: `${url}/google/keys` },
    apple: {
      ...codeFlow('apple', APPLE_ISSUER),
      jwks_uri: `${url}/apple/keys`,
      revocation_endpoint: `${url}/apple/revoke`,
    },
  };

  return { settings, endpoints, revocation, close: () => app.close() };
}

function freshCredentials() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    GITHUB_CLIENT_ID: 'laurel-dev-github',
    GITHUB_CLIENT_SECRET: randomUUID(),
    GOOGLE_CLIENT_ID: 'laurel-dev-google',
    GOOGLE_CLIENT_SECRET: randomUUID(),
    APPLE_CLIENT_ID: 'laurel-dev-apple',
    APPLE_TEAM_ID: 'DEVTEAM',
    APPLE_KEY_ID: 'DEVKEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}
