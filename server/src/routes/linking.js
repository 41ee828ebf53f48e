import { deleteMergeOffer } from '../db/signIn.js';
import { noContent, object } from '../schemas/common.js';
import { linkOutcome, proof, session } from '../schemas/signIn.js';
import { bringAlong, linkIdentity } from '../services/sign-in/linking.js';

const tags = ['sign-in'];

export default async function linkingRoutes(app, { db, handOff }) {
  app.post(
    '/auth/link',
    {
      schema: {
        summary: 'Link a provider to this anonymous account',
        tags,
        body: object(proof),
        response: { 200: linkOutcome },
      },
    },
    async ({ uid, body }) => linkIdentity(db, uid, await handOff.redeem(body)),
  );

  app.post(
    '/auth/merge',
    {
      schema: {
        summary: 'Bring these games and duels into the account that linking found. Safe to retry',
        tags,
        response: { 200: session },
      },
    },
    ({ uid }) => bringAlong(db, uid),
  );

  app.delete(
    '/auth/merge',
    {
      schema: {
        summary: 'Stay anonymous, and give up the way into the account that linking found',
        tags,
        response: { 204: noContent },
      },
    },
    async ({ uid }, reply) => {
      await deleteMergeOffer(db, uid);
      return reply.status(204).send();
    },
  );
}
