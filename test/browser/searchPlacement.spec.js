import { expect } from '../support/browser.js';
import { finishSeries, pick } from '../support/duels.js';
import { idOf, nameOf } from '../support/games.js';
import { WAYS_TO_LEAVE } from '../support/gestures.js';
import { test } from '../support/search.js';

const WAYS_IN = {
  search: (_page, row) => row.getByText('Add', { exact: true }).click(),
  async 'its page'(page, row) {
    await row.getByTestId('game-name').click();
    await page.getByRole('button', { name: 'Add to collection' }).click();
  },
};

for (const [wayIn, add] of Object.entries(WAYS_IN)) {
  for (const [wayOut, leave] of Object.entries(WAYS_TO_LEAVE)) {
    test(`acceptance check 5: a game added from ${wayIn} leaves no trace after ${wayOut}`, async ({
      page,
      stack,
      openSearch,
      field,
      results,
    }) => {
      const player = await openSearch();
      const before = await player.collection();
      const [card] = (await player.get('/recommendations')).body.cards;
      const { year } = (await player.get(`/games/${card.gameId}`)).body;
      const name = nameOf(card.gameId);
      const row = results.filter({ hasText: `${name}${year}` }).first();

      await field.fill(name);
      await add(page, row);
      await expect(page.getByText('Match 1 of 5')).toBeVisible();
      await pick(page, 0);
      await expect(page.getByText('Match 2 of 5')).toBeVisible();
      await leave(page);
      await expect(page.getByText('Match 2 of 5')).toBeHidden();

      // Changes are sent in order, so once this one has arrived the server has heard everything.
      await page.goto(`/search?${new URLSearchParams({ q: name })}`);
      const cardState = () => stack.db('recommendations').where({ id: card.id }).pluck('state');
      await expect(row.getByText('Add', { exact: true })).toBeVisible();
      await field.fill('mario kart wii');
      await results.getByLabel('Add to waiting list: Mario Kart Wii').click();
      await expect.poll(() => stack.db('waiting_items').where({ uid: player.uid })).toHaveLength(1);

      expect((await player.collection()).entries).toEqual(before.entries);
      expect(await cardState()).toEqual(['new']);
    });
  }
}

test('a finished placement returns to the results, with the game’s position', async ({
  page,
  openSearch,
  field,
  results,
}) => {
  const player = await openSearch();
  await field.fill('doom eternal');
  await WAYS_IN.search(page, results.first());
  await finishSeries(page);
  await page.goBack();

  await expect(results.first()).toContainText(/Doom Eternal.*No\. \d/);
  const added = expect.objectContaining({ gameId: idOf('Doom Eternal'), source: 'search' });
  await expect.poll(async () => (await player.collection()).entries).toContainEqual(added);
});
