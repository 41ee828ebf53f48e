import { expect, openTab, test } from '../support/browser.js';
import { contenders } from '../support/duels.js';
import { onboarding } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { newPlayer } from '../support/player.js';
import { rankingRow } from '../support/ranking.js';

const ids = firstIds(40);
const expectArt = (within) =>
  expect
    .poll(() => within.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
const rgbOf = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

test('a cover’s colour holds its place while it loads, and nothing moves after', async ({
  page,
  stack,
  openApp,
}) => {
  const { body: game } = await (await newPlayer(stack)).get(`/games/${ids[1]}`);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/covers/**', (route) => released.then(() => route.continue()));
  await openApp([onboarding(ids.slice(0, 2))]);
  const cover = rankingRow(page, game.name).getByTestId('cover');

  await expect(cover).toHaveCSS('background-color', rgbOf(game.coverColor));
  await cover.hover();
  const box = await cover.boundingBox();
  release();

  await expectArt(cover);
  await expect(cover).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  expect(await cover.boundingBox()).toEqual(box);
});

test('a cover that fails gets a placeholder, and is tried again on reconnecting', async ({
  page,
  context,
  openApp,
}) => {
  await page.route('**/covers/**', (route) => route.abort());
  await openApp([onboarding(ids.slice(0, 2))]);
  await expect(page.getByTestId('cover-placeholder')).toHaveCount(2);

  await context.setOffline(true);
  await expect(page.getByTestId('sync-status')).toBeVisible();
  await page.unroute('**/covers/**');
  await context.setOffline(false);
  await expectArt(rankingRow(page, nameOf(ids[0])));
});

test('a recycled row never shows the art of the game it held before', async ({
  page,
  stack,
  openApp,
}) => {
  const imageIds = await stack.db('games').whereIn('id', ids.slice(20)).pluck('cover_image_id');
  await page.route(
    ({ pathname }) => imageIds.some((id) => pathname.endsWith(`/${id}.jpg`)),
    () => {},
  );
  await openApp([onboarding(ids)]);
  await expectArt(rankingRow(page, nameOf(ids[3])));

  await page.getByTestId('ranking-list').hover();
  await page.mouse.wheel(0, 2700);
  const recycled = rankingRow(page, nameOf(ids[31]));
  await expect(recycled).toBeVisible();
  expect(
    await recycled
      .locator('img')
      .evaluateAll((all) => all.filter((image) => image.naturalWidth > 0).length),
  ).toBe(0);
});

test('the collection’s covers are there offline, even those never shown', async ({
  page,
  context,
  openApp,
}) => {
  const fetched = new Set();
  page.on(
    'requestfinished',
    (request) => request.url().includes('/covers/list/') && fetched.add(request.url()),
  );
  await openApp([onboarding(ids)]);
  await expect.poll(() => fetched.size, { timeout: 60_000 }).toBeGreaterThanOrEqual(ids.length);
  await context.setOffline(true);

  await page.getByTestId('ranking-list').hover();
  await page.mouse.wheel(0, 2700);
  await expectArt(rankingRow(page, nameOf(ids[31])));
  await openTab(page, 'Duel');
  await expectArt(contenders(page).first());
});
