import { resolve } from 'node:path';
import { env } from 'node:process';
import { CredentialsRefused } from '@laurel/server/src/services/catalogue/igdb.js';
import { SettingsError } from '@laurel/server/src/settings.js';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { ensureDatabase } from './database.js';
import { startBundler } from './expo.js';
import { startStack } from './stack.js';

const { CATALOGUE_DIR, IGDB_CLIENT_ID = '', IGDB_CLIENT_SECRET = '', INIT_CWD = '' } = env;

async function freePort(setting, fallback) {
  const port = Number(env[setting] || fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SettingsError(`${setting} must be a port number, such as ${fallback}.`);
  }
  if ((await getPort({ port })) === port) return port;
  throw new SettingsError(`Port ${port} is in use. Set ${setting} to a free one.`);
}

/** Each catalogue numbers its games differently, so each has a database of its own. */
function chooseCatalogue() {
  if (IGDB_CLIENT_ID || IGDB_CLIENT_SECRET) return { database: 'dev_igdb', catalogue: false };
  if (!CATALOGUE_DIR) return { database: 'dev' };
  return { database: 'dev_folder', catalogue: { directory: resolve(INIT_CWD, CATALOGUE_DIR) } };
}

const running = [];
let isStopping = false;
const stopAll = () => Promise.all(running.splice(0).map((part) => part.close()));
closeWithGrace({ delay: 10_000, logger: false }, async ({ err }) => {
  isStopping = true;
  if (err) console.error(err);
  await stopAll();
});

async function startDevEnvironment() {
  const port = await freePort('PORT', 3000);
  const webPort = await freePort('WEB_PORT', 8081);
  const { database, catalogue } = chooseCatalogue();
  const { url: databaseUrl } = await ensureDatabase(database);

  const bundler = startBundler({ port: webPort, apiUrl: `http://localhost:${port}` });
  running.push(bundler);
  const settings = { IGDB_CLIENT_ID, IGDB_CLIENT_SECRET };
  const starting = startStack({
    databaseUrl,
    port,
    webUrl: bundler.url,
    catalogue,
    settings: { LOG_LEVEL: 'warn', COVER_WARM_PER_SECOND: 4, ...(catalogue === false && settings) },
  }).then((stack) => {
    running.push(stack);
    console.log('Filling the catalogue…');
    // IGDB's rate limit makes its whole catalogue a matter of minutes; the rest arrives meanwhile.
    const { whenUsable, whenSynced } = stack.services.catalogue;
    return catalogue === false ? whenUsable() : whenSynced();
  });
  await Promise.all([starting, bundler.ready]);

  console.log(`\nLaurel is ready: ${bundler.url}`);
  console.log(`Widget, notification and shortcuts: ${bundler.url}/phone`);
}

startDevEnvironment().catch(async (error) => {
  // SIGINT during startup also rejects this promise.
  if (isStopping) return;
  const isPlain = error instanceof SettingsError || error instanceof CredentialsRefused;
  console.error(isPlain ? error.message : error);
  await stopAll();
  process.exit(1);
});
