import { builtInGames } from '@laurel/dev/catalogue/built-in/index.js';

/** The built-in catalogue's id for a title. */
export function idOf(name) {
  const game = builtInGames.find((candidate) => candidate.name === name);
  if (!game) throw new Error(`The built-in catalogue has no "${name}".`);
  return game.id;
}

export function nameOf(gameId) {
  return builtInGames.find(({ id }) => id === gameId).name;
}

/** The ids of the built-in catalogue's first games. */
export function firstIds(count) {
  return builtInGames.slice(0, count).map(({ id }) => id);
}
