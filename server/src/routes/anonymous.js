import { object, uuid } from '../schemas/common.js';
import { openAnonymousSession } from '../services/sessions.js';

const text = { type: 'string' };

export default async function anonymousRoutes(app, { db, settings }) {
  app.post(
    '/auth/anonymous',
    {
      config: {
        public: true,
        rateLimit: { max: settings.SIGN_INS_PER_MINUTE, keyGenerator: ({ ip }) => ip },
      },
      schema: {
        summary: 'Create an anonymous account and its session',
        tags: ['account'],
        response: { 200: object({ uid: uuid, provider: text, sessionToken: text }) },
      },
    },
    () => openAnonymousSession(db),
  );
}
