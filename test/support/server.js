import { after, before } from 'node:test';
import { builtInGames } from '@laurel/dev/catalogue/built-in/index.js';
import { startStack } from '@laurel/dev/stack.js';

/**
 * Runs the real server, on a database of its own, for the tests of the calling file.
 * @returns The stack, filled in before the first test.
 */
export function serveDuringTests(options) {
  const stack = {};
  before(async () => {
    Object.assign(stack, await startStack(options));
    await stack
      .db('games')
      .insert(builtInGames.map(({ id, name }) => ({ id, name, fetched_at: new Date() })));
  });
  after(() => stack.close?.());
  return stack;
}
