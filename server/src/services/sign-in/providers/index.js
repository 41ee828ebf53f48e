import { SettingsError } from '../../../settings.js';
import { PROVIDER_SETTINGS } from '../settings.js';
import { createApple } from './apple.js';
import { PROVIDER_ENDPOINTS } from './endpoints.js';
import { createGitHub } from './github.js';
import { createGoogle } from './google.js';

/**
 * @typedef {{state: string, nonce: string, verifier: string}} Attempt One trip to a provider.
 * @typedef {{subject: string, name?: string, refreshToken?: string}} Identity
 *
 * @typedef {object} Provider
 * @property {string} cancelError The `error` it sends back when the player cancels.
 * @property {(attempt: Attempt) => Promise<string>} authorizationUrl
 * @property {(attempt: Attempt, answer: object) => Promise<Identity>} identify Takes the
 *   callback's query, and throws unless it proves who the player is.
 * @property {(refreshToken: string) => Promise<void>} [revoke]
 */

const FACTORIES = { github: createGitHub, google: createGoogle, apple: createApple };

/** @returns {Map<string, Provider>} The providers that have settings, by name. */
export function createProviders({ settings, endpoints = PROVIDER_ENDPOINTS }) {
  const providers = new Map();
  for (const [name, needed] of Object.entries(PROVIDER_SETTINGS)) {
    if (!needed.some((setting) => settings[setting])) continue;

    const missing = [...needed, 'PUBLIC_URL'].filter((setting) => !settings[setting]);
    if (missing.length > 0) {
      throw new SettingsError(`To offer ${name} sign-in, set ${missing.join(', ')}.`);
    }

    const callbackUrl = `${settings.PUBLIC_URL.replace(/\/$/, '')}/auth/${name}/callback`;
    providers.set(name, FACTORIES[name]({ settings, server: endpoints[name], callbackUrl }));
  }
  return providers;
}
