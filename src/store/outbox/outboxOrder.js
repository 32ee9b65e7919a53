import {isUserChange, ITEM_STATUSES} from './outboxItems';
import {getRemainingDelayMs} from './retrySchedule';

/**
 * Goes through `items`, oldest first, and returns:
 * - `nextItem`: the first item that can be sent at `now`, or null;
 * - `blockedItemIds`: the items that wait behind a skipped item;
 * - `retryDelayMs`: the time until the next retry is due, or null.
 */
export function planOutbox(items, now) {
  const blockedSubjectIds = new Set();
  const blockedItemIds = new Set();
  const retryDelaysMs = [];
  let nextItem = null;

  for (const item of items) {
    const subjectIds = getSubjectIds(item);
    const delayMs = getRemainingDelayMs(item, now);
    const isBlocked =
      item.kind !== 'recordPmuWriteAttempt' &&
      subjectIds.some(id => blockedSubjectIds.has(id));
    const isSkipped =
      isBlocked || delayMs > 0 || item.status !== ITEM_STATUSES.queued;

    if (isBlocked) {
      blockedItemIds.add(item.id);
    } else if (delayMs > 0) {
      retryDelaysMs.push(delayMs);
    }
    if (!isSkipped) {
      nextItem ??= item;
    } else if (isUserChange(item)) {
      subjectIds.forEach(id => blockedSubjectIds.add(id));
      item.releasedIds?.forEach(id => blockedSubjectIds.add(id));
    }
  }

  const retryDelayMs =
    retryDelaysMs.length > 0 ? Math.min(...retryDelaysMs) : null;
  return {nextItem, blockedItemIds, retryDelayMs};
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
