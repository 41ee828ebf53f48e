import * as QuickActions from 'expo-quick-actions';
import { createShortcuts } from '../../native/ios/shortcuts.js';
import { i18n } from '../../src/locales/index.js';
import { createLinks, linkTo } from '../../src/services/glance/links.js';
import { GAMES_KEY, shortcutsFor } from '../../src/services/glance/shortcuts.js';
import { gameOf, memoryStorage } from './support.js';

jest.mock('expo-quick-actions', () => ({ setItems: jest.fn(), addListener: jest.fn() }));

test('the icon’s menu and Siri get the account’s games, open links, and can be cleared', async () => {
  const t = i18n.getFixedT('es-ES');
  const storage = memoryStorage();
  const links = createLinks();
  const shortcuts = createShortcuts({ storage, links });
  const menu = () => QuickActions.setItems.mock.lastCall[0];

  await shortcuts.update(shortcutsFor([7, 8].map(gameOf), t));
  expect(menu().map(({ title }) => title)).toEqual(['Mi ranking', 'Buscar un juego', 'Game 7']);
  expect(storage.get(GAMES_KEY)).toHaveLength(2);
  QuickActions.addListener.mock.lastCall[0](menu()[1]);
  expect(links.held()).toBe(linkTo.search());

  await shortcuts.update(shortcutsFor([], t));
  expect(menu()).toHaveLength(2);
  expect(storage.get(GAMES_KEY)).toEqual([]);
});
