import {useSelector} from 'react-redux';

import CustomerList from '../components/customer/CustomerList';
import CustomerSearchField from '../components/customer/CustomerSearchField';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import SkeletonList from '../components/SkeletonList';
import useCustomerSearch from '../hooks/useCustomerSearch';
import usePullToRefresh from '../hooks/usePullToRefresh';
import {selectCompany} from '../store/auth/authSelectors';
import {selectCustomers} from '../store/customers/customerSelectors';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';
import formatCount from '../utils/formatCount';

export default function CustomersScreen({navigation}) {
  const companyName = useSelector(state => selectCompany(state)?.name);
  const customerCount = useSelector(state => selectCustomers(state).length);
  const isDownloaded = useSelector(selectHasCompletedFirstDownload);
  const {query, setQuery, matchingCustomers} = useCustomerSearch();
  const refreshProps = usePullToRefresh();

  const openCustomerForm = () => navigation.navigate('CustomerForm');
  const addAction = {
    label: 'Add customer',
    icon: 'add',
    onPress: openCustomerForm,
  };

  if (!isDownloaded) {
    return (
      <Screen largeTitle="Customers" subtitle={companyName}>
        <SkeletonList withAvatars label="Loading customers" />
      </Screen>
    );
  }
  if (customerCount === 0) {
    return (
      <Screen largeTitle="Customers" subtitle={companyName} {...refreshProps}>
        <EmptyState
          icon="people-outline"
          title="No customers — add one"
          body="You can also do this during a setup."
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      largeTitle="Customers"
      subtitle={formatCount(customerCount, 'customer')}
      scrollable={false}
      headerAction={<IconButton filled {...addAction} />}
      toolbar={<CustomerSearchField value={query} onChangeText={setQuery} />}>
      <CustomerList
        customers={matchingCustomers}
        query={query}
        onCreate={openCustomerForm}
      />
    </Screen>
  );
}
