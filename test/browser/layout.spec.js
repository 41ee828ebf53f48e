import { button } from '../support/accountScreens.js';
import { expect, openTab, test } from '../support/browser.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds, nameOf } from '../support/games.js';

test.use({ viewport: { width: 320, height: 568 } });

const createSpanishEvent = () => eventOf('settings', { changes: { locale: 'es-ES' } });

/** Runs in the page: returns the visible texts that overflow their box or break inside a word. */
function findClippedTexts() {
  function hasSplitWord(textNode) {
    return [...textNode.data.matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.firstChild instanceof Text && !text.closest('[aria-hidden=true]'))
    .filter((text) => text.scrollWidth > text.clientWidth + 1 || hasSplitWord(text.firstChild))
    .map((text) => text.textContent);
}

/** Each path, with a text that appears once its content has loaded. */
const LOADED_TEXT_BY_PATH = {
  '/ranking': 'Añadir más',
  '/duel': 'Saltar',
  '/discover': 'Ya lo he jugado',
  '/waiting': 'Ya lo he jugado',
  '/search': 'Juegos populares',
  '/game/1': 'Reclasificar',
  '/not-measured': 'Colocar',
  '/add': 'para continuar',
  '/platforms': 'Nintendo',
  '/import': 'Pegar una lista',
  '/export': 'Exportar CSV',
};

for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
  test(`no text on ${path} is clipped at 320 px in Spanish`, async ({ page, openApp }) => {
    const events = [
      ...rankedInOrder(firstIds(6)),
      eventOf('add', { gameIds: [7], source: 'import' }),
      eventOf('wait', { gameIds: [8, 9] }),
      createSpanishEvent(),
    ];
    await openApp(events, path);
    await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

    await expect.poll(() => page.evaluate(findClippedTexts)).toEqual([]);
  });
}

test('the locked Discover button is above the tab bar without scrolling', async ({
  page,
  openApp,
}) => {
  await openApp([onboarding(firstIds(3)), createSpanishEvent()], '/discover');
  const { y, height } = await button(page, 'Desbloquear con duelos').boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();

  expect(y + height).toBeLessThanOrEqual(tabBarBox.y);
});

test("a duel's result is above the tab bar without scrolling", async ({ page, openApp }) => {
  await openApp([onboarding([1, 2, 3]), win(2, 1), createSpanishEvent()], '/duel');
  await page
    .getByTestId('contender')
    .filter({ hasText: nameOf(3) })
    .dispatchEvent('click');
  // The longest label that a result can have.
  await page.getByText('Ya clasificado').waitFor();
  const tabBarBox = await page.getByRole('tablist').boundingBox();

  await expect(async () => {
    const { y, height } = await page.getByTestId('outcome-tile').last().boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabBarBox.y);
  }).toPass();
});

test("a series' match counter stays in view when the screen scrolls", async ({ page, openApp }) => {
  await openApp(rankedInOrder(firstIds(6)), '/game/1');
  await button(page, 'Re-rank (5 matches)').click();
  await page.getByText('Leave any time').evaluate((note) => note.scrollIntoView());

  await expect(page.getByText('Match 1 of 5')).toBeInViewport({ ratio: 1 });
});

test('the heading has the same offset on every tab', async ({ page, openApp }) => {
  const headingByTab = {
    Ranking: 'Ranking',
    Duel: 'Which wins?',
    Discover: 'Discover',
    Waiting: 'Waiting list',
    You: 'You',
  };
  await openApp(rankedInOrder(firstIds(6)));

  const offsets = new Set();
  for (const [tab, name] of Object.entries(headingByTab)) {
    await openTab(page, tab);
    offsets.add((await page.getByRole('heading', { name, exact: true }).boundingBox()).y);
  }
  expect([...offsets]).toHaveLength(1);
});

test('the window itself has nothing to scroll', async ({ page, openApp }) => {
  await openApp(rankedInOrder(firstIds(3)));
  await page.getByRole('tablist').waitFor();

  const scrollHeight = await page.evaluate(() => document.body.scrollHeight);
  expect(scrollHeight).toBe(page.viewportSize().height);
});
