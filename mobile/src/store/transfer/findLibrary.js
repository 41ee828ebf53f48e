import pRetry from 'p-retry';

const STEP_ROWS = 50;
const UPLOAD_TIMEOUT_MS = 120_000;
const RETRIES = { retries: 3, shouldRetry: ({ kind }) => ['busy', 'timeout'].includes(kind) };

/**
 * Has the server read a library and match its rows, a few at a time so that progress is real.
 * @param {ArrayBuffer | string} content A file's bytes, or pasted text.
 * @param {{signal: AbortSignal, onProgress: (progress: {rows: object[], total: number}) => void}} options
 * @returns A thunk that gives `{rows, leftOut}`, or rejects with an `ApiFailure`.
 */
export const findLibrary =
  (content, { signal, onProgress }) =>
  async (_dispatch, _getState, { api }) => {
    const post = (path, body, options) =>
      pRetry(() => api.post(path, body, { signal, ...options }), { ...RETRIES, signal });

    const { data: preview } = await post('/import/preview', content, {
      params: { limit: STEP_ROWS },
      headers: { 'Content-Type': 'text/plain; charset=utf-8' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    const { remaining, leftOut } = preview;
    const total = preview.rows.length + remaining.length;

    let { rows } = preview;
    for (let from = 0; from < remaining.length; from += STEP_ROWS) {
      onProgress({ rows, total });
      const step = await post('/import/matches', { rows: remaining.slice(from, from + STEP_ROWS) });
      rows = rows.concat(step.data.rows);
    }
    return { rows, leftOut };
  };

/** The games that one retyped title could mean, likeliest first. */
export const findTitle =
  (title) =>
  async (_dispatch, _getState, { api }) => {
    const { data } = await api.post('/import/matches', { rows: [{ title }] });
    return gamesFoundFor(data.rows[0]);
  };

export const gamesFoundFor = ({ match, candidates }) =>
  match ? [match, ...candidates] : candidates;
