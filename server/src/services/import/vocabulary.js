import { titleKey } from '../search/normalise.js';

const LONGEST_TERM = 60;

/**
 * Looks up what a word means, whatever its case, accents, spacing and punctuation.
 *
 * @param {Record<string, string>} termsByMeaning each meaning's terms, separated by commas
 * @returns {(text: string) => string | undefined}
 */
export function vocabulary(termsByMeaning) {
  const meanings = new Map(
    Object.entries(termsByMeaning).flatMap(([meaning, terms]) =>
      terms.split(',').map((term) => [titleKey(term), meaning]),
    ),
  );
  return (text) => (text.length <= LONGEST_TERM ? meanings.get(titleKey(text)) : undefined);
}
