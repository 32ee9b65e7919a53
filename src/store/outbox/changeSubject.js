import {selectCustomerById, selectSiteById} from '../records/recordSelectors';

/**
 * `{name, exists}` of the site or customer that an outbox payload changes. The
 * record is missing until the download that follows a forced sign-out.
 */
export function selectChangeSubject(state, {siteId, customerId}) {
  const record = siteId
    ? selectSiteById(state, siteId)
    : selectCustomerById(state, customerId);
  return {
    name: record?.name ?? (siteId ? 'Unknown site' : 'Unknown customer'),
    exists: record !== undefined && !record.deletedAt,
  };
}
