import { LIMITS } from '../limits.js';

/** Puts games on the waiting list. `since` gives an undone removal its old place back. */
export function wait(draft, { gameIds, at, since = at }) {
  const { waiting } = draft.account;
  const newIds = [...new Set(gameIds)].filter((gameId) => !waiting[gameId]);
  if (newIds.length === 0) return { ignored: 'already_waiting' };
  if (Object.keys(waiting).length + newIds.length > LIMITS.waiting) {
    return { ignored: 'waiting_full' };
  }
  for (const gameId of newIds) draft.edit('waiting')[gameId] = since;
  return {};
}

export function unwait(draft, { gameId }) {
  if (!draft.account.waiting[gameId]) return { ignored: 'not_waiting' };
  delete draft.edit('waiting')[gameId];
  return {};
}

export function unplayed(draft, { gameId }) {
  draft.edit('unplayed')[gameId] = true;
  return {};
}

export function card(draft, { recId, state }) {
  draft.setCard(recId, state);
  return {};
}

export function settings(draft, { changes }) {
  Object.assign(draft.edit('settings'), changes);
  return {};
}

export function snapshot(draft, { gameIds, at }) {
  draft.account.snapshot = { takenAt: at, gameIds };
  return {};
}

export function widgetQueue(draft, { pairs }) {
  draft.account.widgetPairs = pairs;
  return {};
}
