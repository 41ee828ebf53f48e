import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Waits for something that the server does in the background. */
export async function eventually(hasHappened) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await hasHappened())) {
    assert.ok(Date.now() < deadline, `It never happened: ${hasHappened}`);
    await sleep(50);
  }
}
