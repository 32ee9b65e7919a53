import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import {selectIsOffline} from '../connectivity/connectivitySelectors';
import {buildConflictDraftRow} from '../drafts/configurationDraftRows';
import {
  deleteOutboxItem,
  enqueueOutboxItems,
  isUserChange,
  ITEM_STATUSES,
  putOutboxItem,
} from './outboxItems';
import {findDependentItems} from './outboxDependencies';
import {selectOutboxItemById, selectOutboxItems} from './outboxSelectors';
import {addFailedAttempt} from './retrySchedule';

/** Returns the rows that follow from sending `itemId` and getting `error`. */
export function buildSendFailureRows(state, itemId, error) {
  const storedItem = selectOutboxItemById(state, itemId);
  if (!storedItem) {
    return [];
  }
  const {code, fieldErrors} = error;
  const item = {...storedItem, lastError: {code, fieldErrors}};

  // A write attempt is never given up: it keeps the site from showing Synced.
  if (error.isRetryable || item.kind === 'recordPmuWriteAttempt') {
    return selectIsOffline(state)
      ? []
      : buildItemRows(state, addFailedAttempt(item, Date.now()));
  }
  if (!isUserChange(item)) {
    return [deleteOutboxItem(item)];
  }
  if (code === 'version_conflict' && item.payload.baseConfigurationId) {
    return buildConflictRows(state, item);
  }
  return buildItemRows(state, {
    ...item,
    status: ITEM_STATUSES.rejected,
    nextAttemptAt: null,
  });
}

/** Stores `item`, and reports a site's change to its history when it first fails. */
function buildItemRows(state, item) {
  const {siteId} = item.payload;
  const shouldReport =
    item.status !== ITEM_STATUSES.queued &&
    !item.isFailureReported &&
    isUserChange(item) &&
    siteId !== undefined;
  if (!shouldReport) {
    return [putOutboxItem(item)];
  }
  const note = getSyncErrorMessage(item.lastError.code).title;
  return [
    putOutboxItem({...item, isFailureReported: true}),
    ...enqueueOutboxItems(state, [
      {kind: 'recordSyncFailure', payload: {siteId, note}},
    ]),
  ];
}

/** Moves `item` and the changes built on it from the outbox into the draft. */
function buildConflictRows(state, item) {
  const items = [item, ...findDependentItems(selectOutboxItems(state), item)];
  return [buildConflictDraftRow(state, items), ...items.map(deleteOutboxItem)];
}
