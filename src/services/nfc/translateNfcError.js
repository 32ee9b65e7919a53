import {NfcError as LibraryErrors} from 'react-native-nfc-manager';

import NfcError, {NFC_ERROR_CODES} from '../../pmu/NfcError';

// Typed errors have an empty message, so only their class identifies them.
const CODES_BY_ERROR_CLASS = new Map([
  [LibraryErrors.UserCancel, NFC_ERROR_CODES.cancelled],
  [LibraryErrors.Timeout, NFC_ERROR_CODES.timeout],
  [LibraryErrors.SystemBusy, NFC_ERROR_CODES.busy],
  [LibraryErrors.Unexpected, NFC_ERROR_CODES.busy],
  [LibraryErrors.RadioDisabled, NFC_ERROR_CODES.disabled],
  [LibraryErrors.UnsupportedFeature, NFC_ERROR_CODES.unsupported],
  // The build lacks the NFC entitlement.
  [LibraryErrors.SecurityViolation, NFC_ERROR_CODES.unsupported],
]);

const CODES_BY_MESSAGE = new Map([
  ['Duplicated registration', NFC_ERROR_CODES.busy],
  ['You can only issue one request at a time', NFC_ERROR_CODES.busy],
]);

export function translateNfcError(error) {
  if (error instanceof NfcError) {
    return error;
  }
  const code =
    CODES_BY_ERROR_CLASS.get(error.constructor) ??
    CODES_BY_MESSAGE.get(error.message) ??
    NFC_ERROR_CODES.tagLost;
  return new NfcError(code, {cause: error});
}
