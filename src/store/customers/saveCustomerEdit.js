import pickChangedFields from '../../utils/pickChangedFields';
import {correctOutboxItem, discardOutboxItem} from '../outbox/outboxThunks';
import {selectCustomerById} from '../records/recordSelectors';
import {createCustomer, updateCustomer} from './customerThunks';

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
    const customerId = await dispatch(createCustomer(fields));
    if (rejectedItem) {
      await dispatch(discardOutboxItem(rejectedItem.id));
    }
    return customerId;
  };
}
