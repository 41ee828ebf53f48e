import plugin from 'fastify-plugin';
import { Refusal } from '../refusal.js';
import { uidOfToken } from '../services/sessions.js';

/** Sets `request.uid`, and requires it on every route that is not marked `public`. */
export const session = plugin(async (app, { db }) => {
  app.decorateRequest('uid', null);
  app.decorateRequest('sessionToken', null);

  app.addHook('onRequest', async (request, reply) => {
    request.sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (request.sessionToken) request.uid = await uidOfToken(db, request.sessionToken);
    // A phone's HTTP cache would keep an account's replies on disk after it signs out.
    if (request.uid) reply.header('cache-control', 'no-store');
  });

  // A step later than the look-up, so that refused requests count towards the rate limit.
  app.addHook('preParsing', async (request) => {
    if (request.uid || request.is404 || request.routeOptions.config.public) return;
    throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  });
});
