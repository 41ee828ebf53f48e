import { drawCover as drawBuiltInCover } from './art/index.js';
import { builtInGames, builtInPlatforms } from './built-in/index.js';
import { readDirectory } from './directory.js';

const byId = (a, b) => a.id - b.id;

/** What the stand-in serves: a folder of real data, the given games, or the built-in list. */
export async function openLibrary({
  directory,
  games = builtInGames,
  drawCover = drawBuiltInCover,
}) {
  const source = directory
    ? await readDirectory(directory)
    : { games, platforms: builtInPlatforms, readArt: (game) => Buffer.from(drawCover(game)) };

  const withCovers = source.games.filter((game) => game.cover);
  const gameOfImage = new Map(withCovers.map((game) => [game.cover.image_id, game]));

  const library = {
    games: source.games.toSorted(byId),
    platforms: source.platforms.toSorted(byId),

    artOf: (imageId) => gameOfImage.has(imageId) && source.readArt(gameOfImage.get(imageId)),

    /** Deletes a game, and its image with it. */
    removeGame(id) {
      const game = library.games.find((other) => other.id === id);
      library.games = library.games.filter((other) => other !== game);
      gameOfImage.delete(game?.cover?.image_id);
      return game;
    },

    /** Adds a game or changes some of its fields, as an edit on IGDB would. */
    saveGame(changes) {
      const now = Math.floor(Date.now() / 1000);
      const game = { ...library.removeGame(changes.id), ...changes, updated_at: now };
      library.games = [...library.games, game].sort(byId);
      if (game.cover) gameOfImage.set(game.cover.image_id, game);
    },
  };
  return library;
}
