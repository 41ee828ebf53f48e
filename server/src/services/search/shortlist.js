// Chooses which names to fetch. The tsquery conditions only have to let the right name in;
// matching.js judges it. Words hold letters and digits alone, so they need no escaping.
import { namesStartingWith, ratedNames, unratedNames } from '../../db/search.js';
import { INITIALS_LENGTH, initialsTerm } from './indexing.js';
import { isDigits } from './numerals.js';
import { isOneTypoApart, piecesOf, splitsOf } from './spelling.js';

// A few long words narrow the catalogue enough, and each further one only costs time.
const MOST_WORDS_REQUIRED = 4;
// A shorter word is one typo away from too many others to look them up.
const SHORTEST_CORRECTED = 3;
const RATED = { rated: true };
const UNRATED = { rated: false };

const exactly = (term) => `'${term}'`;
const startingWith = (term) => `'${term}':*`;
const anyOf = (conditions) => `(${[...new Set(conditions)].join('|')})`;
const allOf = (conditions) => `(${[...new Set(conditions)].join('&')})`;

function asInitials(text) {
  const couldBe = text.length >= 2 && text.length <= INITIALS_LENGTH && /^\d*[a-z]\w*$/.test(text);
  return couldBe ? [startingWith(initialsTerm(text))] : [];
}

function requiredWords(query, shortest = 1) {
  const words = query.spans.map(([word]) => word);
  const telling = words.filter(({ optional, text, numeral }) => {
    return !optional && (numeral || text.length >= shortest);
  });
  return (telling.length > 0 ? telling : words)
    .toSorted((a, b) => b.text.length - a.text.length)
    .slice(0, MOST_WORDS_REQUIRED);
}

/** Whatever in the query might be a word of some title: its words, their pieces and their joins. */
export function wordsToLookUp(query) {
  const spans = query.spans
    .flat()
    .filter(({ text, joined }) => joined || text.length >= SHORTEST_CORRECTED);
  return [...spans.map(({ text }) => text), ...query.words.flatMap(piecesOf)];
}

/** The ways a correctly spelt word of the query can show up among a name's terms. */
function readingsOf(word, query, knownWords, { rated }) {
  const { text, last, numeral, start } = word;
  const canBeCutShort = last || (rated && text.length >= 3 && !numeral);
  const joins = query.spans
    .flat()
    .filter((span) => span.joined && span.start <= start && start < span.end);
  return [
    canBeCutShort ? startingWith(text) : exactly(text),
    ...(numeral ?? [`${text}s`]).map(exactly),
    ...asInitials(text),
    ...splitsOf(text, knownWords).map((split) => allOf(split.map(exactly))),
    ...joins.flatMap((join) => {
      if (/\d/.test(join.text)) return asInitials(join.text);
      if (join.last) return startingWith(join.text);
      return knownWords.has(join.text) ? exactly(join.text) : [];
    }),
  ];
}

const holding = (words, query, knownWords, tier) =>
  words.map((word) => anyOf(readingsOf(word, query, knownWords, tier)));

/** Selects the names that start with the query or hold every word of it. */
export function shortlistAsTyped(query, knownWords) {
  // These are in too many unrated titles to look up, so they only filter what other words found.
  const isVague = ({ text, last, optional }) => optional || (last && /^[a-z]{1,2}$/.test(text));
  const required = requiredWords(query);
  const telling = required.filter((word) => !isVague(word));
  const unrated = (words) => holding(words, query, knownWords, UNRATED);
  return [
    namesStartingWith(query.key),
    required.length > 0 && ratedNames(holding(required, query, knownWords, RATED)),
    telling.length > 0 && unratedNames(unrated(telling), unrated(required.filter(isVague))),
  ].filter(Boolean);
}

/**
 * The words worth looking up corrections for. Three letters are one typo away from dozens of words,
 * so a real word of three is left alone when another is plainly the mistake.
 */
export function correctableWords(query, knownWords) {
  const words = requiredWords(query, SHORTEST_CORRECTED)
    .map(({ text }) => text)
    .filter((text) => text.length >= SHORTEST_CORRECTED && !isDigits(text));
  if (words.every((word) => knownWords.has(word))) return words;
  return words.filter((word) => word.length > SHORTEST_CORRECTED || !knownWords.has(word));
}

/** Selects the names that hold every word or a correction of it. */
export function shortlistCorrected(query, knownWords, similarWords, leastProminence) {
  const required = requiredWords(query, SHORTEST_CORRECTED);
  const corrections = required.map(({ text }) =>
    similarWords.filter((similar) => isOneTypoApart(text, similar)).map(exactly),
  );
  const corrected = (tier) =>
    holding(required, query, knownWords, tier).map((word, at) => anyOf([word, ...corrections[at]]));
  return [
    ratedNames(corrected(RATED), { leastProminence }),
    leastProminence <= 0 && unratedNames(corrected(UNRATED)),
  ].filter(Boolean);
}

/** Selects the best-known names that hold every word but one, or a lone word's first letters. */
export function shortlistLoosely(query, knownWords) {
  const required = requiredWords(query, SHORTEST_CORRECTED);
  if (required.length === 1) {
    return [ratedNames([startingWith([...required[0].text].slice(0, 3).join(''))], { limit: 60 })];
  }
  const words = holding(required, query, knownWords, RATED);
  return words.map((_, at) => ratedNames(words.toSpliced(at, 1), { limit: 30 }));
}
