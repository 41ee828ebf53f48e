import * as QuickActions from 'expo-quick-actions';
import { createShortcuts } from '../../native/ios/shortcuts.js';
import { i18n } from '../../src/locales/index.js';
import { linkTo } from '../../src/services/glance/links.js';
import { GAMES_KEY, shortcutsFor } from '../../src/services/glance/shortcuts.js';
import { gameOf, memoryStorage } from './support.js';

jest.mock('expo-quick-actions', () => ({ setItems: jest.fn() }));

const t = i18n.getFixedT('es-ES');
const getMenuItems = () => QuickActions.setItems.mock.lastCall[0];

test('each item of the icon’s menu has its link as its id', async () => {
  await createShortcuts({ storage: memoryStorage() }).update(shortcutsFor([7, 8].map(gameOf), t));
  expect(getMenuItems()).toMatchObject([
    { id: linkTo.ranking(), title: 'Mi ranking' },
    { id: linkTo.search(), title: 'Buscar un juego' },
    { id: linkTo.topGame(), title: 'Game 7' },
  ]);
});

test('clearing takes the games out of the menu and of Siri’s list', async () => {
  const storage = memoryStorage();
  const shortcuts = createShortcuts({ storage });
  await shortcuts.update(shortcutsFor([7, 8].map(gameOf), t));
  expect(storage.get(GAMES_KEY)).toHaveLength(2);

  await shortcuts.update(shortcutsFor([], t));
  expect(getMenuItems()).toHaveLength(2);
  expect(storage.get(GAMES_KEY)).toEqual([]);
});
