import {selectCustomerById, selectSiteById} from '../records/recordSelectors';
import {selectHasPmuFault} from './siteSelectors';
import {selectSiteSyncState} from './syncStateSelectors';

/** A site has no customer record after its new customer was discarded. */
export const selectCustomerName = (state, customerId) =>
  selectCustomerById(state, customerId)?.name ?? 'No customer';

/** What a list row shows, as primitives for shallowEqual; null without the site. */
export function selectSiteSummary(state, siteId) {
  const site = selectSiteById(state, siteId);
  if (!site) {
    return null;
  }
  return {
    name: site.name,
    customerName: selectCustomerName(state, site.customerId),
    pmuSerial: site.pmuSerial,
    status: site.status,
    syncState: selectSiteSyncState(state, siteId),
    hasPmuFault: selectHasPmuFault(state, siteId),
  };
}
