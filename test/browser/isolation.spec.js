import {
  answer,
  button,
  chooseOnYou,
  continueWith,
  expectRanking,
  expectSignInScreen,
  expectToast,
  storedText,
} from '../support/accountScreens.js';
import { test as base, expect, openTab, signInAs } from '../support/browser.js';
import { pick } from '../support/duels.js';
import { eventOf, rankedInOrder } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { signedInPlayer } from '../support/signIn.js';

const yIds = firstIds(3);
const [waitingId, ...xIds] = firstIds(10).slice(3);
const xNames = [waitingId, ...xIds].map(nameOf);
const X_DUELS = 9;

const test = base.extend({
  /** Signed in, with the ranking on screen. */
  x: async ({ stack, context, page }, use) => {
    const x = await signedInPlayer(stack, 'github');
    await x.record([...rankedInOrder(xIds), eventOf('wait', { gameIds: [waitingId] })]);
    await signInAs(context, x);
    await page.goto('/');
    await expect(page.getByTestId('ranking-row')).toHaveCount(xIds.length);
    await use(x);
  },

  y: async ({ stack }, use) => {
    const y = await signedInPlayer(stack, 'google');
    await y.record(rankedInOrder(yIds));
    await use(y);
  },

  duelsOf: ({ stack }, use) =>
    use(async ({ uid }) => (await stack.db('duels').where({ uid })).length),
});

