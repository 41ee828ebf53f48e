import { createSlice } from '@reduxjs/toolkit';

const RECENT_KEPT = 40;

/** The Duel tab during this visit. Nothing here is saved. */
const slice = createSlice({
  name: 'duel',
  initialState: {
    /** The pair on screen, with the id that its duel will have. */
    pair: null,
    /** Set from the tap until the next pair is shown. */
    winnerId: null,
    /** Where the two games of the last duel went. */
    outcome: null,
    recent: [],
    skipped: [],
  },
  reducers: {
    pairShown(state, { payload: pair }) {
      state.pair = pair;
      state.winnerId = null;
    },
    pairAnswered(state, { payload: { winnerId, outcome } }) {
      state.winnerId = winnerId;
      state.outcome = outcome;
      state.recent = [...state.recent, state.pair].slice(-RECENT_KEPT);
    },
    pairSkipped(state) {
      state.recent = [...state.recent, state.pair].slice(-RECENT_KEPT);
      state.skipped.push(state.pair);
    },
    answerUndone(state, { payload: duelId }) {
      state.outcome = null;
      state.recent = state.recent.filter(({ id }) => id !== duelId);
    },
    visitEnded(state) {
      state.skipped = [];
    },
  },
});

export const { pairShown, pairAnswered, pairSkipped, answerUndone, visitEnded } = slice.actions;
export const duel = slice.reducer;
