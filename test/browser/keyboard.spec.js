import { button } from '../support/accountScreens.js';
import { expect, test } from '../support/browser.js';
import { contenders, pairOnScreen } from '../support/duels.js';
import { rankedInOrder } from '../support/events.js';
import { firstIds } from '../support/games.js';

const MAX_TAB_COUNT = 100;

const isFocused = (locator) =>
  locator.evaluateAll((elements) => elements.includes(document.activeElement));

/** Presses Tab, then waits two frames for a virtualised list to render the rows it scrolled to. */
async function pressTab(page) {
  await page.keyboard.press('Tab');
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function tabTo(page, locator) {
  await locator.waitFor();
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused(locator)); count += 1) {
    await pressTab(page);
  }
  await expect(locator).toBeFocused();
}

async function activateByKeyboard(page, locator) {
  await tabTo(page, locator);
  await page.keyboard.press('Enter');
}

test('the keyboard alone gets a new player to an answered duel', async ({ page }) => {
  await page.goto('/');
  await activateByKeyboard(page, button(page, 'Continue anonymously'));
  await activateByKeyboard(page, page.getByRole('checkbox').nth(0));
  await activateByKeyboard(page, page.getByRole('checkbox').nth(1));
  await activateByKeyboard(page, button(page, 'Continue with 2 games'));
  await activateByKeyboard(page, page.getByRole('tab', { name: 'Duel' }));
  await pairOnScreen(page);
  await activateByKeyboard(page, contenders(page).first());

  await expect(page.getByTestId('outcome-row')).toHaveCount(2);
});

test('Tab visits the rows of a recycled list in ranking order', async ({ page, openApp }) => {
  const gameCount = 40;
  const getRow = (position) => page.getByRole('button', { name: `No. ${position},` });
  await openApp(rankedInOrder(firstIds(gameCount)));
  await tabTo(page, getRow(1));

  for (let position = 2; position <= gameCount; position += 1) {
    await getRow(position).waitFor();
    await pressTab(page);
    await expect(getRow(position)).toBeFocused();
  }
});

test('a focused control is scrolled clear of the tab bar', async ({ page, openApp }) => {
  await openApp(rankedInOrder(firstIds(3)), '/you');
  const tabBarBox = await page.getByRole('tablist').boundingBox();

  for (const control of await page.getByRole('main').getByRole('button').all()) {
    await tabTo(page, control);
    const { y, height } = await control.boundingBox();
    expect(y + height, await control.textContent()).toBeLessThanOrEqual(tabBarBox.y);
  }
});

test('a repeated Enter does not confirm a destructive dialog', async ({ page, openApp }) => {
  const player = await openApp(rankedInOrder(firstIds(3)), '/you');
  const dialog = page.getByRole('dialog');
  await activateByKeyboard(page, button(page, 'Delete my data'));
  await expect(dialog.locator(':focus')).toHaveText('Delete your account?');

  await page.keyboard.press('Enter');
  await activateByKeyboard(page, button(dialog, 'Cancel'));

  await expect(dialog).toBeHidden();
  expect((await player.get('/me')).status).toBe(200);
});
