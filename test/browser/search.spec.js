import { expect, expectAccessible, openTab } from '../support/browser.js';
import { rankedInOrder } from '../support/events.js';
import { firstIds, idOf, nameOf } from '../support/games.js';
import { test } from '../support/search.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Holds back the replies to one query. Returns the way to let them through. */
async function holdBack(page, query) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    (url) => url.searchParams.get('q') === query,
    (route) => released.then(() => route.continue()),
  );
  return release;
}

test('the field takes the place of the tabs, and closing brings them back', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  await openSearch();
  await expect(field).toBeFocused();
  await expect(page.getByRole('tablist')).toBeHidden();
  expect((await field.boundingBox()).y).toBeGreaterThan(page.viewportSize().height - 100);
  await expect(page.getByText('Popular games')).toBeVisible();
  await expectAccessible(page);

  await field.fill('mario');
  await expect(results.first()).toContainText('Mario');
  await expectAccessible(page);

  await button(page, 'Close search').click();
  await expect(page.getByRole('tab', { name: 'Ranking', selected: true })).toBeVisible();
  await openTab(page, 'You');
  await button(page, 'Search').click();
  await expect(field).toBeEmpty();
  await expect(field).toBeFocused();
  await button(page, 'Close search').click();
  await expect(page.getByRole('tab', { name: 'You', selected: true })).toBeVisible();
});

test('a search needs two characters and a pause of 300 ms', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).searchParams.get('q')));
  await page.clock.install();
  await openSearch();
  await expect(field).toBeFocused();
  await page.clock.pauseAt(Date.now() + 60_000);

  await field.press('z');
  await page.clock.runFor(1000);
  for (const letter of 'elda') {
    await field.press(letter);
    await page.clock.runFor(290);
  }
  await page.clock.resume();
  await expect(results.first()).toContainText('Zelda');
  expect(asked.filter(Boolean)).toEqual(['zelda']);
});

test('results tell namesakes apart and give an owned game’s position', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  await openSearch();
  await field.fill('doom');
  await expect(results.filter({ hasText: /Doom2016 · \w+/ })).toBeVisible();
  await expect(results.filter({ hasText: /Doom1993 · \w+/ })).toBeVisible();

  await field.fill(nameOf(firstIds(1)[0]));
  await expect(results.first()).toContainText('No. 1');
  await expect(results.first().getByRole('button')).toHaveCount(1);

  await field.fill('qqzzqq');
  await expect(page.getByText('No games match “qqzzqq”')).toBeVisible();
});

test('more results load on scroll, and a failed page can be retried', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  const player = await openSearch();
  const [{ name }] = (await player.get('/search?q=the&offset=20')).body.games;
  const secondPage = /offset=20/;
  await page.route(secondPage, (route) => route.fulfill({ status: 500, json: {} }));
  await field.fill('the');
  await results.first().hover();
  const scrollTo = (target) =>
    expect(async () => {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, 300);
      await expect(target).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0] });

  await scrollTo(page.getByText('Couldn’t load more results.'));
  await page.unroute(secondPage);
  await Promise.all([page.waitForResponse(secondPage), button(page, 'Try again').click()]);
  await scrollTo(results.getByTestId('game-name').getByText(name, { exact: true }));
});

test('a slow reply shows a toast, keeps the last results and never replaces a newer one', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  await openSearch();
  const release = await holdBack(page, 'zelda');
  await field.fill('mario');
  await expect(results.first()).toContainText('Mario');

  await field.fill('zelda');
  await expect(page.getByTestId('toast')).toContainText('taking longer');
  await expect(results.first()).toContainText('Mario');

  const dropped = page.waitForEvent('requestfailed', (request) => request.url().includes('zelda'));
  await field.fill('doom');
  await expect(results.first()).toContainText('Doom');
  release();
  await dropped;
  await expect(results.first()).toContainText('Doom');
});

test('a failed search shows a toast and keeps the last results until it is retried', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  await openSearch();
  await field.fill('mario');
  await expect(results.first()).toContainText('Mario');

  await page.route(/q=zelda/, (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await field.fill('zelda');
  await expect(page.getByTestId('toast')).toContainText('didn’t go through');
  await expect(page.getByText('Still showing results for “mario”.')).toBeVisible();
  await expect(results.first()).toContainText('Mario');

  await button(page, 'Try again').click();
  await expect(results.first()).toContainText('Zelda');
});

test('offline, search says it needs a connection, then runs on reconnecting', async ({
  page,
  context,
  openSearch,
  field,
  results,
}) => {
  await openSearch();
  await expect(page.getByText('Popular games')).toBeVisible();
  await context.setOffline(true);
  await field.fill('mario');
  await expect(page.getByText('Search needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect(results.first()).toContainText('Mario');
  await expect(page.getByText('Search needs a connection')).toBeHidden();
});

test('a result goes on and off the waiting list', async ({ openSearch, field, results }) => {
  const player = await openSearch();
  const waiting = async () => JSON.stringify((await player.get('/waiting')).body);
  const item = `"gameId":${idOf('Doom Eternal')},`;
  await field.fill('doom eternal');
  await results.first().getByLabel('Add to waiting list').click();
  await expect.poll(waiting).toContain(item);
  await results.first().getByLabel('Remove from waiting list').click();
  await expect.poll(waiting).not.toContain(item);
});

test('a search that led somewhere is offered again, until cleared', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  const recent = page.getByTestId('recent-searches').getByRole('button');
  await openSearch();
  await field.fill('doom eternal');
  await results.first().getByTestId('game-name').click();
  await button(page, 'Back').click();
  await expect(field).toHaveValue('doom eternal');
  await field.fill('qqzzqq');
  await expect(page.getByText('No games match')).toBeVisible();
  await button(page, 'Clear the text').click();
  await expect(recent).toHaveText(['doom eternal']);

  await recent.click();
  await expect(results.first()).toContainText('Doom Eternal');
  await page.reload();
  await button(page, 'Clear recent searches').click();
  await expect(recent).toHaveCount(0);
});

test('a shortcut’s link runs its search', async ({ page, openApp, field, results }) => {
  await openApp(rankedInOrder(firstIds(4)), '/search?q=wind%20waker');
  await expect(field).toHaveValue('wind waker');
  await expect(results.first()).toContainText('The Wind Waker');
  await button(page, 'Close search').click();
  await expect(page.getByRole('tab', { name: 'Ranking', selected: true })).toBeVisible();
});
