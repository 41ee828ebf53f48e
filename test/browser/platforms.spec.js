import { expect, expectAccessible, test } from '../support/browser.js';
import { eventOf, rankedInOrder } from '../support/events.js';
import { idOf } from '../support/games.js';
import { expectRows } from '../support/ranking.js';

const [bloodborne, odyssey, halo] = ['Bloodborne', 'Super Mario Odyssey', 'Halo 3'].map(idOf);
const history = () => [
  ...rankedInOrder([bloodborne, odyssey, halo]),
  eventOf('snapshot', { gameIds: [bloodborne, halo, odyssey] }),
];

const chip = (page, name) => page.getByRole('radio', { name, exact: true });
const system = (page, maker, name) =>
  page.getByRole('group', { name: maker }).getByRole('checkbox', { name, exact: true });

async function toggleOwned(page, ...systems) {
  await page.getByRole('button', { name: 'Choose your platforms' }).click();
  for (const [maker, name] of systems) await system(page, maker, name).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('with no platforms owned, the chips offer the collection’s, and keep true positions', async ({
  page,
  openApp,
}) => {
  await openApp(history());
  await chip(page, 'Xbox One').click();
  await expectRows(page, ['No. 3, Halo 3, Down 1 place']);
  await expect(chip(page, 'My platforms')).toHaveCount(0);

  await chip(page, 'Top 100').click();
  await expect(page.getByTestId('top-view').getByText('Halo 3')).toBeVisible();
  await expect(page.getByText('Bloodborne')).toHaveCount(0);
});

test('among platforms with equally many games, the chips offer the most popular', async ({
  page,
  openApp,
}) => {
  await openApp(history());
  const chips = page.getByRole('radiogroup', { name: 'Filter by platform' }).getByRole('radio');
  await expect(chips).toHaveText(['All platforms', 'PC', 'PS4', 'Switch', 'Xbox One']);
});

test('owned platforms are saved to the account and become the chips', async ({ page, openApp }) => {
  const player = await openApp(history());
  await toggleOwned(page, ['PlayStation', 'PS4'], ['Xbox', 'Xbox 360']);
  await chip(page, 'My platforms').click();

  await expectRows(page, ['No. 1, Bloodborne', 'No. 3, Halo 3, Down 1 place']);
  await expect(chip(page, 'Switch')).toHaveCount(0);
  await expect.poll(async () => (await player.get('/me')).body.platformIds).toEqual([48, 12]);

  await toggleOwned(page, ['PlayStation', 'PS4'], ['Xbox', 'Xbox 360']);
  await expect(chip(page, 'All platforms')).toBeChecked();
  await expect(page.getByTestId('ranking-row')).toHaveCount(3);
});

test('a filter with no match says so and offers to clear', async ({ page, openApp }) => {
  await openApp(history());
  await toggleOwned(page, ['PlayStation', 'PS2']);
  await chip(page, 'PS2').click();
  await expect(page.getByText('No games on PS2')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filter' }).click();
  await expect(page.getByTestId('ranking-row')).toHaveCount(3);
});

test('the picker folds a maker’s rarer systems away', async ({ page, openApp }) => {
  const player = await openApp(history(), '/platforms');
  const { platforms } = (await player.get('/platforms')).body;
  const names = platforms
    .filter(({ maker }) => maker === 'nintendo')
    .map(({ shortName }) => shortName);
  const nintendo = page.getByRole('group', { name: 'Nintendo' });

  await expect(nintendo.getByRole('checkbox').first()).toHaveText(names[0]);
  await expect(system(page, 'Nintendo', names.at(-1))).toHaveCount(0);
  await nintendo.getByRole('button', { name: /\d+ more/ }).click();
  await expect(nintendo.getByRole('checkbox')).toHaveText(names);
  await expectAccessible(page);
});
