import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast, showToast } from '../../services/toast.js';
import { searchGames } from '../../store/catalogue/search.js';
import { selectOnline } from '../../store/status.js';

const SLOW_MS = 4000;

/** The catalogue can change between two pages, so a game may come twice. */
function withPage(games, page) {
  const shown = new Set(games.map(({ id }) => id));
  return [...games, ...page.filter(({ id }) => !shown.has(id))];
}

/**
 * Fetches the results for `query`, page by page. `results` stays the last good reply until a newer
 * one arrives or the query is emptied, so its own `query` says what it answers.
 */
export function useResults(query) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectOnline);
  const [results, setResults] = useState(null);
  // What is wanted of the server. It gains `done` or `failure` when answered.
  const [request, setRequest] = useState({ query, offset: 0 });

  if (request.query !== query) {
    setRequest({ query, offset: 0 });
    if (!query) setResults(null);
  }
  const retry = () => setRequest({ query, offset: request.offset });
  // Going offline reopens a failed request, so it is sent again on reconnecting.
  if (request.query === query && request.failure && !isOnline) retry();

  const isLoading = Boolean(request.query) && isOnline && !request.done && !request.failure;
  const warn = useEffectEvent((kind, problem) =>
    showToast({ kind, message: t(`search.problems.${problem}`) }),
  );

  useEffect(() => {
    if (!isLoading) return undefined;
    const controller = new AbortController();
    let isSlow = false;
    const slowTimer = setTimeout(() => {
      isSlow = true;
      warn('warning', 'slow');
    }, SLOW_MS);

    dispatch(searchGames(request.query, request.offset, controller.signal)).then(
      ({ games, nextOffset }) => {
        if (controller.signal.aborted) return;
        setRequest({ ...request, done: true });
        setResults((last) => ({
          query: request.query,
          games: request.offset > 0 ? withPage(last.games, games) : games,
          nextOffset,
        }));
      },
      ({ kind = 'server' }) => {
        if (controller.signal.aborted) return;
        isSlow = false;
        setRequest({ ...request, failure: kind });
        warn('error', 'failed');
      },
    );
    return () => {
      controller.abort();
      clearTimeout(slowTimer);
      if (isSlow) hideToast();
    };
  }, [dispatch, isLoading, request]);

  return {
    results,
    isLoading,
    isPaging: request.offset > 0,
    /** An `ApiFailure`'s kind. */
    failure: request.failure,
    retry,
    loadMore() {
      if (request.done && results.nextOffset) setRequest({ query, offset: results.nextOffset });
    },
  };
}
