/** The code of a request that got no answer from the API. */
export const UNREACHABLE = 'unreachable';

export default class ApiError extends Error {
  /**
   * @param {import('./schema').components['schemas']['Error']} body
   * @param {{status?: number, cause?: unknown}} options `status` is absent when
   *   the API did not answer.
   */
  constructor({code, message, fieldErrors}, {status, cause} = {}) {
    super(message, {cause});
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.status = status;
  }

  get isUnauthorized() {
    return this.status === 401;
  }

  /** Whether the same request may succeed later. */
  get isRetryable() {
    return (
      this.code === UNREACHABLE || this.status === 429 || this.status >= 500
    );
  }
}
