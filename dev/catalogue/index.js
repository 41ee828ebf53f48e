import Fastify from 'fastify';
import { CREDENTIALS, igdbApi, REQUESTS_PER_SECOND } from './api.js';
import { addFaults } from './faults.js';
import { IMAGE_PATH, imageHost } from './images.js';
import { openLibrary } from './library.js';

const UNLIMITED_REQUESTS_PER_SECOND = 1000;

/**
 * Starts a local server that speaks IGDB's protocol, so that the real client always runs.
 *
 * @param {object} [options]
 * @param {string} [options.directory] serve this folder of real data
 * @param {object[]} [options.games] or these games, in IGDB's expanded shape; else the built-in list
 * @param {(game: object) => string | Buffer} [options.drawCover] their art, as SVG or image bytes
 * @param {boolean} [options.rateLimit] answer 429 past four requests a second, as IGDB does
 * @param {number} [options.port]
 */
export async function startCatalogueStandIn({ rateLimit = false, port = 0, ...contents } = {}) {
  const library = await openLibrary(contents);
  const tokens = new Set();
  const requests = [];

  const app = Fastify({ forceCloseConnections: true });
  app.addHook('preHandler', async ({ url, body }, reply) => {
    const entry = { url, body, status: null };
    requests.push(entry);
    reply.raw.once('finish', () => (entry.status = reply.statusCode));
  });
  const setFault = addFaults(app);
  app.register(igdbApi, { library, tokens, rateLimit });
  app.register(imageHost, { library });
  const url = await app.listen({ host: '127.0.0.1', port });

  return {
    url,
    /** What a server needs in its environment to use this stand-in. */
    settings: {
      ...CREDENTIALS,
      IGDB_API_URL: `${url}/v4`,
      IGDB_TOKEN_URL: `${url}/oauth2/token`,
      IGDB_IMAGE_URL: `${url}${IMAGE_PATH}`,
      IGDB_REQUESTS_PER_SECOND: rateLimit ? REQUESTS_PER_SECOND : UNLIMITED_REQUESTS_PER_SECOND,
    },
    /** Every request so far, as `{url, body, status}`. The status is null until it is answered. */
    requests,
    setFault,
    expireTokens: () => tokens.clear(),
    saveGame: library.saveGame,
    removeGame: library.removeGame,
    close: () => app.close(),
  };
}
