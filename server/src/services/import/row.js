export const LONGEST_TITLE = 300;

const YEAR = String.raw`(19[5-9]\d|20\d\d)`;
const YEAR_AFTER_TITLE = new RegExp(String.raw`(?<=\S) ?[([]${YEAR}[)\]]$`);
const YEAR_IN_DATE = new RegExp(String.raw`(?<!\d)${YEAR}(?:[01]\d[0-3]\d)?(?!\d)`);
// The apostrophe that keeps a spreadsheet from running a title as a formula.
const FORMULA_GUARD = /^'(?=[=+\-@])/;

/**
 * One game as a file names it.
 *
 * @typedef {object} ImportRow
 * @property {string} title
 * @property {?number} year
 * @property {?number} igdbId
 * @property {?number} trackerId an id that may or may not be IGDB's
 * @property {'played' | 'waiting'} shelf
 * @property {?number} rating on the file's own scale
 */

/** A spreadsheet may have saved 1561 as 1,561 or 1561.0. */
function parseId(cell) {
  const ungrouped = cell.replace(/(?<=\d)[.,\s](?=\d{3}\b)/g, '');
  return Number(/^(\d{1,9})([.,]0{1,2})?$/.exec(ungrouped)?.[1]) || null;
}

function ratingIn(cell) {
  const rating = Number.parseFloat(cell.normalize('NFKC').replace(',', '.'));
  return Number.isFinite(rating) && rating > 0 ? rating : null;
}

function yearIn(date) {
  // A spreadsheet that has lost a date's format shows it as days since the end of 1899.
  if (/^[2-5]\d{4}$/.test(date)) {
    return new Date(Date.UTC(1899, 11, 30 + Number(date))).getUTCFullYear();
  }
  return Number(YEAR_IN_DATE.exec(date)?.[1]) || null;
}

/** @returns {ImportRow} from a row's cells as text */
export function toRow({ title = '', date = '', igdbId = '', trackerId = '', rating = '', shelf }) {
  const tidy = title
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(FORMULA_GUARD, '')
    .trim()
    .slice(0, LONGEST_TITLE)
    .toWellFormed()
    .normalize();
  return {
    title: tidy.replace(YEAR_AFTER_TITLE, ''),
    year: yearIn(YEAR_AFTER_TITLE.exec(tidy)?.[1] ?? date),
    igdbId: parseId(igdbId),
    trackerId: parseId(trackerId),
    shelf,
    rating: ratingIn(rating),
  };
}
