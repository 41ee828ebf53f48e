import { isDigits, numeralForms } from './numerals.js';

// These go before Unicode normalising, which would turn them into letters.
const STORE_MARKS = /[™®©℠℗ⓇⓒⒸⓡ]/gu;
const ACCENTS_AND_INVISIBLES = /[\p{M}\p{Cf}]/gu;
const SPACES_AND_CONTROLS = /[\s\p{Cc}\p{Cs}]+/gu;
const APOSTROPHES = /['`´‘’ʼ]/g;
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ς: 'σ' };
const LETTERS_WITHOUT_DECOMPOSITION = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const DOTTED_LETTERS = /(?<![\p{L}\d])\p{L}(?:\.\p{L})+(?!\p{L})/gu;
const THOUSANDS_SEPARATOR = /(?<=\d)[,. ](?=000)/g;
const K_FOR_THOUSAND = /(?<=\d\d)k\b/g;
const PART_BREAK = /[:(~–—]| - /;
// Chinese and Japanese are written without spaces, so each character counts as a word.
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]`;
const WORD = new RegExp(String.raw`\d{1,100}|${UNSPACED}|(?:(?!${UNSPACED})\p{L}){1,100}`, 'gu');

const MINOR_WORDS = new Set(['the', 'a', 'an', 'of', 'and']);
// Keeps a key well inside what a PostgreSQL index entry can hold.
const KEY_LENGTH = 400;

/** Lower case, without accents, store marks or control characters. Punctuation stays. */
export function fold(text) {
  return text
    .replace(STORE_MARKS, '')
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(LETTERS_WITHOUT_DECOMPOSITION, (letter) => PLAIN_LETTERS[letter])
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim();
}

/** The words of a title and of each subtitle: "F.E.A.R. 2: Reborn" is [[fear, 2], [reborn]]. */
export function titleParts(title) {
  return fold(title)
    .replaceAll("'", '')
    .replace(DOTTED_LETTERS, (letters) => letters.replaceAll('.', ''))
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(K_FOR_THOUSAND, '000')
    .split(PART_BREAK)
    .map((part) => part.match(WORD))
    .filter(Boolean);
}

export const titleWords = (title) => titleParts(title).flat();

/** Words that people add and drop without meaning another game. */
export const isMinorWord = (word) => MINOR_WORDS.has(word);

const wouldReadAsOneNumber = (a, b) =>
  numeralForms(a) && numeralForms(b) && isDigits(a) === isDigits(b);

/**
 * Words run together, except two numbers: "1 + 2" is not "12", nor "I-II" "III". "And" is left
 * out, as "&" is.
 */
export function keyOfWords(words) {
  return words
    .filter((word) => word !== 'and')
    .map((word, at, kept) =>
      at > 0 && wouldReadAsOneNumber(kept[at - 1], word) ? ` ${word}` : word,
    )
    .join('');
}

/**
 * Equal for two spellings of one title, whatever their case, accents, punctuation and spacing.
 * A title made of symbols alone keeps them.
 */
export function titleKey(title) {
  return (keyOfWords(titleWords(title)) || fold(title)).slice(0, KEY_LENGTH).toWellFormed();
}
