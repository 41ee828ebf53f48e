import { LIMITS } from '@laurel/rules';
import { list, object } from '../schemas/common.js';
import { importRow, matchedRows, preview, unreadable } from '../schemas/import.js';
import { BATCH_ROWS } from '../services/import/matcher.js';
import { Unreadable } from '../services/import/unreadable.js';

const tags = ['import'];

/** In a scope of its own, since here any content type means the file's bytes. */
async function previewRoute(app, { importer }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);
  // Multipart boundaries and part headers would be parsed as titles.
  app.addContentTypeParser('multipart/form-data', async () => {
    throw new Unreadable('form_upload');
  });
  app.setErrorHandler((thrown, _request, reply) => {
    const error =
      thrown.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? new Unreadable('too_large') : thrown;
    if (!(error instanceof Unreadable)) throw error;
    const { statusCode, code, message, row } = error;
    return reply.status(statusCode).send({ code, message, row });
  });

  const limit = { type: 'integer', minimum: 0, default: LIMITS.importRows };
  app.post(
    '/import/preview',
    {
      bodyLimit: LIMITS.importBytes,
      schema: {
        summary: "Read a CSV or a list of titles, sent as the file's bytes, and match its rows",
        tags,
        querystring: object({}, { limit }),
        response: { 200: preview, 422: unreadable },
      },
    },
    ({ uid, body = Buffer.alloc(0), query }, reply) =>
      importer.previewFile(uid, body, {
        limit: query.limit,
        isAbandoned: () => reply.raw.destroyed,
      }),
  );
}

export default async function importRoutes(app, { importer }) {
  await app.register(previewRoute, { importer });

  app.post(
    '/import/matches',
    {
      schema: {
        summary: "Match some of a preview's remaining rows",
        tags,
        body: object({ rows: list(importRow, { maxItems: BATCH_ROWS }) }),
        response: { 200: object({ rows: matchedRows }) },
      },
    },
    async ({ uid, body }, reply) => ({
      rows: await importer.matchRows(uid, body.rows, { isAbandoned: () => reply.raw.destroyed }),
    }),
  );
}
