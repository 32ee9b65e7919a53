export const FEED_POSITION_ROW_ID = 'position';

const selectFeedPosition = state =>
  state.tables.changeFeed[FEED_POSITION_ROW_ID];

export const selectCursor = state => selectFeedPosition(state)?.cursor;

/** When a pull last reached the end of the change feed; null before the first. */
export const selectLastSyncedAt = state =>
  selectFeedPosition(state)?.lastSyncedAt ?? null;

export const selectHasCompletedFirstDownload = state =>
  selectLastSyncedAt(state) !== null;

export const selectPulledRecordCount = state => state.sync.pulledRecordCount;

/** The code of the ApiError or StorageError that stopped the last sync. */
export const selectSyncErrorCode = state => state.sync.errorCode;

export const selectSendingItemId = state => state.sync.sendingItemId;

export const selectIsSyncing = state =>
  state.sync.isPulling || selectSendingItemId(state) !== null;

export const selectIsWritingPmu = state => state.sync.isWritingPmu;
