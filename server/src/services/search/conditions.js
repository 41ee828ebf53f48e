// Builds the tsquery conditions that fetch a shortlist. They only have to let the right name in;
// matching.js judges it. Words hold letters and digits alone, so they need no escaping.
import { INITIALS_LENGTH, initialsTerm } from './indexing.js';
import { isDigits, numeralForms } from './numerals.js';
import { isOneTypoApart, splitsOf } from './spelling.js';

// A few long words narrow the catalogue enough, and each further one only costs time.
const MOST_WORDS_REQUIRED = 5;

const exactly = (term) => `'${term}'`;
const startingWith = (term) => `'${term}':*`;
const anyOf = (conditions) => `(${[...new Set(conditions)].join('|')})`;
const allOf = (conditions) => `(${[...new Set(conditions)].join('&')})`;

function asInitials(text) {
  if (text.length < 2 || text.length > INITIALS_LENGTH || !/^\d*[a-z][a-z\d]*$/.test(text))
    return [];
  const withDigits = text.replace(/(?<=.)[ivx]+$/, (roman) => numeralForms(roman)?.[0] ?? roman);
  return [text, withDigits].map((letters) => startingWith(initialsTerm(letters)));
}

function requiredWords(query, { shortest = 1 } = {}) {
  const words = query.spans.map(([word]) => word);
  const telling = words.filter(({ optional, text, numeral }) => {
    return !optional && (numeral || text.length >= shortest);
  });
  return (telling.length > 0 ? telling : words)
    .toSorted((a, b) => b.text.length - a.text.length)
    .slice(0, MOST_WORDS_REQUIRED);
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

/**
 * Names that hold every word as typed. A last word of a letter or two starts too many unrated
 * titles to look up, so there it only filters what the other words found.
 */
export function conditionsAsTyped(query, knownWords) {
  const required = requiredWords(query);
  if (required.length === 0) return {};
  const holding = (words, tier) =>
    allOf(words.map((word) => anyOf(readingsOf(word, query, knownWords, tier))));
  const narrow = required.filter(({ last, text }) => !last || !/^[a-z\d]{1,2}$/.test(text));
  return {
    rated: holding(required, { rated: true }),
    unrated: narrow.length > 0 ? holding(narrow, { rated: false }) : undefined,
    unratedFilter:
      narrow.length < required.length ? holding(required, { rated: false }) : undefined,
  };
}

/** The words worth looking up corrections for. Shorter ones are a typo away from too much. */
export function correctableWords(query) {
  return requiredWords(query, { shortest: 3 })
    .map(({ text }) => text)
    .filter((text) => text.length >= 3 && !isDigits(text));
}

/** Names that hold every word but one, which is misspelt or, for a rated game, anything at all. */
export function conditionsWithMistake(query, knownWords, similarWords) {
  const required = requiredWords(query, { shortest: 3 });
  if (required.length === 0) return {};
  const readings = (word, rated) => readingsOf(word, query, knownWords, { rated });
  const corrections = ({ text }) =>
    similarWords.filter((similar) => isOneTypoApart(text, similar)).map(exactly);
  const corrected = (rated) =>
    allOf(required.map((word) => anyOf([...readings(word, rated), ...corrections(word)])));

  const asTyped = required.map((word) => anyOf(readings(word, true)));
  const allButOne =
    required.length > 1
      ? anyOf(asTyped.map((_, skipped) => allOf(asTyped.toSpliced(skipped, 1))))
      : startingWith([...required[0].text].slice(0, 3).join(''));
  return { rated: corrected(true), ratedLoose: allButOne, unrated: corrected(false) };
}
