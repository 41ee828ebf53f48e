import { expect, expectAccessible, openTab, test } from '../support/browser.js';
import { cardNames, cards, openDeck, press } from '../support/discover.js';
import { finishSeries, pick } from '../support/duels.js';
import { eventOf, onboarding, rankedInOrder, win } from '../support/events.js';
import { firstIds } from '../support/games.js';
import { swipe, WAYS_TO_LEAVE } from '../support/gestures.js';

const cardStates = (player) => expect.poll(async () => (await player.collection()).cards);

test('acceptance check 6: Discover reads "3 of 5 ranked", and two more duels unlock it', async ({
  page,
  openApp,
}) => {
  const [a, b, c] = firstIds(3);
  await openApp([onboarding([a, b, c]), win(a, b), win(a, c)], '/discover');
  await expect(page.getByText('3 of 5 ranked')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: '3 of 5' })).toHaveAttribute(
    'aria-valuenow',
    '3',
  );
  await expect(page.getByText('Rank 2 more games to unlock')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  await expectAccessible(page);

  await press(page, 'Duel to unlock');
  await pick(page, 0);
  await pick(page, 0);
  const firstReply = page.waitForResponse((reply) => reply.url().endsWith('/recommendations'));
  await openTab(page, 'Discover');
  expect((await firstReply).status()).toBe(200);
  await expect(cards(page).first()).toHaveCSS('opacity', '1');
  await expectAccessible(page);
});

for (const [way, leave] of Object.entries(WAYS_TO_LEAVE)) {
  test(`acceptance check 5: leaving a card's placement by ${way} keeps the card new`, async ({
    page,
    openApp,
  }) => {
    const { player, names } = await openDeck(page, openApp);
    const { entries } = await player.collection();
    await press(cards(page).first(), 'Played it');
    await pick(page, 0);
    await expect(page.getByText('Match 2 of 5')).toBeVisible();
    await leave(page);

    await openTab(page, 'Discover');
    await press(page, 'Refresh');
    await expect(page.getByTestId('toast')).toContainText('still your best picks');
    await expect(cardNames(page)).toHaveText(names);
    const after = await player.collection();
    expect([after.entries, after.cards]).toEqual([entries, {}]);
  });
}

test('a finished placement spends the card', async ({ page, openApp }) => {
  const { player, names, cardOf } = await openDeck(page, openApp);
  const { id, gameId } = cardOf(names[0]);
  await press(cards(page).first(), 'Played it');
  await finishSeries(page);
  await page.goBack();
  await expect(cardNames(page).getByText(names[0], { exact: true })).toHaveCount(0);
  await cardStates(player).toEqual({ [id]: 'spent' });
  expect((await player.collection()).entries).toContainEqual(
    expect.objectContaining({ gameId, source: 'discover', recId: id }),
  );
});

const ANSWERS = [
  ['the Dismiss button', 'dismissed', (card) => press(card, /^Dismiss/)],
  ['a swipe', 'dismissed', (card) => swipe(card)],
  ['Add to waiting list', 'added', (card) => press(card, 'Add to waiting list')],
];

for (const [how, state, answer] of ANSWERS) {
  test(`${how} takes a card away, and Undo puts it back in its place`, async ({
    page,
    openApp,
  }) => {
    const { player, names, cardOf } = await openDeck(page, openApp);
    const { id, gameId } = cardOf(names[1]);
    await answer(cards(page).nth(1));
    await expect(cardNames(page)).toHaveText(names.toSpliced(1, 1));
    await cardStates(player).toEqual({ [id]: state });
    expect(gameId in (await player.collection()).waiting).toBe(state === 'added');

    await press(page, /^Undo$/);
    await expect(cardNames(page)).toHaveText(names);
    await cardStates(player).toEqual({});
    expect((await player.collection()).waiting).toEqual({});
  });
}

test('more cards arrive as the last are dismissed', async ({ page, openApp }) => {
  const { names } = await openDeck(page, openApp);
  const dismissed = names.slice(0, -3);
  for (const name of dismissed) await press(cards(page).first(), `Dismiss ${name}`);
  await expect(cards(page)).toHaveCount(20);
  const shown = await cardNames(page).allTextContents();
  expect(shown.filter((name) => dismissed.includes(name))).toEqual([]);
});

test('offline, cards survive a restart and their reasons follow the language', async ({
  page,
  openApp,
  cutServer,
}) => {
  const { names } = await openDeck(page, openApp);
  await cutServer();
  await page.reload();
  await expect(cardNames(page)).toHaveText(names);
  await press(page, 'Refresh');
  await expect(page.getByText('Offline. Showing saved picks.')).toBeVisible();
  await expect(page.getByText('Busy')).toHaveCount(0);

  await openTab(page, 'You');
  await page.getByText('Español').click();
  await openTab(page, 'Descubrir');
  await expect(page.getByTestId('reason')).toHaveText(names.map(() => /tu n\.º|^Quienes/));
});

test('with nothing to offer on their platforms, it says how to get more', async ({
  page,
  openApp,
}) => {
  const onNothing = eventOf('settings', { changes: { platformIds: [9999] } });
  await openApp([...rankedInOrder(firstIds(6)), onNothing], '/discover');
  await expect(page.getByRole('button', { name: 'Change platforms' })).toBeVisible();
});
