import { serveOpenId } from './openId.js';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

export async function google(app, { settings }) {
  let issued = 0;

  await serveOpenId(app, {
    name: 'google',
    title: 'Google',
    clientId: settings.GOOGLE_CLIENT_ID,
    cancelError: 'access_denied',
    accepts: (query) =>
      query.response_type === 'code' && query.scope?.split(' ').includes('openid'),
    answerWith: { iss: GOOGLE_ISSUER },
    isSecret: (secret) => secret === settings.GOOGLE_CLIENT_SECRET,
    // Google has two spellings of its issuer, so the tokens take turns.
    claimsFor: ({ login }) => ({
      iss: issued++ % 2 === 0 ? GOOGLE_ISSUER : 'accounts.google.com',
      name: login,
    }),
  });
}
