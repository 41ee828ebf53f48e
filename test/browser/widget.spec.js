import { expect, expectAccessible, signInAs, test } from '../support/browser.js';
import { pick } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';
import { openPhone } from '../support/phone.js';
import { signedInPlayer } from '../support/signIn.js';

const duelsOf = (stack, { uid }) =>
  stack.db('duels').where({ uid, origin: 'widget' }).orderBy('at');

/** Lets the app fill the widget, then closes the app's tab. */
async function phoneWithAppClosed(page) {
  const phone = await openPhone(page.context());
  await expect(phone.widget.getByText('1 of 5')).toBeVisible();
  await page.close();
  return phone;
}

/** Taps the right-hand cover of the first pairs, and returns the winners' names. */
async function tapCovers({ widget, covers }, count) {
  const winners = [];
  for (let step = 1; step <= count; step += 1) {
    await expect(widget.getByText(`${step} of 5`)).toBeVisible();
    winners.push(await covers.last().innerText());
    await covers.last().click();
  }
  return winners;
}

test('acceptance check 9: five widget taps with the app closed, then five winners move', async ({
  page,
  openApp,
  stack,
}) => {
  const player = await openApp([onboarding(firstIds(8))]);
  const phone = await phoneWithAppClosed(page);
  await expectAccessible(phone.page);
  const winners = await tapCovers(phone, 5);
  expect(await duelsOf(stack, player)).toEqual([]);

  // The page notes each frame itself, so that a slow test cannot miss a step.
  await page.context().addInitScript(() => {
    globalThis.moves = new Map();
    addEventListener('DOMContentLoaded', function watch() {
      const row = document.querySelector('[data-testid=result-winner]');
      if (row) {
        const name = row.querySelector('[data-testid=game-name]').textContent;
        const { transforms = [] } = globalThis.moves.get(row) ?? {};
        const rose = Boolean(row.querySelector('[aria-label^=Up]'));
        const { m42: slid } = new DOMMatrix(getComputedStyle(row).transform);
        globalThis.moves.set(row, {
          name,
          rose,
          slid,
          transforms: [...transforms, row.style.transform],
        });
      }
      requestAnimationFrame(watch);
    });
  });
  const app = await phone.launchWith(phone.widget.getByText('See results'));
  await expect(app.getByText('5 duels counted')).toBeVisible({ timeout: 60_000 });

  const moves = await app.evaluate(() => [...globalThis.moves.values()]);
  expect(moves.map(({ name }) => name)).toEqual(winners);
  for (const { rose, slid, transforms } of moves) {
    expect(new Set(transforms).size).toBeGreaterThan(1);
    if (rose) expect(slid).toBeLessThan(0);
  }
  await expect
    .poll(async () =>
      (await duelsOf(stack, player)).map((duel) => [nameOf(duel.winner_id), duel.origin]),
    )
    .toEqual(winners.map((name) => [name, 'widget']));

  await expectAccessible(app);
  await expect(phone.widget.getByText('1 of 5')).toBeVisible();
  await app.getByRole('button', { name: 'See my ranking' }).click();
  await expect(app.getByRole('heading', { name: 'Ranking' })).toBeVisible();
});

test('a finished round plays when the app is opened by its icon, offline too, and can be skipped', async ({
  page,
  openApp,
  cutServer,
  stack,
}) => {
  const player = await openApp(rankedInOrder(firstIds(8)));
  const phone = await phoneWithAppClosed(page);
  const reconnect = await cutServer();
  await tapCovers(phone, 5);

  const app = await phone.launchWith(phone.button('Laurel'));
  await app.getByRole('button', { name: 'Skip' }).click();
  await expect(app.getByTestId('result-summary')).toHaveCount(5);

  await reconnect();
  await app.reload();
  await expect.poll(() => duelsOf(stack, player)).toHaveLength(5);
});

