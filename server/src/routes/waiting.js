import { Refusal } from '../refusal.js';
import { waitingItem } from '../schemas/account.js';
import { gameId, list, nullable, object, timestamp, uuid } from '../schemas/common.js';
import { receipt } from '../schemas/events.js';
import { games } from '../schemas/game.js';
import { readWaitingList } from '../services/account/lists.js';
import { recordOrRefuse } from '../services/account/record.js';

const tags = ['waiting'];

export default async function waitingRoutes(app, { db }) {
  app.get(
    '/waiting',
    {
      schema: {
        summary: 'The waiting list, newest first',
        tags,
        response: { 200: object({ items: list(waitingItem), games }) },
      },
    },
    ({ uid }) => readWaitingList(db, uid),
  );

  app.post(
    '/waiting',
    {
      schema: {
        summary: 'Put a game on the waiting list',
        tags,
        body: object({ gameId }, { id: uuid, addedAt: timestamp }),
        response: { 200: receipt },
      },
    },
    ({ uid, body }) =>
      recordOrRefuse(db, uid, [
        { type: 'wait', id: body.id, at: body.addedAt, gameIds: [body.gameId] },
      ]),
  );

  const removeItem = (uid, id) => recordOrRefuse(db, uid, [{ type: 'unwait', gameId: id }]);

  app.delete(
    '/waiting/:gameId',
    {
      schema: {
        summary: 'Take a game off the waiting list',
        tags,
        params: object({ gameId }),
        response: { 200: receipt },
      },
    },
    ({ uid, params }) => removeItem(uid, params.gameId),
  );

  app.delete(
    '/waiting',
    {
      schema: {
        summary: 'Remove a game from the waiting list, by gameId in the query string or the body',
        tags,
        querystring: object({}, { gameId }),
        body: nullable(object({}, { gameId })),
        response: { 200: receipt },
      },
    },
    async ({ uid, query, body }) => {
      const id = query.gameId ?? body?.gameId;
      if (id) return removeItem(uid, id);
      throw new Refusal(400, 'bad_request', 'gameId is required in the query string or the body.');
    },
  );
}
