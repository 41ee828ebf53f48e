import * as QuickActions from 'expo-quick-actions';
import { GAMES_KEY } from '../../src/services/glance/shortcuts.js';

const ICONS = { ranking: 'symbol:list.number', search: 'search', game: 'symbol:trophy' };

/**
 * The icon's long-press menu, and the list of games that Siri can open.
 * @returns {import('../../src/services/glance/interfaces.js').ShortcutService}
 */
export function createShortcuts({ storage, links }) {
  const open = (action) => links.open(action?.params?.link);
  open(QuickActions.initial);
  QuickActions.addListener(open);

  return {
    async update({ menu, games }) {
      storage.set(GAMES_KEY, games);
      await QuickActions.setItems(
        menu.map(({ link, ...item }) => ({ ...item, icon: ICONS[item.id], params: { link } })),
      );
    },
  };
}
