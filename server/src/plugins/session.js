import plugin from 'fastify-plugin';
import { Refusal } from '../refusal.js';
import { uidOfToken } from '../services/sign-in/sessions.js';

/** Sets `request.uid`, and requires it on every route that is not marked `public`. */
export const session = plugin(async (app, { db }) => {
  app.decorateRequest('uid', null);
  app.decorateRequest('sessionToken', null);

  app.addHook('onRequest', async (request, reply) => {
    // A phone's HTTP cache outlives a sign-out. Routes without private data override this header.
    reply.header('cache-control', 'no-store');
    if (request.is404) return;
    request.sessionToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (request.sessionToken) request.uid = await uidOfToken(db, request.sessionToken);
  });

  // A step later than the look-up, so that refused requests count towards the rate limit.
  app.addHook('preParsing', async (request) => {
    if (request.uid || request.is404 || request.routeOptions.config.public) return;
    throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  });
});
