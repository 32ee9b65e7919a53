import {FAILURE_CODES} from '../../constants/failureCodes';

/** The phone's storage refused a read or a write. */
export default class StorageError extends Error {
  constructor(operation, cause) {
    super(`storage.${operation} failed`, {cause});
    this.name = 'StorageError';
    this.code = FAILURE_CODES.storageFailed;
  }
}
