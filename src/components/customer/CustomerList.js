import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';

import usePullToRefresh from '../../hooks/usePullToRefresh';
import ScreenList from '../ScreenList';
import CustomerRow from './CustomerRow';
import NoMatchingCustomers from './NoMatchingCustomers';

// In screen heights; the default of 21 keeps about 250 rows mounted.
const WINDOW_SIZE = 9;

/** `customers` are the matches for `query`. */
export default function CustomerList({customers, query, onCreate}) {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const openCustomer = useCallback(
    customerId => navigation.navigate('CustomerDetail', {customerId}),
    [navigation],
  );

  return (
    <ScreenList
      ref={listRef}
      data={customers}
      renderItem={({item, index}) => (
        <CustomerRow
          customer={item}
          isFirst={index === 0}
          isLast={index === customers.length - 1}
          onPress={openCustomer}
        />
      )}
      windowSize={WINDOW_SIZE}
      ItemSeparatorComponent={null}
      ListEmptyComponent={<NoMatchingCustomers onCreate={onCreate} />}
      {...refreshProps}
    />
  );
}
