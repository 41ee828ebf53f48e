/**
 * @typedef {object} Entry One game in a player's collection.
 * @property {number} gameId
 * @property {number} elo
 * @property {number} duels
 * @property {'pending' | 'settling' | 'ranked'} state
 * @property {number} serial Counts up as games are added; the lower one wins a tie.
 * @property {string} addedAt ISO time.
 * @property {string} source One of SOURCES.
 * @property {string | null} recId The recommendation that brought the game.
 * @property {{opponentId: number, won: boolean}[] | null} opening The duels so far of a game that
 *   has yet to land; null once it has a place.
 */

/**
 * @typedef {object} Account All that a player's events add up to. Plain JSON, never mutated.
 * @property {Record<number, Entry>} entries By game id.
 * @property {Record<number, Record<number, number>>} wins Winner, then loser, to times won.
 * @property {Record<number, string>} waiting Game id to the time it joined the waiting list.
 * @property {Record<number, true>} unplayed Pool games answered with "Haven't played".
 * @property {Record<string, string>} cards Recommendation id to its state, unless that is `new`.
 * @property {{locale: string, accent: string, platformIds: number[], weeklyDuel: boolean}} settings
 * @property {{takenAt: string, gameIds: number[]} | null} snapshot The order as last viewed.
 * @property {[number, number][]} widgetPairs
 * @property {import('./events/answer.js').Answer[]} undoable The latest answers, oldest first.
 * @property {number} duelCount
 * @property {number} addedCount The next entry's serial.
 */

export const LOCALES = ['en', 'es-ES'];
export const ACCENT_CHOICES = ['a1', 'a2', 'a3', 'a4', 'a5', 'followTop'];
export const CARD_STATES = ['new', 'dismissed', 'added', 'spent'];
export const ORIGINS = ['app', 'widget', 'notification', 'rerank', 'placement'];
export const SOURCES = [
  'onboarding',
  'addMore',
  'search',
  'discover',
  'waiting',
  'duelPool',
  'import',
];

/** @returns {Account} */
export function emptyAccount() {
  return {
    entries: {},
    wins: {},
    waiting: {},
    unplayed: {},
    cards: {},
    settings: { locale: 'en', accent: 'a1', platformIds: [], weeklyDuel: false },
    snapshot: null,
    widgetPairs: [],
    undoable: [],
    duelCount: 0,
    addedCount: 0,
  };
}
