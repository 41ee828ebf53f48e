import Papa from 'papaparse';
import { LONGEST_TITLE, toRow } from './row.js';
import { shelfOfStatus } from './shelves.js';
import { requireWithinLimit, Unreadable } from './unreadable.js';

const BULLET = /^(?:[-*+–—>]\s+|[•·▪◦‣●○■□☐☑✓✔]\s*)?(?:\[[ x]\]\s+)?/i;
const PLAIN_NUMBER =
  /^(?:#\d{1,4}[.:)]?\s+|\(?\d{1,4}(?:\)|\.?º|\.-|\.(?![\d.]))\s*)(?:[-–—]\s+)?(?=\S)/;
// Could as well be "7 Days to Die" or "428: Shibuya Scramble", unless the whole list is numbered.
const AMBIGUOUS_NUMBER = /^(\d{1,4})(?:\s*[-–—:]\s*|\s+)(?=\S)/;
// Allows for an extract from a Top 100, but not for "1943: The Battle of Midway".
const MAX_POSITION_OFFSET = 100;
const HEADING = /^#+ |:$/;
// Titles have commas and semicolons too: "Papers, Please", "Warhammer 40,000", "Steins;Gate".
const BETWEEN_CELLS = /\t|,(?! |000)|;.*;|;[\d"]/;
const MAX_TITLES_WITH_DELIMITERS = 3;

/** Whether most lines start with a number that follows or precedes their neighbour's. */
function isNumberedList(lines) {
  const itemLines = lines.filter((line) => !HEADING.test(line));
  const numbers = itemLines
    .map((line) => Number(AMBIGUOUS_NUMBER.exec(line)?.[1]))
    .filter((number) => number <= lines.length + MAX_POSITION_OFFSET);
  const consecutive = numbers.filter((number, index) =>
    [-1, 1].some((step) => Math.abs(numbers[index + step] - number) === 1),
  );
  return consecutive.length > itemLines.length / 2;
}

function removeMarkers(lines) {
  const unmarkedLines = lines.filter((line) => !PLAIN_NUMBER.test(line) && !BULLET.exec(line)[0]);
  const markers = [
    PLAIN_NUMBER,
    ...(isNumberedList(unmarkedLines) ? [AMBIGUOUS_NUMBER] : []),
    BULLET,
  ];
  return lines.map((line) => {
    const marker = markers.find((pattern) => pattern.test(line));
    return line.replace(marker, '');
  });
}

/** A spreadsheet with a single column still quotes the titles that have commas. */
const unquoted = (line) =>
  /^"([^"]|"")*"$/.test(line) ? Papa.parse(line, { delimiter: '\t' }).data[0][0] : line;

function isTableWithoutHeader(lines) {
  const allHaveDelimiters = lines.every((line) => /[,;]/.test(line));
  if (allHaveDelimiters && lines.length > MAX_TITLES_WITH_DELIMITERS) return true;
  return lines.length > 1 && lines.slice(1).every((line) => BETWEEN_CELLS.test(line));
}

/** Reads one title a line, numbered, bulleted or bare. A heading such as "Backlog:" is obeyed. */
export function readList(allLines, { hasHeader }) {
  const lines = allLines.map((line) => line.trim().slice(0, 2 * LONGEST_TITLE)).filter(Boolean);
  requireWithinLimit(lines);
  const titles = removeMarkers(lines);
  if (!hasHeader && isTableWithoutHeader(titles)) throw new Unreadable('no_title_column');

  const rows = [];
  let shelf = 'played';
  for (const title of titles) {
    const headedShelf = HEADING.test(title) && shelfOfStatus(title);
    if (headedShelf) shelf = headedShelf;
    else if (/[^\s,;"]/.test(title)) rows.push(toRow({ title: unquoted(title), shelf }));
  }
  return { rows: rows.filter((row) => row.title), leftOut: { notGames: 0, untitled: 0 } };
}
