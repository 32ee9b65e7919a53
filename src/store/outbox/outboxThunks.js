import {commitRows} from '../persistence/commitRows';
import {syncRequested} from '../sync/syncSlice';
import {
  deleteOutboxItem,
  enqueueOutboxItems,
  ITEM_STATUSES,
  putOutboxItem,
  requeueOutboxItem,
} from './outboxItems';
import {findDependentItems} from './outboxOrder';
import {selectOutboxItemById, selectOutboxItems} from './outboxSelectors';

/** Stores one new item, built from the state by `buildItem`. */
export function commitOutboxItem(buildItem) {
  return commitRows(state => enqueueOutboxItems(state, [buildItem(state)]));
}

/** Makes every item due now, except those that the server rejected. */
export function replayOutbox() {
  return commitRows(state =>
    selectOutboxItems(state)
      .filter(
        item =>
          item.status === ITEM_STATUSES.failed || item.nextAttemptAt !== null,
      )
      .map(requeueOutboxItem),
  );
}

/** Sends an item again unchanged, even a rejected one, and replays the rest. */
export function retryOutboxItem(itemId) {
  return async dispatch => {
    await dispatch(
      commitItemRows(itemId, (state, item) => [requeueOutboxItem(item)]),
    );
    dispatch(syncRequested());
  };
}

/** Deletes an item and the items that depend on it. */
export function discardOutboxItem(itemId) {
  return commitItemRows(itemId, (state, item) =>
    [item, ...findDependentItems(selectOutboxItems(state), item)].map(
      deleteOutboxItem,
    ),
  );
}

/** Merges `payloadChanges` into a rejected item and queues it again. */
export function correctOutboxItem(itemId, payloadChanges) {
  return commitItemRows(itemId, (state, item) => {
    const items = selectOutboxItems(state);
    const payload = mergePayload(item.payload, payloadChanges);
    return [
      requeueOutboxItem({...item, payload, lastError: null}),
      ...moveCustomerCreationFirst(items, payload.customerId),
      ...correctLaterSerials(items, item, payload.pmuSerial),
    ];
  });
}

/** Commits nothing if the item left the outbox while the screen showed it. */
function commitItemRows(itemId, buildRowChanges) {
  return commitRows(state => {
    const item = selectOutboxItemById(state, itemId);
    return item ? buildRowChanges(state, item) : [];
  });
}

function mergePayload(payload, payloadChanges) {
  const {pmuSerial = payload.pmuSerial} = payloadChanges;
  const mergedPayload = {...payload};
  if (pmuSerial !== payload.pmuSerial) {
    // What was read from or written to one PMU says nothing about another.
    delete mergedPayload.reading;
    delete mergedPayload.confirmedDeviceVersion;
  }
  return {...mergedPayload, ...payloadChanges};
}

/** The corrected item may now name a customer that was queued after it. */
function moveCustomerCreationFirst(items, customerId) {
  return items
    .filter(
      ({kind, status, payload}) =>
        kind === 'createCustomer' &&
        status !== ITEM_STATUSES.rejected &&
        payload.customerId === customerId,
    )
    .map(item => putOutboxItem({...item, sequence: items[0].sequence - 1}));
}

/** Later settings for the same site follow a corrected serial. */
function correctLaterSerials(items, correctedItem, pmuSerial) {
  return items
    .filter(
      ({kind, sequence, payload}) =>
        kind === 'saveConfiguration' &&
        sequence > correctedItem.sequence &&
        payload.siteId === correctedItem.payload.siteId &&
        payload.pmuSerial === correctedItem.payload.pmuSerial,
    )
    .map(item =>
      putOutboxItem({
        ...item,
        payload: mergePayload(item.payload, {pmuSerial}),
      }),
    );
}
