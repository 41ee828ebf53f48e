import cors from '@fastify/cors';
import { createServer } from '@laurel/server/src/server.js';
import { createServices } from '@laurel/server/src/services/index.js';
import { readSettings } from '@laurel/server/src/settings.js';
import { createProviders } from '@laurel/server/src/services/sign-in/index.js';
import { startSignInStandIn } from './sign-in/index.js';
import getPort from 'get-port';
import { createScratchDatabase } from './database.js';

export async function startStack({ databaseUrl, port, settings: overrides } = {}) {
  const scratch = databaseUrl ? null : await createScratchDatabase();
  port ||= await getPort();
  const url = `http://localhost:${port}`;
  const signIn = await startSignInStandIn();
  const settings = readSettings({
    ...signIn.settings,
    DATABASE_URL: databaseUrl ?? scratch.url,
    DATABASE_CONNECTIONS: 5,
    HOST: 'localhost',
    PORT: port,
    PUBLIC_URL: url,
    LOG_LEVEL: 'error',
    ...overrides,
  });
  const server = await createServer(settings, (context) => ({
    ...createServices(context),
    providers: createProviders({ settings, endpoints: signIn.endpoints }),
  }));
  await server.app.register(cors, { methods: '*', exposedHeaders: '*', maxAge: 7200 });
  await server.listen();
  return {
    ...server,
    url,
    settings,
    signIn,
    async close() {
      await server.close();
      await signIn.close();
      await scratch?.drop();
    },
  };
}
