import Papa from 'papaparse';
import { LONGEST_TITLE, toRow } from './row.js';
import { shelfOfStatus } from './shelves.js';
import { requireWithinLimit, Unreadable } from './unreadable.js';

const BULLET = /^(?:[-*+–—>]\s+|[•·▪◦‣●○■□☐☑✓✔]\s*)?(?:\[[ x]\]\s+)?/i;
const PLAIN_NUMBER =
  /^(?:#\d{1,4}[.:)]?\s+|\(?\d{1,4}(?:\)|\.?º|\.-|\.(?![\d.]))\s*)(?:[-–—]\s+)?(?=\S)/;
// Could as well be "7 Days to Die" or "428: Shibuya Scramble", unless the next line counts on.
const DOUBTFUL_NUMBER = /^(\d{1,4})(?:\s*[-–—:]\s+|\s+)(?=\S)/;
const HEADING = /^#+ |:$/;
// Titles have commas and semicolons too: "Papers, Please", "Warhammer 40,000", "Steins;Gate".
const BETWEEN_CELLS = /\t|,(?! |000)|;.*;|;[\d"]/;

function withoutMarker(line, at, lines) {
  if (PLAIN_NUMBER.test(line)) return line.replace(PLAIN_NUMBER, '');
  const numberAt = (index) => Number(DOUBTFUL_NUMBER.exec(lines[index] ?? '')?.[1]);
  const countsOn = [-1, 1].some((step) => Math.abs(numberAt(at + step) - numberAt(at)) === 1);
  return line.replace(countsOn ? DOUBTFUL_NUMBER : BULLET, '');
}

/** A spreadsheet with a single column still quotes the titles that have commas. */
const unquoted = (line) =>
  /^"([^"]|"")*"$/.test(line) ? Papa.parse(line, { delimiter: '\t' }).data[0][0] : line;

/** Reads one title a line, numbered, bulleted or bare. A heading such as "Backlog:" is obeyed. */
export function readList(allLines, { hasHeader }) {
  const lines = allLines.map((line) => line.trim().slice(0, 2 * LONGEST_TITLE)).filter(Boolean);
  requireWithinLimit(lines);
  const titles = lines.map(withoutMarker);
  if (
    !hasHeader &&
    titles.length > 1 &&
    titles.slice(1).every((line) => BETWEEN_CELLS.test(line))
  ) {
    throw new Unreadable('no_title_column');
  }

  const rows = [];
  let shelf = 'played';
  for (const title of titles) {
    const headedShelf = HEADING.test(title) && shelfOfStatus(title);
    if (headedShelf) shelf = headedShelf;
    else if (/[^\s,;"]/.test(title)) rows.push(toRow({ title: unquoted(title), shelf }));
  }
  return { rows: rows.filter((row) => row.title), leftOut: { notGames: 0, untitled: 0 } };
}
