import { finishSeries, pairOnScreen, pick } from '../duels.js';
import { eventOf, onboarding, rankedInOrder, win } from '../events.js';
import { firstIds, nameOf } from '../games.js';
import { openPhone } from '../phone.js';
import { disableLongTimeouts } from './hold.js';
import { shapeOf } from './markedArt.js';

const FOUR = firstIds(4);
const PICKED = [onboarding(FOUR)];
const RANKED = rankedInOrder(firstIds(8));

const press = (page, name) => page.getByRole('button', { name }).first().click();
const showTop = (page) => page.getByRole('radio', { name: 'Top 100' }).click();

async function startPlacement(page) {
  await press(page, 'Add to collection');
  await pairOnScreen(page);
}

const reviewOf = (titles) => async (page) => {
  await press(page, 'Paste a list');
  await page.getByRole('textbox').fill(titles.join('\n'));
  await press(page, 'Find these games');
  await page.getByRole('tab', { name: 'Matched' }).waitFor();
};

/** Leaves the app for the home screen, once the app has given the widget its pairs. */
async function openWidget(page) {
  const phone = await openPhone(page.context());
  await phone.covers.first().waitFor();
  await phone.page.close();
  await page.goto('/phone');
}

async function answerInWidget(page) {
  await openWidget(page);
  await press(page, / wins$/);
}

/**
 * Every screen that shows covers. A new one joins the whole-covers test by being listed here, with
 * its account's `events` (none when signed out), its `path`, the taps that `reach` it from there,
 * and how many `shapes` of art it must show, if fewer than all four. It is scrolled `from` the top.
 */
export const SCREENS = {
  'Sign-in': { shapes: 1 },
  'Onboarding, with picks': {
    events: [],
    async reach(page) {
      for (let tile = 0; tile < 9; tile += 1) await page.getByRole('checkbox').nth(tile).click();
    },
  },
  'Add more': { events: PICKED, path: '/add' },
  Ranking: { events: RANKED },
  "a ranking row's actions": {
    events: RANKED,
    shapes: 1,
    async reach(page) {
      await page.getByTestId('ranking-row').first().hover();
      await page.mouse.down();
      await page.getByRole('dialog').waitFor();
    },
  },
  'Top 100': {
    events: RANKED,
    reach: showTop,
  },
  'just outside the Top 100': {
    events: [onboarding(firstIds(104))],
    from: 'bottom',
    reach: showTop,
  },
  'Duel, with the last result': {
    events: PICKED,
    path: '/duel',
    shapes: 3,
    reach: (page) => pick(page, 0),
  },
  'Not measured': { events: PICKED, path: '/not-measured' },
  ...Object.fromEntries(
    FOUR.map((gameId) => [
      `a game's page, ${shapeOf(gameId)}`,
      { events: RANKED, path: `/game/${gameId}`, shapes: 3 },
    ]),
  ),
  'a placement': { events: RANKED, path: '/game/9', shapes: 1, reach: startPlacement },
  "a placement's end": {
    events: RANKED,
    path: '/game/9',
    shapes: 1,
    reach: (page) => startPlacement(page).then(() => finishSeries(page)),
  },
  'Discover, locked': { events: [...PICKED, win(1, 2), win(3, 4)], path: '/discover' },
  Discover: { events: RANKED, path: '/discover', shapes: 2 },
  Waiting: { events: [onboarding([9]), eventOf('wait', { gameIds: FOUR })], path: '/waiting' },
  'Search, before typing': { events: PICKED, path: '/search' },
  Search: {
    events: PICKED,
    path: '/search?q=zelda',
    reach: (page) => page.getByText('Ocarina').waitFor(),
  },
  'You, following No. 1': {
    events: [...PICKED, eventOf('settings', { changes: { accent: 'followTop' } })],
    path: '/you',
    shapes: 1,
  },
  Import: { events: PICKED, path: '/import', shapes: 2 },
  "an import's review": {
    events: PICKED,
    path: '/import',
    reach: reviewOf([11, 12, 13, 14].map(nameOf)),
  },
  "an import's candidates": {
    events: PICKED,
    path: '/import',
    shapes: 2,
    reach: reviewOf(['Holow Knight', 'Dark Suols', 'Final Fantsy']),
  },
  "an import's row editor": {
    events: PICKED,
    path: '/import',
    shapes: 1,
    async reach(page) {
      await reviewOf(['Final Fantsy'])(page);
      await press(page, 'Search for Final Fantsy');
      await page.getByRole('dialog').waitFor();
    },
  },
  'a finished import': {
    events: PICKED,
    path: '/import',
    async reach(page) {
      await reviewOf([11, 12, 13, 14].map(nameOf))(page);
      await press(page, 'Import 4 games');
      await page.getByText('Your games are in').waitFor();
    },
  },
  Export: { events: RANKED, path: '/export' },
  'the widget': { events: RANKED, shapes: 1, reach: openWidget },
  "a widget winner's move": {
    events: RANKED,
    shapes: 2,
    async reach(page) {
      await answerInWidget(page);
      await disableLongTimeouts(page);
      await page.goto('/results');
      await page.getByTestId('result-winner').waitFor();
    },
  },
  "the widget's results": {
    events: RANKED,
    shapes: 1,
    async reach(page) {
      await answerInWidget(page);
      await page.goto('/results');
      await page.getByTestId('result-summary').waitFor();
    },
  },
};
