import { createSlice } from '@reduxjs/toolkit';
import { connectionChanged } from '../status.js';

const AT_REST = {
  isLoading: false,
  /** @type {'busy' | 'offline' | 'failed' | null} It stays up through retries, until one works. */
  problem: null,
  failures: 0,
  /** The time before which the server asked to be left alone. */
  quietUntil: 0,
  retryAt: null,
};

const slice = createSlice({
  name: 'discover',
  initialState: {
    /** @type {{id: string, game: object, because: import('@laurel/rules').Because}[]} */
    cards: [],
    /** What the cards were chosen from, as `selectBasis` gave it then. */
    basis: null,
    dealtAt: null,
    request: AT_REST,
  },
  reducers: {
    cardsRequested({ request }) {
      request.isLoading = true;
      request.retryAt = null;
    },
    cardsDealt(state, { payload: { cards, basis, at } }) {
      return { ...state, cards, basis, dealtAt: at, request: AT_REST };
    },
    cardsFailed(state, { payload: { problem, quietUntil, retryAt } }) {
      const failures = state.request.failures + 1;
      state.request = { isLoading: false, problem, failures, quietUntil, retryAt };
    },
    askedTooSoon({ request }) {
      request.retryAt = request.quietUntil;
    },
    /** Newer cards may have been dealt without it, between an answer and its Undo. */
    cardTakenBack({ cards }, { payload: card }) {
      if (!cards.some(({ id }) => id === card.id)) cards.unshift(card);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectionChanged, ({ request }, { payload: online }) => {
      if (online && request.problem === 'offline') request.retryAt = request.quietUntil;
    }),
});

export const { cardsRequested, cardsDealt, cardsFailed, askedTooSoon, cardTakenBack } =
  slice.actions;
export const discover = slice.reducer;
