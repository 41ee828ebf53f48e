import { titleWords } from '../search/normalise.js';

// Prominence is about the natural log of a game's votes, so a lead of 3 is twenty times as many.
const CLEAR_LEAD = 3;
const OBSCURE = 3;
const WELL_KNOWN = 5;
// Trackers differ by a year over regions and early access.
const YEAR_SLACK = 1;

const plusSignsIn = (title) => title.split('+').length;
const mayBeLetterX = (title) => titleWords(title).some((word) => word === 'x' || word === '10');

function isSpeltAlike(row, { game, by, prominence }) {
  // Titles are compared without punctuation, but "N+" is not "N".
  if (plusSignsIn(row.title) !== plusSignsIn(game.name)) return false;
  // Nor is "Mega Man X" "Mega Man 10".
  if (by === 'numeral' && !row.year && mayBeLetterX(row.title)) return false;
  // Little-known editions often list their base game's title among their other names.
  return by !== 'otherName' || prominence >= WELL_KNOWN;
}

const yearsApart = (row, { game }) => (row.year ? Math.abs(row.year - (game.year ?? Infinity)) : 0);

const leads = (hit, other) => hit.prominence - other.prominence >= CLEAR_LEAD;

/** The year counts first, then a main name over another; the search's own order settles the rest. */
const closerTo = (row) => (a, b) =>
  yearsApart(row, a) - yearsApart(row, b) || (a.by !== 'name') - (b.by !== 'name');

/**
 * Decides among the games that carry a row's title. There is a match only when no other of them
 * could reasonably be meant: two known games of one name are left to the player.
 *
 * @param {import('./row.js').ImportRow} row
 * @param {{game: object, by: 'name'|'otherName'|'numeral', prominence: number}[]} hits
 * @returns {{match: ?object, isWeak: boolean, candidates: object[]}} The result is weak when only
 *   obscure games answer to a bare title. Candidates are likeliest first.
 */
export function chooseMatch(row, hits) {
  const closer = closerTo(row);
  const ordered = hits.toSorted(closer);
  const [best, ...rivals] = ordered.filter(
    (hit) => yearsApart(row, hit) <= YEAR_SLACK && isSpeltAlike(row, hit),
  );
  // Between obscure games only the year decides: "Hades 2" is as likely to mean "Hades II".
  const isClearlyCloser = (rival) =>
    best.prominence < OBSCURE
      ? yearsApart(row, best) < yearsApart(row, rival)
      : closer(best, rival) < 0;
  const beats = (rival) =>
    isClearlyCloser(rival) ? !leads(rival, best) : leads(best, rival) && rival.prominence < OBSCURE;

  const identified = hits.find(({ game }) => game.id === row.trackerId);
  const chosen = identified ?? (rivals.every(beats) ? best : undefined);
  const areAllObscure = hits.length > 0 && hits.every(({ prominence }) => prominence < OBSCURE);
  return {
    match: chosen?.game ?? null,
    isWeak: !identified && !row.year && areAllObscure,
    candidates: ordered.filter((hit) => hit !== chosen).map(({ game }) => game),
  };
}
