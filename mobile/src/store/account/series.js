import { rerankAnswered } from './outbox.js';
import { record } from './record.js';

/** Keeps the answers of a re-rank that was left early, or that the app was killed during. */
export const closeRerank = () => (dispatch, getState) => {
  const { rerank } = getState().outbox;
  if (!rerank) return;
  dispatch(rerankAnswered(null));
  if (rerank.duels.length > 0) dispatch(record({ ...rerank, type: 'series', finished: false }));
};
