import { emptyAccount } from '@laurel/rules';
import { isAnyOf } from '@reduxjs/toolkit';
import { accountFetched, accountRestored, eventsConfirmed, eventsRecorded } from './actions.js';

// These reducers only swap in what the rules returned, so they skip Immer's walk over large maps.

const showsAccount = isAnyOf(eventsRecorded, accountFetched, accountRestored);
const confirmsAccount = isAnyOf(eventsConfirmed, accountFetched);

/** What the screens show: the confirmed account with the outbox applied. Never saved. */
export function account(state = emptyAccount(), action) {
  return showsAccount(action) ? action.payload.account : state;
}

/** The account as the server last confirmed it, bar its pairs. Null until the first fetch. */
export function ratings(state = { confirmed: null, through: '' }, action) {
  if (!confirmsAccount(action)) return state;
  const { wins, ...confirmed } = action.payload.confirmed;
  return { confirmed, through: action.payload.through };
}

/** Who beat whom, apart from the ratings because Android limits the size of one saved value. */
export function pairs(state = { wins: {} }, action) {
  return confirmsAccount(action) ? { wins: action.payload.confirmed.wins } : state;
}
