import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/account/selectors.js';
import { gameOrBlank, selectGame } from '../../store/catalogue/selectors.js';

/** One of an `Arena`'s sides, from the store. */
export function useSide(gameId) {
  return {
    game: useSelector((state) => selectGame(state, gameId)) ?? gameOrBlank({}, gameId),
    position: useSelector((state) => selectPosition(state, gameId)),
  };
}
