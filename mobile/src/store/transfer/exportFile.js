import { syncNow } from '../sync/loop.js';

const DOWNLOAD_TIMEOUT_MS = 120_000;

const FORMATS = {
  csv: {
    file: 'ranking.csv',
    mimeType: 'text/csv',
    responseType: 'text',
    // Decoding a reply drops the byte-order mark, which Excel needs to show accents.
    toText: (data) => data.replace(/^\uFEFF?/, '\uFEFF'),
  },
  json: {
    file: 'account.json',
    mimeType: 'application/json',
    responseType: 'json',
    toText: (data) => JSON.stringify(data),
  },
};

/**
 * Sends whatever is waiting, so that the file is complete, and then fetches it.
 * @param {keyof FORMATS} format
 * @returns A thunk that gives a file for the sharing service, or rejects with an `ApiFailure`.
 */
export const exportFile =
  (format) =>
  async (dispatch, _getState, { api, now }) => {
    const { file, mimeType, responseType, toText } = FORMATS[format];
    await dispatch(syncNow());
    const { data } = await api.get(`/export/${file}`, {
      responseType,
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const day = new Date(now()).toISOString().slice(0, 10);
    return { name: `laurel-${day}-${file}`, mimeType, text: toText(data) };
  };
