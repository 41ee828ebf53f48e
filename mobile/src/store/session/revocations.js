import { createSerialQueue } from '../../services/serialQueue.js';
import { createSignInApi } from '../../services/signIn.js';

const KEY = 'laurel.revocations';
// Some iOS versions refuse a secret over 2,048 bytes.
const MOST_KEPT = 40;

/** Tokens that were signed out, kept until the server has heard of it. */
export function createRevocations({ secrets, apiUrl }) {
  const { revoke } = createSignInApi(apiUrl);
  const enqueue = createSerialQueue();
  const read = async () => JSON.parse(await secrets.get(KEY)) ?? [];
  const update = (change) =>
    enqueue(async () => {
      const tokens = change(await read()).slice(-MOST_KEPT);
      await (tokens.length > 0 ? secrets.set(KEY, JSON.stringify(tokens)) : secrets.remove(KEY));
    });

  async function sendOne(token) {
    await revoke(token).catch((failure) => {
      if (failure.kind !== 'unauthorized') throw failure;
    });
    await update((tokens) => tokens.filter((other) => other !== token));
  }

  return {
    add: (token) => update((tokens) => [...tokens, token]),

    /** Never fails: what could not be sent waits for the next call. */
    send: () =>
      read()
        .then((tokens) => Promise.all(tokens.map(sendOne)))
        .catch(() => {}),
  };
}
