import { expect, expectAccessible, test } from '../support/browser.js';
import { eventOf, onboarding, rankedInOrder } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { newPlayer } from '../support/player.js';
import { expectRows } from '../support/ranking.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tile = (page, gameId) =>
  page.getByRole('checkbox').filter({ has: page.getByText(nameOf(gameId), { exact: true }) });

async function starterIds(stack) {
  const player = await newPlayer(stack);
  return (await player.get('/top-pool')).body.starterIds;
}

function scrollGridTo(page, target) {
  return expect(async () => {
    await page.getByTestId('pick-grid').hover();
    await page.mouse.wheel(0, 400);
    await expect(target).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('acceptance check 1: four games tapped in onboarding are ranked in tap order', async ({
  page,
  stack,
}) => {
  const ids = await starterIds(stack);
  const picks = [ids[4], ids[0], ids[7], ids[2]];
  await page.goto('/');
  await button(page, 'Continue anonymously').click();

  for (const gameId of picks) await tile(page, gameId).click();
  await expectAccessible(page);
  await button(page, 'Continue with 4 games').click();

  const rows = picks.map((gameId, index) => `No. ${index + 1}, ${nameOf(gameId)}, still settling`);
  await expectRows(page, rows);
  await expect(button(page, '4 games not measured')).toBeVisible();
  await page.reload();
  await expectRows(page, rows);
});

test('it takes two picks, and unpicking one renumbers the rest', async ({
  page,
  stack,
  openApp,
}) => {
  const [first, second, third] = await starterIds(stack);
  await openApp();
  await expect(button(page, 'Pick 2 games to continue')).toBeDisabled();
  await tile(page, first).click();
  await expect(button(page, 'Pick 1 more game')).toBeDisabled();

  await tile(page, second).press('Space');
  await tile(page, third).press('Enter');
  await tile(page, first).click();

  await expect(tile(page, first)).not.toBeChecked();
  await expect(tile(page, second)).toHaveAccessibleName(`${nameOf(second)}, pick 1`);
  await expect(tile(page, third).getByText('2', { exact: true })).toBeVisible();
  await expect(button(page, 'Continue with 2 games')).toBeEnabled();
});

test('the grid has sixty games in three columns, and Show more keeps the picks', async ({
  page,
  stack,
  openApp,
}) => {
  const ids = await starterIds(stack);
  await openApp();
  await tile(page, ids[0]).click();
  const [a, b, c, d] = await Promise.all(ids.slice(0, 4).map((id) => tile(page, id).boundingBox()));
  expect([b.y, c.y, d.x]).toEqual([a.y, a.y, a.x]);

  await scrollGridTo(page, tile(page, ids[59]));
  await button(page, 'Show more').hover();
  await expect(tile(page, ids[60])).toHaveCount(0);
  await button(page, 'Show more').click();
  await tile(page, ids[60]).click();

  await expect(button(page, 'Continue with 2 games')).toBeEnabled();
});

test('onboarding has a way back to Sign-in', async ({ page, openApp }) => {
  await openApp();
  await button(page, 'Back to sign-in').click();
  await expect(button(page, 'Continue anonymously')).toBeVisible();
});

test('a grid that cannot load says why, and fills by itself later', async ({
  page,
  context,
  openApp,
}) => {
  await page.route('**/top-pool', (route) => route.abort());
  await openApp();
  await expect(page.getByText('The games didn’t load')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('The games need a connection')).toBeVisible();

  await page.unroute('**/top-pool');
  await context.setOffline(false);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('Add more offers further titles, which join as not measured', async ({
  page,
  stack,
  openApp,
}) => {
  const ids = await starterIds(stack);
  const player = await openApp(rankedInOrder(ids.slice(0, 3)));
  await button(page, 'Add more').click();
  await tile(page, ids[5]).click();
  await tile(page, ids[3]).click();
  await expect(tile(page, ids[0])).toHaveCount(0);
  await button(page, 'Add 2 games').click();

  await expect(button(page, `Place ${nameOf(ids[5])}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, '2 games not measured')).toBeVisible();
  await expect(page.getByTestId('ranking-row')).toHaveCount(3);
  await expect
    .poll(async () => (await player.collection()).entries.slice(3))
    .toMatchObject([ids[5], ids[3]].map((gameId) => ({ gameId, state: 'pending' })));
});

test('leaving a pending game’s placement keeps it on the not-measured list', async ({
  page,
  openApp,
}) => {
  const [pendingId, ...rankedIds] = firstIds(5);
  await openApp([
    ...rankedInOrder(rankedIds),
    eventOf('add', { gameIds: [pendingId], source: 'addMore' }),
  ]);
  await button(page, '1 game not measured').click();

  for (const way of ['Place 1 game', `Place ${nameOf(pendingId)}`]) {
    await button(page, way).click();
    await expect(page.getByText('Match 1 of 5')).toBeVisible();
    await expect(page).toHaveURL(/series/);
    await page.goBack();
    await expect(page.getByText('1 game is waiting for its first duel.')).toBeVisible();
  }
});

test('untouched first picks lead from the not-measured list into their duels', async ({
  page,
  openApp,
}) => {
  await openApp([onboarding(firstIds(3))], '/not-measured');
  await expect(page.getByTestId('game-row')).toHaveCount(3);
  await button(page, 'Start their duels').click();
  await expect(page.getByRole('tab', { name: 'Duel', selected: true })).toBeVisible();
});

test('with every game measured, the list says so', async ({ page, openApp }) => {
  await openApp(rankedInOrder(firstIds(3)), '/not-measured');
  await expect(page.getByText('Nothing left to measure')).toBeVisible();
  await button(page, 'See your ranking').click();
  await expect(page.getByText('3 games · 3 duels')).toBeVisible();
});
