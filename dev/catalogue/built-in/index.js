import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { GAME_TYPES, GENRES, PLATFORMS, THEMES } from './reference.js';

const PORTRAIT = { width: 600, height: 800 };
const SQUARE = { width: 720, height: 720 };
const LANDSCAPE = { width: 840, height: 600 };

/** Covers take the shape of the box that the game's first platform came in. */
const BOX_SHAPES = {
  snes: LANDSCAPE,
  n64: LANDSCAPE,
  ps1: SQUARE,
  dc: SQUARE,
  gb: SQUARE,
  gbc: SQUARE,
  gba: SQUARE,
  ds: SQUARE,
  '3ds': SQUARE,
  ios: SQUARE,
};

const { data: rows } = Papa.parse(readFileSync(new URL('games.csv', import.meta.url), 'utf8'), {
  header: true,
  skipEmptyLines: true,
});

const split = (text, separator) => (text ? text.split(separator) : []);

function lookUp(table, words) {
  return split(words, ' ').map((word) => {
    if (!(word in table)) throw new Error(`games.csv uses "${word}", which reference.js lacks.`);
    return table[word];
  });
}

/** A game, series or studio is numbered by the first row that names it. */
const idOf = (column, value) => rows.findIndex((row) => row[column] === value) + 1;
const named = (column, name) => ({ id: idOf(column, name), name });
const usesScene = (scene) => (row) => row.cover.startsWith(`${scene} `);

function toIgdbGame(row, index) {
  const id = index + 1;
  const [scene, mood] = split(row.cover, ' ');
  const [firstPlatform] = split(row.platforms, ' ');
  const parentField = row.kind === 'edition' ? 'version_parent' : 'parent_game';
  return {
    id,
    name: row.title,
    cover: { image_id: `drawn${id}`, ...(BOX_SHAPES[firstPlatform] ?? PORTRAIT) },
    first_release_date: Date.UTC(Number(row.year), 6) / 1000,
    platforms: lookUp(PLATFORMS, row.platforms).map((platform) => platform.id),
    genres: lookUp(GENRES, row.genres),
    themes: lookUp(THEMES, row.themes),
    total_rating: Number(row.rating),
    total_rating_count: Number(row.fame) * 50,
    game_type: GAME_TYPES[row.kind ?? 'main'],
    involved_companies: [{ id, company: named('studio', row.studio), developer: true }],
    alternative_names: split(row.otherNames, '|').map((name, n) => ({ id: id * 10 + n, name })),
    ...(row.series && { collections: [named('series', row.series)] }),
    ...(row.parent && { [parentField]: idOf('title', row.parent) }),
    art: { scene, mood, take: rows.slice(0, index).filter(usesScene(scene)).length },
  };
}

/** Games in IGDB's expanded shape, plus `art`, which tells `drawCover` what to draw. */
export const builtInGames = rows.map(toIgdbGame);

export const builtInPlatforms = Object.values(PLATFORMS);
