import { linkTo } from './links.js';

/**
 * @typedef {object} Shortcuts
 * @property {{id: 'ranking' | 'search' | 'game', title: string, subtitle?: string, link: string}[]}
 *   menu What a long press on the app's icon offers.
 * @property {{id: number, name: string}[]} games The collection, best first, for the assistant.
 */

/** Where the assistant's side reads the collection from shared storage. */
export const GAMES_KEY = 'games';

/** @returns {Shortcuts} */
export function shortcutsFor(games, t) {
  return {
    menu: [
      { id: 'ranking', title: t('glance.menu.ranking'), link: linkTo.ranking() },
      { id: 'search', title: t('glance.menu.search'), link: linkTo.search() },
      ...games.slice(0, 1).map(({ name }) => ({
        id: 'game',
        title: name,
        subtitle: t('glance.menu.top'),
        link: linkTo.topGame(),
      })),
    ],
    games: games.map(({ id, name }) => ({ id, name })),
  };
}
