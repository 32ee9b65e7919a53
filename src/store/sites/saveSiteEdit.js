import {nanoid} from '@reduxjs/toolkit';

import pickChangedFields from '../../utils/pickChangedFields';
import {buildCreateCustomerItem} from '../customers/customerThunks';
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
    const customerItems = [];
    if (newCustomer) {
      changedFields.customerId = nanoid();
      customerItems.push(
        buildCreateCustomerItem(changedFields.customerId, newCustomer),
      );
    }
    if (rejectedItem) {
      await dispatch(
        correctOutboxItem(rejectedItem.id, changedFields, customerItems),
      );
    } else if (Object.keys(changedFields).length > 0) {
      await dispatch(updateSite(site.id, changedFields, customerItems));
    }
  };
}
