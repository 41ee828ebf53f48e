import pTimeout from 'p-timeout';
import { selectUnsent } from '../account/selectors.js';
import { takeInbox } from '../glance/takeInbox.js';
import { syncNow } from '../sync/loop.js';

const PATIENCE_MS = 8000;

/** Gives what waits a last chance to go out. Resolves to whether the server now has everything. */
export const sendUnsent = () => async (dispatch, getState) => {
  const isAllSent = () => Object.values(selectUnsent(getState())).every((count) => count === 0);
  await dispatch(takeInbox());
  if (isAllSent()) return true;

  await Promise.allSettled([pTimeout(dispatch(syncNow()), { milliseconds: PATIENCE_MS })]);
  return isAllSent();
};
