import { createHash, randomUUID } from 'node:crypto';
import { COMMON_FAULTS } from './faults.js';
import { loginPage } from './loginPage.js';

const CODE_LIFE_MS = 5 * 60_000;

/**
 * Serves a provider's authorization endpoint: the login page, and the redirect that answers it.
 *
 * @param {import('fastify').FastifyInstance} app
 * @param {object} provider
 * @param {(query: object) => boolean} [provider.accepts] Its own demands on the request.
 * @param {object} [provider.answerWith] What it adds to every callback.
 * @returns {(form: object) => {grant?: object, problem?: 'code' | 'redirect'}} Spends a code.
 */
export function serveAuthorization(app, provider) {
  const { name, title, clientId, cancelError, faults, accepts = () => true, answerWith } = provider;
  const grants = new Map();

  async function preHandler({ query }, reply) {
    const isRegistered =
      query.client_id === clientId && query.redirect_uri?.endsWith(`/auth/${name}/callback`);
    if (!isRegistered || !accepts(query)) return reply.code(400).send({ error: 'invalid_request' });
  }

  function answerTo(query, { login, typed, cancel, fault }) {
    if (cancel) return { error: cancelError };
    if (fault === 'provider_error') return { error: 'server_error' };

    const code = randomUUID();
    grants.set(code, { query, login: login ?? typed, fault, expiresAt: Date.now() + CODE_LIFE_MS });
    const spoiled = {
      wrong_state: { state: randomUUID() },
      wrong_code: { code: randomUUID() },
      wrong_callback_issuer: { iss: 'https://issuer.invalid' },
    };
    return { code, ...spoiled[fault] };
  }

  app.get('/authorize', { preHandler }, (_request, reply) =>
    reply.type('text/html').send(loginPage({ title, faults: { ...COMMON_FAULTS, ...faults } })),
  );

  app.post('/authorize', { preHandler }, ({ query, body }, reply) => {
    const answer = { state: query.state, ...answerWith, ...answerTo(query, body) };
    return reply.redirect(`${query.redirect_uri}?${new URLSearchParams(answer)}`, 303);
  });

  return function spendCode(form) {
    const grant = grants.get(form.code);
    grants.delete(form.code);
    const isLive = form.grant_type === 'authorization_code' && grant?.expiresAt > Date.now();
    if (!isLive || challengeOf(form.code_verifier) !== grant.query.code_challenge) {
      return { problem: 'code' };
    }
    return form.redirect_uri === grant.query.redirect_uri ? { grant } : { problem: 'redirect' };
  };
}

function challengeOf(verifier) {
  return verifier && createHash('sha256').update(verifier).digest('base64url');
}
