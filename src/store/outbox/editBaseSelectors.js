import {selectCustomerById, selectSiteById} from '../records/recordSelectors';
import {findLaterUpdates} from './outboxDependencies';
import {ITEM_STATUSES} from './outboxItems';
import {selectOutboxItemById, selectPendingChanges} from './outboxSelectors';

// A form compares its values with the base that it opened on. Both selectors
// return new objects: call them once, not through useSelector.
//
// A rejected item blocks later changes to its record, so every edit of that
// record corrects the item, whether or not `outboxItemId` names it.

/** Returns `{customer, rejectedItem}`; `customer` is undefined for a new one. */
export function selectCustomerEditBase(state, {customerId, outboxItemId}) {
  const rejectedItem = outboxItemId
    ? selectOutboxItemById(state, outboxItemId)
    : selectRejectedItems(state, ['createCustomer', 'updateCustomer']).find(
        item => item.payload.customerId === customerId,
      );
  const customer = selectCustomerById(
    state,
    rejectedItem?.payload.customerId ?? customerId,
  );
  return {customer: applyPayloads(state, customer, rejectedItem), rejectedItem};
}

/** Returns `{site, rejectedItem}`. */
export function selectSiteEditBase(state, {siteId, outboxItemId}) {
  const rejectedItem = outboxItemId
    ? selectOutboxItemById(state, outboxItemId)
    : selectRejectedItems(state, ['createSite', 'updateSite']).find(
        item => item.payload.siteId === siteId,
      );
  const site = selectSiteById(state, siteId);
  return {site: applyPayloads(state, site, rejectedItem), rejectedItem};
}

function selectRejectedItems(state, kinds) {
  return selectPendingChanges(state).filter(
    item => item.status === ITEM_STATUSES.rejected && kinds.includes(item.kind),
  );
}

/** Returns `record` with `rejectedItem` applied, and the edits made after it. */
function applyPayloads(state, record, rejectedItem) {
  if (!rejectedItem) {
    return record;
  }
  const updates = findLaterUpdates(selectPendingChanges(state), rejectedItem);
  const payloads = [rejectedItem, ...updates].map(item => item.payload);
  return Object.assign({}, record, ...payloads);
}
