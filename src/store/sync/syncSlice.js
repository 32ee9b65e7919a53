import {createAction, createSlice} from '@reduxjs/toolkit';

/** The optional payload is `{onSettled}`, called when that pull has ended. */
export const pullRequested = createAction('sync/pullRequested');
/** Sync now and Retry: replays the outbox at once, and pulls. */
export const syncRequested = createAction('sync/syncRequested');

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isPulling: false,
    pulledRecordCount: 0,
    errorCode: null,
    sendingItemId: null,
    isWritingPmu: false,
  },
  reducers: {
    pullStarted(state) {
      state.isPulling = true;
      state.pulledRecordCount = 0;
      state.errorCode = null;
    },
    pagePulled(state, {payload: recordCount}) {
      state.pulledRecordCount += recordCount;
    },
    pullEnded(state) {
      state.isPulling = false;
    },
    syncFailed(state, {payload: errorCode}) {
      state.errorCode = errorCode;
    },
    sendStarted(state, {payload: itemId}) {
      state.sendingItemId = itemId;
    },
    sendEnded(state) {
      state.sendingItemId = null;
    },
    pmuWriteStarted(state) {
      state.isWritingPmu = true;
    },
    pmuWriteEnded(state) {
      state.isWritingPmu = false;
    },
  },
});

export const {
  pullStarted,
  pagePulled,
  pullEnded,
  syncFailed,
  sendStarted,
  sendEnded,
  pmuWriteStarted,
  pmuWriteEnded,
} = syncSlice.actions;
export default syncSlice.reducer;
