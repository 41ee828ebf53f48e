import { expect, openTab, test } from '../support/browser.js';
import { pairOnScreen, pick } from '../support/duels.js';
import { onboarding, rankedInOrder } from '../support/events.js';
import { firstIds } from '../support/games.js';
import { syncedCollection } from '../support/synced.js';

const rows = (page) => page.getByTestId('ranking-row');

test('a new player picks games, answers twenty duels, and finds it all after a reload', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue anonymously' }).click();
  for (let tile = 0; tile < 8; tile++) await page.getByRole('checkbox').nth(tile).click();
  await page.getByRole('button', { name: 'Continue with 8 games' }).click();
  await expect(rows(page).first()).toBeVisible();

  await openTab(page, 'Duel');
  for (let duel = 0; duel < 20; duel++) {
    const [left, right] = await pairOnScreen(page);
    await pick(page, left < right ? 0 : 1);
  }
  await openTab(page, 'Ranking');
  await expect(page.getByRole('button', { name: /^No\. \d.*Up \d/ }).first()).toBeVisible();
  const topLabels = () =>
    Promise.all(
      [1, 2, 3, 4].map((n) =>
        page.getByRole('button', { name: `No. ${n},` }).getAttribute('aria-label'),
      ),
    );
  const names = (await topLabels()).map((label) => label.split(', ')[1]);

  await page.reload();
  expect((await topLabels()).map((label) => label.split(', ')[1])).toEqual(names);
});

test('a failed first load is not taken for an empty account', async ({
  page,
  openApp,
  cutServer,
}) => {
  const reconnect = await cutServer();
  await openApp(rankedInOrder(firstIds(4)));
  await expect(page.getByText('Can’t reach your ranking')).toBeVisible();

  await reconnect();
  await expect(rows(page)).toHaveCount(4);
});

const DAMAGE = {
  'Can’t read this phone’s copy': ['ratings', (saved) => saved.slice(0, 40)],
  'Something went wrong': [
    'pool',
    (saved) => JSON.stringify({ ...JSON.parse(saved), games: 'null' }),
  ],
};

for (const [title, [slice, damage]] of Object.entries(DAMAGE)) {
  test(`"${title}" has a way back that keeps a waiting duel`, async ({
    page,
    openApp,
    cutServer,
    consoleProblems,
  }) => {
    const player = await openApp([onboarding([1, 2, 3])], '/duel');
    await pairOnScreen(page);
    const reconnect = await cutServer();
    await pick(page, 0);

    await page.goto('/phone');
    const key = `laurel:${player.uid}:${slice}`;
    const saved = await page.evaluate((name) => localStorage.getItem(name), key);
    await page.evaluate((entry) => localStorage.setItem(...entry), [key, damage(saved)]);
    await page.goto('/duel');
    await expect(page.getByText(title)).toBeVisible();

    await reconnect();
    await page.getByRole('button', { name: 'Restore from my account' }).click();
    await openTab(page, 'Ranking');
    await expect(rows(page)).toHaveCount(3);
    expect((await syncedCollection(page, player)).duelCount).toBe(1);
    // React reports the error that this test caused.
    consoleProblems.length = 0;
  });
}

test('a full phone says so, and its duels still reach the account', async ({ page, openApp }) => {
  const player = await openApp([onboarding([1, 2, 3])], '/duel');
  await pairOnScreen(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await pick(page, 0);

  await expect(page.getByTestId('toast')).toContainText('out of space');
  await expect.poll(async () => (await player.collection()).duelCount).toBe(1);
});
