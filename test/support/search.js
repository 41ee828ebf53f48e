import { test as base } from './browser.js';
import { rankedInOrder } from './events.js';
import { firstIds } from './games.js';

export const test = base.extend({
  /** Opens Search from the tabs, as a player with eight ranked games and these further events. */
  openSearch: ({ page, openApp }, use) =>
    use(async (events = []) => {
      const player = await openApp([...rankedInOrder(firstIds(8)), ...events]);
      await page.getByRole('button', { name: /^(Search|Buscar)$/ }).click();
      return player;
    }),

  field: ({ page }, use) => use(page.getByRole('searchbox')),

  results: ({ page }, use) => use(page.getByTestId('search-results').getByTestId('search-row')),
});