/** From the moment X's tabs go, notes each of X's titles that enters the page, however briefly. */
async function watchForX(page) {
  const sightings = await page.evaluateHandle((names) => {
    const tab = document.querySelector('[role=tab]');
    const seen = [];
    new MutationObserver(() => {
      if (!tab.isConnected)
        seen.push(...names.filter((it) => document.body.textContent.includes(it)));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  }, xNames);
  return () => sightings.jsonValue();
}

async function expectNothingStoredOf(page, x) {
  const traces = async () => {
    const stored = await storedText(page);
    return [x.uid, x.sessionToken].filter((text) => stored.includes(text));
  };
  await expect.poll(traces).toEqual([]);
  expect((await x.get('/me')).status).toBe(401);
}

async function expectOnlyY(page, x, sightings) {
  await expectRanking(page, yIds.map(nameOf));
  for (const tab of ['Waiting', 'Discover', 'You']) await openTab(page, tab);
  await expect(page.getByTestId('game-count')).toHaveText('3Games');
  expect(await sightings()).toEqual([]);
  await expectNothingStoredOf(page, x);
}

async function signOut(page) {
  await chooseOnYou(page, 'Sign out');
  await answer(page, 'Sign out');
}

async function answerTwoDuels(page) {
  await openTab(page, 'Duel');
  await pick(page, 0);
  await pick(page, 1);
}

test("acceptance check 8: after X signs out and Y signs in, none of X's games appear", async ({
  page,
  x,
  y,
}) => {
  await openTab(page, 'Waiting');
  const sightings = await watchForX(page);
  await signOut(page);
  await expectSignInScreen(page);
  await continueWith(page, 'Google', y.login);
  await expectOnlyY(page, x, sightings);
});

test('acceptance check 8: nor with a slow reply in flight and duels waiting', async ({
  page,
  x,
  y,
  duelsOf,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const isFromX = (request) => request.headers().authorization?.endsWith(x.sessionToken);
  const forX = (handle) => (route) => (isFromX(route.request()) ? handle(route) : route.fallback());
  await page.route(
    '**/collection',
    forX(async (route) => {
      const response = await route.fetch();
      await released;
      await route.fulfill({ response });
    }),
  );
  await Promise.all([page.waitForRequest('**/collection'), page.reload()]);
  await page.route(
    '**/events',
    forX((route) => route.abort()),
  );
  await answerTwoDuels(page);
  const sightings = await watchForX(page);
  await signOut(page);
  await expect(page.getByRole('dialog')).toContainText('2 duels haven’t been sent');
  await answer(page, 'Discard and sign out');
  await continueWith(page, 'Google', y.login);
  await expectRanking(page, yIds.map(nameOf));

  release();
  await expectOnlyY(page, x, sightings);
  expect([await duelsOf(x), await duelsOf(y)]).toEqual([X_DUELS, 3]);
});

test("switching sends X's waiting duels to X, and only then opens Y", async ({
  page,
  x,
  y,
  duelsOf,
}) => {
  await page.route('**/events', (route) => route.abort());
  await page.route('**/auth/session', async (route) => {
    await page.unroute('**/events');
    await route.fallback();
  });
  await answerTwoDuels(page);
  const sightings = await watchForX(page);
  await chooseOnYou(page, 'Switch account');
  await continueWith(page, 'Google', y.login);

  await expectOnlyY(page, x, sightings);
  expect([await duelsOf(x), await duelsOf(y)]).toEqual([X_DUELS + 2, 3]);
});

test("Y finds neither X's searches nor X's screens by going back", async ({ page, x, y }) => {
  const [name] = xNames;
  await page.goto(`/search?q=${encodeURIComponent(name)}`);
  await page.getByTestId('game-name').filter({ visible: true }).getByText(name).first().click();
  await expect(page).toHaveURL(/\/game\//);
  await expect.poll(() => storedText(page)).toMatch(new RegExp(`recentSearches\\W+${name}`));
  await page.goto('/you');
  await signOut(page);
  await continueWith(page, 'Google', y.login);
  await expectRanking(page, yIds.map(nameOf));
  await expectNothingStoredOf(page, x);
  expect(await storedText(page)).not.toMatch(new RegExp(`recentSearches\\W+${name}`));

  while (await page.evaluate(() => navigation.canGoBack)) {
    await page.goBack();
    await expectRanking(page, yIds.map(nameOf));
    await expect(page).toHaveURL(/\/(ranking)?$/);
  }
});

test('a player whose duels cannot be sent stays signed in, and loses none', async ({
  page,
  x,
  cutServer,
  duelsOf,
}) => {
  const reconnect = await cutServer();
  await answerTwoDuels(page);
  await signOut(page);
  await answer(page, 'Stay signed in');
  await expect(page.getByTestId('duel-count')).toHaveText(`${X_DUELS + 2}Duels`);

  await reconnect();
  await signOut(page);
  await expectSignInScreen(page);
  expect(await duelsOf(x)).toBe(X_DUELS + 2);
});

test('a token signed out offline is revoked at the next launch', async ({ page, x, cutServer }) => {
  const reconnect = await cutServer();
  await signOut(page);
  await expectSignInScreen(page);
  expect((await x.get('/me')).status).toBe(200);

  await reconnect();
  await page.reload();
  await expectNothingStoredOf(page, x);
});

test('a 401 returns to Sign-in, and unsent duels wait for that same account', async ({
  page,
  x,
  y,
  cutServer,
  duelsOf,
}) => {
  const reconnect = await cutServer();
  await answerTwoDuels(page);
  await x.delete('/auth/session');
  await page.goto('about:blank');
  await reconnect();
  await page.goto('/');
  await expectToast(page, 'Your session has ended');

  await continueWith(page, 'Google', y.login);
  await expectRanking(page, yIds.map(nameOf));
  await signOut(page);
  expect([await duelsOf(x), await duelsOf(y)]).toEqual([X_DUELS, 3]);

  await continueWith(page, 'GitHub', x.login);
  await expect.poll(() => duelsOf(x)).toBe(X_DUELS + 2);
});

test('deleting data needs the server, and then leaves nothing anywhere', async ({
  page,
  x,
  cutServer,
  duelsOf,
}) => {
  const reconnect = await cutServer();
  await chooseOnYou(page, 'Delete my data');
  await answer(page, 'Delete everything');
  await expectToast(page, 'Can’t reach Laurel');

  await reconnect();
  await button(page, 'Delete my data').click();
  await answer(page, 'Delete everything');
  await expectToast(page, 'are deleted');
  await expectSignInScreen(page);
  await expectNothingStoredOf(page, x);
  expect(await duelsOf(x)).toBe(0);
});
