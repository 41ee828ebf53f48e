import { gamesSeen } from './games.js';

/** Fetches one game afresh, with its cover's colour worked out. Rejects with an `ApiFailure`. */
export const fetchGame =
  (gameId) =>
  async (dispatch, _getState, { api }) => {
    const { data } = await api.get(`/games/${gameId}`);
    dispatch(gamesSeen([data]));
  };
