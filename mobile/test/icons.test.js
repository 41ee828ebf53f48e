import { ICONS } from '../src/theme/icons.js';
import { sources } from './sources.js';

const code = sources
  .filter(({ file }) => !file.endsWith('icons.js'))
  .map((source) => source.code)
  .join('\n');
const names = Object.keys(ICONS);

test('every icon that the code names is bundled', () => {
  const mentions = code.matchAll(/(?:\bicon="|<Icon\s+name=")([a-z-]+)"/g);
  expect([...mentions].map(([, name]) => name).filter((name) => !ICONS[name])).toEqual([]);
});

test('only icons in use are bundled', () => {
  const isUsed = (name) => new RegExp(`['"]${name}['"]|\\b${name}:`).test(code);
  expect(names.filter((name) => !isUsed(name))).toEqual([]);
});

test('each icon is the single path that Glyph draws', () => {
  expect(names.filter((name) => !/^<path [^<]+$/.test(ICONS[name].body))).toEqual([]);
});
