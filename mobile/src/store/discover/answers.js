import { record } from '../account/record.js';
import { gamesSeen } from '../catalogue/games.js';
import { cardTakenBack } from './slice.js';

const stateEvent = (card, state) => ({ type: 'card', recId: card.id, state });

export const dismissCard = (card) => record(stateEvent(card, 'dismissed'));

/** @returns A thunk that says whether the waiting list had room. If not, the card stays. */
export const keepForLater = (card) => (dispatch) => {
  dispatch(gamesSeen([card.game]));
  const [{ status }] = dispatch(record({ type: 'wait', gameIds: [card.game.id] }));
  if (status === 'applied') dispatch(record(stateEvent(card, 'added')));
  return status === 'applied';
};

/** Undoes either answer. */
export const takeCardBack = (card) => (dispatch, getState) => {
  const wasKept = getState().account.cards[card.id] === 'added';
  if (wasKept) dispatch(record({ type: 'unwait', gameId: card.game.id }));
  dispatch(record(stateEvent(card, 'new')));
  dispatch(cardTakenBack(card));
};
