import {createSelector} from '@reduxjs/toolkit';

import {ITEM_STATUSES} from '../outbox/outboxItems';
import {selectPendingChanges} from '../outbox/outboxSelectors';
import {SYNC_STATES} from '../sites/syncStateSelectors';

// A customer's later changes wait for the oldest, so only that one can fail.
const selectOldestChangesByCustomerId = createSelector(
  [selectPendingChanges],
  items =>
    new Map(
      items
        .filter(item => item.payload.siteId === undefined)
        .map(item => [item.payload.customerId, item])
        .reverse(),
    ),
);

/** The change to the customer that is out of retries or was rejected, or null. */
export function selectCustomerFailedChange(state, customerId) {
  const item = selectOldestChangesByCustomerId(state).get(customerId);
  return item && item.status !== ITEM_STATUSES.queued ? item : null;
}

export function selectCustomerSyncState(state, customerId) {
  if (selectCustomerFailedChange(state, customerId)) {
    return SYNC_STATES.failed;
  }
  return selectOldestChangesByCustomerId(state).has(customerId)
    ? SYNC_STATES.pending
    : SYNC_STATES.synced;
}
