import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readLibrary } from '../src/services/import/readLibrary.js';
import { Unreadable } from '../src/services/import/unreadable.js';

const fixture = (name) => readFileSync(new URL(`fixtures/import/${name}`, import.meta.url), 'utf8');
const read = (content) => readLibrary(Buffer.from(content));
const column = (content, field) => read(content).rows.map((row) => row[field]);

const TITLES = ['Ōkami', 'Papers, Please', 'Outer Wilds'];
const YEARS = [2006, 2013, 2019];
const UNKNOWN = [null, null, null];

const FILES = {
  'grouvee.csv': { year: YEARS, igdbId: [5001, null, 5003], rating: [5, null, null] },
  'backloggd.csv': { igdbId: UNKNOWN, trackerId: [5001, 5002, 5003], rating: [4.5, null, null] },
  'howlongtobeat.csv': { year: UNKNOWN },
  'backloggery.csv': { igdbId: UNKNOWN, trackerId: UNKNOWN },
  'playnite.csv': { year: YEARS },
  'igdb-list.csv': { igdbId: [5001, 5002, 5003], shelf: ['played', 'played', 'played'] },
  'yamtrack.csv': { igdbId: [5001, null, 5003] },
  'spreadsheet-en.csv': { year: YEARS, rating: [9.5, 8, null] },
  'spreadsheet-es.csv': { year: YEARS, rating: [9.5, 8, null] },
  'list.txt': { year: YEARS },
};

for (const [name, particular] of Object.entries(FILES)) {
  test(`reads ${name}`, () => {
    const expected = { title: TITLES, shelf: ['played', 'played', 'waiting'], ...particular };
    for (const [field, values] of Object.entries(expected)) {
      assert.deepEqual(column(fixture(name), field), values, field);
    }
  });
}

const withHeader = ([header, ...rows], change) => Papa.unparse([header.map(change), ...rows]);
const padded = (cells, [header]) => header.map((_, at) => cells[at] ?? '');

const WAYS_TO_SAVE = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  "Excel's separator line": (rows) => `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'a byte-order mark': (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  'UTF-16': (rows) => Buffer.from(`\uFEFF${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le'),
  'old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'decomposed accents': (rows) => Papa.unparse(rows).normalize('NFD'),
  'a shouted header': (rows) => withHeader(rows, (name) => name.toUpperCase()),
  'spaces around quoted cells': (rows) => Papa.unparse(rows, { delimiter: ' , ', quotes: true }),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [[], padded([], rows), row])),
  'a delimiter after each data row': ([header, ...rows]) =>
    Papa.unparse([header, ...rows.map((row) => [...row, ''])]),
  'an empty first column': (rows) => Papa.unparse(rows.map((row) => ['', ...row])),
  'a heading that is a column name': (rows) => `Games\n\n${Papa.unparse(rows)}`,
  'a padded heading': (rows) => Papa.unparse([padded(['Name:', 'Ana'], rows), ...rows]),
  'a repeated header': (rows) => Papa.unparse(rows.toSpliced(2, 0, rows[0])),
  'a Markdown fence': (rows) => `\`\`\`csv\n${Papa.unparse(rows)}\n\`\`\``,
};

for (const [way, save] of Object.entries(WAYS_TO_SAVE)) {
  test(`a file saved with ${way} reads like the clean one`, () => {
    for (const name of ['grouvee.csv', 'spreadsheet-es.csv', 'yamtrack.csv']) {
      const clean = fixture(name);
      assert.deepEqual(read(save(Papa.parse(clean.trim()).data)), read(clean), name);
    }
  });
}

test('numbers and bullets come off a pasted list', () => {
  const markers = [
    ['1. ', '2.'],
    ['1) ', '(2) '],
    ['#1 ', '#2: '],
    ['1.º ', '2º '],
    ['1 - ', '2 - '],
    ['1-', '2-'],
    ['10 ', '9 '],
    ['1\t', '2\t'],
    ['- ', '* '],
    ['•', '•\t'],
    ['- [x] ', '- [ ] '],
  ];
  for (const [first, second] of markers) {
    assert.deepEqual(column(`${first}Hades\n${second}Celeste`, 'title'), ['Hades', 'Celeste']);
  }
});

test('titles that only look like markers or cells stay whole', () => {
  const titles = [
    '7 Days to Die',
    '428: Shibuya Scramble',
    '1-2-Switch',
    '1942',
    '8.5 Minutes',
    '.hack//Infection',
    '#Drive',
    'Steins;Gate',
    'Papers, Please',
    'Warhammer 40,000: Dawn of War',
    'Game, Set and Match',
    'Cyberpunk 2077',
    'Game',
  ];
  assert.deepEqual(column(titles.join('\n'), 'title'), titles);
  assert.deepEqual(column(['Title', ...titles].join('\n'), 'title'), titles);
  assert.deepEqual(column('Juego\n"Papers, Please"', 'title'), ['Papers, Please']);
});

