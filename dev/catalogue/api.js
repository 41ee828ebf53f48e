import { randomBytes } from 'node:crypto';
import formBody from '@fastify/formbody';
import { matchingRows, parseQuery, QueryError, runQuery } from './query.js';

export const CREDENTIALS = { IGDB_CLIENT_ID: 'stand-in', IGDB_CLIENT_SECRET: 'stand-in-secret' };
export const REQUESTS_PER_SECOND = 4;

const TOKEN_SECONDS = 60 * 24 * 3600;
const MAX_QUERY_BYTES = 32_000;

/** Twitch's token endpoint and IGDB's `/v4`, with their limits and error shapes. */
export async function igdbApi(app, { library, tokens, rateLimit }) {
  await app.register(formBody);
  let recentRequests = [];

  app.post('/oauth2/token', async (request, reply) => {
    const form = { ...request.query, ...request.body };
    const refuse = (status, message) => reply.code(status).send({ status, message });
    if (form.grant_type !== 'client_credentials') return refuse(400, 'invalid grant type');
    if (form.client_id !== CREDENTIALS.IGDB_CLIENT_ID) return refuse(400, 'invalid client');
    if (form.client_secret !== CREDENTIALS.IGDB_CLIENT_SECRET) {
      return refuse(403, 'invalid client secret');
    }
    const token = randomBytes(15).toString('hex');
    tokens.add(`Bearer ${token}`);
    return { access_token: token, expires_in: TOKEN_SECONDS, token_type: 'bearer' };
  });

  async function admit({ headers }, reply) {
    if (headers['client-id'] !== CREDENTIALS.IGDB_CLIENT_ID || !tokens.has(headers.authorization)) {
      return reply.code(401).send({ message: 'Authorization Failure' });
    }
    if (!rateLimit) return;
    const now = performance.now();
    recentRequests = recentRequests.filter((time) => now - time < 1000);
    if (recentRequests.length >= REQUESTS_PER_SECOND) {
      return reply.code(429).send({ message: 'Too Many Requests' });
    }
    recentRequests.push(now);
  }

  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof QueryError)) throw error;
    const { message: title, status, cause } = error;
    return reply.code(status).send([{ title, status, cause }]);
  });

  const options = { preHandler: admit, bodyLimit: MAX_QUERY_BYTES };
  for (const endpoint of ['games', 'platforms']) {
    app.post(`/v4/${endpoint}`, options, async ({ body = '' }) =>
      runQuery(library[endpoint], parseQuery(body)),
    );
    app.post(`/v4/${endpoint}/count`, options, async ({ body = '' }) => ({
      count: matchingRows(library[endpoint], parseQuery(body)).length,
    }));
  }
}
