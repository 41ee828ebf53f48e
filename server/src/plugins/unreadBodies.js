import { once } from 'node:events';
import plugin from 'fastify-plugin';

const DISCARD_TIMEOUT_MS = 2000;

/**
 * Discards the rest of a rejected request's body before the error is sent. If the connection closed
 * during the upload, the client would get EPIPE instead of the response.
 */
export const unreadBodies = plugin(async (app) => {
  app.addHook('onError', async ({ raw }) => {
    if (raw.complete || raw.readableEnded) return;
    const signal = AbortSignal.timeout(DISCARD_TIMEOUT_MS);
    // After a timeout or an aborted upload, the error is sent all the same.
    await once(raw.resume(), 'end', { signal }).catch(() => {});
  });
});
