import { fileURLToPath } from 'node:url';
import { execaNode } from 'execa';
import getPort from 'get-port';
import { waitUntil } from './waitUntil.js';

const ENTRY = fileURLToPath(import.meta.resolve('@laurel/server/index.js'));

/** Runs what `npm start` runs, with exactly these settings. */
export function spawnRelease(settings) {
  return execaNode(ENTRY, {
    env: settings,
    extendEnv: false,
    nodeOptions: [],
    ipc: false,
    all: true,
    reject: false,
    forceKillAfterDelay: 20_000,
  });
}

export const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts a release server in a process of its own, and waits until it answers. */
export async function startRelease(settings) {
  const port = settings.PORT ?? (await getPort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawnRelease({
    HOST: '127.0.0.1',
    PORT: port,
    DATABASE_CONNECTIONS: 4,
    COVER_WARM_PER_SECOND: 0,
    ...settings,
  });
  const exited = child.then(({ all }) => Promise.reject(new Error(`The server stopped: ${all}`)));
  await Promise.race([waitUntil(() => isHealthy(url)), exited]);
  return {
    url,
    port,
    pid: child.pid,
    /** Resolves to the process's `{exitCode, all}`, where `all` is its output. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return child;
    },
  };
}
