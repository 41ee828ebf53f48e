import { readdirSync, readFileSync } from 'node:fs';
import { button, chooseOnYou, storedText } from '../support/accountScreens.js';
import { expect, expectAccessible, openTab, signInAs, test } from '../support/browser.js';
import { pairOnScreen, pick } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';

const choose = (page, name) => page.getByRole('radio', { name }).click();

/** The colour of the open tab's label. */
const accentOn = (page) =>
  page
    .getByRole('tab', { selected: true })
    .getByText(/\w/)
    .evaluate((label) => getComputedStyle(label).color);

function stringsOf(language) {
  const folder = new URL(`../../mobile/src/locales/${language}/`, import.meta.url);
  const leaves = (node) => (typeof node === 'string' ? node : Object.values(node).flatMap(leaves));
  return readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) => leaves(JSON.parse(readFileSync(new URL(name, folder)))));
}

/** Every text and screen-reader label in the page, hidden tabs included. */
const wordsOn = (page) =>
  page
    .locator('#root *')
    .evaluateAll((all) => all.flatMap((node) => [node.ariaLabel, node.textContent]));

const clippedOn = (page) =>
  page.locator('[dir=auto]:visible').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );

test('acceptance check 11: switching to Spanish changes all labels with no restart', async ({
  page,
  openApp,
}) => {
  const spanish = new Set(stringsOf('es'));
  const onlyEnglish = new Set(stringsOf('en').filter((text) => !spanish.has(text)));
  const englishShown = async () => (await wordsOn(page)).filter((text) => onlyEnglish.has(text));

  await openApp(rankedInOrder(firstIds(6)));
  for (const tab of ['Duel', 'Discover', 'Waiting', 'You']) await openTab(page, tab);
  expect(await englishShown()).toContain('Sign out');
  const loadedAt = await page.evaluate(() => performance.timeOrigin);

  await choose(page, 'Español');
  await expect(button(page, 'Cerrar sesión')).toBeVisible();
  for (const tab of ['Ranking', 'Duelo', 'Descubrir', 'Pendientes', 'Tú']) {
    await openTab(page, tab);
    await expect.poll(englishShown).toEqual([]);
  }
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
});

test('acceptance check 12: with Follow No. 1, a new top game changes the accent, even offline', async ({
  page,
  openApp,
  cutServer,
}) => {
  const [first, second] = firstIds(2);
  const player = await openApp([onboarding([first, second])], '/you');
  const green = await accentOn(page);
  await choose(page, 'Follow No. 1');
  await expect(page.getByText(`From the cover of ${nameOf(first)}`)).toBeVisible();
  const firstAccent = await accentOn(page);
  expect(firstAccent).not.toBe(green);

  const { coverColor } = (await player.get(`/games/${second}`)).body;
  await expect.poll(() => storedText(page)).toContain(coverColor);
  await cutServer();
  await openTab(page, 'Duel');
  await pick(page, (await pairOnScreen(page)).indexOf(nameOf(second)));
  expect([green, firstAccent]).not.toContain(await accentOn(page));
});

test('Follow No. 1 fetches a colour that the phone lacks, and is green without one', async ({
  page,
  openApp,
}) => {
  await page.route(/\/(collection|top-pool)$/, async (route) => {
    const json = await (await route.fetch()).json();
    json.games.forEach((game) => (game.coverColor = null));
    await route.fulfill({ json });
  });
  await page.route('**/games/*', (route) => route.abort());
  await openApp([onboarding(firstIds(2))], '/you');
  const green = await accentOn(page);
  await choose(page, 'Rose');
  await choose(page, 'Follow No. 1');
  await expect.poll(() => accentOn(page)).toBe(green);

  await page.unroute('**/games/*');
  await page.reload();
  await expect(page.getByText('From the cover of')).toBeVisible();
  expect(await accentOn(page)).not.toBe(green);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the five accents differ, and settings follow the account to another phone', async ({
  page,
  openApp,
  otherPhone,
}) => {
  const player = await openApp(rankedInOrder(firstIds(3)), '/you');
  const accents = new Set();
  for (const colour of ['Green', 'Blue', 'Violet', 'Rose', 'Gold']) {
    await choose(page, colour);
    await expect(page.getByRole('radio', { name: colour })).toBeChecked();
    accents.add(await accentOn(page));
  }
  expect(accents.size).toBe(5);
  await choose(page, 'Español');
  await expect.poll(async () => (await player.get('/me')).body.locale).toBe('es-ES');

  await signInAs(otherPhone.context(), player);
  await otherPhone.goto('/you');
  await expect(otherPhone.getByRole('radio', { name: 'Dorado' })).toBeChecked();
  expect(await accentOn(otherPhone)).toBe(await accentOn(page));
});

test('You counts the collection, and About gives the version and credit', async ({
  page,
  openApp,
}) => {
  const [pending, ...ranked] = firstIds(5);
  const imported = eventOf('add', { gameIds: [pending], source: 'import' });
  await openApp([...rankedInOrder(ranked), imported], '/you');
  await expect(page.getByRole('main')).toContainText('5Games5Duels1Not measured');
  await expectAccessible(page);

  await chooseOnYou(page, 'About');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('link', { name: /IGDB/ })).toBeVisible();
  await expectAccessible(page);
});

test('nothing is clipped at 320 px in Spanish', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const inSpanish = eventOf('settings', { changes: { locale: 'es-ES', accent: 'followTop' } });
  await openApp([...rankedInOrder(firstIds(3)), inSpanish], '/you');

  for (const name of ['Acerca de Laurel', 'Atrás', 'Cerrar sesión', 'Cerrar sesión y perderlo']) {
    await expect(button(page, name)).toBeVisible();
    expect(await clippedOn(page)).toEqual([]);
    await button(page, name).click();
  }
  await expect(button(page, 'Continuar de forma anónima')).toBeInViewport({ ratio: 1 });
  expect(await clippedOn(page)).toEqual([]);
});

test('a setting changed offline is counted as waiting to sync', async ({
  page,
  context,
  openApp,
}) => {
  await openApp(rankedInOrder(firstIds(3)), '/you');
  await page.getByTestId('game-count').waitFor();
  await context.setOffline(true);
  await choose(page, 'Rose');

  await expect(page.getByTestId('sync-status')).toHaveText('1 change waiting to sync');
});
