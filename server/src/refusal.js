/** A request that the server turns down on purpose. The caller gets `{code, message}`. */
export class Refusal extends Error {
  /**
   * @param {number} statusCode
   * @param {string} code Stable and in snake_case, for the app to act on.
   * @param {string} message The cause, in plain words.
   * @param {{retryAfter?: number}} [options] `retryAfter` is the Retry-After header, in seconds.
   */
  constructor(statusCode, code, message, { retryAfter } = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfter = retryAfter;
  }
}
