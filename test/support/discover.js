import { expect } from '@playwright/test';
import { rankedInOrder } from './events.js';
import { firstIds } from './games.js';

export const cards = (page) => page.getByTestId('card');
export const cardNames = (page) => cards(page).getByTestId('game-name');
export const press = (within, name) => within.getByRole('button', { name }).click();

/** Opens Discover with its first cards dealt. `cardOf` gives the card of a title. */
export async function openDeck(page, openApp) {
  const player = await openApp(rankedInOrder(firstIds(6)), '/discover');
  await expect(cards(page)).toHaveCount(20);
  const dealt = (await player.get('/recommendations')).body;
  const names = await cardNames(page).allTextContents();
  const cardOf = (name) => dealt.cards[dealt.games.findIndex((game) => game.name === name)];
  return { player, names, cardOf };
}
