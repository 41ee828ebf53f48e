import { object } from '../schemas/common.js';
import { batchOf, duel, event, receipt } from '../schemas/events.js';
import { recordEvents } from '../services/account/record.js';

export default async function eventRoutes(app, { db }) {
  app.post(
    '/events',
    {
      schema: {
        summary: "Send a phone's outbox. Idempotent by event id",
        tags: ['ranking'],
        body: object({ events: batchOf(event) }),
        response: { 200: receipt },
      },
    },
    ({ uid, body }) => recordEvents(db, uid, body.events),
  );

  app.post(
    '/duels',
    {
      schema: {
        summary: 'Record duels in the order given. Idempotent by duel id',
        tags: ['ranking'],
        body: object({ duels: batchOf(duel) }),
        response: { 200: receipt },
      },
    },
    ({ uid, body }) => {
      const events = body.duels.map((fields) => ({ ...fields, type: 'duel' }));
      return recordEvents(db, uid, events);
    },
  );
}
