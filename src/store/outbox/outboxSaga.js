import {isAnyOf} from '@reduxjs/toolkit';
import {
  call,
  delay,
  getContext,
  put,
  putResolve,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import ApiError from '../../api/ApiError';
import {selectToken} from '../auth/authSelectors';
import {selectIsOffline} from '../connectivity/connectivitySelectors';
import {
  appForegrounded,
  connectionRestored,
} from '../connectivity/connectivitySlice';
import {commitRows} from '../persistence/commitRows';
import {rowsCommitted} from '../persistence/tablesReducer';
import {reportSyncError, SYNC_ERROR_DELAY_MS} from '../sync/reportSyncError';
import {selectIsWritingPmu} from '../sync/syncSelectors';
import {
  pmuWriteEnded,
  pullRequested,
  sendEnded,
  sendStarted,
  syncRequested,
} from '../sync/syncSlice';
import {commitServerRecords} from '../sync/syncThunks';
import {deleteOutboxItem} from './outboxItems';
import {planOutbox} from './outboxOrder';
import {selectOutboxItems} from './outboxSelectors';
import {replayOutbox} from './outboxThunks';
import {buildSendFailureRows} from './sendFailureRows';

const isReplayTrigger = isAnyOf(syncRequested, connectionRestored);
const isSendTrigger = isAnyOf(
  isReplayTrigger,
  rowsCommitted,
  appForegrounded,
  pmuWriteEnded,
);

const selectCanSend = state =>
  !selectIsOffline(state) && !selectIsWritingPmu(state);

/** Sends the outbox, one item at a time. */
export function* runOutbox() {
  yield takeEvery(isReplayTrigger, handleReplayTrigger);
  while (true) {
    const items = (yield select(selectCanSend))
      ? yield select(selectOutboxItems)
      : [];
    const {nextItem, retryDelayMs} = planOutbox(items, Date.now());
    if (nextItem) {
      yield call(processItem, nextItem);
    } else {
      yield call(waitForSendTrigger, retryDelayMs);
    }
  }
}

function* handleReplayTrigger() {
  try {
    yield putResolve(replayOutbox());
  } catch (error) {
    yield call(reportSyncError, error);
  }
}

function* waitForSendTrigger(timeoutMs) {
  yield race({
    trigger: take(isSendTrigger),
    ...(timeoutMs !== null && {timeout: delay(timeoutMs)}),
  });
}

function* processItem(item) {
  yield put(sendStarted(item.id));
  try {
    yield call(sendItem, item);
    yield put(sendEnded());
  } catch (error) {
    // The token was refused, or the result could not be stored. The item is
    // unchanged, and sending it again is safe.
    yield put(sendEnded());
    yield call(reportSyncError, error);
    yield call(waitForSendTrigger, SYNC_ERROR_DELAY_MS);
  }
}

function* sendItem(item) {
  const {api} = yield getContext('services');
  const token = yield select(selectToken);
  try {
    const {changedRecords} = yield call(api.sendOutboxItem, {token, item});
    yield putResolve(
      commitServerRecords(changedRecords, () => [deleteOutboxItem(item)]),
    );
  } catch (error) {
    if (!(error instanceof ApiError) || error.isUnauthorized) {
      throw error;
    }
    yield putResolve(
      commitRows(state => buildSendFailureRows(state, item.id, error)),
    );
    if (!error.isRetryable) {
      // A refusal means that this phone's records are out of date.
      yield put(pullRequested());
    }
  }
}
