import {isAnyOf} from '@reduxjs/toolkit';
import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  getContext,
  put,
  putResolve,
  race,
  select,
  take,
} from 'redux-saga/effects';

import {selectToken} from '../auth/authSelectors';
import {selectIsOffline} from '../connectivity/connectivitySelectors';
import {
  appForegrounded,
  connectionRestored,
} from '../connectivity/connectivitySlice';
import {putRow} from '../persistence/tables';
import {reportSyncError, SYNC_ERROR_DELAY_MS} from './reportSyncError';
import {
  FEED_POSITION_ROW_ID,
  selectCursor,
  selectLastSyncedAt,
  selectSyncErrorCode,
} from './syncSelectors';
import {
  pagePulled,
  pullEnded,
  pullRequested,
  pullStarted,
  syncRequested,
} from './syncSlice';
import {commitServerRecords} from './syncThunks';

const isPullTrigger = isAnyOf(
  pullRequested,
  syncRequested,
  connectionRestored,
  appForegrounded,
);

/** Pulls at once, then on demand. Triggers during a pull share the next one. */
export function* runPulls() {
  const channel = yield actionChannel(isPullTrigger, buffers.expanding());
  try {
    let triggers = [];
    while (true) {
      yield call(pullIfOnline);
      triggers.forEach(trigger => trigger.payload?.onSettled?.());
      triggers = yield call(takeTriggers, channel);
    }
  } finally {
    channel.close();
  }
}

function* takeTriggers(channel) {
  const hasFailed = Boolean(yield select(selectSyncErrorCode));
  const {trigger} = yield race({
    trigger: take(channel),
    ...(hasFailed && {retry: delay(SYNC_ERROR_DELAY_MS)}),
  });
  return trigger ? [trigger, ...(yield flush(channel))] : [];
}

function* pullIfOnline() {
  if (yield select(selectIsOffline)) {
    return;
  }
  yield put(pullStarted());
  try {
    yield call(fetchChanges);
  } catch (error) {
    yield call(reportSyncError, error);
  }
  yield put(pullEnded());
}

function* fetchChanges() {
  const {api} = yield getContext('services');
  const token = yield select(selectToken);
  let page;
  do {
    const since = yield select(selectCursor);
    page = yield call(api.fetchChanges, {token, since});
    yield putResolve(commitPage(page));
    yield put(pagePulled(Object.values(page.changedRecords).flat().length));
  } while (page.hasMore);
}

function commitPage({changedRecords, cursor, hasMore}) {
  return commitServerRecords(changedRecords, state => [
    putRow('changeFeed', FEED_POSITION_ROW_ID, {
      cursor,
      lastSyncedAt: hasMore
        ? selectLastSyncedAt(state)
        : new Date().toISOString(),
    }),
  ]);
}
