import {nanoid} from '@reduxjs/toolkit';

import {omitNullValues} from '../../utils/omitNullValues';
import {commitOutboxItem} from '../outbox/outboxThunks';

export function buildCreateCustomerItem(customerId, fields) {
  return {
    kind: 'createCustomer',
    payload: {customerId, ...omitNullValues(fields)},
  };
}

/** Resolves with the new customer's id. */
export function createCustomer(fields) {
  return async dispatch => {
    const customerId = nanoid();
    await dispatch(
      commitOutboxItem(() => buildCreateCustomerItem(customerId, fields)),
    );
    return customerId;
  };
}

/** Sends only `changedFields`, so a teammate's change to another one stands. */
export function updateCustomer(customerId, changedFields) {
  return commitOutboxItem(() => ({
    kind: 'updateCustomer',
    payload: {customerId, ...changedFields},
  }));
}

export function deleteCustomer(customerId) {
  return commitOutboxItem(() => ({
    kind: 'deleteCustomer',
    payload: {customerId},
  }));
}
