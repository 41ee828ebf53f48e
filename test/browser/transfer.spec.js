import { readFile } from 'node:fs/promises';
import { LIMITS } from '@laurel/rules';
import { expect, expectAccessible, test } from '../support/browser.js';
import { eventOf, rankedInOrder } from '../support/events.js';
import { firstIds, idOf, nameOf } from '../support/games.js';

const OWNED = ['Portal 2', 'Hades', 'Celeste'].map(idOf);

const button = (page, name) => page.getByRole('button', { name, exact: true });
const group = (page, name) => page.getByRole('tab', { name });

async function chooseFile(page, content) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  const file = { name: 'library.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await choosing).setFiles(file);
}

async function paste(page, text) {
  await button(page, 'Paste a list').click();
  await page.getByRole('textbox').fill(text);
  await button(page, 'Find these games').click();
}

async function exportedText(page, label) {
  const downloading = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await downloading).path(), 'utf8');
}

async function importedBy(player) {
  const { entries, waiting } = await player.collection();
  const imported = entries.filter(({ source }) => source === 'import');
  return {
    played: imported.map(({ gameId, state }) => `${nameOf(gameId)}, ${state}`),
    waiting: Object.keys(waiting).map((gameId) => nameOf(Number(gameId))),
  };
}

test('a file is reviewed, written only once confirmed, and leads into placements', async ({
  page,
  openApp,
}) => {
  const player = await openApp(rankedInOrder(OWNED), '/import');
  await expect(button(page, 'Paste a list')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(
    page,
    `Título;Estado;Nota
     Undertale;Jugado;7
     Holow Knight;Jugado;9
     Outer Wilds;Pendiente;
     Hades;Jugado;
     Qwxzy;Jugado;`,
  );

  await expect(group(page, 'Matched')).toContainText('3');
  await page.getByRole('checkbox', { name: /^Hollow Knight, 2017/ }).check();
  await expectAccessible(page);

  await button(page, 'Import 3 games').click();
  await expect(page.getByText('1 title has no game yet')).toBeVisible();
  await button(page, 'Keep reviewing').click();
  await group(page, 'Not found').click();
  await button(page, 'Search for Qwxzy').click();
  await page.getByRole('textbox').fill('stardew');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: /^Stardew Valley/ }).check();
  await page.getByRole('radio', { name: 'Waiting list' }).check();
  await expectAccessible(page);
  await button(page, 'Done').click();
  expect(await importedBy(player)).toEqual({ played: [], waiting: [] });

  await button(page, 'Import 4 games').click();
  await expect
    .poll(() => importedBy(player))
    .toEqual({
      played: ['Hollow Knight, pending', 'Undertale, pending'],
      waiting: expect.arrayContaining(['Outer Wilds', 'Stardew Valley']),
    });
  await button(page, 'Start placing').click();
  await expect(page.getByText('Match 1 of 5')).toBeVisible();
});

test('a pasted list imports without the games left out, and again changes nothing', async ({
  page,
  openApp,
}) => {
  const player = await openApp(rankedInOrder(OWNED), '/import');
  await paste(page, '1. Undertale\n2. Stardew Valley\n3. undertale\n\nBacklog:\n• Outer Wilds');
  await page.getByRole('button', { name: /Stardew Valley/ }).click();
  await button(page, 'Leave out').click();
  await button(page, 'Import 2 games').click();
  await expect
    .poll(() => importedBy(player))
    .toEqual({ played: ['Undertale, pending'], waiting: ['Outer Wilds'] });

  await page.reload();
  await paste(page, 'Undertale\nBacklog:\nOuter Wilds');
  await expect(page.getByText('Already yours')).toHaveCount(2);
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
});

test('doubtful rows take their first candidates only when asked', async ({ page, openApp }) => {
  await openApp(rankedInOrder(OWNED), '/import');
  await paste(page, 'Holow Knight\nUndertle');
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await button(page, 'Pick the first cover for each').click();
  await expect(group(page, 'To confirm')).toContainText('2/2');
  await expect(page.getByRole('checkbox', { name: /^Undertale/ })).toBeChecked();
});

test('a long list shows its progress, and can be cancelled', async ({ page, openApp }) => {
  await openApp(rankedInOrder(OWNED), '/import');
  await page.route('**/import/matches', () => {});
  await chooseFile(page, firstIds(120).map(nameOf).join('\n'));
  await expect(page.getByText('50 of 120')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Choose a CSV file')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a file that cannot be read gets its cause named', async ({ page, openApp }) => {
  await openApp(rankedInOrder(OWNED), '/import');
  const causes = [
    [Buffer.from('Título\nPokémon', 'latin1'), 'older encoding'],
    ['Title,Year\nHades,2020\n"Celeste,2018', 'quotation mark in row 3'],
    ['Hades\n'.repeat(LIMITS.importRows + 1), 'up to 5,000 rows'],
    [Buffer.alloc(LIMITS.importBytes + 1, 'a'), 'up to 5 MB'],
  ];
  for (const [content, cause] of causes) {
    await chooseFile(page, content);
    await expect(page.getByRole('alert')).toContainText(cause);
  }
});

test('pasted text survives a lost connection, and is not dropped without a question', async ({
  page,
  openApp,
  cutServer,
}) => {
  await openApp(rankedInOrder(OWNED), '/import');
  await expect(button(page, 'Paste a list')).toBeVisible();
  await cutServer();
  await paste(page, 'Undertale');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(page.getByRole('textbox')).toHaveValue('Undertale');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Ranking' })).toBeVisible();
});

test('the exports hold the account, and the CSV imports back whole', async ({ page, openApp }) => {
  const waiting = eventOf('wait', { gameIds: [idOf('Outer Wilds')] });
  await openApp([...rankedInOrder(OWNED), waiting], '/export');

  expect(JSON.parse(await exportedText(page, 'Export JSON')).duels).toHaveLength(3);
  const csv = await exportedText(page, 'Export CSV');
  expect(csv).toMatch(/^\uFEFFPosition,Title.*\r\n1,Portal 2,2011,Played/);
  await expectAccessible(page);

  await page.goto('/import');
  await chooseFile(page, csv);
  await expect(page.getByText('Already yours')).toHaveCount(4);
});
