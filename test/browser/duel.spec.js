import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { contenders, pairOnScreen, pick } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds, idOf, nameOf } from '../support/games.js';
import { syncedCollection } from '../support/synced.js';

const button = (page, name) => page.getByRole('button', { name });
const rankingNames = (page) => page.getByTestId('ranking-row').getByTestId('game-name');
const keyOf = (names) => [...names].sort().join(' v ');
const standing = ({ entries, wins, duelCount }) => ({ entries, wins, duelCount });

async function pickGame(page, gameId) {
  await pick(page, (await pairOnScreen(page)).indexOf(nameOf(gameId)));
}

test('a pick moves both games, and the next pair is a different one', async ({ page, openApp }) => {
  await openApp([onboarding([1, 2])], '/duel');
  await pickGame(page, 2);

  const [winner, loser] = await page.getByTestId('outcome-row').all();
  await expect(winner).toContainText(`1${nameOf(2)}1506 · +16`);
  await expect(winner.getByRole('img', { name: 'Up 1 place' })).toBeVisible();
  await expect(loser).toContainText(`2${nameOf(1)}1484 · −16`);
  await expect(loser.getByRole('img', { name: 'Down 1 place' })).toBeVisible();
  expect(keyOf(await pairOnScreen(page))).not.toBe(keyOf([1, 2].map(nameOf)));
  await expectAccessible(page);
});

test('five taps within 300 ms record one duel', async ({ page, openApp }) => {
  const player = await openApp([onboarding(firstIds(6))], '/duel');
  await pairOnScreen(page);
  await page.evaluate(() => {
    const tap = (n) => document.querySelectorAll('[data-testid=contender]')[n % 2].click();
    const tapLater = (n) => new Promise((done) => setTimeout(() => done(tap(n)), n * 70));
    return Promise.all([0, 1, 2, 3, 4].map(tapLater));
  });
  expect((await syncedCollection(page, player)).duelCount).toBe(1);
});

test('tapping the title, or the margin beside the art, counts', async ({ page, openApp }) => {
  const player = await openApp([onboarding(firstIds(6))], '/duel');
  await contenders(page).first().getByTestId('contender-name').click();
  await expect(page.getByText('Last duel')).toBeVisible();
  await pairOnScreen(page);
  await contenders(page)
    .last()
    .click({ position: { x: 1, y: 20 } });
  expect((await syncedCollection(page, player)).duelCount).toBe(2);
});

for (const moment of ['offline', 'after a sync']) {
  test(`a mis-tap is undone ${moment}, and asked again`, async ({ page, openApp, cutServer }) => {
    const player = await openApp(rankedInOrder(firstIds(8)), '/duel');
    const before = standing(await player.collection());
    const pair = await pairOnScreen(page);

    const reconnect = moment === 'offline' ? await cutServer() : null;
    await pick(page, 0);
    if (!reconnect) await syncedCollection(page, player);
    await button(page, 'Undo').click();

    await expect(page.getByText('Last duel')).toBeHidden();
    expect(await pairOnScreen(page)).toEqual(pair);
    await reconnect?.();
    expect(standing(await syncedCollection(page, player))).toEqual(before);
  });
}

test('Skip shows different pairs, moves nothing and never dead-ends', async ({ page, openApp }) => {
  const player = await openApp([onboarding([1, 2, 3])], '/duel');
  const before = standing(await player.collection());
  const shown = [];
  for (let skips = 0; skips < 8; skips++) {
    shown.push(keyOf(await pairOnScreen(page)));
    await button(page, 'Skip').click();
  }
  expect(new Set(shown).size).toBe(8);
  expect(standing(await syncedCollection(page, player))).toEqual(before);
});

test('a loser that rises by becoming ranked gets no green arrow', async ({ page, openApp }) => {
  await openApp([onboarding([1, 2, 3]), win(2, 1)], '/duel');
  expect(keyOf(await pairOnScreen(page))).toBe(keyOf([1, 3].map(nameOf)));
  await pickGame(page, 3);

  const loser = page.getByTestId('outcome-row').filter({ hasText: nameOf(1) });
  await expect(loser).toContainText('Now ranked');
  await expect(loser.getByRole('img', { name: /^Up/ })).toBeHidden();
});

test('a pool game joins only when answered; one not played can wait', async ({ page, openApp }) => {
  const player = await openApp([eventOf('add', { gameIds: [1], source: 'search' })], '/duel');
  const rivalId = async () => idOf((await pairOnScreen(page)).find((name) => name !== nameOf(1)));

  const unplayedId = await rivalId();
  await button(page, /^Haven’t played/).click();
  await button(page, 'Add to waiting list').click();
  const playedId = await rivalId();
  await pickGame(page, playedId);

  const { entries, waiting, unplayed } = await syncedCollection(page, player);
  expect(entries.map(({ gameId, source }) => [gameId, source])).toEqual([
    [playedId, 'duelPool'],
    [1, 'search'],
  ]);
  expect(Object.keys(waiting)).toEqual([String(unplayedId)]);
  expect(unplayed).toEqual({ [unplayedId]: true });
});

test('acceptance check 10: an offline duel shows at once and syncs on reconnect', async ({
  page,
  context,
  openApp,
}) => {
  const player = await openApp([onboarding([1, 2])]);
  await expect(rankingNames(page)).toHaveText([1, 2].map(nameOf));
  await context.setOffline(true);

  await openTab(page, 'Duel');
  await pickGame(page, 2);
  await openTab(page, 'Ranking');
  await expect(button(page, `No. 1, ${nameOf(2)}, Up 1 place`)).toBeVisible();
  const sign = page.getByTestId('sync-status').filter({ visible: true });
  await expect(sign).toContainText('1 duel');
  expect((await player.collection()).duelCount).toBe(0);

  await context.setOffline(false);
  expect((await syncedCollection(page, player)).wins).toEqual({ 2: { 1: 1 } });
  await expect(sign).toBeHidden();
});

test('three offline duels survive a cold start, and then sync', async ({
  page,
  openApp,
  cutServer,
}) => {
  const player = await openApp([onboarding(firstIds(6))], '/duel');
  await pairOnScreen(page);
  const reconnect = await cutServer();
  for (const side of [0, 1, 0]) await pick(page, side);

  await page.goto('/ranking');
  await expect(rankingNames(page)).toHaveCount(6);
  await expect(page.getByTestId('sync-status')).toContainText('3 duels');

  await reconnect();
  expect((await syncedCollection(page, player)).duelCount).toBe(3);
});
