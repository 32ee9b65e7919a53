import {put} from 'redux-saga/effects';

import ApiError from '../../api/ApiError';
import {tokenRefused} from '../auth/authSlice';
import StorageError from '../persistence/StorageError';
import {syncFailed} from './syncSlice';

/** How long sync waits after an error before it tries again by itself. */
export const SYNC_ERROR_DELAY_MS = 30000;

/** Reports an ApiError or a StorageError to the store, and rethrows others. */
export function* reportSyncError(error) {
  if (!(error instanceof ApiError || error instanceof StorageError)) {
    throw error;
  }
  yield put(error.isUnauthorized ? tokenRefused() : syncFailed(error.code));
}
