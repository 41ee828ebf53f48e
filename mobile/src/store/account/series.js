import { nextMatch, SERIES_MATCHES } from '@laurel/rules';
import { rerankAnswered } from './outbox.js';
import { record } from './record.js';
import { selectAccount } from './selectors.js';

/**
 * @typedef {object} SeriesDraft A placement or re-rank that is not recorded yet.
 * @property {'placement' | 'rerank'} kind
 * @property {number} gameId
 * @property {string} [source]
 * @property {string} [recId]
 * @property {{opponentId: number, won: boolean}[]} duels
 */

export const isSeriesAnswer = ({ origin }) => origin === 'placement' || origin === 'rerank';

const recordSeries =
  (draft, finished) =>
  (dispatch, _getState, { newId }) => {
    const duels = draft.duels.map((duel) => ({ ...duel, id: newId() }));
    dispatch(rerankAnswered(null));
    return dispatch(record({ ...draft, type: 'series', duels, finished }))[0];
  };

/**
 * Takes a draft to its next step: `{draft, match}`, or `{draft, result}` once it is recorded. Until
 * then a placement leaves no trace, while a re-rank's answers are saved in case the app is killed.
 * @param {SeriesDraft} draft
 */
export const advanceSeries =
  (draft) =>
  (dispatch, getState, { save }) => {
    const match = nextMatch(selectAccount(getState()), draft);
    if (!match) return { draft, result: dispatch(recordSeries(draft, true)) };
    if (draft.kind === 'rerank') {
      dispatch(rerankAnswered(draft));
      save();
    }
    return { draft, match };
  };

/** Keeps the answers of a re-rank that was left early, or that the app was killed during. */
export const closeRerank = () => (dispatch, getState) => {
  const { rerank } = getState().outbox;
  if (rerank?.duels.length > 0) dispatch(recordSeries(rerank, false));
};

/** Undoes recorded answers, the newest first. */
export const takeBack = (answers) =>
  record(...answers.map(({ id }) => ({ type: 'undo', duelId: id })).reverse());

/** Takes back the series that gave the latest answer. Returns its draft, less that one answer. */
export const reopenSeries = () => (dispatch, getState) => {
  const { undoable, entries } = selectAccount(getState());
  const { aId: gameId, origin } = undoable.at(-1);
  const latest = undoable.slice(-SERIES_MATCHES);
  const isOutside = (answer) => answer.aId !== gameId || answer.origin !== origin;
  const answers = latest.slice(latest.findLastIndex(isOutside) + 1);
  dispatch(takeBack(answers));

  const [{ waitingSince, card, joinedIds }] = answers;
  const ownedSource = waitingSince ? 'waiting' : undefined;
  const toDuel = ({ bId, winnerId }) => ({ opponentId: bId, won: winnerId === gameId });
  return {
    gameId,
    source: joinedIds ? entries[gameId].source : ownedSource,
    recId: card?.recId,
    duels: answers.slice(0, -1).map(toDuel),
  };
};
