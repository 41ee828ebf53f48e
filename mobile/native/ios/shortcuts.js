import * as QuickActions from 'expo-quick-actions';
import { GAMES_KEY } from '../../src/services/glance/shortcuts.js';

const ICONS = { ranking: 'symbol:list.number', search: 'search', game: 'symbol:trophy' };

/**
 * The icon's long-press menu, and the list of games that Siri can open.
 * @returns {import('../../src/services/glance/interfaces.js').ShortcutService}
 */
export function createShortcuts({ storage }) {
  return {
    async update({ menu, games }) {
      storage.set(GAMES_KEY, games);
      // An item's id is its link, which the app delegate follows: see config/withIosGlance.js.
      await QuickActions.setItems(
        menu.map(({ id, link, ...labels }) => ({ ...labels, id: link, icon: ICONS[id] })),
      );
    },
  };
}
