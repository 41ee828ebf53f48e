import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseMatch } from '../src/services/import/chooseMatch.js';

/** The position among `hits` of the match, or null. A hit is `[year, prominence, name, by]`. */
function choose(row, ...hits) {
  const found = hits.map(([year, prominence, name = row.title, by = 'name'], id) => ({
    game: { id, name, year },
    by,
    prominence,
  }));
  const { match, candidates } = chooseMatch(row, found);
  assert.equal(candidates.length + (match ? 1 : 0), hits.length);
  return match?.id ?? null;
}

test('a famous game wins over obscure namesakes, but not over a known one', () => {
  assert.equal(choose({ title: 'Inside' }, [2016, 8], [2009, 0.3]), 0);
  assert.equal(choose({ title: 'Prey' }, [2017, 8], [2006, 4.5]), null);
  assert.equal(choose({ title: 'Drift' }, [2017, 0.4], [2007, 0.3]), null);
});

test('the year tells namesakes apart, give or take one', () => {
  const preys = [
    [2017, 8],
    [2006, 6],
  ];
  assert.equal(choose({ title: 'Prey', year: 2006 }, ...preys), 1);
  assert.equal(choose({ title: 'Prey', year: 2007 }, ...preys), 1);
  assert.equal(choose({ title: 'Prey', year: 2012 }, ...preys), null);
  assert.equal(choose({ title: 'Prey', year: 2012 }, [null, 0.1]), null);
  assert.equal(choose({ title: 'Inside', year: 2017 }, [2016, 8], [2017, 0.3]), null);
});

test("a tracker's own id counts only when it picks a game of that title", () => {
  assert.equal(choose({ title: 'Prey', trackerId: 1 }, [2017, 8], [2006, 6]), 1);
  assert.equal(choose({ title: 'Prey', trackerId: 99 }, [2017, 8], [2006, 6]), null);
});

test('other numerals and other names match only where they cannot mislead', () => {
  assert.equal(choose({ title: 'Diablo 2' }, [2000, 7, 'Diablo II', 'numeral']), 0);
  assert.equal(choose({ title: 'Mega Man 10' }, [1993, 7, 'Mega Man X', 'numeral']), null);
  assert.equal(choose({ title: 'GTA IV' }, [2008, 8, 'Grand Theft Auto IV', 'otherName']), 0);
  assert.equal(choose({ title: 'Tides' }, [2016, 3, 'Tides: Gold Edition', 'otherName']), null);
  assert.equal(choose({ title: 'Oblivion' }, [1999, 0.3], [2006, 8, 'TES IV', 'otherName']), null);
});

test('a plus sign is part of a title', () => {
  assert.equal(choose({ title: 'N' }, [2015, 5, 'N++']), null);
  assert.equal(choose({ title: 'N+' }, [2015, 5, 'N++'], [2008, 4, 'N+']), 1);
});

test('between obscure games that differ in their numerals, only the year decides', () => {
  const hits = [
    [1999, 0.3],
    [2025, 0.5, 'Hades II', 'numeral'],
  ];
  assert.equal(choose({ title: 'Hades 2' }, ...hits), null);
  assert.equal(choose({ title: 'Hades 2', year: 2025 }, ...hits), 1);
});
