import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'status',
  initialState: { online: true, syncFailure: null, unsavedKeys: [] },
  reducers: {
    connectionChanged(state, { payload: online }) {
      state.online = online;
    },
    /** The payload is the `ApiFailure`'s kind, or null after a success. */
    syncEnded(state, { payload }) {
      state.syncFailure = payload;
    },
    saveEnded(state, { payload: { key, saved } }) {
      const others = state.unsavedKeys.filter((other) => other !== key);
      state.unsavedKeys = saved ? others : [...others, key];
    },
  },
});

export const { connectionChanged, syncEnded, saveEnded } = slice.actions;
export const status = slice.reducer;

export const selectOnline = (state) => state.status.online;
export const selectSyncFailure = (state) => state.status.syncFailure;
export const selectStorageFull = (state) => state.status.unsavedKeys.length > 0;
