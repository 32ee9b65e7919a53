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
      for (const id of [...subjectIds, ...(item.releasedIds ?? [])]) {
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

/** Returns the items that the server can never accept without `item`. */
export function findDependentItems(items, item) {
  const {customerId, siteId} = item.payload;
  const laterItems = items.filter(({sequence}) => sequence > item.sequence);
  switch (item.kind) {
    case 'createCustomer':
      // The customer's sites stay: the installer can give them another customer.
      return laterItems.filter(
        ({payload}) => payload.customerId === customerId && !payload.siteId,
      );
    case 'createSite':
      return laterItems.filter(({payload}) => payload.siteId === siteId);
    case 'saveConfiguration':
      return findConfigurationChain(laterItems, item.id);
    default:
      return [];
  }
}

function findConfigurationChain(laterItems, configurationId) {
  const chainIds = new Set([configurationId]);
  for (const item of laterItems) {
    if (chainIds.has(item.payload.baseConfigurationId)) {
      chainIds.add(item.id);
    }
  }
  return laterItems.filter(item => chainIds.has(item.id));
}
