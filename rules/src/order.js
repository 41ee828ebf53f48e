/** @typedef {import('./account.js').Entry} Entry */

export const DUELS_TO_RANK = 2;

/** Onboarding picks settle without a duel, since their tap order is the first ranking. */
export function stateOf({ duels, source }) {
  if (duels >= DUELS_TO_RANK) return 'ranked';
  return duels > 0 || source === 'onboarding' ? 'settling' : 'pending';
}

/** Compares entries by rating, best first. A tie goes to the earlier added. */
export function byElo(a, b) {
  return b.elo - a.elo || a.serial - b.serial;
}

/**
 * The order shown to the player: ranked games, then settling ones. Pending games are left out.
 * @param {Record<number, Entry>} entries
 * @returns {Entry[]}
 */
export function rankingOf(entries) {
  const all = Object.values(entries);
  const inState = (state) => all.filter((entry) => entry.state === state).sort(byElo);
  return inState('ranked').concat(inState('settling'));
}

/**
 * Owned games with no duel yet, in the order they were added.
 * @param {Record<number, Entry>} entries
 * @returns {Entry[]}
 */
export function notMeasuredOf(entries) {
  return Object.values(entries)
    .filter((entry) => entry.duels === 0)
    .sort((a, b) => a.serial - b.serial);
}

/** The one count behind Discover's lock: games with at least one duel. */
export function measuredCount(entries) {
  return Object.values(entries).filter((entry) => entry.duels > 0).length;
}
