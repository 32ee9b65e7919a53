import {putRow} from '../persistence/tables';

const EMPTY_DETAILS = {
  address: '',
  phone: null,
  email: null,
  lat: null,
  lng: null,
  notes: null,
};

export function projectCreateCustomer(records, {payload}, userId) {
  const {customerId, ...fields} = payload;
  if (records.customers[customerId]) {
    return [];
  }
  return [
    putRow('customers', customerId, {
      id: customerId,
      ...EMPTY_DETAILS,
      ...fields,
      createdBy: userId,
      deletedAt: null,
    }),
  ];
}

export function projectUpdateCustomer(records, {payload}) {
  const {customerId, ...fields} = payload;
  return updateCustomerRow(records, customerId, fields);
}

export function projectDeleteCustomer(records, {payload, createdAt}) {
  return updateCustomerRow(records, payload.customerId, {
    ...EMPTY_DETAILS,
    deletedAt: createdAt,
  });
}

function updateCustomerRow(records, customerId, fields) {
  const customer = records.customers[customerId];
  return customer && !customer.deletedAt
    ? [putRow('customers', customerId, {...customer, ...fields})]
    : [];
}
