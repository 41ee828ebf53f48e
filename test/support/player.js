import assert from 'node:assert/strict';
import { LIMITS } from '@laurel/rules';

/**
 * Calls the API over HTTP as one session. Each verb gives `{status, headers, body}`.
 * @param {string} url
 * @param {{uid?: string, provider?: string, sessionToken?: string}} [session]
 */
export function playerOf(url, session = {}) {
  async function request(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(session.sessionToken && { authorization: `Bearer ${session.sessionToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    ...session,
    session,
    request,
    get: (path) => request('GET', path),
    post: (path, body) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    delete: (path) => request('DELETE', path),
    collection: async () => (await request('GET', '/collection')).body,

    /** Sends any number of events, and returns their results. */
    async record(events) {
      const results = [];
      for (let from = 0; from < events.length; from += LIMITS.eventsPerRequest) {
        const batch = events.slice(from, from + LIMITS.eventsPerRequest);
        const { status, body } = await request('POST', '/events', { events: batch });
        assert.equal(status, 200, body.message);
        results.push(...body.results);
      }
      return results;
    },
  };
}

/** A fresh anonymous account. */
export async function newPlayer({ url }) {
  const { status, body } = await playerOf(url).post('/auth/anonymous');
  assert.equal(status, 200, body.message);
  return playerOf(url, body);
}
