import { expect, test } from '../support/browser.js';
import { rankedInOrder } from '../support/events.js';
import { idOf } from '../support/games.js';
import { openPhone } from '../support/phone.js';

const OCARINA = 'The Legend of Zelda: Ocarina of Time';
const collection = () => rankedInOrder(['Hades', OCARINA, 'Portal', 'Portal 2'].map(idOf));
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const searchField = (page) => page.locator('input:visible');

test('a spoken name opens its game from a cold start, with the ranking behind it', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(collection());
  const phone = await openPhone(context);
  await expect(phone.page.getByText('from the collection: 4')).toBeVisible();
  await page.close();

  await phone.page.getByLabel('Spoken name').fill('zelda okarina');
  const app = await phone.launchWith(phone.button('Open this game'));
  await expect(heading(app, OCARINA)).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(heading(app, 'Ranking')).toBeVisible();
});

test('voice and the icon’s menu reach an app that is already open', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(collection());
  const phone = await openPhone(context);
  await expect(phone.page.getByText('from the collection: 4')).toBeVisible();

  await phone.page.getByLabel('Spoken name').fill('portal dos');
  await phone.button('Open this game').click();
  await expect(heading(page, 'Portal 2')).toBeVisible();

  await phone.page.getByLabel('Spoken name').fill('hollow knight');
  await phone.button('Open this game').click();
  await expect(searchField(page)).toHaveValue('hollow knight');

  await phone.page.getByLabel('Spoken name').fill('ratchet & clank');
  await phone.button('Search for it').click();
  await expect(searchField(page)).toHaveValue('ratchet & clank');

  const menu = await phone.hold(phone.button('Laurel'), 'Laurel’s shortcuts');
  await expect(menu).toHaveText(['My ranking', 'Search for a game', /^Hades/]);
  await menu.last().click();
  await expect(heading(page, 'Hades')).toBeVisible();

  await phone.button('Open my ranking').click();
  await expect(heading(page, 'Ranking')).toBeVisible();
});

test('a link is held across sign-in', async ({ page }) => {
  await page.goto('/search?q=celeste');
  await page.getByRole('button', { name: 'Continue anonymously' }).click();
  await expect(searchField(page)).toHaveValue('celeste');
});

test('a malformed link lands on the ranking', async ({ page, openApp }) => {
  await openApp(collection(), '/no/such/screen?q');
  await expect(heading(page, 'Ranking')).toBeVisible();
});

test('the /phone page switches Discover to busy and back', async ({ context, stack }) => {
  const phone = await openPhone(context);
  await expect(phone.button('Real')).toHaveAttribute('aria-pressed', 'true');
  for (const [label, mode] of [
    ['Busy 503', '503'],
    ['Real', 'real'],
  ]) {
    await phone.button(label).click();
    await expect(phone.button(label)).toHaveAttribute('aria-pressed', 'true');
    expect(stack.discover.getMode()).toBe(mode);
  }
});
