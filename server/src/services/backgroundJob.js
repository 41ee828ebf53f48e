import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `work(signal)` again and again, resting in between. A failure is logged and the next round
 * tries again. `stop` aborts the signal and waits for the round to end.
 */
export function createBackgroundJob({ name, restMs, log, work }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running;

  async function repeat() {
    while (!signal.aborted) {
      await work(signal).catch((err) => {
        if (!signal.aborted) log.warn({ err }, `${name} failed, and will be tried again`);
      });
      await sleep(restMs, undefined, { signal }).catch(() => {});
    }
  }

  return {
    signal,
    start() {
      running ??= repeat();
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
