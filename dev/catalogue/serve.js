// Runs the catalogue stand-in alone and prints the settings that point a release server at it.
import { parseArgs } from 'node:util';
import { generateGames } from './generated.js';
import { startCatalogueStandIn } from './index.js';

const USAGE = 'Usage: node dev/catalogue/serve.js [--port N] [--generated COUNT] [--rate-limit]';

try {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '0' },
      generated: { type: 'string' },
      'rate-limit': { type: 'boolean', default: false },
    },
  });
  const { settings } = await startCatalogueStandIn({
    directory: process.env.CATALOGUE_DIR,
    games: values.generated && generateGames({ count: Number(values.generated) }),
    rateLimit: values['rate-limit'],
    port: Number(values.port),
  });
  for (const [name, value] of Object.entries(settings)) console.log(`${name}=${value}`);
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
