import {isAnyOf} from '@reduxjs/toolkit';
import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  delay,
  getContext,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';

import {selectToken} from '../auth/authSelectors';
import {
  selectIsForeground,
  selectIsOffline,
} from '../connectivity/connectivitySelectors';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
} from '../connectivity/connectivitySlice';
import {reportSyncError} from './reportSyncError';
import {pullRequested} from './syncSlice';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;

const selectCanConnect = state =>
  selectIsForeground(state) && !selectIsOffline(state);

/** Keeps a socket open while the app is online and in the foreground. */
export function* runRealtime() {
  while (true) {
    if (yield select(selectCanConnect)) {
      yield race([
        take(isAnyOf(appBackgrounded, connectionLost)),
        call(reconnectWithBackoff),
      ]);
    } else {
      yield take(isAnyOf(appForegrounded, connectionRestored));
    }
  }
}

function* reconnectWithBackoff() {
  let delayMs = MIN_RECONNECT_DELAY_MS;
  while (true) {
    const {wasAccepted, isTokenRefused} = yield call(listenUntilClosed);
    if (isTokenRefused) {
      yield call(verifyToken);
    }
    if (wasAccepted) {
      delayMs = MIN_RECONNECT_DELAY_MS;
    }
    // The jitter spreads the reconnections after a server restart.
    yield delay(delayMs * (0.5 + Math.random() / 2));
    delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
  }
}

function* listenUntilClosed() {
  const {realtime} = yield getContext('services');
  const token = yield select(selectToken);
  const channel = eventChannel(
    emit =>
      realtime.openSocket({
        token,
        onAnnouncement: () => emit({isClosed: false}),
        onClose: ({isTokenRefused}) => emit({isClosed: true, isTokenRefused}),
      }),
    buffers.expanding(),
  );
  try {
    let wasAccepted = false;
    while (true) {
      const {isClosed, isTokenRefused} = yield take(channel);
      if (isClosed) {
        return {wasAccepted, isTokenRefused};
      }
      wasAccepted = true;
      yield put(pullRequested());
    }
  } finally {
    channel.close();
  }
}

/** Only the API's own 401 ends a session. */
function* verifyToken() {
  const {api} = yield getContext('services');
  try {
    yield call(api.fetchCurrentUser, {token: yield select(selectToken)});
  } catch (error) {
    yield call(reportSyncError, error);
  }
}
