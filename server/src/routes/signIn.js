import { findShowcase } from '../db/topPool.js';
import { createPublicRouteOptions } from '../publicRouteOptions.js';
import { sendPage } from '../pages/page.js';
import { Refusal } from '../refusal.js';
import { choice, list, noContent, nullable, object } from '../schemas/common.js';
import { games } from '../schemas/game.js';
import { locale, opaque, proof, provider, session } from '../schemas/signIn.js';
import {
  closeSession,
  openAnonymousSession,
  openProviderSession,
} from '../services/sign-in/sessions.js';

const tags = ['sign-in'];
const redirect = { 302: noContent };

export default async function signInRoutes(app, { db, settings, providers, handOff }) {
  const returnUris = settings.SIGN_IN_RETURN_URIS.split(',').map((uri) => uri.trim());

  app.get(
    '/auth/options',
    {
      config: { public: true },
      schema: {
        summary: 'The providers on offer, and three well-known games for the sign-in screen',
        tags,
        response: { 200: object({ providers: list(provider), showcase: games }) },
      },
    },
    async () => ({ providers: [...providers.keys()], showcase: await findShowcase(db) }),
  );

  app.get(
    '/auth/:provider/start',
    {
      ...createPublicRouteOptions(settings),
      schema: {
        summary: "Send the browser to a provider's sign-in page",
        tags,
        params: object({ provider }),
        querystring: object({
          redirect_uri: opaque,
          state: opaque,
          code_challenge: { type: 'string', pattern: '^[\\w-]{43}$' },
          code_challenge_method: choice(['S256']),
        }),
        response: redirect,
      },
    },
    async ({ params, query }, reply) => {
      if (!returnUris.includes(query.redirect_uri)) {
        throw new Refusal(400, 'unknown_return_address', 'Sign-in cannot return to that address.');
      }
      const providerPage = await handOff.begin({
        provider: params.provider,
        returnUri: query.redirect_uri,
        returnState: query.state,
        challenge: query.code_challenge,
      });
      return reply.redirect(providerPage);
    },
  );

  app.get(
    '/auth/:provider/callback',
    {
      ...createPublicRouteOptions(settings),
      schema: {
        summary: "Verify a provider's answer, and send the browser back to the app with a ticket",
        tags,
        params: object({ provider }),
        querystring: { type: 'object', properties: { state: { type: 'string', default: '' } } },
        response: redirect,
      },
    },
    async ({ params, query }, reply) => {
      const wayBack = await handOff.finish(params.provider, query);
      return wayBack ? reply.redirect(wayBack) : sendPage(reply.status(400), 'expired');
    },
  );

  app.post(
    '/auth/session',
    {
      ...createPublicRouteOptions(settings),
      schema: {
        summary: 'Trade a ticket for a session, creating the account on a first visit',
        tags,
        body: object(proof, { locale }),
        response: { 200: session },
      },
    },
    async ({ body }) => openProviderSession(db, await handOff.redeem(body), body.locale),
  );

  app.post(
    '/auth/anonymous',
    {
      ...createPublicRouteOptions(settings),
      schema: {
        summary: 'Create an anonymous account and its session',
        tags,
        body: nullable(object({}, { locale })),
        response: { 200: session },
      },
    },
    ({ body }) => openAnonymousSession(db, body?.locale),
  );

  app.delete(
    '/auth/session',
    {
      schema: {
        summary: 'Sign out: revoke this token. An anonymous account is deleted with it',
        tags,
        response: { 204: noContent },
      },
    },
    async ({ uid, sessionToken }, reply) => {
      await closeSession(db, uid, sessionToken);
      return reply.status(204).send();
    },
  );
}
