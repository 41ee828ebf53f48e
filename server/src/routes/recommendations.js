import underPressure from '@fastify/under-pressure';
import { CARD_STATES } from '@laurel/rules';
import { choice, list, object, problem, uuid } from '../schemas/common.js';
import { card } from '../schemas/discover.js';
import { receipt } from '../schemas/events.js';
import { games } from '../schemas/game.js';
import { recordOrRefuse } from '../services/account/record.js';
import { dealCards } from '../services/discover/deal.js';
import { createDiscoverLimiter } from '../services/discover/shedding.js';

const tags = ['discover'];

export default async function recommendationRoutes(app, { db, settings, recommender }) {
  // The plugin only measures event loop delay. The limiter decides which requests to reject.
  await app.register(underPressure, { maxEventLoopDelay: 200, pressureHandler() {} });
  const runLimited = createDiscoverLimiter(app.isUnderPressure);

  app.get(
    '/recommendations',
    {
      config: { rateLimit: { max: settings.DISCOVER_PER_MINUTE } },
      schema: {
        summary: 'Cards for this account, best first',
        description: '403 until five games are ranked. 429 or 503, with Retry-After, when busy.',
        tags,
        response: {
          200: object({ cards: list(card), games }),
          403: problem,
          429: problem,
          503: problem,
        },
      },
    },
    ({ uid }) => runLimited(uid, () => dealCards({ db, recommender }, uid)),
  );

  app.post(
    '/recommendations/:id/state',
    {
      schema: {
        summary: 'Answer a card, or make it new again',
        description: '`added` means put on the waiting list, and `spent` means played.',
        tags,
        params: object({ id: uuid }),
        body: object({ state: choice(CARD_STATES) }),
        response: { 200: receipt, 404: problem },
      },
    },
    ({ uid, params, body }) =>
      recordOrRefuse(db, uid, [{ type: 'card', recId: params.id, state: body.state }]),
  );
}
