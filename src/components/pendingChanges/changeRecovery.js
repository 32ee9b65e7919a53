import {ITEM_STATUSES} from '../../store/outbox/outboxItems';

const FIX_ROUTE_NAMES_BY_KIND = {
  createCustomer: 'CustomerForm',
  updateCustomer: 'CustomerForm',
  createSite: 'EditSite',
  updateSite: 'EditSite',
  replacePmu: 'ReplacePmu',
};

// The record has changed permanently, so neither a retry nor a fix can succeed.
const FINAL_ERROR_CODES = ['site_decommissioned', 'version_conflict'];

/** Returns `{name, params}` of the route that corrects `item`, or null. */
export function findFixRoute(item) {
  const {id: outboxItemId, kind, status, payload} = item;
  if (status !== ITEM_STATUSES.rejected || isRejectionFinal(item)) {
    return null;
  }
  const name = isSerialRejected(item)
    ? 'ReplacePmu'
    : FIX_ROUTE_NAMES_BY_KIND[kind];
  const {siteId, customerId} = payload;
  const subject = siteId ? {siteId} : {customerId};
  return name ? {name, params: {...subject, outboxItemId}} : null;
}

/** Whether sending `item` again unchanged can succeed, and is not under way. */
export function canRetry(item) {
  if (item.status !== ITEM_STATUSES.rejected) {
    return item.status === ITEM_STATUSES.failed || item.nextAttemptAt !== null;
  }
  return !isRejectionFinal(item) && item.lastError.code !== 'customer_deleted';
}

export function hasReachedPmu(item) {
  return item.payload.confirmedDeviceVersion !== undefined;
}

function isRejectionFinal({payload, lastError: {code}}) {
  // A site, unlike a change to the customer, can be given another customer.
  return code === 'customer_deleted'
    ? !payload.siteId
    : FINAL_ERROR_CODES.includes(code);
}

function isSerialRejected({lastError}) {
  return lastError.code === 'serial_in_use';
}
