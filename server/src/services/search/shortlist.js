// Chooses which names to fetch. It only has to let the right one in; matching.js judges them.
import { namesStartingWith, ratedNames, unratedNames } from '../../db/search.js';
import { allOf, anyOf, exactly, rarestFirst, startingWith } from './conditions.js';
import { INITIALS_LENGTH, initialsTerm } from './indexing.js';
import { isDigits } from './numerals.js';
import { isOneTypoApart, piecesOf, splitsOf } from './spelling.js';

// A few long words narrow the catalogue enough, and each further one only costs time.
const MOST_WORDS_REQUIRED = 4;
// A shorter word is one typo away from too many others to look them up.
const SHORTEST_CORRECTED = 3;
// Asking the index for more unrated names than this is slow, and finds none in particular.
const TOO_VAGUE = 10_000;
const COMMON_WORD_USES = 500;
const RATED = { rated: true };
const UNRATED = { rated: false };

function asInitials(text) {
  const couldBe = text.length >= 2 && text.length <= INITIALS_LENGTH && /^\d*[a-z]\w*$/.test(text);
  // Initials spread evenly over the alphabet, so they are far rarer than a word's first letters.
  return couldBe ? [{ ...startingWith(initialsTerm(text)), size: 1e5 / 12 ** text.length }] : [];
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
  if (query.key.length < SHORTEST_CORRECTED) return [];
  const spans = query.spans.flat().flatMap(({ text, variants }) => [text, ...variants]);
  return [...spans, ...query.words.flatMap((word) => [`${word}s`, ...piecesOf(word)])];
}

/** The ways a correctly spelt word of the query can show up among a name's terms. */
function readingsOf(word, query, knownWords, { rated }) {
  const { text, last, numeral, variants, start } = word;
  const canBeCutShort = last || (rated && text.length >= 3 && !numeral);
  const joins = query.spans
    .flat()
    .filter((span) => span.joined && span.start <= start && start < span.end);
  const whole = (term) => exactly(term, knownWords.get(term) ?? 0);
  const opening = (term) => startingWith(term, knownWords.get(term));
  return [
    canBeCutShort ? opening(text) : whole(text),
    ...(numeral ? variants : [...variants, `${text}s`]).map(whole),
    ...asInitials(text),
    ...splitsOf(text, knownWords).map((split) => allOf(split.map(whole))),
    ...joins.flatMap((join) => {
      if (/\d/.test(join.text)) return asInitials(join.text);
      if (join.last) return { ...opening(join.text), size: whole(join.text).size };
      return knownWords.has(join.text) ? whole(join.text) : [];
    }),
  ];
}

const holding = (words, query, knownWords, tier) =>
  words.map((word) => anyOf(readingsOf(word, query, knownWords, tier)));

/** Selects the names that start with the query or hold every word of it. */
export function shortlistAsTyped(query, knownWords) {
  const required = requiredWords(query);
  const unrated = holding(required, query, knownWords, UNRATED);
  return [
    namesStartingWith(query.key),
    required.length > 0 && ratedNames(rarestFirst(holding(required, query, knownWords, RATED))),
    unrated.some(({ size }) => size < TOO_VAGUE) && unratedNames(rarestFirst(unrated)),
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
    similarWords
      .filter(({ word }) => isOneTypoApart(text, word))
      .map(({ word, uses }) => exactly(word, uses)),
  );
  const corrected = (tier) =>
    rarestFirst(
      holding(required, query, knownWords, tier).map((word, at) =>
        anyOf([word, ...corrections[at]]),
      ),
    );
  return [
    ratedNames(corrected(RATED), { leastProminence }),
    leastProminence <= 0 && unratedNames(corrected(UNRATED)),
  ].filter(Boolean);
}

/**
 * Selects the best-known names that hold every word but one. Those that also hold the first letters
 * of an unknown word are selected separately, since it may be two words with a typo: "megamna 2".
 */
export function shortlistLoosely(query, knownWords) {
  const required = requiredWords(query, SHORTEST_CORRECTED);
  const words = holding(required, query, knownWords, RATED);
  return required.flatMap(({ text }, index) => {
    const others = words.toSpliced(index, 1);
    const prefix = startingWith([...text].slice(0, 3).join(''));
    const withPrefix = ratedNames(rarestFirst([prefix, ...others]), { limit: 60 });
    if (others.length === 0) return withPrefix;
    const withoutWord = ratedNames(rarestFirst(others), { limit: 30 });
    // The other words narrow the catalogue enough unless all of them are common.
    const needsPrefix =
      !knownWords.has(text) && others.every(({ size }) => size >= COMMON_WORD_USES);
    return needsPrefix ? [withoutWord, withPrefix] : withoutWord;
  });
}
