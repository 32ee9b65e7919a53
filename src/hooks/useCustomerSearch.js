import {useDeferredValue, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectMatchingCustomers} from '../store/customers/customerSelectors';

/** The results follow a deferred `query`, so that the list never delays typing. */
export default function useCustomerSearch() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingCustomers = useSelector(state =>
    selectMatchingCustomers(state, deferredQuery),
  );
  return {query, setQuery, matchingCustomers};
}
