import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import { exportWebBuild } from '@laurel/dev/expo.js';
import Fastify from 'fastify';

const DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

export const makeWebBuild = () => exportWebBuild(DIRECTORY);

/** Serves the production web build, answering every deep link with its one page. */
export async function serveWebBuild() {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(serveFiles, { root: DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.status(200).sendFile('index.html'));
  await app.listen({ host: 'localhost', port: 0 });
  return { url: `http://localhost:${app.server.address().port}`, close: () => app.close() };
}
