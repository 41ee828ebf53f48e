import { byElo, DUELS_TO_RANK } from './order.js';

/** @typedef {import('./account.js').Entry} Entry */
/** @typedef {{opponentId: number, won: boolean}} Match */

/**
 * @typedef {object} Range The places on a ladder that a game's answers leave open, each counted as
 *   the number of rungs above it. `first` is past `last` when the answers conflict.
 * @property {number} first
 * @property {number} last
 */

/** The share of a range, around its middle, that halves it well enough. */
const NEAR_THE_MIDDLE = 0.25;

/** Until a newcomer lands, its rating is about 1500 wherever it belongs, and so says nothing. */
export function isEstablished(entry) {
  return !entry.opening;
}

/**
 * The games that one game is placed among, unsorted. Newcomers stand in only in a list too young
 * to have two established games.
 * @param {Entry[]} games The collection.
 * @param {number} [gameId] The game being placed.
 * @returns {Entry[]}
 */
export function selectLadderEntries(games, gameId) {
  const others = games.filter((entry) => entry.gameId !== gameId);
  const established = others.filter(isEstablished);
  if (established.length >= DUELS_TO_RANK) return established;
  const listed = others.filter((entry) => entry.state !== 'pending');
  return listed.length > 0 ? listed : others.sort(byElo).slice(0, 1);
}

/** `selectLadderEntries`, best first. */
export function ladderFor(games, gameId) {
  return selectLadderEntries(games, gameId).sort(byElo);
}

/** The index that `entry` has in `ladder` once that is sorted. */
export function countEntriesAbove(ladder, entry) {
  return ladder.filter((other) => byElo(other, entry) < 0).length;
}

/**
 * @param {Entry[]} ladder In any order.
 * @param {Match[]} duels Those against a game that is not on the ladder are left out.
 * @returns {Range}
 */
export function openRange(ladder, duels) {
  const range = { first: 0, last: ladder.length };
  for (const { opponentId, won } of duels) {
    const opponent = ladder.find((entry) => entry.gameId === opponentId);
    if (!opponent) continue;
    const opponentIndex = countEntriesAbove(ladder, opponent);
    if (won) range.last = Math.min(range.last, opponentIndex);
    else range.first = Math.max(range.first, opponentIndex + 1);
  }
  return range;
}

/**
 * The whole ladder, from the game that best halves the range outwards. The games inside the range,
 * `last - first` of them, come before any outside it.
 * @param {Entry[]} ladder
 * @param {Range} range
 * @returns {Entry[]}
 */
export function halvingOrder(ladder, { first, last }) {
  const middle = (first + last - 1) / 2;
  return ladder
    .map((entry, rung) => ({ entry, rung, distance: Math.abs(rung - middle) }))
    .sort((a, b) => a.distance - b.distance || a.rung - b.rung)
    .map(({ entry }) => entry);
}

/**
 * The halving order, led by the longest-owned games near the middle. Whoever beats a newcomer gains
 * points, so a large import left to play among itself would lift its own games over the favourites.
 * @param {Entry[]} ladder
 * @param {Range} range
 * @returns {Entry[]}
 */
export function veteransFirst(ladder, range) {
  const order = halvingOrder(ladder, range);
  const middle = order.splice(0, Math.ceil((range.last - range.first) * NEAR_THE_MIDDLE));
  return [...middle.sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt)), ...order];
}
