import { fold, isMinorWord, titleKey, titleWords } from './normalise.js';
import { numeralForms } from './numerals.js';
import { getWordVariants, isYear } from './wordVariants.js';

const MOST_WORDS = 16;
const MOST_WORDS_JOINED = 4;

/** "The Portal", "portal 1" and "portal 2007" all mean Portal. */
function isOptional(word, at) {
  return isMinorWord(word) || (at > 0 && (isYear(word) || numeralForms(word)?.[0] === '1'));
}

function spansFrom(words, start) {
  return words.slice(start, start + MOST_WORDS_JOINED).map((word, extra) => ({
    start,
    end: start + extra + 1,
    text: words.slice(start, start + extra + 1).join(''),
    joined: extra > 0,
    last: start + extra + 1 === words.length,
    numeral: extra === 0 ? numeralForms(word) : undefined,
    variants: extra === 0 ? getWordVariants(words, start) : [],
    optional: extra === 0 && isOptional(word, start),
  }));
}

/**
 * Reads what was typed. Spaces are not to be trusted ("mine craft", "l4d2"), so `spans[n]` holds
 * word n alone and then joined with the words after it.
 */
export function parseQuery(text) {
  const words = titleWords(text).slice(0, MOST_WORDS);
  return {
    folded: fold(text),
    key: titleKey(text),
    words,
    spans: words.map((_, start) => spansFrom(words, start)),
  };
}
