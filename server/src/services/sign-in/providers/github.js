import { createOAuthClient } from './oauthClient.js';

/** @returns {import('./index.js').Provider} */
export function createGitHub({ settings, server, callbackUrl }) {
  const client = createOAuthClient({
    server,
    callbackUrl,
    clientId: settings.GITHUB_CLIENT_ID,
    getSecret: () => settings.GITHUB_CLIENT_SECRET,
  });

  return {
    cancelError: 'access_denied',
    authorizationUrl: (attempt) => client.authorizationUrl(attempt, { prompt: 'select_account' }),
    async identify(attempt, answer) {
      const tokens = await client.exchange(attempt, answer);
      const user = await client.fetchUser(tokens.access_token, { 'user-agent': 'Laurel' });
      if (!Number.isInteger(user.id)) throw new Error('GitHub named no user');
      // A login can be renamed and then taken by someone else; the id cannot.
      return { subject: String(user.id), name: user.login };
    },
  };
}
