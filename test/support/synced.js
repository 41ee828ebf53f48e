import { expect } from '@playwright/test';

/** The account on the server, once the page has nothing left to send. */
export async function syncedCollection(page, player) {
  const waitingEvents = () =>
    page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key))?.events,
      `laurel:${player.uid}:outbox`,
    );
  await expect.poll(waitingEvents).toBe('[]');
  return player.collection();
}
