import { isDigits } from './numerals.js';

const LONGEST_PIECE = 14;
const SPLITS_KEPT = 4;

const isSplittable = (word) => word.length >= 4 && word.length <= 40 && !isDigits(word);

/** True when one wrong, missing, extra or swapped letter is all that parts the two. */
export function isOneTypoApart(a, b) {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  if (a.length > b.length) return a.endsWith(b.slice(at));
  if (a.length < b.length) return b.endsWith(a.slice(at));
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return a.endsWith(b.slice(at + (swapped ? 2 : 1)));
}

/** Every stretch of `word` that could be a word of its own. */
export function piecesOf(word) {
  if (!isSplittable(word)) return [];
  const pieces = [];
  for (let start = 0; start < word.length; start += 1) {
    const furthest = Math.min(word.length, start + LONGEST_PIECE);
    for (let end = start + 2; end <= furthest; end += 1) pieces.push(word.slice(start, end));
  }
  return pieces;
}

/** The likeliest ways to read `word` as several known words: "lastofus" is [last, of, us]. */
export function splitsOf(word, knownWords) {
  if (!isSplittable(word)) return [];
  const isWord = (piece, start) =>
    piece.length > 1 ? knownWords.has(piece) : start === 0 || 'aivxz'.includes(piece);

  const endingAt = [[[]]];
  for (let end = 1; end <= word.length; end += 1) {
    endingAt[end] = endingAt
      .flatMap((splits, start) => {
        const piece = word.slice(start, end);
        return piece !== word && isWord(piece, start) ? splits.map((s) => [...s, piece]) : [];
      })
      .sort((a, b) => a.length - b.length)
      .slice(0, SPLITS_KEPT);
  }
  // Almost any two letters are a word in some title, so a split into scraps means nothing.
  const mostPieces = knownWords.has(word) ? 2 : Math.max(2, word.length / 2.5);
  return endingAt[word.length].filter((split) => split.length <= mostPieces);
}
