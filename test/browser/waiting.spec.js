import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { press } from '../support/discover.js';
import { finishSeries, pick } from '../support/duels.js';
import { eventOf, rankedInOrder } from '../support/events.js';
import { firstIds, idOf, nameOf } from '../support/games.js';
import { swipe, WAYS_TO_LEAVE } from '../support/gestures.js';

const OWNED = firstIds(6);
const NEWEST_FIRST = ['Celeste', 'Bloodborne', 'Undertale'];
const PLATFORM = { switch: 130, snes: 19 };

const rows = (page) => page.getByTestId('waiting-row');
const rowOf = (page, name) => rows(page).filter({ hasText: name });

// The list recycles its rows, so their order in the page is not the order on screen.
const shownNames = (page) =>
  expect.poll(() =>
    rows(page).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel),
    ),
  );

const savedNames = (player) =>
  expect.poll(async () => (await player.get('/waiting')).body.games.map(({ name }) => name));

function waitingFor(names) {
  const since = (at) => new Date(Date.UTC(2025, 0, 20 - at)).toISOString();
  const waits = names.map((name, at) =>
    eventOf('wait', { gameIds: [idOf(name)], since: since(at) }),
  );
  return [...rankedInOrder(OWNED), ...waits];
}

test('the empty list leads to Search', async ({ page, openApp }) => {
  await openApp(waitingFor([]), '/waiting');
  await expect(page.getByText('What will you play next?')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Find a game');
  await expect(page).toHaveURL(/\/search/);
});

const REMOVALS = { button: (row) => press(row, /^Remove/), swipe };

for (const [how, remove] of Object.entries(REMOVALS)) {
  test(`a game removed by ${how} returns to its place on Undo`, async ({ page, openApp }) => {
    const player = await openApp(waitingFor(NEWEST_FIRST), '/waiting');
    await shownNames(page).toEqual(NEWEST_FIRST);
    await expectAccessible(page);
    await remove(rowOf(page, 'Bloodborne'));
    await shownNames(page).toEqual(['Celeste', 'Undertale']);
    await press(page, /^Undo$/);
    await shownNames(page).toEqual(NEWEST_FIRST);

    await remove(rowOf(page, 'Undertale'));
    await savedNames(player).toEqual(['Celeste', 'Bloodborne']);
  });
}

for (const [way, leave] of Object.entries(WAYS_TO_LEAVE)) {
  test(`acceptance check 5: leaving a waiting game's placement by ${way} keeps it waiting`, async ({
    page,
    openApp,
  }) => {
    const player = await openApp(waitingFor(NEWEST_FIRST), '/waiting');
    const { entries } = await player.collection();
    await press(rowOf(page, 'Celeste'), 'Played it');
    await pick(page, 0);
    await leave(page);

    await openTab(page, 'Waiting');
    await shownNames(page).toEqual(NEWEST_FIRST);
    // Once a later change has reached the server, so has anything that the placement left behind.
    await REMOVALS.button(rowOf(page, 'Undertale'));
    await savedNames(player).toEqual(['Celeste', 'Bloodborne']);
    expect((await player.collection()).entries).toEqual(entries);
  });
}

test('offline, a finished placement takes the game off the list, and syncs later', async ({
  page,
  openApp,
  cutServer,
}) => {
  const player = await openApp(waitingFor(NEWEST_FIRST), '/waiting');
  await shownNames(page).toEqual(NEWEST_FIRST);
  const reconnect = await cutServer();
  await press(rowOf(page, 'Celeste'), 'Played it');
  await finishSeries(page);
  await page.goto('/waiting');
  await shownNames(page).toEqual(['Bloodborne', 'Undertale']);

  await reconnect();
  await savedNames(player).toEqual(['Bloodborne', 'Undertale']);
  expect((await player.collection()).entries[0]).toMatchObject({
    gameId: idOf('Celeste'),
    source: 'waiting',
  });
});

test('"Played it" re-ranks a game that is already owned', async ({ page, openApp }) => {
  const player = await openApp(waitingFor([nameOf(OWNED[0])]), '/waiting');
  await expect(rows(page)).toContainText('No. 1 in your ranking');
  await press(page, 'Played it');
  await pick(page, 0);
  await page.goBack();
  await press(page, 'Played it');
  await finishSeries(page);
  await expect(page.getByText('Re-rank complete')).toBeVisible();
  await savedNames(player).toEqual([]);
});

test('platform chips narrow the list, and one with no match offers to clear', async ({
  page,
  openApp,
}) => {
  const owning = eventOf('settings', { changes: { platformIds: Object.values(PLATFORM) } });
  await openApp([...waitingFor(NEWEST_FIRST), owning], '/waiting');
  await page.getByRole('radio', { name: 'My platforms' }).click();
  await shownNames(page).toEqual(['Celeste', 'Undertale']);
  await page.getByRole('radio', { name: 'SNES' }).click();
  await press(page, /clear/i);
  await shownNames(page).toEqual(NEWEST_FIRST);
});

test('a removal made offline is counted as waiting to sync', async ({ page, context, openApp }) => {
  await openApp(waitingFor(NEWEST_FIRST), '/waiting');
  await shownNames(page).toEqual(NEWEST_FIRST);
  await context.setOffline(true);
  await press(page, 'Remove Celeste');

  await expect(page.getByTestId('sync-status')).toHaveText('1 change waiting to sync');
});
