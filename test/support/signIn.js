import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { playerOf } from './player.js';

export const PROVIDERS = ['github', 'google', 'apple'];

/** A test login that no other test uses. */
export const newLogin = () => `player-${randomUUID().slice(0, 8)}`;

/** One request, as a browser would make it, stopping at a redirect. */
export function visit(url, form) {
  const post = form && { method: 'POST', body: new URLSearchParams(form) };
  return fetch(url, { redirect: 'manual', ...post });
}

export async function nextStop(url, form) {
  const response = await visit(url, form);
  assert.ok(response.headers.has('location'), await response.text());
  return new URL(response.headers.get('location'), url);
}

/** What the app prepares before it opens the browser. */
export function attemptAt({ url }, provider, changes) {
  const [state, verifier] = [randomUUID(), randomUUID()];
  const query = new URLSearchParams({
    redirect_uri: 'laurel://signed-in',
    state,
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
    ...changes,
  });
  return { state, verifier, startUrl: `${url}/auth/${provider}/start?${query}` };
}

/**
 * Goes through the browser's part of a sign-in, answering the stand-in's page with `form`.
 * `proof` is the body for `/auth/session` or `/auth/link`.
 */
export async function handOff(stack, provider, form) {
  const attempt = attemptAt(stack, provider);
  const callbackUrl = await nextStop(await nextStop(attempt.startUrl), form);
  const returnUrl = await nextStop(callbackUrl);
  const answer = Object.fromEntries(returnUrl.searchParams);
  const proof = { provider, token: `${answer.code}.${attempt.verifier}` };
  return { ...attempt, callbackUrl, returnUrl, answer, proof };
}

/** A player signed in through a provider. */
export async function signedInPlayer(stack, provider = 'github', login = newLogin(), fields) {
  const { proof } = await handOff(stack, provider, { login });
  const { status, body } = await playerOf(stack.url).post('/auth/session', { ...proof, ...fields });
  assert.equal(status, 200, body.message);
  return { ...playerOf(stack.url, body), login };
}
