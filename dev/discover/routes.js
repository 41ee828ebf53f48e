import { choice, object } from '@laurel/server/src/schemas/common.js';
import { MODES } from './index.js';

const config = { public: true };

/** Lets the phone page, or curl, read and flip the Discover switch. */
export async function discoverSwitchRoutes(app, { getMode, setMode }) {
  app.get('/dev/discover', { config, schema: { hide: true } }, async () => ({ mode: getMode() }));

  app.put(
    '/dev/discover',
    { config, schema: { hide: true, body: object({ mode: choice(MODES) }) } },
    async ({ body }) => {
      setMode(body.mode);
      return body;
    },
  );

  // A stalled reply would hold up the server's shutdown.
  app.addHook('preClose', async () => setMode('real'));
}
