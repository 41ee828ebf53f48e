import { makeWebBuild } from './webBuild.js';

/** Builds the app once for all browser tests, unless WEB_URL names a bundler that is running. */
export default async function buildApp() {
  if (!process.env.WEB_URL) await makeWebBuild();
}
