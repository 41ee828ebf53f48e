import { waitingItem } from '../schemas/account.js';
import { gameId, list, object, timestamp, uuid } from '../schemas/common.js';
import { receipt } from '../schemas/events.js';
import { game } from '../schemas/game.js';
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
        response: { 200: object({ items: list(waitingItem), games: list(game) }) },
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
    ({ uid, params }) => recordOrRefuse(db, uid, [{ type: 'unwait', gameId: params.gameId }]),
  );
}
