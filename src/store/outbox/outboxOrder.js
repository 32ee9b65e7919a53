import {isUserChange, ITEM_STATUSES} from './outboxItems';
import {getRemainingDelayMs} from './retrySchedule';

/**
 * Goes through `items`, oldest first, and returns:
 * - `nextItem`: the first item that can be sent at `now`, or null;
 * - `blockersByItemId`: for each blocked item, the skipped item it waits for;
 * - `retryDelayMs`: the time until the next retry is due, or null.
 */
export function planOutbox(items, now) {
  const blockersBySubjectId = new Map();
  const blockersByItemId = new Map();
  const retryDelaysMs = [];
  let nextItem = null;

  for (const item of items) {
    const subjectIds = getSubjectIds(item);
    const delayMs = getRemainingDelayMs(item, now);
    const blocker =
      item.kind !== 'recordPmuWriteAttempt' &&
      subjectIds.map(id => blockersBySubjectId.get(id)).find(Boolean);
    const isSkipped =
      blocker || delayMs > 0 || item.status !== ITEM_STATUSES.queued;

    if (blocker) {
      blockersByItemId.set(item.id, blocker);
    } else if (delayMs > 0) {
      retryDelaysMs.push(delayMs);
    }
    if (!isSkipped) {
      nextItem ??= item;
    } else if (isUserChange(item)) {
      for (const id of getBlockedSubjectIds(item)) {
        blockersBySubjectId.set(id, blocker || item);
      }
    }
  }

  const retryDelayMs =
    retryDelaysMs.length > 0 ? Math.min(...retryDelaysMs) : null;
  return {nextItem, blockersByItemId, retryDelayMs};
}

function getSubjectIds({payload}) {
  const {customerId, siteId, pmuSerial, previousPmuSerial} = payload;
  return [customerId, siteId, pmuSerial, previousPmuSerial].filter(Boolean);
}

function getBlockedSubjectIds(item) {
  // The change that frees a refused serial must be able to pass.
  const refusedSerial =
    item.lastError?.code === 'serial_in_use' && item.payload.pmuSerial;
  return [...getSubjectIds(item), ...(item.releasedIds ?? [])].filter(
    id => id !== refusedSerial,
  );
}
