const KEY = 'widget';

/** @param {import('./widgetFace.js').Face} face */
export function currentPair({ pairs, answers }) {
  return pairs[answers.length];
}

/**
 * The widget's pairs and how far the player has got through them.
 * @param {import('./interfaces.js').SharedStorage} storage
 */
export function createWidgetQueue(storage, inbox) {
  return {
    /** @returns {import('./widgetFace.js').Face | null} */
    read: () => storage.get(KEY),

    save: (face) => storage.set(KEY, face),

    /** Answers the pair on show. A second tap on a pair that has gone does nothing. */
    tap({ duelId, choice, at }) {
      const face = storage.get(KEY);
      const duel = face && currentPair(face)?.duel;
      if (!duel || duel.id !== duelId) return;
      const answer = { ...duel, choice, at };
      inbox.add(answer);
      storage.set(KEY, { ...face, answers: [...face.answers, answer] });
    },
  };
}
