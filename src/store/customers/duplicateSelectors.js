import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import {normalizeText} from '../../utils/searchText';
import {selectCustomers} from './customerSelectors';

const NAME_SEPARATORS = /[\s.,&()-]+/;
const IGNORED_NAME_WORDS = new Set([
  '',
  'and',
  'the',
  'mr',
  'mrs',
  'ms',
  'miss',
  'dr',
  'ltd',
  'limited',
]);

// The last digits are the same with a country code and with a trunk prefix.
const COMPARED_PHONE_DIGIT_COUNT = 9;

const MATCH_KEY_BUILDERS = {
  name: name =>
    normalizeText(name)
      .split(NAME_SEPARATORS)
      .filter(word => !IGNORED_NAME_WORDS.has(word))
      .sort()
      .join(' '),
  phone: phone => phone.replace(/\D/g, '').slice(-COMPARED_PHONE_DIGIT_COUNT),
  email: email => email.trim().toLowerCase(),
};

const getMatchKey = weakMapMemoize((customer, fieldName) =>
  MATCH_KEY_BUILDERS[fieldName](customer[fieldName] ?? ''),
);

const selectCustomersByMatchKey = createSelector(
  [state => selectCustomers(state), (state, fieldName) => fieldName],
  (customers, fieldName) =>
    new Map(
      customers.map(customer => [getMatchKey(customer, fieldName), customer]),
    ),
);

/**
 * Returns `{customer, fieldName}` for the first of the typed name, phone and
 * email in `values` that an existing customer has too, or null.
 */
export function selectLikelyDuplicate(state, values) {
  for (const [fieldName, buildKey] of Object.entries(MATCH_KEY_BUILDERS)) {
    const key = buildKey(values[fieldName]);
    const customer =
      key && selectCustomersByMatchKey(state, fieldName).get(key);
    if (customer) {
      return {customer, fieldName};
    }
  }
  return null;
}