test('part of a round is counted without taking over the screen', async ({ page, openApp }) => {
  await openApp(rankedInOrder(firstIds(8)));
  const phone = await phoneWithAppClosed(page);
  await tapCovers(phone, 2);

  const app = await phone.launchWith(phone.button('Laurel'));
  await expect(app.getByText('Your 2 answers are in')).toBeVisible();
  await expect(app.getByRole('heading', { name: 'Ranking' })).toBeVisible();
});

test('pool games fill a short list’s round, and one not played stays out', async ({
  page,
  openApp,
  stack,
}) => {
  const player = await openApp([onboarding(firstIds(2))]);
  const phone = await phoneWithAppClosed(page);
  await tapCovers(phone, 1);
  const unplayed = phone.widget.getByRole('button', { name: /^Haven’t played/ });
  const name = await unplayed.locator('small').innerText();
  await unplayed.click();
  await expect(phone.widget.getByText('3 of 5')).toBeVisible();

  await phone.launchWith(phone.button('Laurel'));
  const unplayedIds = () => stack.db('unplayed_games').where({ uid: player.uid }).pluck('game_id');
  await expect.poll(async () => (await unplayedIds()).map(nameOf)).toEqual([name]);
  expect((await player.collection()).entries).toHaveLength(2);
});

test('the widget takes the account’s language and accent', async ({ context, openApp }) => {
  const changes = { locale: 'es-ES', accent: 'a2' };
  await openApp([onboarding(firstIds(6)), eventOf('settings', { changes })]);
  const { widget } = await openPhone(context);
  await expect(widget.getByText('1 de 5')).toBeVisible();
  await expect(widget.getByText('¿Cuál gana?').first()).toHaveCSS(
    'color',
    /^rgb\(15\d, 20\d, 25\d\)/,
  );
});

test('the widget says what to do when signed out or without games', async ({
  context,
  openApp,
}) => {
  const { widget } = await openPhone(context);
  await expect(widget.getByText('Sign in', { exact: true })).toBeVisible();
  await openApp();
  await expect(widget.getByText('No games yet')).toBeVisible();
});

test('an expired session clears the widget, the notifications and the shortcuts', async ({
  page,
  context,
  openApp,
  stack,
}) => {
  const gameIds = firstIds(6);
  const { uid } = await openApp([
    onboarding(gameIds),
    eventOf('settings', { changes: { weeklyDuel: true } }),
  ]);
  const phone = await openPhone(context);
  await expect(phone.button('Jump to Monday 19:00')).toBeEnabled();

  await stack.db('sessions').where({ uid }).delete();
  await page.reload();
  await expect(phone.widget.getByText('Sign in', { exact: true })).toBeVisible();
  await expect(phone.button('Jump to Monday 19:00')).toBeDisabled();
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  for (const gameId of gameIds) expect(stored).not.toContain(nameOf(gameId));
});

test('signing out first takes in waiting answers', async ({ page, context, stack }) => {
  const player = await signedInPlayer(stack);
  await player.record([onboarding(firstIds(6))]);
  await signInAs(context, player);
  await page.goto('/you');
  const phone = await openPhone(context);
  await tapCovers(phone, 2);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(phone.widget.getByText('Sign in', { exact: true })).toBeVisible();
  expect(await duelsOf(stack, player)).toHaveLength(2);
});

test('a pair answered in the app is off the widget as soon as the player leaves', async ({
  page,
  context,
  openApp,
}) => {
  await openApp([onboarding(firstIds(2))], '/duel');
  const { widget, covers } = await openPhone(context);
  const poolGame = widget.getByRole('button', { name: /^Haven’t played/ });
  await expect(covers).toHaveCount(2);
  await expect(poolGame).toBeHidden();

  await pick(page, 0);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.close();
  await expect(poolGame).toBeVisible();
});

test('the results play in an app that is already open', async ({ page, context, openApp }) => {
  await openApp(rankedInOrder(firstIds(8)));
  const phone = await openPhone(context);
  await tapCovers(phone, 5);
  await phone.widget.getByText('See results').click();

  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByTestId('result-summary')).toHaveCount(5);
  await expect(phone.widget.getByText('1 of 5')).toBeVisible();
});
