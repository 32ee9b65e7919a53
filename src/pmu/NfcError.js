export const NFC_ERROR_CODES = Object.freeze({
  /** The phone's NFC reader is in use, or a request did not settle. */
  busy: 'busy',
  /** The caller aborted the session, or the user closed the system sheet. */
  cancelled: 'cancelled',
  /** NFC is switched off. */
  disabled: 'disabled',
  /** The tag does not support NDEF. */
  notNdef: 'notNdef',
  /** The tag left the field, or another radio error occurred. */
  tagLost: 'tagLost',
  /** No tag was presented before the session expired. */
  timeout: 'timeout',
  /** The phone has no NFC hardware. */
  unsupported: 'unsupported',
});

/** A failure of the NFC service, independent of the tag's contents. */
export default class NfcError extends Error {
  constructor(code, options) {
    super(`NFC session failed with code "${code}"`, options);
    this.name = 'NfcError';
    this.code = code;
  }
}
