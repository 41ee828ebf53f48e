import { deleteMergeOffer } from '../db/signIn.js';
import { object } from '../schemas/common.js';
import { linkOutcome, proof, session } from '../schemas/signIn.js';
import { createHandOff } from '../services/sign-in/handOff.js';
import { bringAlong, linkIdentity } from '../services/sign-in/linking.js';

const tags = ['sign-in'];

export default async function linkingRoutes(app, { db, providers }) {
  const handOff = createHandOff({ db, providers, log: app.log });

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
        response: { 204: { type: 'null' } },
      },
    },
    async ({ uid }, reply) => {
      await deleteMergeOffer(db, uid);
      return reply.status(204).send();
    },
  );
}
