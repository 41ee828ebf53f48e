import { createSlice } from '@reduxjs/toolkit';

/** What this phone remembers for the account without telling the server. */
const slice = createSlice({
  name: 'preferences',
  initialState: {
    rankingView: 'all',
    platformFilter: 'all',
    recentSearches: [],
    weeklyOffered: false,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = slice.actions;
export const preferences = slice.reducer;
export const selectPreferences = (state) => state.preferences;
