import { vocabulary } from './vocabulary.js';

export const roleOf = vocabulary({
  title: `title, titles, game title, game name, título, títulos, título del juego,
    nombre del juego, nombre del videojuego`,
  game: 'game, games, video game, video games, juego, juegos, videojuego, videojuegos',
  name: 'name, nombre',
  release: `release date, release year, released, release, first release date, year released,
    year of release, date released, año de publicación, fecha de publicación,
    lanzamiento, fecha de lanzamiento, año de lanzamiento, fecha de salida, año de salida`,
  year: 'year, año',
  igdbId: 'igdb id, igdb, id igdb, id de igdb',
  id: 'id, game id, media id',
  idSource: 'source, url',
  mediaType: 'media type',
  status: `status, completion status, play status, state, shelves, shelf, list, ownership,
    estado, lista, situación`,
  played: 'played, jugado, jugados',
  started: `playing, currently playing, replay, completed, finished, beaten, retired,
    jugando, completado, terminado, pasado`,
  waiting: 'backlog, in backlog, wishlist, in wishlist, pendiente, deseado, lista de deseos',
  playtime: 'playtime, time played, hours, hours played, horas, horas jugadas, tiempo de juego',
  rating: 'rating, my rating, user score, score, stars, nota, puntuación, valoración',
});

const MOST_IN_A_ROLE = 5;
const UNIT = /\([^()]*\)\s*$/;

/**
 * Finds a header's columns by name. A unit doesn't matter: "Playtime (hours)" is "Playtime".
 *
 * @returns {Record<string, number[]>} the positions of the columns in each role
 */
export function columnsOf(header) {
  const found = {};
  header.forEach((cell, position) => {
    const role = roleOf(cell.replace(UNIT, '').trim());
    if (role) found[role] = [...(found[role] ?? []), position].slice(0, MOST_IN_A_ROLE);
  });
  // Beside "Game", a "Name" is somebody's name. Beside "Released", a "Year" is when it was played.
  const { title, game, name, release, year, ...others } = found;
  return { ...others, title: title ?? game ?? name ?? [], year: release ?? year ?? [] };
}
