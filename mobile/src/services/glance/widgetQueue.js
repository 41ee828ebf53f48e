const KEY = 'widget';

/** @param {import('./widgetFace.js').Face} face */
export function currentPair({ pairs, answers }) {
  return pairs[answers.length];
}

/**
 * Adds the pair that `face` replaces. The system redraws a widget with a delay, and a tap on the
 * old pair in that time still counts. `face` is unchanged if it has no pairs or another uid.
 * @param {import('./widgetFace.js').Face} face
 * @param {?import('./widgetFace.js').Face} previousFace
 */
export function withReplacedPair(face, previousFace) {
  const pair = previousFace && currentPair(previousFace);
  if (!pair || pair.duel.uid !== face.pairs[0]?.duel.uid) return face;
  return { ...face, replaced: { pair, at: Date.now() } };
}

/**
 * The widget's pairs and how far the player has got through them.
 * @param {import('./interfaces.js').SharedStorage} storage
 */
export function createWidgetQueue(storage, inbox) {
  return {
    /** @returns {import('./widgetFace.js').Face | null} */
    read: () => storage.get(KEY),

    save: (face) => storage.set(KEY, withReplacedPair(face, storage.get(KEY))),

    /** Answers the pair on show. A second tap on a pair that has gone does nothing. */
    tap({ duelId, choice, at }) {
      const face = storage.get(KEY);
      const replacedDuel = face?.replaced?.pair.duel;
      if (replacedDuel?.id === duelId) inbox.add({ ...replacedDuel, choice, at });

      const duel = face && currentPair(face)?.duel;
      if (!duel || duel.id !== duelId) return;
      const answer = { ...duel, choice, at };
      inbox.add(answer);
      storage.set(KEY, { ...face, answers: [...face.answers, answer] });
    },
  };
}
