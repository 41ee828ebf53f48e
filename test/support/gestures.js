/** Drags a row sideways, starting on its title. */
export async function swipe(row, distance = -170) {
  const title = row.getByTestId('game-name');
  await title.hover();
  const { x, y, width, height } = await title.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  await mouse.up();
}

/** The ways out of a placement. A reload forgets it, and opens the app afresh. */
export const WAYS_TO_LEAVE = {
  'the close button': (page) => page.getByRole('button', { name: 'Close', exact: true }).click(),
  Back: (page) => page.goBack(),
  'a reload': (page) => page.reload(),
};
