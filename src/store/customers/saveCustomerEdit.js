import {nanoid} from '@reduxjs/toolkit';

import pickChangedFields from '../../utils/pickChangedFields';
import {enqueueOutboxItems} from '../outbox/outboxItems';
import {buildDiscardRows, correctOutboxItem} from '../outbox/outboxThunks';
import {commitRows} from '../persistence/commitRows';
import {selectCustomerById} from '../records/recordSelectors';
import {buildCreateCustomerItem, updateCustomer} from './customerThunks';

/**
 * Saves the `fields` that differ from `base`, the result of
 * selectCustomerEditBase, and resolves with the customer's id. A customer that
 * was deleted meanwhile is created again, under a new id.
 */
export function saveCustomerEdit(base, fields) {
  const {customer, rejectedItem} = base;
  return async (dispatch, getState) => {
    if (selectCustomerById(getState(), customer.id)?.deletedAt) {
      return dispatch(recreateCustomer(fields, rejectedItem));
    }
    const changedFields = pickChangedFields(customer, fields);
    if (rejectedItem) {
      await dispatch(correctOutboxItem(rejectedItem.id, changedFields));
    } else if (Object.keys(changedFields).length > 0) {
      await dispatch(updateCustomer(customer.id, changedFields));
    }
    return customer.id;
  };
}

function recreateCustomer(fields, rejectedItem) {
  return async dispatch => {
    const customerId = nanoid();
    const item = buildCreateCustomerItem(customerId, fields);
    await dispatch(
      commitRows(state => [
        ...enqueueOutboxItems(state, [item]),
        ...(rejectedItem ? buildDiscardRows(state, rejectedItem) : []),
      ]),
    );
    return customerId;
  };
}
