import AjvCompiler from '@fastify/ajv-compiler';
import plugin from 'fastify-plugin';

const hasBody = (headers) => headers['content-length'] > 0 || 'transfer-encoding' in headers;
// `verbose` gives each error its `parentSchema`.
const createCompiler = (options) =>
  AjvCompiler()({}, { customOptions: { verbose: true, ...options } });

/** Names the expected value, where Ajv would print a regular expression or omit an enum's values. */
function formatSchemaErrors([{ instancePath, keyword, message, parentSchema }], httpPart) {
  const { description, enum: values } = parentSchema;
  const expectedByKeyword = { pattern: description, enum: values?.join(' or ') };
  const expected = expectedByKeyword[keyword];
  return new Error(`${httpPart}${instancePath} ${expected ? `must be ${expected}` : message}`);
}

/** Configures how requests are parsed and validated against their routes' schemas. */
export const validation = plugin(async (app) => {
  // URL parameters are strings and need type coercion. In JSON, coercion would turn `true` into 1.
  const compileUrlSchema = createCompiler({});
  const compileBodySchema = createCompiler({ coerceTypes: false, discriminator: true });
  app.setValidatorCompiler((route) =>
    route.httpPart === 'body' ? compileBodySchema(route) : compileUrlSchema(route),
  );
  app.setSchemaErrorFormatter(formatSchemaErrors);

  app.removeContentTypeParser('text/plain');
  // Many clients set Content-Type on every request, and Fastify rejects it without a body.
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    if (!hasBody(headers)) delete headers['content-type'];
  });
});
