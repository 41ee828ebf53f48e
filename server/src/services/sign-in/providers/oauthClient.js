import * as oauth from 'oauth4webapi';

const TIMEOUT_MS = 8000;

/**
 * The OAuth 2 calls that the three providers share.
 *
 * @param {object} options
 * @param {object} options.server The provider's endpoints.
 * @param {string} options.clientId
 * @param {() => string | Promise<string>} options.getSecret
 * @param {string} options.callbackUrl
 * @param {boolean} [options.pkce]
 */
export function createOAuthClient({ server, clientId, getSecret, callbackUrl, pkce = true }) {
  const client = { client_id: clientId };
  const credentials = async () => oauth.ClientSecretPost(await getSecret());
  const requestOptions = () => ({
    signal: AbortSignal.timeout(TIMEOUT_MS),
    // Endpoints come from code, never from a setting or a reply, so their scheme is deliberate.
    [oauth.allowInsecureRequests]: server.token_endpoint.startsWith('http:'),
  });

  return {
    async authorizationUrl({ state, verifier }, parameters) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: callbackUrl,
        state,
        ...parameters,
      });
      if (pkce) {
        query.set('code_challenge', await oauth.calculatePKCECodeChallenge(verifier));
        query.set('code_challenge_method', 'S256');
      }
      return `${server.authorization_endpoint}?${query}`;
    },

    async exchange({ state, verifier }, answer) {
      const response = await oauth.authorizationCodeGrantRequest(
        server,
        client,
        await credentials(),
        oauth.validateAuthResponse(server, client, new URLSearchParams(answer), state),
        callbackUrl,
        pkce ? verifier : oauth.nopkce,
        requestOptions(),
      );
      return readReply(response);
    },

    async fetchUser(accessToken, headers) {
      const response = await oauth.userInfoRequest(server, client, accessToken, {
        ...requestOptions(),
        headers,
      });
      return readReply(response);
    },

    async revoke(refreshToken) {
      const response = await oauth.revocationRequest(
        server,
        client,
        await credentials(),
        refreshToken,
        { ...requestOptions(), additionalParameters: { token_type_hint: 'refresh_token' } },
      );
      await oauth.processRevocationResponse(response);
    },
  };
}

async function readReply(response) {
  const body = await response.json();
  // GitHub reports its failures inside a 200, so the status alone proves nothing.
  if (!response.ok || body.error) {
    throw new Error(`The provider refused with ${response.status}: ${body.error ?? body.message}`);
  }
  return body;
}
