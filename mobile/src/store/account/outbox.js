import { createSlice } from '@reduxjs/toolkit';
import { eventsRecorded } from './actions.js';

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
    /** The confirmed account is in storage, with every event up to the payload's time. */
    confirmationSaved(state, { payload: through }) {
      state.events = state.events.filter(({ at }) => at > through);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(eventsRecorded, (state, { payload }) => {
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
    }),
});

export const { rerankAnswered, confirmationSaved } = slice.actions;
export const outbox = slice.reducer;
