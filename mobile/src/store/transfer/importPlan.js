import { LIMITS } from '@laurel/rules';
import { record } from '../account/record.js';
import { gamesSeen } from '../catalogue/games.js';

const idsOf = (games) => games.map(({ id }) => id);
const distinctGames = (rows) => [...new Map(rows.map(({ game }) => [game.id, game])).values()];

/** True when importing this row would change nothing. */
export const isAlreadyIn = ({ entries, waiting }, { game, shelf }) =>
  game.id in entries || (shelf === 'waiting' && game.id in waiting);

/**
 * What importing these rows would add. Played games are placed in the order they join, so the
 * ones the player rated highest go first.
 * @param {{game: ?object, shelf: 'played' | 'waiting', rating: ?number}[]} rows
 * @returns {{played: object[], waiting: object[], excess: number}} `excess` games don't fit.
 */
export function planImport(rows, account) {
  const fresh = rows.filter((row) => row.game && !isAlreadyIn(account, row));
  const played = distinctGames(
    fresh.filter(({ shelf }) => shelf === 'played').sort((a, b) => b.rating - a.rating),
  );
  const playedIds = new Set(idsOf(played));
  const waiting = distinctGames(fresh.filter(({ game }) => !playedIds.has(game.id)));

  const stillWaiting = Object.keys(account.waiting).filter((id) => !playedIds.has(Number(id)));
  const excess =
    Math.max(0, Object.keys(account.entries).length + played.length - LIMITS.games) +
    Math.max(0, stillWaiting.length + waiting.length - LIMITS.waiting);
  return { played, waiting, excess };
}

/** Carries out a plan from `planImport`. */
export const importGames =
  ({ played, waiting }) =>
  (dispatch) => {
    dispatch(gamesSeen([...played, ...waiting]));
    dispatch(
      record(
        { type: 'add', gameIds: idsOf(played), source: 'import' },
        { type: 'wait', gameIds: idsOf(waiting) },
      ),
    );
  };
