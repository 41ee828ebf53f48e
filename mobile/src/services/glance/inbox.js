import { isAnswer } from './answers.js';

export const ANSWER_PREFIX = 'answer_';

/**
 * Where widget and notification answers wait for the app. Each has a key of its own, so removing
 * the ones already saved cannot touch one that arrived meanwhile.
 * @param {import('./interfaces.js').SharedStorage} storage
 */
export function createInbox(storage) {
  return {
    /** Keeps the first answer to each duel, and ignores anything that is not an answer. */
    add(answer) {
      if (isAnswer(answer) && !storage.get(ANSWER_PREFIX + answer.id)) {
        storage.set(ANSWER_PREFIX + answer.id, answer);
      }
    },

    /**
     * One account's answers. Those of an expired session wait for its owner.
     * @returns {import('./answers.js').Answer[]}
     */
    read(uid) {
      return storage
        .keys()
        .filter((key) => key.startsWith(ANSWER_PREFIX))
        .map((key) => storage.get(key))
        .filter((answer) => isAnswer(answer) && answer.uid === uid);
    },

    remove(duelIds) {
      duelIds.forEach((id) => storage.remove(ANSWER_PREFIX + id));
    },
  };
}
