import { startStack } from '@laurel/dev/stack.js';

export default async function startServer() {
  globalThis.stack = await startStack();
  await globalThis.stack.services.catalogue.whenSynced();
  process.env.API_URL = globalThis.stack.url;
}
