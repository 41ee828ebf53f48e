import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Polls `condition` until it returns a truthy value, and fails after `TIMEOUT_MS`. */
export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    assert.ok(Date.now() < deadline, `Condition still false after ${TIMEOUT_MS} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
