import { randomUUID } from 'node:crypto';
import { serveAuthorization } from './authorization.js';
import { GITHUB_ERRORS } from './faults.js';
import { userIdOf } from './logins.js';

const PROBLEMS = { code: 'bad_verification_code', redirect: 'redirect_uri_mismatch' };

export async function github(app, { settings }) {
  const clientId = settings.GITHUB_CLIENT_ID;
  const loginsByToken = new Map();
  const spendCode = serveAuthorization(app, {
    name: 'github',
    title: 'GitHub',
    clientId,
    cancelError: 'access_denied',
    faults: GITHUB_ERRORS,
  });

  function tokensFor(form, { grant, problem }) {
    if (form.client_id !== clientId || form.client_secret !== settings.GITHUB_CLIENT_SECRET) {
      return { error: 'incorrect_client_credentials' };
    }
    if (problem) return { error: PROBLEMS[problem] };
    if (grant.fault in GITHUB_ERRORS) return { error: grant.fault };

    const token = randomUUID();
    loginsByToken.set(token, grant.login);
    return { access_token: token, scope: '', token_type: 'bearer' };
  }

  // Like GitHub's, this answers 200 even when it refuses, and as a form unless asked for JSON.
  app.post('/token', ({ body, headers }, reply) => {
    const spent = spendCode(body);
    if (spent.grant?.fault === 'outage') return reply.code(503).send('Service unavailable');

    const answer = tokensFor(body, spent);
    if (headers.accept?.includes('application/json')) return answer;
    return reply.type('application/x-www-form-urlencoded').send(`${new URLSearchParams(answer)}`);
  });

  app.get('/user', ({ headers }, reply) => {
    if (!headers['user-agent']) return reply.code(403).send({ message: 'No User-Agent' });
    const login = loginsByToken.get(headers.authorization?.replace('Bearer ', ''));
    if (!login) return reply.code(401).send({ message: 'Bad credentials' });
    return { id: userIdOf(login), login };
  });
}
