import { ADD_ON_TYPES, GAME_TYPE } from '../catalogue/gameTypes.js';
import { isMinorWord, keyOfWords, titleParts } from '../search/normalise.js';
import { numeralForms } from '../search/numerals.js';

const EDITION_WORDS =
  /\b(edition|remaster(ed)?|remake|redux|goty|game of the year|(directors|final) cut|definitive|deluxe|complete|enhanced|anniversary|hd|dx|vr|collection|trilogy|bundle)\b/;
const REISSUE_WORDS = /^(the )?(ultimate|ultra|super|hyper) | (hd|special edition)(?= )/;
const ADD_ON_WORDS =
  /.\b(dlc|season pass|expansion|add on|soundtrack|(map|skin|character|costume|content|mission|weapons?|booster) pack)\b/;
// "Tom Clancy's" and "Sid Meier's" each precede several unrelated series.
const LEADING_CREDIT = /^\p{L}+ \p{L}+['’]s /u;
const OTHER_NUMBERS = /^(episode|chapter|part|season|pack|vol|volume|year) | (th|d)$/;

/** Whether it needs another game in order to be played. Where IGDB gives no type, the title tells. */
export function isAddOn({ name, game_type: type }) {
  return type == null
    ? ADD_ON_WORDS.test(titleParts(name).flat().join(' '))
    : ADD_ON_TYPES.includes(type);
}

export const isBundle = (row) => row.game_type === GAME_TYPE.bundle;

/** What a title shares with its sequels: "Far Cry 3: Blood Dragon" gives "farcry". */
export function stemOf(name) {
  const [words = []] = titleParts(name);
  const number = words.findIndex((word, at) => at > 0 && numeralForms(word));
  return keyOfWords(number < 0 ? words : words.slice(0, number)) || name;
}

/** A title's first two significant words: "Super Mario Galaxy" gives "super mario". */
export function getTitlePrefix(name) {
  const [words = []] = titleParts(name.replace(LEADING_CREDIT, ''));
  const significantWords = words.filter((word) => !isMinorWord(word));
  return significantWords.slice(0, 2).join(' ') || name;
}

/** Every "Metal Gear Solid 3" is one instalment, whatever its subtitle. Null without a number. */
export function instalmentOf(name) {
  const [words = []] = titleParts(name);
  const [digits, roman] = numeralForms(words.at(-1) ?? '') ?? [];
  const isNumbered = words.length > 1 && roman && [digits, roman].includes(words.at(-1));
  return isNumbered && digits !== '0' ? `${keyOfWords(words.slice(0, -1))}#${digits}` : null;
}

function numbersASequel(words, at) {
  return numeralForms(words[at]) && !OTHER_NUMBERS.test(words.slice(at - 1, at + 2).join(' '));
}

/**
 * The titles of which this one may be an edition or an add-on, longest first. A main game has
 * them only if its title says so: "Fallout: New Vegas" is not an edition of "Fallout".
 */
export function possibleBases({ name, game_type: type }) {
  const parts = titleParts(name);
  const words = parts.flat();
  const subtitleStarts = parts.map((_part, at) => parts.slice(0, at).flat().length);
  const dashAt = titleParts(name.split(/ [-–—] /)[0]).flat().length;

  const bases = [];
  for (let cut = words.length - 1; cut > 0; cut--) {
    const rest = words.slice(cut).join(' ');
    const atSubtitle = subtitleStarts.includes(cut);
    if (!atSubtitle && numbersASequel(words, cut)) break;
    const typeTells = type == null ? atSubtitle : type !== GAME_TYPE.main;
    if (typeTells || cut === dashAt || EDITION_WORDS.test(rest) || ADD_ON_WORDS.test(` ${rest}`)) {
      bases.push(keyOfWords(words.slice(0, cut)));
    }
  }
  const plain = words.join(' ').replace(REISSUE_WORDS, '').split(' ');
  if (type && plain.length < words.length) bases.push(keyOfWords(plain));
  return bases.sort((a, b) => b.length - a.length);
}

/**
 * Marks that a game has in common with its editions and add-ons, and with no other game: the ids
 * that IGDB links, its title and instalment, and the nearest base title that names a real game.
 * @param {import('./shelf.js').Item} item
 * @param {Map<string, import('./shelf.js').Item>} byTitle
 */
export function familyOf(item, byTitle) {
  const base = byTitle.get(item.bases.find((title) => byTitle.has(title)));
  return base ? [...item.marks, ...familyOf(base, byTitle)] : item.marks;
}
