import { vocabulary } from './vocabulary.js';

/** Where a tracker's status puts a game: in the collection, or on the waiting list. */
export const shelfOfStatus = vocabulary({
  played: `played, playing, currently playing, now playing, in progress, started, completed,
    complete, beaten, finished, mastered, unfinished, endless, paused, on hold, shelved, dropped,
    abandoned, retired, replay, jugado, jugados, jugando, en curso, en progreso, empezado,
    completado, completados, terminado, terminados, acabado, pasado, abandonado, en pausa`,
  waiting: `backlog, in backlog, wish list, wishlisted, waiting, waiting list, unplayed,
    not played, never played, not started, none, planning, planned, plan to play, want to play,
    not yet played, not played yet, next up, up next, to do, to buy, want, wish,
    por empezar, por comprar, lo quiero, planeado,
    to play, wanted, pending, pendiente, pendientes, por jugar, sin jugar, no jugado, sin empezar,
    quiero jugar, deseado, deseados, lista de deseos, en espera, lista de espera`,
});

const answerOf = vocabulary({ no: 'no, n, not yet, false, falso, 0, 0.0, -, none, null, n/a' });
const isTicked = (cell) => cell !== '' && answerOf(cell) !== 'no';

const MOST_STATUSES = 12;

/** A cell may list several: "Played, Favourites", or Grouvee's `{"Wish List": {…}, "Co-op": {…}}`. */
function statusesIn(cell) {
  if (!cell.startsWith('{')) return cell.split(/[,;|]/, MOST_STATUSES).filter(Boolean);
  return cell.match(/"[^"]*"(?=\s*:\s*\{)/g)?.slice(0, MOST_STATUSES) ?? [];
}

/**
 * Any sign that a game was played outweighs its also being on a backlog. With no sign either way
 * it counts as played, since a bare list is a list of what somebody has played.
 *
 * @param {(role: string) => string[]} cellsOf a row's cells in each role
 * @returns {'played' | 'waiting'}
 */
export function shelfOf(cellsOf) {
  const statuses = cellsOf('status').flatMap(statusesIn).map(shelfOfStatus);
  const has = (role) => cellsOf(role).some(isTicked);
  const counts = (role) => cellsOf(role).some((cell) => /[1-9]/.test(cell));

  if (statuses.includes('played') || has('played') || has('started')) return 'played';
  if (statuses.includes('waiting') || has('waiting')) return 'waiting';
  if (counts('playtime') || counts('rating')) return 'played';
  const neverStarted = cellsOf('playtime').some((cell) => cell.startsWith('0'));
  return neverStarted || cellsOf('played').length > 0 ? 'waiting' : 'played';
}
