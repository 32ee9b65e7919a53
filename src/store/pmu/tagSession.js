import {getFailureMessage, NFC_PROMPTS} from '../../constants/pmuMessages';
import NfcError from '../../pmu/NfcError';
import PmuError from '../../pmu/PmuError';
import StorageError from '../persistence/StorageError';

const EXPECTED_ERROR_TYPES = [NfcError, PmuError, StorageError];

/** Waits for one tap and resolves with the result of `handleTag(tag)`. */
export function runTagSession(nfc, signal, handleTag) {
  return nfc.runTagSession(
    {prompt: NFC_PROMPTS.waiting, signal, describeError},
    handleTag,
  );
}

/** Converts an expected error to `{code, ...details}`, and rethrows others. */
export function toFailure(error) {
  if (!isExpectedError(error)) {
    throw error;
  }
  return {code: error.code, ...error.details};
}

function isExpectedError(error) {
  return EXPECTED_ERROR_TYPES.some(errorType => error instanceof errorType);
}

function describeError(error) {
  return isExpectedError(error)
    ? getFailureMessage(toFailure(error)).title
    : 'Something went wrong';
}
