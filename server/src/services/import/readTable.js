import Papa from 'papaparse';
import { columnsOf, roleOf } from './columns.js';
import { toRow } from './row.js';
import { shelfOf } from './shelves.js';
import { requireWithinLimit, Unreadable } from './unreadable.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { characters: 16_000, rows: 30 };
// Further down, a lone "Game" is more likely a game than a header.
const LONE_HEADER_WITHIN_ROWS = 4;
const TOTAL_LABEL = /^(sub|grand )?total(s|es)?:?$/i;

const isFilled = (cell) => cell.trim() !== '';

function parse(text, delimiter, options) {
  // A quote only opens a cell as its first character, so spaces in front of it have to go.
  const quotedCell = new RegExp(`(?<=^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return Papa.parse(text.replace(quotedCell, '$1'), { delimiter, newline: '\n', ...options });
}

/** The rows that hold something, numbered as a spreadsheet would show them. */
const filledRows = (data) =>
  data.map((cells, at) => ({ cells, number: at + 1 })).filter(({ cells }) => cells.some(isFilled));

const namesGames = (columns) => columns.title.length > 0 || Boolean(columns.igdbId);

const isTabular = (rows) => rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2;

function possibleHeaders(text, delimiter) {
  const { data } = parse(text, delimiter, { preview: HEADER_WITHIN.rows });
  return filledRows(data).flatMap(({ cells, number }, rowsAbove, rows) => {
    const columns = columnsOf(cells);
    const reach = cells.findLastIndex(isFilled);
    const knownColumnCount = Object.values(columns).flat().length;
    if (!namesGames(columns) && knownColumnCount < 2) return [];
    // "Game, Set and Match" in a plain list is a title. As a header, it would discard those above.
    const needsTableBelow = rowsAbove > 0 && reach > 0 && knownColumnCount < 2;
    if (needsTableBelow && !isTabular(rows.slice(rowsAbove + 1))) return [];
    if (reach === 0 && rowsAbove >= LONE_HEADER_WITHIN_ROWS) return [];
    return { delimiter, number, columns, knownColumnCount, reach, width: cells.length };
  });
}

/**
 * Finds the header and its delimiter together. A heading above it or a row below it may hold a
 * column's name too, but holds fewer, is shorter or comes later. Undefined for a plain list.
 */
export function findHeader(text) {
  const opening = text.slice(0, HEADER_WITHIN.characters);
  const [header] = DELIMITERS.flatMap((delimiter) => possibleHeaders(opening, delimiter)).sort(
    (a, b) =>
      b.knownColumnCount - a.knownColumnCount ||
      b.reach - a.reach ||
      b.width - a.width ||
      a.number - b.number,
  );
  if (header && !namesGames(header.columns)) throw new Unreadable('no_title_column');
  return header;
}

function rowFrom(cellsOf) {
  const first = (role) => cellsOf(role).find(Boolean);
  const idIsIgdbs = cellsOf('idSource').some((cell) => /^igdb$|[/.]igdb\.com\//i.test(cell));
  return toRow({
    title: first('title'),
    date: first('year'),
    igdbId: first('igdbId') ?? (idIsIgdbs ? first('id') : undefined),
    trackerId: first('id'),
    rating: first('rating'),
    shelf: shelfOf(cellsOf),
  });
}

/** A totals row also sums the id column, which gives another game's id. It has no status. */
const isTotalsRow = (cellsOf) =>
  cellsOf('title').some((cell) => TOTAL_LABEL.test(cell)) && !cellsOf('status').some(isFilled);

/** An empty extra cell is harmless, unless an unquoted title such as "Papers, Please" caused it. */
function hasExtraCells(cells, headerCells, titleIndex) {
  const extraCells = cells.slice(headerCells.length);
  const hasSpaceAfterTitle = (row) => /^ \S/.test(row[titleIndex + 1] ?? '');
  const isTitleSplit = hasSpaceAfterTitle(cells) && !hasSpaceAfterTitle(headerCells);
  return extraCells.some((cell) => isFilled(cell) || isTitleSplit);
}

/** Reads the rows under a header from `findHeader`. */
export function readTable(text, { delimiter, number, columns }) {
  const { data, errors } = parse(text, delimiter);
  if (errors.length > 0) throw new Unreadable('broken_quotes', errors[0].row + 1);

  const headerCells = data[number - 1];
  // Exports that were joined together repeat their header.
  const header = headerCells.join();
  const body = filledRows(data).filter((row) => row.number > number && row.cells.join() !== header);
  const overlong = body.find(({ cells }) => hasExtraCells(cells, headerCells, columns.title[0]));
  if (overlong) throw new Unreadable('extra_cells', overlong.number);

  const games = body
    .map(
      ({ cells }) =>
        (role) =>
          (columns[role] ?? []).map((at) => cells[at]?.trim() ?? ''),
    )
    .filter((cellsOf) => cellsOf('mediaType').every((type) => !type || roleOf(type) === 'game'));
  requireWithinLimit(games);
  const rows = games
    .filter((cellsOf) => !isTotalsRow(cellsOf))
    .map(rowFrom)
    .filter((row) => row.title || row.igdbId);
  return {
    rows,
    leftOut: { notGames: body.length - games.length, untitled: games.length - rows.length },
  };
}
