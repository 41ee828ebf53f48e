import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { pairOnScreen, pick } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { expectRows, rankingRow, spokenRows } from '../support/ranking.js';

const [a, b, c, d] = firstIds(4);
const [A, B, C, D] = [a, b, c, d].map(nameOf);

/** Ranked a, b, c, d, when the player last saw c, a, b. */
const movedSinceLastView = () => [
  ...rankedInOrder([a, b, c, d]),
  eventOf('snapshot', { gameIds: [c, a, b] }),
];
const WITH_ARROWS = [
  `No. 1, ${A}, Up 1 place`,
  `No. 2, ${B}, Up 1 place`,
  `No. 3, ${C}, Down 2 places`,
  `No. 4, ${D}, New`,
];
const WITHOUT_ARROWS = [A, B, C, D].map((name, index) => `No. ${index + 1}, ${name}`);

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function longPress(page, name) {
  await rankingRow(page, name).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name })).toBeVisible();
  await page.mouse.up();
}

/** Has the second of two games win their duel, and lists the games whose rows then glide. */
async function swapByDuel(page) {
  await expect(rankingRow(page, A)).toBeVisible();
  await openTab(page, 'Duel');
  await pick(page, (await pairOnScreen(page)).indexOf(B));
  const glided = await page.evaluateHandle(() => {
    const names = [];
    document.addEventListener('animationstart', ({ target }) => {
      names.push(target.querySelector('[data-testid=game-name]')?.textContent);
    });
    return names;
  });
  await openTab(page, 'Ranking');
  await expectRows(page, [
    `No. 1, ${B}, Up 1 place, still settling`,
    `No. 2, ${A}, Down 1 place, still settling`,
  ]);
  return (await glided.jsonValue()).sort();
}

test('acceptance check 3: a new game that beats No. 1 sits below ten ranked games, still settling', async ({
  page,
  openApp,
}) => {
  const [newId, ...rankedIds] = firstIds(11);
  const newcomer = nameOf(newId);
  const player = await openApp(
    [...rankedInOrder(rankedIds), eventOf('add', { gameIds: [newId], source: 'addMore' })],
    '/duel',
  );
  const champion = nameOf((await player.collection()).entries[0].gameId);

  let pair = await pairOnScreen(page);
  while (!pair.includes(newcomer) || !pair.includes(champion)) {
    await button(page, 'Skip').click();
    pair = await pairOnScreen(page);
  }
  await pick(page, pair.indexOf(newcomer));
  await page.setViewportSize({ width: 390, height: 1500 });
  await openTab(page, 'Ranking');

  await expect(rankingRow(page, newcomer).getByText('still settling')).toBeVisible();
  const rows = await spokenRows(page);
  expect(rows.filter((row) => row.includes('still settling'))).toEqual([rows[10]]);
  expect(rows[10]).toBe(`No. 11, ${newcomer}, still settling`);
  await expect(page.getByTestId('settling-line')).toContainText('until their second duel');
  await expect
    .poll(async () => (await player.collection()).entries[10])
    .toMatchObject({ gameId: newId, duels: 1, state: 'settling' });
});

test('arrows outlast a visit to a game’s page, and go once the player switches tab', async ({
  page,
  openApp,
}) => {
  await openApp(movedSinceLastView());
  await expectRows(page, WITH_ARROWS);
  await expect(rankingRow(page, C).getByRole('img', { name: 'Down 2 places' })).toHaveText('2');
  await expectAccessible(page);

  await rankingRow(page, B).click();
  await expect(page.getByRole('heading', { name: B, exact: true })).toBeVisible();
  await page.goBack();
  await expectRows(page, WITH_ARROWS);

  await openTab(page, 'Duel');
  await openTab(page, 'Ranking');
  await expectRows(page, WITHOUT_ARROWS);
});

test('leaving the app clears the arrows only from Ranking', async ({ page, openApp }) => {
  const leaveAndReturn = () =>
    page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  await openApp(movedSinceLastView(), `/game/${a}`);
  await expect(page.getByRole('heading', { name: A, exact: true })).toBeVisible();
  await leaveAndReturn();
  await button(page, 'Back').click();
  await expectRows(page, WITH_ARROWS);

  await leaveAndReturn();
  await expectRows(page, WITHOUT_ARROWS);
});

test('rows glide to their new places after a duel', async ({ page, openApp }) => {
  await openApp([onboarding([a, b])]);
  expect(await swapByDuel(page)).toEqual([A, B].sort());
});

test('with reduced motion, rows take their new places at once', async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp([onboarding([a, b])]);
  expect(await swapByDuel(page)).toEqual([]);
});

test('the line above the settling games leads into their duels', async ({ page, openApp }) => {
  await openApp([onboarding([a, b, c])]);
  await button(page, 'Settle them').click();
  await expect(page).toHaveURL(/duel\?focus=settling/);
  expect((await pairOnScreen(page)).sort()).toEqual([A, B].sort());
});

test('a long press offers a re-rank, and removal after a question', async ({ page, openApp }) => {
  const player = await openApp(rankedInOrder([a, b, c, d]));
  await longPress(page, D);
  await expectAccessible(page);
  await button(page, 'Remove from collection').click();
  await button(page, 'Cancel').click();
  await button(page, 'Re-rank (5 matches)').click();
  expect((await pairOnScreen(page))[0]).toBe(D);
  await button(page, 'Close').click();

  await longPress(page, D);
  await button(page, 'Remove from collection').click();
  await button(page, 'Remove').click();
  await expectRows(page, WITHOUT_ARROWS.slice(0, 3));
  await expect.poll(async () => (await player.collection()).entries).toHaveLength(3);
});

test('a quiet sign says what is waiting to sync, until it has gone', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(rankedInOrder([a, b, c]));
  const sign = page.getByTestId('sync-status');
  await expect(rankingRow(page, A)).toBeVisible();
  await expect(sign).toHaveCount(0);

  await context.setOffline(true);
  await longPress(page, A);
  await button(page, 'Add to waiting list').click();
  await expect(sign).toHaveText('1 change waiting to sync');

  await context.setOffline(false);
  await expect(sign).toHaveCount(0);
});

test('removing the last game leaves an empty ranking that leads to Import and Search', async ({
  page,
  openApp,
}) => {
  await openApp([onboarding([a])]);
  await longPress(page, A);
  await button(page, 'Remove from collection').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Add games to start ranking')).toBeVisible();

  await button(page, 'Import a list').click();
  await expect(page).toHaveURL(/import/);
  await page.goBack();
  await button(page, 'Search for a game').click();
  await expect(page).toHaveURL(/search/);
  await expect(page.getByRole('tablist')).toHaveCount(0);
});

test('a long ranking draws few rows, and keeps its place behind a game’s page', async ({
  page,
  openApp,
}) => {
  const ids = firstIds(300);
  await openApp([onboarding(ids)]);
  const last = rankingRow(page, nameOf(ids.at(-1)));
  await page.getByTestId('ranking-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('ranking-row').count()).toBeLessThan(40);

  await last.click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();

  await openTab(page, 'Ranking');
  await expect(rankingRow(page, A)).toBeInViewport();
});
