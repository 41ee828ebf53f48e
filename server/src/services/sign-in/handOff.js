import { insertStep, takeStep } from '../../db/signIn.js';
import { Refusal } from '../../refusal.js';
import { hashSecret, randomSecret } from './secrets.js';

const LIVES = { attempt: '10 minutes', ticket: '60 seconds' };

/**
 * The trip through the browser: from the app to a provider, back to this server, and on to the app
 * with a ticket. Each leg is a random, single-use secret that expires.
 */
export function createHandOff({ db, providers, log }) {
  async function issue(kind, details) {
    const secret = randomSecret();
    await insertStep(db, { kind, secretHash: hashSecret(secret), details, life: LIVES[kind] });
    return secret;
  }

  const take = (kind, secret) => takeStep(db, kind, hashSecret(secret));

  function providerNamed(name) {
    if (providers.has(name)) return providers.get(name);
    throw new Refusal(404, 'provider_not_offered', 'This server does not offer that sign-in.');
  }

  async function outcomeOf(attempt, answer) {
    const { provider, challenge } = attempt;
    const { cancelError, identify } = providerNamed(provider);
    if (answer.error === cancelError) return { error: 'access_denied' };
    try {
      const identity = await identify({ ...attempt, state: answer.state }, answer);
      return { code: await issue('ticket', { challenge, identity: { ...identity, provider } }) };
    } catch (err) {
      log.warn({ err, provider }, 'A sign-in could not be verified');
      return { error: 'server_error' };
    }
  }

  return {
    /** @returns {Promise<string>} The provider's sign-in page. The caller vouches for `returnUri`. */
    async begin({ provider, returnUri, returnState, challenge }) {
      const { authorizationUrl } = providerNamed(provider);
      const own = { nonce: randomSecret(), verifier: randomSecret() };
      const state = await issue('attempt', { provider, returnUri, returnState, challenge, ...own });
      return authorizationUrl({ ...own, state });
    },

    /** @returns {Promise<?string>} The way back to the app, or null if no attempt is waiting. */
    async finish(provider, answer) {
      const attempt = await take('attempt', answer.state);
      if (attempt?.provider !== provider) return null;
      const outcome = await outcomeOf(attempt, answer);
      const query = new URLSearchParams({ state: attempt.returnState, ...outcome });
      return `${attempt.returnUri}?${query}`;
    },

    /**
     * Spends `<ticket>.<codeVerifier>`. Another app can catch the ticket, but lacks the verifier.
     * @returns {Promise<import('./providers/index.js').Identity & {provider: string}>}
     */
    async redeem({ provider, token }) {
      const [secret, ...verifier] = token.split('.');
      const ticket = await take('ticket', secret);
      const challenge = challengeFor(verifier.join('.'));
      if (ticket?.identity.provider === provider && ticket.challenge === challenge) {
        return ticket.identity;
      }
      // Not a 401, which would sign out a player who is only linking a provider.
      throw new Refusal(400, 'invalid_ticket', 'That sign-in is no longer valid. Start it again.');
    },
  };
}

/** PKCE's S256 challenge. */
export function challengeFor(verifier) {
  return hashSecret(verifier).toString('base64url');
}
