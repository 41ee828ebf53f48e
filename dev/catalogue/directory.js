import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { SettingsError } from '@laurel/server/src/settings.js';

const FILES = ['games.jsonl.gz', 'top.jsonl.gz', 'reference.json', 'covers/index.json'];

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));
export const linesOf = (file) =>
  createInterface({ input: createReadStream(file).pipe(createGunzip()) });

/** Reads a copy of IGDB's data from a folder laid out as docs/catalogue.md describes. */
export async function readDirectory(directory) {
  const paths = FILES.map((file) => resolve(directory, file));
  const missing = paths.find((path) => !existsSync(path));
  if (missing) {
    throw new SettingsError(`CATALOGUE_DIR is not a catalogue directory: ${missing} is missing.`);
  }
  const [gamesFile, detailsFile, referenceFile, coversFile] = paths;

  const coverFiles = (await readJson(coversFile))
    .map((cover) => ({ ...cover, path: join(directory, 'covers', cover.file) }))
    .filter(({ path }) => existsSync(path));
  const covers = new Map(coverFiles.map((cover) => [cover.id, cover]));

  // A game whose art isn't in the folder has no cover, rather than one that never loads.
  function coverOf({ id, cover }) {
    if (!covers.has(id)) return undefined;
    const { width, height } = covers.get(id);
    return { id, image_id: cover?.image_id ?? `local${id}`, width, height };
  }

  const games = new Map();
  for (const file of [gamesFile, detailsFile]) {
    for await (const line of linesOf(file)) {
      const row = JSON.parse(line);
      const game = Object.assign(games.get(row.id) ?? row, row);
      games.set(game.id, Object.assign(game, { cover: coverOf(game) }));
    }
  }

  return {
    games: [...games.values()],
    platforms: (await readJson(referenceFile)).platforms,
    readArt: (game) => readFile(covers.get(game.id).path),
  };
}
