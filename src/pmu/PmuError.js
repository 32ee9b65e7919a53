export const PMU_ERROR_CODES = Object.freeze({
  /** The tag is locked. */
  tagReadOnly: 'tagReadOnly',
  /** The command exceeds the tag's capacity. */
  tagTooSmall: 'tagTooSmall',
  /** The write started, and the PMU did not report the version that was sent. */
  unconfirmed: 'unconfirmed',
  /** The PMU's device version is neither expected nor consented to. */
  unexpectedVersion: 'unexpectedVersion',
  /** The tag holds no device record. */
  unsupportedTag: 'unsupportedTag',
  /** The tag reports another serial. */
  wrongPmu: 'wrongPmu',
});

/** A tap that was stopped by the tag's contents or by the site's records. */
export default class PmuError extends Error {
  constructor(code, details = {}, options = undefined) {
    super(`PMU operation failed with code "${code}"`, options);
    this.name = 'PmuError';
    this.code = code;
    this.details = details;
  }
}
