import { selectUnsent } from '../account/selectors.js';
import { takeInbox } from '../glance/takeInbox.js';
import { syncNow } from '../sync/loop.js';

const PATIENCE_MS = 8000;

/** Gives what waits a last chance to go out. Resolves to whether the server now has everything. */
export const sendUnsent = () => async (dispatch, getState) => {
  const isAllSent = () => Object.values(selectUnsent(getState())).every((count) => count === 0);
  await dispatch(takeInbox());
  if (isAllSent()) return true;

  let timer;
  const outOfPatience = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
  await Promise.race([Promise.allSettled([dispatch(syncNow())]), outOfPatience]);
  clearTimeout(timer);
  return isAllSent();
};
