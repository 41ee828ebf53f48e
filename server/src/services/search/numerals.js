const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const SPELLED = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
// Past XXXIX, Roman numerals are more often words or initials: XL, DC, mix.
const LARGEST_ROMAN = 39;

const spellings = new Map();
for (let value = 0; value <= LARGEST_ROMAN; value += 1) {
  const roman = 'x'.repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10];
  const forms = [String(value), roman, SPELLED[value]].filter(Boolean);
  for (const form of forms) spellings.set(form, forms);
}

export const isDigits = (word) => word[0] >= '0' && word[0] <= '9';

/** Every way to write the number that `word` names, as [digits, Roman, spelled], or undefined. */
export function numeralForms(word) {
  return spellings.get(word) ?? (isDigits(word) ? [word] : undefined);
}
