import { readChoice } from '../../services/glance/answers.js';
import { record, recordGlanceAnswers } from '../account/record.js';
import { selectAccount } from '../account/selectors.js';
import { resultsOf } from './result.js';
import { answersTaken } from './slice.js';

/**
 * Applies the answers given on the widget and on notifications. They leave the inbox only once the
 * account is saved with them, and taking one again before that does nothing.
 * @returns A thunk that resolves to the duels that it counted.
 */
export const takeInbox =
  () =>
  async (dispatch, getState, { uid, save, services: { widget, inbox } }) => {
    await widget.collect();
    const answers = inbox.read(uid).map((answer) => ({ ...answer, ...readChoice(answer.choice) }));
    if (answers.length === 0) return [];

    const before = selectAccount(getState());
    const duels = answers
      .filter(({ won }) => won)
      .map((answer) => ({
        ...answer,
        winnerId: answer.gameId,
        at: new Date(answer.at).toISOString(),
      }));
    const counted = dispatch(recordGlanceAnswers(duels))
      .filter(({ status }) => status === 'applied')
      .map(({ id }) => duels.find((duel) => duel.id === id));

    const unplayed = answers.filter(({ won, gameId }) => !won && !before.unplayed[gameId]);
    dispatch(record(...unplayed.map(({ gameId }) => ({ type: 'unplayed', gameId }))));

    if (counted.length + unplayed.length > 0) dispatch(answersTaken(resultsOf(before, counted)));
    if (await save()) inbox.remove(answers.map(({ id }) => id));
    return counted;
  };
