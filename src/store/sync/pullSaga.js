import {isAnyOf} from '@reduxjs/toolkit';
import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  cancelled,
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

// A commit rewrites the history of each site that it touches, so a download
// commits many pages at once. This bounds the memory that they take.
const RECORDS_PER_COMMIT = 60000;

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
  let pages;
  do {
    pages = [];
    try {
      yield call(fetchPagesInto, pages);
    } finally {
      // After a failed request, the next pull continues behind these pages.
      if (pages.length > 0 && !(yield cancelled())) {
        yield putResolve(commitPages(pages));
      }
    }
  } while (pages.at(-1).hasMore);
}

function* fetchPagesInto(pages) {
  const {api} = yield getContext('services');
  const token = yield select(selectToken);
  let page = {cursor: yield select(selectCursor), hasMore: true};
  let recordCount = 0;
  while (page.hasMore && recordCount < RECORDS_PER_COMMIT) {
    page = yield call(api.fetchChanges, {token, since: page.cursor});
    pages.push(page);
    const pageRecordCount = Object.values(page.changedRecords).flat().length;
    recordCount += pageRecordCount;
    yield put(pagePulled(pageRecordCount));
  }
}

function commitPages(pages) {
  const {cursor, hasMore} = pages.at(-1);
  const changedRecords = Object.fromEntries(
    Object.keys(pages[0].changedRecords).map(collection => [
      collection,
      pages.flatMap(page => page.changedRecords[collection]),
    ]),
  );
  return commitServerRecords(changedRecords, state => [
    putRow('changeFeed', FEED_POSITION_ROW_ID, {
      cursor,
      lastSyncedAt: hasMore
        ? selectLastSyncedAt(state)
        : new Date().toISOString(),
    }),
  ]);
}
