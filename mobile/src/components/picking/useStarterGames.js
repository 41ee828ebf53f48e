import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectAccount } from '../../store/account/selectors.js';
import { refreshPool } from '../../store/catalogue/pool.js';
import { selectPool, selectPoolById } from '../../store/catalogue/selectors.js';
import { selectOnline } from '../../store/status.js';

const RETRY_MS = 8000;

/**
 * The well-known games that the player has said nothing about yet, best known first.
 * `problem` says why there are none: `offline`, `failed` or `exhausted`. It is false while they load.
 */
export function useStarterGames() {
  const dispatch = useDispatch();
  const store = useStore();
  const { starterIds, status, fetchedAt } = useSelector(selectPool);
  const poolById = useSelector(selectPoolById);
  const isOnline = useSelector(selectOnline);
  const isReady = starterIds.length > 0;

  // Read once, so that picks do not vanish from the grid as it closes.
  const [{ entries, waiting, unplayed }] = useState(() => selectAccount(store.getState()));
  const games = useMemo(
    () =>
      starterIds
        .filter((id) => !entries[id] && !waiting[id] && !unplayed[id])
        .map((id) => poolById[id]),
    [starterIds, poolById, entries, waiting, unplayed],
  );

  // A failure stays on screen through the retries. A new server's empty pool counts as one.
  const [hasFailed, setFailed] = useState(false);
  if (!isReady && !hasFailed && (status === 'failed' || fetchedAt > 0)) setFailed(true);

  useEffect(() => {
    if (isReady || !isOnline) return undefined;
    dispatch(refreshPool());
    const timer = setInterval(() => dispatch(refreshPool()), RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, isReady, isOnline]);

  const loadProblem = isOnline ? hasFailed && 'failed' : 'offline';
  return {
    games,
    problem: isReady ? games.length === 0 && 'exhausted' : loadProblem,
    isLoading: status === 'loading',
    retry: () => dispatch(refreshPool()),
  };
}
