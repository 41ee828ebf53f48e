import { choice, object } from '../schemas/common.js';

export default async function healthRoutes(app, { db }) {
  app.get(
    '/health',
    {
      config: { public: true, rateLimit: false },
      schema: {
        summary: 'Answers 200 while the database does',
        tags: ['operations'],
        response: { 200: object({ status: choice(['ok']) }) },
      },
    },
    async () => {
      await db.raw('select 1');
      return { status: 'ok' };
    },
  );
}
