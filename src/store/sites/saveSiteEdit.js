import pickChangedFields from '../../utils/pickChangedFields';
import {createCustomer} from '../customers/customerThunks';
import {correctOutboxItem} from '../outbox/outboxThunks';
import {updateSite} from './siteThunks';

/**
 * Saves the `fields` that differ from `base`, the result of selectSiteEditBase.
 * A `newCustomer` is created first and becomes the site's customer.
 */
export function saveSiteEdit(base, fields, newCustomer) {
  const {site, rejectedItem} = base;
  return async dispatch => {
    const changedFields = pickChangedFields(site, fields);
    if (newCustomer) {
      changedFields.customerId = await dispatch(createCustomer(newCustomer));
    }
    if (rejectedItem) {
      await dispatch(correctOutboxItem(rejectedItem.id, changedFields));
    } else if (Object.keys(changedFields).length > 0) {
      await dispatch(updateSite(site.id, changedFields));
    }
  };
}
