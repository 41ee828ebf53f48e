import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { cardNames, cards, openDeck, press } from '../support/discover.js';
import { rankedInOrder } from '../support/events.js';
import { firstIds } from '../support/games.js';

const busyNotice = (page) => page.getByText('Busy, try again shortly');

/** Gathers the page's requests for cards from now on. */
function watchRequests(page) {
  const requests = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/recommendations') && requests.push(request),
  );
  return requests;
}

test.afterEach(({ stack }) => stack.discover.setMode('real'));

for (const mode of ['429', '503', 'stall']) {
  test(`acceptance check 7: on a ${mode}, a wait message shows and the cards remain`, async ({
    page,
    openApp,
    stack,
  }) => {
    const { names } = await openDeck(page, openApp);
    const inView = cards(page).nth(5);
    await page.getByTestId('cards').evaluate((list) => (list.scrollTop = 1100));
    const place = await inView.boundingBox();

    stack.discover.setMode(mode, 2);
    await press(page, 'Refresh');
    await expect(busyNotice(page)).toBeInViewport();
    await expect(cardNames(page)).toHaveText(names);
    expect(await inView.boundingBox()).toEqual(place);
    await expectAccessible(page);

    await press(inView, 'Add to waiting list');
    await expect(cardNames(page)).toHaveText(names.toSpliced(5, 1));

    stack.discover.setMode('real');
    await expect(busyNotice(page)).toBeHidden({ timeout: 60_000 });
  });
}

test('repeated taps make one request and one notice, and Retry-After is honoured', async ({
  page,
  openApp,
  stack,
}) => {
  await page.clock.install();
  await openDeck(page, openApp);
  const requests = watchRequests(page);
  stack.discover.setMode('429', 600);
  await page.getByRole('button', { name: 'Refresh' }).click({ clickCount: 5 });
  await expect(busyNotice(page)).toHaveCount(1);

  stack.discover.setMode('real');
  await page.clock.fastForward('05:00');
  await openTab(page, 'Waiting');
  await openTab(page, 'Discover');
  await press(page, 'Refresh');
  await expect(page.getByTestId('countdown')).toHaveText(/^2\d\d s$/);
  expect(requests).toHaveLength(1);

  await page.clock.fastForward('05:00');
  await expect(busyNotice(page)).toBeHidden();
  expect(requests).toHaveLength(2);
});

test('a slow reply does not revive a card dismissed meanwhile', async ({ page, openApp }) => {
  const { names } = await openDeck(page, openApp);
  await page.route('**/recommendations', async (route) => {
    const response = await route.fetch();
    await press(cards(page).first(), /^Dismiss/);
    await route.fulfill({ response });
  });
  await Promise.all([page.waitForResponse('**/recommendations'), press(page, 'Refresh')]);
  await expect(page.getByRole('button', { name: 'Refresh' })).toHaveAttribute('aria-busy', 'false');
  await expect(cardNames(page)).toHaveText(names.slice(1));
});

test('a stalled request is abandoned, so its reply cannot replace newer cards', async ({
  page,
  openApp,
  stack,
}) => {
  await openDeck(page, openApp);
  const requests = watchRequests(page);
  stack.discover.setMode('stall');
  await press(page, 'Refresh');
  await expect(busyNotice(page)).toBeVisible();
  stack.discover.setMode('canned');
  await press(page, 'Refresh');
  await expect(cards(page)).toHaveCount(8);
  expect(requests[0].failure().errorText).toBe('net::ERR_ABORTED');
});

test('with no cards yet, busy and offline each have their own state', async ({
  page,
  context,
  openApp,
  stack,
}) => {
  stack.discover.setMode('503', 2);
  await openApp(rankedInOrder(firstIds(6)), '/discover');
  await expect(page.getByRole('heading', { name: 'Busy, try again shortly' })).toBeVisible();
  await expect(page.getByText(/^Trying again in \d+ s$/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByText('Discover needs a connection')).toBeVisible();
  await expect(busyNotice(page)).toBeHidden();
  stack.discover.setMode('real');
  await context.setOffline(false);
  await expect(cards(page)).toHaveCount(20);
});
