import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectMatchingCustomers} from '../store/customers/customerSelectors';

export default function useCustomerSearch() {
  const [query, setQuery] = useState('');
  const matchingCustomers = useSelector(state =>
    selectMatchingCustomers(state, query),
  );
  return {query, setQuery, matchingCustomers};
}
