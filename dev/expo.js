import { fileURLToPath } from 'node:url';
import { execaNode } from 'execa';
import pRetry from 'p-retry';

const PROJECT = new URL('.', import.meta.url);
const CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function expo(args, { env, ...options } = {}) {
  return execaNode(CLI, args, {
    cwd: PROJECT,
    ipc: false,
    env: { ...OFFLINE, ...env },
    ...options,
  });
}

/** Writes a production web build of the dev entry into `directory`. */
export async function exportWebBuild(directory) {
  await expo(['export', '--platform', 'web', '--output-dir', directory]);
}

/** Starts Metro. `ready` resolves once the app is bundled, so that the first visit is quick. */
export function startBundler({ port, apiUrl }) {
  const url = `http://localhost:${port}`;
  const metro = expo(['start', '--localhost', '--port', String(port)], {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });

  async function bundle() {
    const page = await pRetry(() => fetch(url), { forever: true, factor: 1, minTimeout: 300 });
    const [, script] = (await page.text()).match(/<script src="([^"]+)"/);
    const response = await fetch(new URL(script, url));
    const body = await response.text();
    if (!response.ok) throw new Error(`The app did not bundle: ${body}`);
  }

  const stopped = metro.then(() => Promise.reject(new Error('The bundler stopped.')));
  return {
    url,
    ready: Promise.race([bundle(), stopped]),
    async close() {
      metro.kill();
      await metro;
    },
  };
}
