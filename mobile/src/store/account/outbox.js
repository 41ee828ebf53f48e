import { createSlice } from '@reduxjs/toolkit';
import { eventsRecorded } from './actions.js';
import { confirmsAccount } from './reducers.js';

const ONLY_LATEST_MATTERS = ['snapshot', 'widgetQueue'];
const GLANCE_ORIGINS = ['widget', 'notification'];
const GLANCE_IDS_KEPT = 100;

const slice = createSlice({
  name: 'outbox',
  initialState: {
    events: [],
    /** The answers of a re-rank under way, kept in case the app is killed. */
    rerank: null,
    /** Saved in one value with the events, so an answer from the inbox is never taken twice. */
    glanceIds: [],
  },
  reducers: {
    rerankAnswered(state, { payload }) {
      state.rerank = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(eventsRecorded, (state, { payload }) => {
        for (const event of payload.events) {
          if (ONLY_LATEST_MATTERS.includes(event.type)) {
            state.events = state.events.filter(({ type }) => type !== event.type);
          }
          if (GLANCE_ORIGINS.includes(event.origin)) {
            state.glanceIds = [...state.glanceIds, event.id].slice(-GLANCE_IDS_KEPT);
          }
          if (event.type === 'series') state.rerank = null;
          state.events.push(event);
        }
      })
      .addMatcher(confirmsAccount, (state, { payload }) => {
        state.events = state.events.filter(({ at }) => at > payload.through);
      }),
});

export const { rerankAnswered } = slice.actions;
export const outbox = slice.reducer;
