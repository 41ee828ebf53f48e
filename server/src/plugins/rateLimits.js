import rateLimit from '@fastify/rate-limit';
import plugin from 'fastify-plugin';
import { Refusal } from '../refusal.js';

// A campus or a mobile carrier puts many players, each loading covers, behind one address.
const PLAYERS_PER_ADDRESS = 25;

/** Counts requests by account where there is one, so that a shared network troubles nobody. */
export const rateLimits = plugin(async (app, { settings }) => {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: ({ uid, ip }) => uid ?? ip,
    max: ({ uid }) => settings.REQUESTS_PER_MINUTE * (uid ? 1 : PLAYERS_PER_ADDRESS),
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
});
