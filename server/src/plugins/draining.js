import plugin from 'fastify-plugin';

/** A keep-alive connection that was busy when shutdown began would otherwise hold it up. */
export const draining = plugin(async (app) => {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', async ({ raw }) => {
    if (isClosing) raw.socket.end();
  });
});
