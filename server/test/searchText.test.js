import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { titleKey, titleParts } from '../src/services/search/normalise.js';
import { isOneTypoApart, splitsOf } from '../src/services/search/spelling.js';

test('spellings of one title share a key', () => {
  const spellings = [
    ['Pokémon: Let’s Go, Eevee!', 'pokemon lets go eevee'],
    ['LEGOⓇ Worlds™', 'Lego Worlds'],
    ['S.T.A.L.K.E.R. 2', 'stalker2'],
    ['Mega Man X4', 'megaman x 4'],
    ['Ratchet & Clank', 'ratchet and clank'],
    ['Warhammer 40,000', 'warhammer 40k'],
    ['Große Æther Søn', 'grosse aether son'],
    ['ＤＯＯＭ Ⅱ', 'doom ii'],
    ['ﾄﾞﾗｺﾞﾝ', 'ドラゴン'],
  ];
  for (const [a, b] of spellings) assert.equal(titleKey(a), titleKey(b));
});

test('different titles keep different keys', () => {
  const titles = [
    ['Mega Man X', 'Mega Man 10'],
    ['Final Fantasy I-II', 'Final Fantasy III'],
    ['Pro Skater 1 + 2', 'Pro Skater 12'],
    ['^o^', '>_<'],
  ];
  for (const [a, b] of titles) assert.notEqual(titleKey(a), titleKey(b));
});

test('a title splits at its subtitles, not at its hyphens', () => {
  assert.deepEqual(titleParts('Half-Life 2: Episode One - Extras'), [
    ['half', 'life', '2'],
    ['episode', 'one'],
    ['extras'],
  ]);
});

test('words hold only letters and digits, so they are safe inside a tsquery', () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
  );
  const isPlain = (word) => /^[^\0-/:-`{-\x7f]+$/.test(word);
  const property = fc.property(text, (title) => titleParts(title).flat().every(isPlain));
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('one typo is a wrong, missing, extra or swapped letter, and nothing else', () => {
  function typosOf(word) {
    const typos = [...`${word} `].flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const changed = ['', 'a', 'b', 'c'].flatMap((other) => [
        other + after,
        other + word.slice(at),
      ]);
      const swapped = after ? [after[0] + letter + after.slice(1)] : [];
      return [...changed, ...swapped].map((rest) => before + rest);
    });
    return typos.filter((typo) => typo !== word);
  }
  const word = fc.stringMatching(/^[abc]{1,4}$/);
  const property = fc.property(
    word,
    word,
    (a, b) => isOneTypoApart(a, b) === typosOf(a).includes(b),
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('run-together words split into the fewest known ones', () => {
  const known = new Set(['breath', 'of', 'the', 'wild', 'br', 'eath', 'wi', 'ld']);
  assert.deepEqual(splitsOf('breathofthewild', known)[0], ['breath', 'of', 'the', 'wild']);
  assert.deepEqual(splitsOf('breathless', known), []);
});
