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

function possibleHeaders(text, delimiter) {
  const { data } = parse(text, delimiter, { preview: HEADER_WITHIN.rows });
  return filledRows(data).flatMap(({ cells, number }, rowsAbove) => {
    const columns = columnsOf(cells);
    const reach = cells.findLastIndex(isFilled);
    if (!namesGames(columns) && Object.values(columns).flat().length < 2) return [];
    if (reach === 0 && rowsAbove >= LONE_HEADER_WITHIN_ROWS) return [];
    return { delimiter, number, columns, reach, width: cells.length };
  });
}

/**
 * Finds the header and its delimiter together. A heading above it may hold a column's name too, but
 * reaches less far across; so may a row below it, but that comes later. Undefined for a plain list.
 */
export function findHeader(text) {
  const opening = text.slice(0, HEADER_WITHIN.characters);
  const [header] = DELIMITERS.flatMap((delimiter) => possibleHeaders(opening, delimiter)).sort(
    (a, b) => b.reach - a.reach || b.width - a.width || a.number - b.number,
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

/** Reads the rows under a header from `findHeader`. */
export function readTable(text, { delimiter, number, columns, width }) {
  const { data, errors } = parse(text, delimiter);
  if (errors.length > 0) throw new Unreadable('broken_quotes', errors[0].row + 1);

  // Exports that were joined together repeat their header.
  const header = data[number - 1].join();
  const body = filledRows(data).filter((row) => row.number > number && row.cells.join() !== header);
  const overlong = body.find(({ cells }) => cells.findLastIndex(isFilled) >= width);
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
