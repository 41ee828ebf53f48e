import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import plugin from 'fastify-plugin';
import { problem } from '../schemas/common.js';

const { version } = createRequire(import.meta.url)('../../package.json');

function describeRoute({ schema, url, route }) {
  const security = route.config?.public ? [] : [{ session: [] }];
  return {
    url,
    schema: { ...schema, security, response: { ...schema?.response, '4xx': problem } },
  };
}

/** Serves `/openapi.json`, built from the routes' own schemas. */
export const openApi = plugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Laurel API', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
});
