import { create, isCancel } from 'axios';

const TIMEOUT_MS = 20_000;

/**
 * Why a call failed, as one of a few kinds that a screen can act on.
 * @property {'offline' | 'timeout' | 'busy' | 'unauthorized' | 'refused' | 'server' | 'cancelled'} kind
 * @property {string} [code] The server's own word for a refusal.
 * @property {object} [details] The whole reply.
 * @property {number} [retryAfter] Seconds, when the server named a wait.
 */
export class ApiFailure extends Error {
  constructor(error) {
    const { response } = error;
    super(response?.data?.message ?? error.message);
    this.kind = kindOf(error);
    this.status = response?.status;
    this.code = response?.data?.code;
    this.details = response?.data;
    this.retryAfter = Number(response?.headers?.['retry-after']) || undefined;
  }
}

/** React Native on Android reports OkHttp's call timeout as a network error with this text. */
const isTimeout = ({ code, request }) =>
  code === 'ETIMEDOUT' || (code === 'ERR_NETWORK' && request?.responseText === 'timeout');

function kindOf(error) {
  if (isCancel(error)) return 'cancelled';
  if (isTimeout(error)) return 'timeout';
  const status = error.response?.status;
  if (!status) return 'offline';
  if (status === 401) return 'unauthorized';
  if (status === 429 || status === 503) return 'busy';
  return status >= 400 && status < 500 ? 'refused' : 'server';
}

/**
 * An axios instance for one session, or for none. Its calls reject with an `ApiFailure`.
 * @param {{apiUrl: string, sessionToken?: string, onUnauthorized?: () => void}} options
 */
export function createApi({ apiUrl, sessionToken, onUnauthorized }) {
  const api = create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    // A Wi-Fi sign-in page answers 200 too, and must not pass for the server's reply.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });
  api.interceptors.response.use(undefined, (error) => {
    const failure = new ApiFailure(error);
    if (failure.kind === 'unauthorized') onUnauthorized?.();
    throw failure;
  });
  return api;
}
