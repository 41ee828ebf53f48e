import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchGame } from '../../store/catalogue/fetchGame.js';
import { selectGame } from '../../store/catalogue/selectors.js';
import { selectOnline } from '../../store/status.js';

/** The phone's copy of a game at once, refreshed from the server. `failure` is the call's kind. */
export function useGame(gameId) {
  const dispatch = useDispatch();
  const game = useSelector((state) => selectGame(state, gameId));
  const isOnline = useSelector(selectOnline);
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    dispatch(fetchGame(gameId)).catch(({ kind }) => setFailure(kind));
  }, [dispatch, gameId, isOnline, attempt]);

  function retry() {
    setFailure(null);
    setAttempt(attempt + 1);
  }
  return { game, failure, retry };
}
