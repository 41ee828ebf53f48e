/** A request that the server turns down on purpose. The caller gets `{code, message}`. */
export class Refusal extends Error {
  /**
   * @param {number} statusCode
   * @param {string} code Stable and in snake_case, for the app to act on.
   * @param {string} message The cause, in plain words.
   */
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
