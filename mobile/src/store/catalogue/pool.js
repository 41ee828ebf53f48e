import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

const FRESH_FOR_MS = 60 * 60 * 1000;

/** Copies the top pool and the platforms to the phone, unless the copy is fresh. */
export const refreshPool = createAsyncThunk(
  'pool/refresh',
  async (_, { extra: { api, now } }) => {
    const [pool, platforms] = await Promise.all([api.get('/top-pool'), api.get('/platforms')]);
    return { ...pool.data, ...platforms.data, fetchedAt: now() };
  },
  {
    condition(_, { getState, extra: { now } }) {
      const { games, fetchedAt, status } = getState().pool;
      const isFresh = games.length > 0 && Math.abs(now() - fetchedAt) < FRESH_FOR_MS;
      return status !== 'loading' && !isFresh;
    },
  },
);

export const pool = createSlice({
  name: 'pool',
  initialState: { games: [], starterIds: [], platforms: [], fetchedAt: 0, status: 'idle' },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(refreshPool.pending, (state) => {
        state.status = 'loading';
      })
      .addCase(refreshPool.rejected, (state) => {
        state.status = 'failed';
      })
      .addCase(refreshPool.fulfilled, (_, { payload }) => ({ ...payload, status: 'idle' })),
}).reducer;
