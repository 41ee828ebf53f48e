import { expect, expectAccessible, test } from '../support/browser.js';
import { finishSeries, pairOnScreen, pick } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder } from '../support/events.js';
import { firstIds, idOf, nameOf } from '../support/games.js';
import { syncedCollection } from '../support/synced.js';

const NEWCOMER = 40;
const [WIN, LOSE] = [0, 1];

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const orderOf = ({ entries }) => entries.map(({ gameId }) => gameId);

async function startPlacement({ page, openApp }, events) {
  const player = await openApp(events, `/game/${NEWCOMER}`);
  await tap(page, 'Add to collection');
  await expect(page.getByText('Match 1 of 5')).toBeVisible();
  return player;
}

test('winning every match against 30 games narrows the range to No. 1', async ({
  page,
  openApp,
}) => {
  const player = await startPlacement({ page, openApp }, rankedInOrder(firstIds(30)));
  await expect(page.getByText('Between No. 1 and No. 31')).toBeVisible();
  await expectAccessible(page);
  await pick(page, WIN);
  await expect(page.getByText(/Between No\.\s1 and No\.\s1[56]$/)).toBeVisible();
  await finishSeries(page, () => WIN);

  await expect(heading(page, 'Placed at No. 1')).toBeVisible();
  await expect(page.getByTestId('neighbour-row').first()).toContainText(nameOf(NEWCOMER));
  expect(orderOf(await syncedCollection(page, player))[0]).toBe(NEWCOMER);
  await expectAccessible(page);
});

test('Undo steps back one match, also from the closing view', async ({ page, openApp }) => {
  const player = await startPlacement({ page, openApp }, rankedInOrder(firstIds(30)));
  const { entries } = await player.collection();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();

  const first = await pairOnScreen(page);
  await pick(page, WIN);
  await tap(page, 'Undo');
  expect(await pairOnScreen(page)).toEqual(first);

  await finishSeries(page, () => LOSE);
  await expect(heading(page, 'Placed at No. 31')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText(/Match [45] of 5/)).toBeVisible();
  expect((await syncedCollection(page, player)).entries).toEqual(entries);
});

test('killed at Match 3 of a placement: no trace, no opponent moved', async ({ page, openApp }) => {
  const player = await startPlacement({ page, openApp }, rankedInOrder(firstIds(30)));
  const { entries } = await player.collection();
  await pick(page, WIN);
  await pick(page, LOSE);
  await expect(page.getByText('Match 3 of 5')).toBeVisible();

  await page.goto(`/game/${NEWCOMER}`);
  await expect(page.getByRole('button', { name: 'Add to collection' })).toBeVisible();
  expect((await syncedCollection(page, player)).entries).toEqual(entries);
});

for (const [way, leave] of Object.entries({
  killed: (page) => page.goto('/game/5'),
  closed: (page) => tap(page, 'Close'),
})) {
  test(`${way} at Match 3 of a re-rank: both answers are kept`, async ({ page, openApp }) => {
    const player = await openApp(rankedInOrder(firstIds(20)), '/game/5');
    const { duelCount } = await player.collection();
    await expect(page.getByTestId('game-duels')).toHaveText('4Duels');
    await tap(page, 'Re-rank (5 matches)');
    await pick(page, LOSE);
    await pick(page, WIN);

    await leave(page);
    await expect(page.getByTestId('game-duels')).toHaveText('6Duels');
    expect((await syncedCollection(page, player)).duelCount).toBe(duelCount + 2);
  });
}

test('a game that loses to settling picks is said to settle last, and does', async ({
  page,
  openApp,
}) => {
  const player = await startPlacement({ page, openApp }, [onboarding([1, 2, 3, 4])]);
  await finishSeries(page, () => LOSE);
  await expect(heading(page, 'Settles around No. 5')).toBeVisible();
  await expect(page.getByText('That’s last of your 5 games.')).toBeVisible();

  await tap(page, 'Duel the settling games');
  while (await page.getByText('Your ranking has settled').isHidden()) {
    const [left, right] = (await pairOnScreen(page)).map(idOf);
    await pick(page, left < right ? 0 : 1);
  }
  expect(orderOf(await syncedCollection(page, player)).slice(-2)).toContain(NEWCOMER);
});

test('Undo on Duel reopens the placement that gave the last answer', async ({ page, openApp }) => {
  const player = await startPlacement({ page, openApp }, rankedInOrder(firstIds(7)));
  await finishSeries(page, () => WIN);
  await page.goto('/duel');
  await tap(page, 'Undo');

  await expect(page.getByText('Match 3 of 5')).toBeVisible();
  await finishSeries(page, () => LOSE);
  expect(orderOf(await syncedCollection(page, player))[1]).toBe(NEWCOMER);
});

test('a game with nobody to meet joins as not measured and meets a pool game', async ({
  page,
  openApp,
}) => {
  const player = await openApp([eventOf('wait', { gameIds: [NEWCOMER] })], `/game/${NEWCOMER}`);
  await tap(page, 'Add to collection');

  await expect(heading(page, 'Which wins?')).toBeVisible();
  expect(await pairOnScreen(page)).toContain(nameOf(NEWCOMER));
  const { entries } = await syncedCollection(page, player);
  expect(entries).toMatchObject([{ gameId: NEWCOMER, state: 'pending' }]);
});

test("a game's page shows its record, and removes it after asking", async ({ page, openApp }) => {
  const player = await openApp(rankedInOrder(firstIds(6)), '/game/3');
  await expect(page.getByTestId('game-position')).toContainText('No. 3');
  await expect(page.getByTestId('beat').getByRole('button')).toContainText([4, 5].map(nameOf));
  await expect(page.getByTestId('lost-to').getByRole('button')).toContainText([1, 2].map(nameOf));
  await expectAccessible(page);

  await tap(page, 'Remove from collection');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  expect(orderOf(await syncedCollection(page, player))).toEqual([1, 2, 4, 5, 6]);
});

test('a game that the catalogue lacks leads to search', async ({ page, openApp }) => {
  await openApp([onboarding([1, 2])], '/game/999999');
  await expect(page.getByText('We can’t find that game')).toBeVisible();
  await tap(page, 'Search');
  await expect(page).toHaveURL(/\/search/);
});
