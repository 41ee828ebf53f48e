import { expect, expectAccessible, test } from '../support/browser.js';
import { holdCovers } from '../support/covers/hold.js';
import { MARKED_STACK, shapeOf } from '../support/covers/markedArt.js';
import { coversIn, readPicture } from '../support/covers/pixels.js';
import { onboarding } from '../support/events.js';
import { firstIds } from '../support/games.js';

test.use({ stackOptions: MARKED_STACK });

const shareButton = (page) => page.getByRole('button', { name: 'Share poster' });

async function openSheet(page) {
  await page.getByRole('radio', { name: 'Top 100' }).click();
  await page.getByRole('button', { name: 'Share' }).click();
  return page.getByRole('dialog');
}

async function expectPosterOf(page, gameIds) {
  const downloading = page.waitForEvent('download', { timeout: 90_000 });
  await shareButton(page).click({ timeout: 90_000 });
  const download = await downloading;
  const picture = await readPicture(await download.path());
  expect(picture.width).toBeCloseTo(1440, -1);
  expect(coversIn(picture).sort()).toEqual(gameIds.map(shapeOf).sort());
  return download.suggestedFilename();
}

test('the posters of the Top 10, 25 and 100 hold every cover whole', async ({ page, openApp }) => {
  await openApp([onboarding(firstIds(101))]);
  const sheet = await openSheet(page);
  for (const size of [10, 25, 100]) {
    await sheet.getByRole('radio', { name: `Top ${size}`, exact: true }).click();
    expect(await expectPosterOf(page, firstIds(size))).toBe(`laurel-top-${size}.jpg`);
    await expect(sheet.getByAltText(`Poster of your Top ${size},`)).toBeVisible();
  }
  await expectAccessible(page);
});

test.describe('on a small, dense screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2.625 });

  test('a short ranking gets a poster of its own length', async ({ page, openApp }) => {
    await openApp([onboarding(firstIds(2))]);
    const sheet = await openSheet(page);
    await expect(sheet).toContainText('Rank more than 10 games for a larger poster.');
    expect(await expectPosterOf(page, firstIds(2))).toBe('laurel-top-2.jpg');
  });
});

test('the poster waits for a slow cover', async ({ page, openApp }) => {
  const release = await holdCovers(page, `${shapeOf(9)}9`);
  await openApp([onboarding(firstIds(10))]);
  const sheet = await openSheet(page);
  await expect(sheet).toContainText('Gathering covers: 9 of 10');
  await expect(shareButton(page)).toBeDisabled();
  release();
  await expectPosterOf(page, firstIds(10));
});

test('the poster says when a cover did not load, and can try again', async ({ page, openApp }) => {
  const broken = `**/covers/*/${shapeOf(5)}5.jpg`;
  await page.route(broken, (route) => route.abort());
  await openApp([onboarding(firstIds(5))]);
  const sheet = await openSheet(page);
  await expectPosterOf(page, firstIds(4));
  await expect(sheet).toContainText('1 cover didn’t load.');

  await page.unroute(broken);
  await sheet.getByRole('button', { name: 'Try again' }).click();
  await expectPosterOf(page, firstIds(5));
});

test('offline, the poster is made from the covers already seen', async ({
  page,
  context,
  openApp,
}) => {
  await openApp([onboarding(firstIds(4))]);
  const loaded = (images) => images.filter((image) => image.naturalWidth > 0).length;
  await expect.poll(() => page.locator('[data-testid=cover] img').evaluateAll(loaded)).toBe(4);
  await context.setOffline(true);
  await openSheet(page);
  await expectPosterOf(page, firstIds(4));
});