test('neighbouring titles that start with consecutive numbers stay whole', () => {
  const lists = [
    ['7 Days to Die', '8 Eyes', '9 Monkeys of Shaolin', 'Abzû', 'Braid', 'Celeste'],
    ['1943: The Battle of Midway', '1944: The Loop Master'],
  ];
  for (const titles of lists) assert.deepEqual(column(titles.join('\n'), 'title'), titles);
});

test('each section of a list can have its own kind of marker', () => {
  const list = '1 - Hades\n2 - 7 Days to Die\nBacklog:\n- Braid\n- Celeste\n- Inside';
  assert.deepEqual(column(list, 'title'), ['Hades', '7 Days to Die', 'Braid', 'Celeste', 'Inside']);
});

test('valid UTF-8 is read even if a note holds U+FFFD', () => {
  assert.deepEqual(column('Title,Notes\nŌkami,caf\uFFFD', 'title'), ['Ōkami']);
});

test('the year is read from a date in any order, and left unknown when it is not there', () => {
  const dates = ['"Apr 20, 2006"', '20.04.2006', '20060420', '38827', '2006.0', 'TBD', '4/20/06'];
  const file = ['Title,Released', ...dates.map((date) => `Ōkami,${date}`)].join('\n');
  assert.deepEqual(column(file, 'year'), [2006, 2006, 2006, 2006, 2006, null, null]);
});

test('rows that name no game are counted', () => {
  assert.deepEqual(read(fixture('yamtrack.csv')).leftOut, { notGames: 1, untitled: 0 });
  const { rows, leftOut } = read('Title,Hours\nHades,40\n,3\nTotal,43');
  assert.deepEqual([rows.length, leftOut], [1, { notGames: 0, untitled: 2 }]);
});

test('ids survive a spreadsheet that groups their digits', () => {
  const ids = ['15,610', '15.610', '15\u202f610', '15610.0', '15.610,00'];
  for (const id of ids) {
    assert.deepEqual(column(`Title;IGDB ID;Status\nHades;${id};`, 'igdbId'), [15610], id);
  }
});

test('a row titled Total is a game only if it has a status', () => {
  const file = 'Title;IGDB ID;Status\nHades;15610;\nTotal;7;Played\nTotal;15617;';
  assert.deepEqual(column(file, 'igdbId'), [15610, 7]);
});

test('a file that cannot be read is refused with its cause', () => {
  const refusals = [
    [' \n\n', { code: 'no_titles' }],
    ['Title,Year\n', { code: 'no_titles' }],
    [Buffer.from('Título\nPokémon', 'latin1'), { code: 'not_utf8' }],
    [Buffer.from('PK\x03\x04\x14\x00\xa7', 'latin1'), { code: 'not_text' }],
    ['{"games": []}', { code: 'not_csv' }],
    ['Thing,When\nHades,2020\nCeleste,2018', { code: 'no_title_column' }],
    ['media_type,status\ngame,Completed', { code: 'no_title_column' }],
    ['Title,Year\nHades,2020\n"Celeste,2018\nInside,2016', { code: 'broken_quotes', row: 3 }],
    ['Title,Year\n\nPapers, Please,2013', { code: 'extra_cells', row: 3 }],
    ['Title,Year,Notes\nPapers, Please,2013,', { code: 'extra_cells', row: 2 }],
    ['Hades;PC\nCeleste;Switch\nInside;PC\nFez;Xbox', { code: 'no_title_column' }],
    ['Hades\n'.repeat(5001), { code: 'too_many_rows', statusCode: 413 }],
    [`Title,Year\n${'Hades,2020\n'.repeat(5001)}`, { code: 'too_many_rows' }],
  ];
  for (const [content, refusal] of refusals) assert.throws(() => read(content), refusal);
  assert.equal(read(`Title\n${'Hades\n\n'.repeat(5000)}`).rows.length, 5000);
});

test('any text is either read or refused', () => {
  const piece = fc.constantFrom('Title', 'Year', 'IGDB ID', 'Hades', '1', ...',;\t\n\r" .-#():');
  const isReadOrRefused = (pieces) => {
    try {
      return read(pieces.join('')).rows.every((row) => row.title || row.igdbId);
    } catch (error) {
      return error instanceof Unreadable;
    }
  };
  const texts = fc.array(piece, { maxLength: 40, size: 'max' });
  fc.assert(fc.property(texts, isReadOrRefused), { seed: 1, numRuns: 2000 });
});
