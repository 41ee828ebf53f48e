import { distance } from 'fastest-levenshtein';

/** Ways to write or say 1, 2, 3 and so on. Spanish "once" is left out for the English word. */
const NUMBERS = [
  'i one uno',
  'ii two dos',
  'iii three tres',
  'iv four cuatro',
  'v five cinco',
  'vi six seis',
  'vii seven siete',
  'viii eight ocho',
  'ix nine nueve',
  'x ten diez',
  'xi eleven',
  'xii twelve doce',
  'xiii thirteen trece',
  'xiv fourteen catorce',
  'xv fifteen quince',
  'xvi sixteen dieciseis',
];
const DIGITS = new Map(
  NUMBERS.flatMap((ways, index) => ways.split(' ').map((way) => [way, String(index + 1)])),
);
const FILLER = new Set(['the', 'of', 'a', 'an', 'and', 'el', 'la', 'los', 'las', 'de', 'y']);
const LETTERS_PER_SLIP = 5;

function wordsOf(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word && !FILLER.has(word))
    .map((word) => DIGITS.get(word) ?? word);
}

const digitsOf = (text) => text.replace(/\D/g, '');

/** How many letters were misheard, or Infinity when too many. Numbers must agree: sequels differ. */
function slips(heard, written) {
  const count = digitsOf(heard) === digitsOf(written) ? distance(heard, written) : Infinity;
  return count <= heard.length / LETTERS_PER_SLIP ? count : Infinity;
}

/** How far a title is from the words heard: its slips, plus a little for each word left unsaid. */
function gap(heard, title) {
  const whole = slips(heard.join(''), title.join(''));
  const initials = title.map((word) => (digitsOf(word) === word ? word : word[0])).join('');
  const byWord = heard
    .map((word) => Math.min(...title.map((written) => slips(word, written))))
    .reduce((sum, count) => sum + count, Math.abs(title.length - heard.length) / 10);
  return Math.min(whole, byWord, initials.length > 2 && initials === heard.join('') ? 1 : Infinity);
}

/**
 * The game that a spoken name means, if any. A tie goes to the earlier, so pass the best first.
 * @template {{name: string}} Game
 * @param {string} name
 * @param {Game[]} games
 * @returns {Game | undefined}
 */
export function matchSpokenName(name, games) {
  const heard = wordsOf(name);
  if (heard.length === 0) return undefined;
  let best = { gap: Infinity };
  for (const game of games) {
    const candidate = { game, gap: gap(heard, wordsOf(game.name)) };
    if (candidate.gap < best.gap) best = candidate;
  }
  return best.game;
}
