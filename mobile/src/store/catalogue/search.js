import { preferencesChanged, selectPreferences } from '../preferences.js';

const TIMEOUT_MS = 10_000;
const RECENT_SEARCHES = 6;

/** One page of results, as `{games, nextOffset}`. Rejects with an `ApiFailure`. */
export const searchGames =
  (q, offset, signal) =>
  async (_dispatch, _getState, { api }) => {
    const { data } = await api.get('/search', {
      params: { q, offset },
      signal,
      timeout: TIMEOUT_MS,
    });
    return data;
  };

export const selectRecentSearches = (state) => selectPreferences(state).recentSearches;

export const rememberSearch = (query) => (dispatch, getState) => {
  const others = selectRecentSearches(getState()).filter(
    (recent) => recent.toLowerCase() !== query.toLowerCase(),
  );
  dispatch(preferencesChanged({ recentSearches: [query, ...others].slice(0, RECENT_SEARCHES) }));
};

export const forgetSearches = () => preferencesChanged({ recentSearches: [] });
