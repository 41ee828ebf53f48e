import { after, before } from 'node:test';
import { startStack } from '@laurel/dev/stack.js';

/**
 * Runs the real server, on a database of its own, for the tests of the calling file.
 * @returns The stack, filled in before the first test.
 */
export function serveDuringTests(options) {
  const stack = {};
  before(async () => {
    Object.assign(stack, await startStack(options));
    await stack.services.catalogue.whenSynced();
  });
  after(() => stack.close?.());
  return stack;
}
