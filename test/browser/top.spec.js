import { builtInGames } from '@laurel/dev/catalogue/built-in/index.js';
import { PLATFORMS } from '@laurel/dev/catalogue/built-in/reference.js';
import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { MARKED_STACK } from '../support/covers/markedArt.js';
import { pairOnScreen } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';

test.use({ stackOptions: MARKED_STACK });

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const showTop = (page) => page.getByRole('radio', { name: 'Top 100' }).click();
const place = (page, position) => page.getByRole('button', { name: `No. ${position},` });
const orderOf = async (player) => (await player.collection()).entries.map(({ gameId }) => gameId);

/** A window tall enough for the whole wall, since the list draws only what is in view. */
const showWholeWall = (page) => page.setViewportSize({ width: 390, height: 7000 });

async function expectPositions(page, positions) {
  const shown = () =>
    page
      .getByTestId('top-place')
      .evaluateAll((places) =>
        places.map((tile) => Number(tile.ariaLabel.match(/\d+/)[0])).sort((a, b) => a - b),
      );
  await expect.poll(shown).toEqual(positions);
}

for (const [count, openSlots, outside] of [
  [1, 2, 0],
  [2, 1, 0],
  [3, 0, 0],
  [4, 3, 0],
  [99, 0, 0],
  [100, 0, 0],
  [101, 0, 1],
  [2000, 0, 5],
]) {
  test(`the Top 100 of a ranking of ${count}`, async ({ page, openApp }) => {
    const filled = Math.min(count, 100);
    await openApp([onboarding(upTo(count))]);
    await showTop(page);
    await showWholeWall(page);

    await expect(page.getByText(`${filled} of 100 places filled`, { exact: true })).toBeVisible();
    await expectPositions(page, upTo(filled));
    await expect(page.getByTestId('podium').getByTestId('top-place')).toHaveCount(
      Math.min(count, 3),
    );
    await expect(place(page, filled)).toContainText(nameOf(filled));
    await expect(page.getByRole('button', { name: 'Add a game for' })).toHaveCount(openSlots);
    await expect(page.getByTestId('just-outside').getByTestId('game-name')).toHaveText(
      upTo(outside).map((step) => nameOf(100 + step)),
    );
    await expect(page.getByRole('button', { name: 'Duel for the last places' })).toHaveCount(
      Math.min(outside, 1),
    );
  });
}

test('the selected view is restored after a reload', async ({ page, openApp }) => {
  await openApp([onboarding([1])]);
  await showTop(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/rankingView\W+top/);
  await page.reload();
  await expect(page.getByTestId('podium')).toBeVisible();
});

test('removing the last game shows the empty state', async ({ page, openApp }) => {
  await openApp([onboarding([1])]);
  await showTop(page);
  await place(page, 1).click();
  await page.getByRole('button', { name: 'Remove from collection' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('Add games to start ranking')).toBeVisible();
});

test('an open place leads to more games, and a taken one to its page', async ({
  page,
  openApp,
}) => {
  await openApp([onboarding([1, 2])]);
  await showTop(page);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add a game for No. 3' }).click();
  await expect(page).toHaveURL('/add');
  await page.getByRole('button', { name: 'Back' }).click();
  await place(page, 2).click();
  await expect(page).toHaveURL('/game/2');
});

test('only settling games are marked so, under a line that explains them', async ({
  page,
  openApp,
}) => {
  await openApp([...rankedInOrder(firstIds(5)), onboarding([6]), win(1, 6)]);
  await showTop(page);
  await showWholeWall(page);
  await expect(page.getByTestId('top-place').filter({ hasText: 'still settling' })).toHaveText([
    new RegExp(nameOf(6)),
  ]);
  await expect(page.getByTestId('settling-line')).toBeVisible();
});

test('a game that has just entered is marked until the player has seen it', async ({
  page,
  openApp,
}) => {
  const before = [...upTo(102).filter((id) => id !== 5 && id !== 6), 5];
  await openApp([onboarding(upTo(102)), eventOf('snapshot', { gameIds: before })]);
  await showTop(page);
  await showWholeWall(page);

  await expect(place(page, 5)).toHaveAccessibleName(/Up 96 places, Just in/);
  await expect(place(page, 6)).toContainText('New');
  await expect(place(page, 7)).toHaveAccessibleName(/Down 2 places/);
  await expect(page.getByText('Just in')).toHaveCount(1);
  await expect(page.getByText('Just dropped out')).toHaveCount(2);

  await openTab(page, 'You');
  await openTab(page, 'Ranking');
  await expect(place(page, 5)).toHaveAccessibleName(`No. 5, ${nameOf(5)}, still settling`);
});

test('the duel for the last places sets one inside against one outside', async ({
  page,
  openApp,
}) => {
  const player = await openApp(rankedInOrder(firstIds(106)));
  const order = await orderOf(player);
  await showTop(page);
  await showWholeWall(page);
  await page.getByRole('button', { name: 'Duel for the last places' }).click();

  const inside = order.slice(0, 100).map(nameOf);
  const sides = (await pairOnScreen(page)).map((name) => inside.includes(name));
  expect(sides.sort()).toEqual([false, true]);
});

test('the platform filter keeps true positions and the count of places', async ({
  page,
  openApp,
}) => {
  await openApp([onboarding(upTo(120))]);
  await showTop(page);
  await page.getByRole('radio', { name: 'Switch', exact: true }).click();
  await showWholeWall(page);

  const onSwitch = builtInGames
    .slice(0, 100)
    .filter(({ platforms }) => platforms.includes(PLATFORMS.switch.id));
  await expectPositions(
    page,
    onSwitch.map(({ id }) => id),
  );
  await expect(page.getByText('100 of 100 places filled')).toBeVisible();
});
