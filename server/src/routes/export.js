import { LOCALES } from '@laurel/rules';
import { choice, object } from '../schemas/common.js';
import { readCollection } from '../services/account/lists.js';
import { readAccountData } from '../services/export/accountData.js';
import { rankingCsv } from '../services/export/rankingCsv.js';
import { createRequestLimiter } from '../services/requestLimiter.js';

const tags = ['export'];

const asDownload = (reply, name) =>
  reply.header('content-disposition', `attachment; filename="${name}"`);

export default async function exportRoutes(app, { db }) {
  // Each reads a whole account, so they get far less than the usual allowance.
  const config = { rateLimit: { max: 30 } };
  const runLimited = createRequestLimiter({
    name: 'export',
    concurrency: 1,
    getMaxQueueLength: () => 16,
    maxPerAccount: 4,
  });

  app.get(
    '/export/ranking.csv',
    {
      config,
      schema: {
        summary: "The ranking and waiting list as a CSV, by default in the account's language",
        tags,
        querystring: object({}, { locale: choice(LOCALES) }),
        response: { 200: { content: { 'text/csv': { schema: { type: 'string' } } } } },
      },
    },
    async ({ uid, query }, reply) => {
      const collection = await runLimited(uid, () => readCollection(db, uid));
      asDownload(reply, 'laurel-ranking.csv').type('text/csv; charset=utf-8');
      return rankingCsv(collection, query.locale ?? collection.settings.locale);
    },
  );

  app.get(
    '/export/account.json',
    {
      config,
      schema: {
        summary: "All of the account's data, duels included",
        tags,
        response: { 200: { type: 'object', additionalProperties: true } },
      },
    },
    async ({ uid }, reply) => {
      const data = await runLimited(uid, () => readAccountData(db, uid));
      asDownload(reply, 'laurel-account.json');
      return data;
    },
  );
}
