import { roundElo } from '../elo.js';
import { loserOf } from './answer.js';

/** Takes back one of the latest answers, with its landing and whatever it added. */
export function undo(draft, { duelId }) {
  const { account } = draft;
  const answer = account.undoable.find(({ id }) => id === duelId);
  if (!answer) return { ignored: 'not_undoable' };

  for (const gameId of [answer.aId, answer.bId]) {
    const { elo, duels } = account.entries[gameId];
    const change = gameId === answer.winnerId ? answer.change : -answer.change;
    if (duels === 1 && answer.joinedIds?.includes(gameId)) {
      draft.deleteEntry(gameId);
    } else {
      draft.updateEntry(gameId, {
        elo: roundElo(elo - change - (answer.shifts?.[gameId] ?? 0)),
        duels: duels - 1,
        opening: answer.openings?.[gameId] ?? null,
      });
    }
  }
  draft.addWins(answer.winnerId, loserOf(answer), -1);
  if (answer.waitingSince) draft.edit('waiting')[answer.aId] = answer.waitingSince;
  if (answer.card) draft.setCard(answer.card.recId, answer.card.state);
  account.duelCount -= 1;
  account.undoable = account.undoable.filter((other) => other !== answer);
  return {};
}
