import { createProviders } from './sign-in/index.js';

/** The real services, as a release runs them. */
export function createServices({ settings }) {
  return { providers: createProviders({ settings }) };
}
