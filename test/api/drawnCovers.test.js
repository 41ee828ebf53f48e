import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawCover } from '@laurel/dev/catalogue/art/index.js';
import { builtInGames } from '@laurel/dev/catalogue/built-in/index.js';
import { generateGames } from '@laurel/dev/catalogue/generated.js';

test('the built-in list has over 300 games, each with its facts', () => {
  assert.ok(builtInGames.filter((game) => game.game_type === 0).length > 300);
  for (const game of builtInGames) {
    const [{ company }] = game.involved_companies;
    assert.ok(game.first_release_date > 0 && company.name, game.name);
    assert.ok(game.platforms.length > 0 && game.genres.length > 0, game.name);
    assert.notEqual(game.parent_game ?? game.version_parent, 0, `${game.name} has no original`);
  }
});

test('covers come in portrait, square and landscape', () => {
  const shapes = builtInGames.map(({ cover }) => Math.sign(cover.width - cover.height));
  assert.deepEqual(new Set(shapes), new Set([-1, 0, 1]));
});

test('every game has a cover of its own, with no lettering and no hole in its numbers', () => {
  const games = [...builtInGames, ...generateGames({ count: 60 })];
  const covers = games.map(drawCover);
  const faulty = games.filter((_, index) => /NaN|undefined|Infinity|<text/.test(covers[index]));
  assert.deepEqual(faulty, []);
  assert.equal(new Set(covers).size, games.length);
});

test('a cover is the same each time it is drawn', () => {
  assert.equal(drawCover(builtInGames[0]), drawCover(builtInGames[0]));
});
