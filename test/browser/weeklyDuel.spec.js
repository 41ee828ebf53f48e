import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { pairOnScreen, pick } from '../support/duels.js';
import { rankedInOrder } from '../support/events.js';
import { firstIds, idOf } from '../support/games.js';
import { openPhone } from '../support/phone.js';

const weeklySwitch = (page) => page.getByRole('switch', { name: 'Weekly duel' });
const weeklyWinners = (stack, { uid }) =>
  stack.db('duels').where({ uid, origin: 'notification' }).pluck('winner_id');

/** Turns the weekly duel on in You, and waits until it is scheduled. */
async function turnOn(page) {
  await weeklySwitch(page).click();
  const phone = await openPhone(page.context());
  await expect(phone.page.getByText(/due on Monday/)).toBeVisible();
  return phone;
}

test('a long press answers Monday’s duel with the app closed, and each week has a fresh pair', async ({
  page,
  context,
  openApp,
  stack,
}) => {
  const player = await openApp(rankedInOrder(firstIds(10)), '/you');
  const phone = await turnOn(page);
  await page.close();

  const pairs = [];
  for (let week = 0; week < 2; week += 1) {
    await phone.button('Jump to Monday 19:00').click();
    await expect(phone.page.getByText('19:00', { exact: true })).toBeVisible();
    const actions = await phone.hold(phone.notification, 'Actions');
    pairs.push(await actions.allInnerTexts());
    await actions.first().click();
    await expect(phone.notification).toBeHidden();
  }
  expect(new Set(pairs[0])).not.toEqual(new Set(pairs[1]));
  expect(context.pages()).toEqual([phone.page]);

  await phone.launchWith(phone.button('Laurel'));
  await expect
    .poll(() => weeklyWinners(stack, player).orderBy('at'))
    .toEqual(pairs.map(([name]) => idOf(name)));
});

test('an answer given while the app is open counts at once', async ({ page, openApp, stack }) => {
  const player = await openApp(rankedInOrder(firstIds(10)), '/you');
  const phone = await turnOn(page);
  await phone.button('Jump to Monday 19:00').click();
  const actions = await phone.hold(phone.notification, 'Actions');
  await actions.last().click();

  await expect(page.getByText('Your answer is in')).toBeVisible();
  await expect.poll(() => weeklyWinners(stack, player)).toHaveLength(1);
});

test('a tap opens that same duel', async ({ page, openApp, stack }) => {
  const player = await openApp(rankedInOrder(firstIds(10)), '/you');
  const phone = await turnOn(page);
  await page.close();
  await phone.button('Jump to Monday 19:00').click();
  const names = await (await phone.hold(phone.notification, 'Actions')).allInnerTexts();

  const app = await phone.launchWith(phone.notification);
  expect(await pairOnScreen(app)).toEqual(names);
  await pick(app, 0);
  const pairs = () =>
    stack.db('duels').where({ uid: player.uid, origin: 'notification' }).select('a_id', 'b_id');
  await expect.poll(pairs).toEqual([{ a_id: idOf(names[0]), b_id: idOf(names[1]) }]);
});

test('a denied permission shows the way to the system’s settings', async ({
  page,
  context,
  openApp,
}) => {
  const phone = await openPhone(context);
  await phone.page.getByLabel('Permission denied').check();
  await phone.page.close();
  await openApp(rankedInOrder(firstIds(4)), '/you');

  await weeklySwitch(page).click();
  const allow = page.getByRole('button', { name: 'Allow in system settings' });
  await expect(allow).toBeVisible();
  await expect(weeklySwitch(page)).not.toBeChecked();
  await expectAccessible(page);

  const [settings] = await Promise.all([context.waitForEvent('page'), allow.click()]);
  await settings.getByLabel('Permission denied').uncheck();
  // Headless tabs are never hidden, so coming back to the app has to be announced.
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(weeklySwitch(page)).toBeChecked({ timeout: 1000 });
  }).toPass();
  await expect(allow).toBeHidden();
});

test('the weekly duel is offered after ten duels, and accepting schedules it', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(rankedInOrder(firstIds(7)), '/duel');
  await page.getByRole('button', { name: 'Yes, please' }).click();
  await expect(page.getByText('One duel every Monday?')).toBeHidden();
  const phone = await openPhone(context);
  await expect(phone.button('Jump to Monday 19:00')).toBeEnabled();
});

test('the offer is made only once', async ({ page, openApp }) => {
  await openApp(rankedInOrder(firstIds(7)), '/duel');
  await expect(page.getByText('One duel every Monday?')).toBeVisible();
  await openTab(page, 'You');
  await expect(weeklySwitch(page)).not.toBeChecked();
  await openTab(page, 'Duel');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('One duel every Monday?')).toBeHidden();
});
