import { expect } from '@playwright/test';

/** The two covers on screen. In a series, the first is the game being placed. */
export const contenders = (page) => page.getByTestId('contender').filter({ visible: true });

export async function pairOnScreen(page) {
  await expect(contenders(page).first()).toHaveAttribute('aria-busy', 'false');
  return contenders(page).getByTestId('contender-name').allTextContents();
}

/** Taps the left (0) or right (1) cover, and waits until the pick has played out. */
export async function pick(page, side) {
  await pairOnScreen(page);
  const cover = await contenders(page).nth(side).elementHandle();
  await cover.click();
  await cover.waitForElementState('hidden');
}

/** Plays a placement or re-rank to its end. `sideFor` gets the two names and says which wins. */
export async function finishSeries(page, sideFor = () => 0) {
  do await pick(page, sideFor(await pairOnScreen(page)));
  while ((await contenders(page).count()) > 0);
}
