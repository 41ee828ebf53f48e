/** The props that make a part of the widget answer its duel when tapped. */
export function answering(duel, { choice, spoken }) {
  return {
    clickAction: 'ANSWER',
    clickActionData: { duelId: duel.id, choice },
    accessibilityLabel: spoken,
  };
}
