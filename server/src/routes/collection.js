import { SOURCES } from '@laurel/rules';
import { collection } from '../schemas/account.js';
import { choice, gameId, object, timestamp, uuid } from '../schemas/common.js';
import { batchOf, receipt } from '../schemas/events.js';
import { readCollection } from '../services/account/lists.js';
import { recordOrRefuse } from '../services/account/record.js';

const tags = ['ranking'];
const pick = object({ gameId, source: choice(SOURCES) }, { id: uuid, addedAt: timestamp });

const toEvent = ({ id, gameId, source, addedAt }) => ({
  type: 'add',
  id,
  at: addedAt,
  gameIds: [gameId],
  source,
});

export default async function collectionRoutes(app, { db }) {
  app.get(
    '/collection',
    {
      schema: {
        summary: 'The whole account, its entries in ranking order with pending ones last',
        tags,
        response: { 200: collection },
      },
    },
    ({ uid }) => readCollection(db, uid),
  );

  app.post(
    '/collection',
    {
      schema: {
        summary: 'Add games without a duel. Onboarding picks go in tap order',
        tags,
        body: object({ entries: batchOf(pick) }),
        response: { 200: receipt },
      },
    },
    ({ uid, body }) => recordOrRefuse(db, uid, body.entries.map(toEvent)),
  );

  app.delete(
    '/collection/:gameId',
    {
      schema: {
        summary: "Remove a game, leaving its opponents' ratings alone",
        tags,
        params: object({ gameId }),
        response: { 200: receipt },
      },
    },
    ({ uid, params }) => recordOrRefuse(db, uid, [{ type: 'remove', gameId: params.gameId }]),
  );
}
