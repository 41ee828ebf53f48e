import cors from '@fastify/cors';
import { createServer } from '@laurel/server/src/server.js';
import { createServices } from '@laurel/server/src/services/index.js';
import { readSettings } from '@laurel/server/src/settings.js';
import getPort from 'get-port';
import { startCatalogueStandIn } from './catalogue/index.js';
import { createScratchDatabase } from './database.js';
import { withDiscoverSwitch } from './discover/index.js';
import { discoverSwitchRoutes } from './discover/routes.js';
import { startSignInStandIn } from './sign-in/index.js';

async function startComponents(
  { databaseUrl, port, webUrl, catalogue, settings: settingOverrides },
  addCleanup,
) {
  const scratch = databaseUrl ? null : await createScratchDatabase();
  addCleanup(() => scratch?.drop());
  const catalogueStandIn = catalogue === false ? null : await startCatalogueStandIn(catalogue);
  addCleanup(() => catalogueStandIn?.close());
  const signIn = await startSignInStandIn();
  addCleanup(signIn.close);
  port ??= await getPort();
  const url = `http://localhost:${port}`;

  const settings = readSettings({
    ...catalogueStandIn?.settings,
    ...signIn.settings,
    DATABASE_URL: databaseUrl ?? scratch.url,
    DATABASE_CONNECTIONS: 6,
    HOST: 'localhost',
    PORT: port,
    PUBLIC_URL: url,
    LOG_LEVEL: 'error',
    COVER_WARM_PER_SECOND: 0,
    ...(webUrl && { SIGN_IN_RETURN_URIS: `laurel://signed-in,${webUrl}/signed-in` }),
    ...settingOverrides,
  });

  let discover;
  const server = await createServer(settings, (context) => {
    const services = createServices({ ...context, endpoints: signIn.endpoints });
    discover = withDiscoverSwitch(services.recommender, context);
    return { ...services, recommender: discover.recommender };
  });
  addCleanup(server.close);
  // Only a browser asks for this, so the release has none.
  await server.app.register(cors, { methods: '*', exposedHeaders: '*', maxAge: 7200 });
  await server.app.register(discoverSwitchRoutes, discover);
  await server.listen();

  return { ...server, url, settings, catalogueStandIn, signIn, discover };
}

/**
 * Runs the real server on the stand-ins. Development, tests and benchmarks all start here.
 * @param {object} [options]
 * @param {string} [options.databaseUrl] Without it, a scratch database that `close` drops.
 * @param {number} [options.port]
 * @param {string} [options.webUrl] Where the app runs, so that sign-in may return there.
 * @param {object | false} [options.catalogue] The stand-in's options, or false for IGDB itself.
 * @param {object} [options.settings] Overrides the server's settings.
 */
export async function startStack(options = {}) {
  const cleanups = [];
  async function close() {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  try {
    return { ...(await startComponents(options, (cleanup) => cleanups.push(cleanup))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
