import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'glance',
  initialState: {
    /** @type {import('./result.js').Result[]} What the latest answers from the inbox did. */
    results: [],
  },
  reducers: {
    answersTaken: (_, { payload: results }) => ({ results }),
  },
});

export const { answersTaken } = slice.actions;
export const glance = slice.reducer;
