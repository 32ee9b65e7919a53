import {commitRows} from '../persistence/commitRows';
import {syncRequested} from '../sync/syncSlice';
import {buildCorrectionRows} from './correctionRows';
import {findDependentItems} from './outboxDependencies';
import {
  deleteOutboxItem,
  enqueueOutboxItems,
  getSequenceBefore,
  ITEM_STATUSES,
  requeueOutboxItem,
} from './outboxItems';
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

export function discardOutboxItem(itemId) {
  return commitItemRows(itemId, buildDiscardRows);
}

/** Returns the rows that delete `item` and the items that depend on it. */
export function buildDiscardRows(state, item) {
  const dependentItems = findDependentItems(selectOutboxItems(state), item);
  return [item, ...dependentItems].map(deleteOutboxItem);
}

/**
 * Merges `payloadChanges` into a rejected item and queues it again, behind the
 * new `precedingItems`.
 */
export function correctOutboxItem(itemId, payloadChanges, precedingItems = []) {
  return commitItemRows(itemId, (state, item) => {
    const items = selectOutboxItems(state);
    const sequence = getSequenceBefore(items);
    return [
      ...enqueueOutboxItems(
        state,
        precedingItems.map(newItem => ({...newItem, sequence})),
      ),
      ...buildCorrectionRows(items, item, payloadChanges),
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
