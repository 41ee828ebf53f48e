import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { draining } from './plugins/draining.js';
import { errors, replyWithProblem } from './plugins/errors.js';
import { openApi } from './plugins/openApi.js';
import { rateLimits } from './plugins/rateLimits.js';
import { session } from './plugins/session.js';
import { unreadBodies } from './plugins/unreadBodies.js';
import { validation } from './plugins/validation.js';

const ROUTES = fileURLToPath(new URL('routes', import.meta.url));

/** The HTTP API as a function of its services. Every route file receives them as its options. */
export async function buildApp({ log, ...services }) {
  const app = Fastify({
    loggerInstance: log,
    trustProxy: services.settings.TRUSTED_PROXIES,
    requestTimeout: 60_000,
    frameworkErrors: replyWithProblem,
  });

  await app.register(errors);
  await app.register(unreadBodies);
  await app.register(validation);
  await app.register(draining);
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    globalDecompression: false,
  });
  await app.register(session, services);
  await app.register(rateLimits, services);
  await app.register(openApi);
  await app.register(autoload, { dir: ROUTES, options: services });
  return app;
}
