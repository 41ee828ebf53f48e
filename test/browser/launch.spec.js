import { expect, test } from '../support/browser.js';
import { rankedInOrder } from '../support/events.js';
import { firstIds } from '../support/games.js';

test('a failed first load is not taken for an empty account', async ({
  page,
  openApp,
  cutServer,
}) => {
  const reconnect = await cutServer();
  await openApp(rankedInOrder(firstIds(4)));
  await expect(page.getByText('Can’t reach your ranking')).toBeVisible();

  await reconnect();
  await expect(page.getByRole('tab', { name: 'Ranking' })).toBeVisible();
});
