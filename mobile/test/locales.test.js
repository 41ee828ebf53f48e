import { getLocales } from 'expo-localization';
import { en } from '../src/locales/en/index.js';
import { es } from '../src/locales/es/index.js';
import { deviceLocale, formatNumber, i18n } from '../src/locales/index.js';
import { sources } from './sources.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

/** Names, and words that players in Spain use as they are. */
const SHARED_WORDS =
  /\b(Laurel|Ranking|Top|Elo|Pinball|Arcade|MOBA|GitHub|Google|Apple|Nintendo|PlayStation|Xbox|Sega|IGDB|CSV|JSON|vs|s)\b/gi;
const PLACEHOLDER = /{{.*?}}/g;

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const english = new Map(flatten(en));
const spanish = new Map(flatten(es));
const keys = [...english.keys()];
const withoutPlural = (key) => key.replace(/_(zero|one|other)$/, '');

/** A quoted key such as 'common.back', or a template such as `genres.${id}`. */
const KEY_IN_CODE = new RegExp(
  `['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.-]|\\$\\{.*?\\})+)['"\`]`,
  'g',
);
/** File names and the bundle id only look like keys. */
const NOT_A_KEY = /\.(csv|json|png)$|^app\.laurel\./;
const mentioned = sources.flatMap(({ code }) =>
  [...code.matchAll(KEY_IN_CODE)].map(([, key]) => key),
);
const patternOf = (mention) => new RegExp(`^${mention.replace(/\$\{.*?\}/g, '.+')}$`);
const used = mentioned.map(patternOf);

test('both languages have the same keys', () => {
  expect([...spanish.keys()].sort()).toEqual([...keys].sort());
});

test('every key that the code asks for exists', () => {
  const exists = (pattern) => keys.some((key) => pattern.test(withoutPlural(key)));
  expect(mentioned.filter((key) => !NOT_A_KEY.test(key) && !exists(patternOf(key)))).toEqual([]);
});

test('every key is used', () => {
  expect(keys.filter((key) => !used.some((pattern) => pattern.test(withoutPlural(key))))).toEqual(
    [],
  );
});

test('every plural has both of its forms', () => {
  const forms = keys
    .filter((key) => key !== withoutPlural(key))
    .flatMap((key) => ['_one', '_other'].map((form) => withoutPlural(key) + form));
  expect(forms.filter((key) => !english.has(key))).toEqual([]);
});

test('a translation has the placeholders of its original', () => {
  const placeholdersOf = (text = '') => [...new Set(text.match(PLACEHOLDER))].sort().join();
  expect(
    keys.filter((key) => placeholdersOf(english.get(key)) !== placeholdersOf(spanish.get(key))),
  ).toEqual([]);
});

test('no Spanish string is empty or left in English', () => {
  const hasWords = (text) => /\p{L}/u.test(text.replace(PLACEHOLDER, '').replace(SHARED_WORDS, ''));
  const untranslated = [...spanish].filter(
    ([key, text]) => !text.trim() || (text === english.get(key) && hasWords(text)),
  );
  expect(untranslated).toEqual([]);
});

test.each([
  [['es', 'en'], 'es-ES'],
  [['ca', 'es'], 'es-ES'],
  [['en', 'es'], 'en'],
  [['ja'], 'en'],
])('a device that prefers %j starts in %s', (languages, expected) => {
  getLocales.mockReturnValue(languages.map((languageCode) => ({ languageCode })));
  expect(deviceLocale()).toBe(expected);
});

test('plurals and numbers follow the language', async () => {
  expect(i18n.t('common.duels', { count: 12500 })).toBe('12,500 duels');
  await i18n.changeLanguage('es-ES');
  expect(i18n.t('common.duels', { count: 1 })).toBe('1 duelo');
  expect(i18n.t('common.duels', { count: 12500 })).toBe('12.500 duelos');
  expect(formatNumber(0.5, i18n.language)).toBe('0,5');
});
