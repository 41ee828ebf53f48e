import { numeralForms } from './numerals.js';

const ABBREVIATIONS = [
  ['brothers', 'bros'],
  ['doctor', 'dr'],
  ['mister', 'mr'],
  ['junior', 'jr'],
  ['versus', 'vs'],
  ['volume', 'vol'],
];
const ABBREVIATION_VARIANTS = new Map(ABBREVIATIONS.flatMap((pair) => [pair, pair.toReversed()]));
const NUMBER_HOMOPHONES = new Map([
  ['for', '4'],
  ['too', '2'],
]);

export const isYear = (word) => /^(19[5-9]|20\d)\d$/.test(word);

/** Annual series write the year with two digits or four: "FIFA 14", "Football Manager 2014". */
function getYearVariant(word) {
  if (isYear(word)) return word.slice(2);
  if (/^[0-3]\d$/.test(word)) return `20${word}`;
  return /^9\d$/.test(word) ? `19${word}` : undefined;
}

/** The other ways in which a title can write the query's word at `index`. */
export function getWordVariants(words, index) {
  const word = words[index];
  const isInnerWord = index > 0 && index < words.length - 1;
  const variants = [
    ...(numeralForms(word) ?? []),
    // A single word is more often unfinished: "dr" for "Dragon Quest".
    words.length > 1 && ABBREVIATION_VARIANTS.get(word),
    index > 0 && getYearVariant(word),
    isInnerWord && NUMBER_HOMOPHONES.get(word),
  ];
  return variants.filter((variant) => variant && variant !== word);
}
