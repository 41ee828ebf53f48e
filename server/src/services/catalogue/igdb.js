import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import pRetry from 'p-retry';

// IGDB gives up on a query after about 27 s, and on a reply over 10 MB.
const LIMITS = { timeout: 35_000, maxContentLength: 12 * 2 ** 20 };
const RETRIES = { retries: 10, minTimeout: 250, maxTimeout: 60_000, randomize: true };
// A little over a second, so that uneven delivery can't bunch requests past the limit.
const RATE_WINDOW_MS = 1100;

export class CredentialsRefused extends Error {
  name = 'CredentialsRefused';
  message = 'Twitch refused the IGDB credentials. Check IGDB_CLIENT_ID and IGDB_CLIENT_SECRET.';
}

/** A client for IGDB's v4 API that signs in, keeps to the rate limit and retries. */
export function createIgdb({ settings, log }) {
  const http = axios.create({ ...LIMITS, proxy: false });
  let token = null;
  let nextTurn = 0;

  async function signIn(signal) {
    const form = new URLSearchParams({
      client_id: settings.IGDB_CLIENT_ID,
      client_secret: settings.IGDB_CLIENT_SECRET,
      grant_type: 'client_credentials',
    });
    try {
      const { data } = await http.post(settings.IGDB_TOKEN_URL, form, { signal });
      return data.access_token;
    } catch (error) {
      throw [400, 401, 403].includes(error.status) ? new CredentialsRefused() : error;
    }
  }

  async function waitForTurn(signal) {
    const wait = Math.max(0, nextTurn - performance.now());
    nextTurn = performance.now() + wait + RATE_WINDOW_MS / settings.IGDB_REQUESTS_PER_SECOND;
    await sleep(wait, undefined, { signal });
  }

  async function send(endpoint, query, signal) {
    try {
      token ??= await signIn(signal);
      await waitForTurn(signal);
      const headers = {
        'Client-ID': settings.IGDB_CLIENT_ID,
        Authorization: `Bearer ${token}`,
        'Content-Type': 'text/plain',
      };
      const url = `${settings.IGDB_API_URL}/${endpoint}`;
      return (await http.post(url, query, { headers, signal })).data;
    } catch (error) {
      if (error.status === 401) token = null;
      // Axios attaches the request to its errors, secret and token included. Keep them from the log.
      throw axios.isAxiosError(error) ? new Error(error.message || error.code) : error;
    }
  }

  return {
    /**
     * @param {string} endpoint such as `games` or `games/count`
     * @param {string} query in IGDB's query language
     * @param {{accept: (reply: unknown) => boolean, signal: AbortSignal}} options a reply that
     *   `accept` turns down is retried like any other failure
     */
    ask(endpoint, query, { accept, signal }) {
      async function attempt() {
        const reply = await send(endpoint, query, signal);
        if (!accept(reply)) throw new Error('The reply was not what was asked for');
        return reply;
      }
      function onFailedAttempt(error) {
        if (error instanceof CredentialsRefused || signal.aborted) throw error;
        log.warn({ endpoint, attempt: error.attemptNumber }, `IGDB: ${error.message}`);
      }
      return pRetry(attempt, { ...RETRIES, signal, onFailedAttempt });
    },
  };
}
