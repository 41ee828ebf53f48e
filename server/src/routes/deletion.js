import { createPublicRouteOptions } from '../publicRouteOptions.js';
import { sendPage } from '../pages/page.js';
import { Refusal } from '../refusal.js';
import { noContent, object } from '../schemas/common.js';
import { opaque, provider } from '../schemas/signIn.js';
import { deleteAccount, deleteAccountOf } from '../services/sign-in/deletion.js';
import { challengeFor } from '../services/sign-in/handOff.js';
import { randomSecret } from '../services/sign-in/secrets.js';

const tags = ['account'];

export default async function deletionRoutes(app, { db, settings, providers, handOff }) {
  const context = { db, providers, log: app.log };

  app.delete(
    '/me/data',
    {
      schema: {
        summary: "Delete the account and all its rows, and revoke Apple's token",
        tags,
        response: { 204: noContent },
      },
    },
    async ({ uid }, reply) => {
      await deleteAccount(context, uid);
      return reply.status(204).send();
    },
  );

  // The web pages for a player who no longer has the app. They play the app's part in a sign-in.
  const page = (summary, parts) => ({
    ...createPublicRouteOptions(settings),
    schema: { summary, tags, ...parts },
  });
  const params = object({ provider });
  const querystring = object({ state: opaque }, { code: opaque });

  // The confirmation form has no fields: it posts to its own address.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => null);

  app.get('/delete-account', page('Web page: how to delete an account'), (_request, reply) =>
    sendPage(reply, 'deletion', { providers: [...providers.keys()] }),
  );

  app.get(
    '/delete-account/:provider',
    page('Web page: sign in to the account to delete', { params }),
    async (request, reply) => {
      const verifier = randomSecret();
      const providerPage = await handOff.begin({
        provider: request.params.provider,
        returnUri: `/delete-account/${request.params.provider}/confirm`,
        returnState: verifier,
        challenge: challengeFor(verifier),
      });
      return reply.redirect(providerPage);
    },
  );

  app.get(
    '/delete-account/:provider/confirm',
    page('Web page: ask before deleting', { params, querystring }),
    ({ query }, reply) => sendPage(reply, query.code ? 'confirm' : 'notDeleted'),
  );

  app.post(
    '/delete-account/:provider/confirm',
    page('Web page: delete the account that just signed in', { params, querystring }),
    async (request, reply) => {
      const token = `${request.query.code}.${request.query.state}`;
      try {
        const identity = await handOff.redeem({ provider: request.params.provider, token });
        const hadAccount = await deleteAccountOf(context, identity);
        return sendPage(reply, hadAccount ? 'deleted' : 'noAccount');
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return sendPage(reply.status(error.statusCode), 'notDeleted');
      }
    },
  );
}
