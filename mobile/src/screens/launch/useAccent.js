import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectRanking, selectSettings, selectTopGame } from '../../store/account/selectors.js';
import { fetchGame } from '../../store/catalogue/fetchGame.js';
import { selectKeptGames } from '../../store/catalogue/selectors.js';
import { selectOnline } from '../../store/status.js';
import { ACCENTS } from '../../theme/index.js';

// Enough that whichever game reaches No. 1 offline already has its colour.
const CONTENDERS = 20;

function selectColourlessIds(state) {
  if (!selectOnline(state)) return [];
  // No. 1's is always kept, so that following can be switched on offline.
  const leaders = selectSettings(state).accent === 'followTop' ? CONTENDERS : 1;
  return selectRanking(state)
    .slice(0, leaders)
    .map(({ gameId }) => selectKeptGames(state)[gameId])
    .filter((game) => game?.coverImageId && !game.coverColor)
    .map(({ id }) => id);
}

/** Fetches the cover colours that the leading games lack. Returns the ids still on their way. */
function useAwaitedColours() {
  const dispatch = useDispatch();
  const gameIds = useSelector(selectColourlessIds, shallowEqual);
  const inFlight = useRef(new Set());
  const [answered, setAnswered] = useState({});

  useEffect(() => {
    for (const gameId of gameIds.filter((id) => !inFlight.current.has(id))) {
      inFlight.current.add(gameId);
      Promise.allSettled([dispatch(fetchGame(gameId))]).then(() => {
        inFlight.current.delete(gameId);
        setAnswered((earlier) => ({ ...earlier, [gameId]: true }));
      });
    }
  }, [dispatch, gameIds]);

  return gameIds.filter((gameId) => !answered[gameId]);
}

/** The colour that the account's theme is made from. */
export function useAccent() {
  const choice = useSelector((state) => selectSettings(state).accent);
  const followed = useSelector((state) => (choice === 'followTop' ? selectTopGame(state) : null));
  const isAwaited = useAwaitedColours().includes(followed?.id);
  const wanted = ACCENTS[choice] ?? followed?.coverColor ?? ACCENTS.a1;

  // The last accent holds while a new No. 1's colour is fetched, so green never flashes between.
  const [shown, setShown] = useState(wanted);
  if (!isAwaited && shown !== wanted) setShown(wanted);
  return shown;
}
