import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import SearchResultList from '../SearchResultList';
import CustomerRow from './CustomerRow';
import NoMatchingCustomers from './NoMatchingCustomers';

/** `customers` are the matches for `query`. */
export default function CustomerList({customers, query, onCreate}) {
  const navigation = useNavigation();

  const openCustomer = useCallback(
    customerId => navigation.navigate('CustomerDetail', {customerId}),
    [navigation],
  );

  return (
    <SearchResultList
      query={query}
      data={customers}
      renderItem={({item, index}) => (
        <CustomerRow
          customer={item}
          isFirst={index === 0}
          isLast={index === customers.length - 1}
          onPress={openCustomer}
        />
      )}
      ItemSeparatorComponent={null}
      ListEmptyComponent={<NoMatchingCustomers onCreate={onCreate} />}
    />
  );
}
