import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import Button from '../components/Button';
import CustomerContactCard from '../components/customer/CustomerContactCard';
import CustomerHeader from '../components/customer/CustomerHeader';
import CustomerSiteList from '../components/customer/CustomerSiteList';
import DeleteCustomerButton from '../components/customer/DeleteCustomerButton';
import FailedCustomerChangeNotice from '../components/customer/FailedCustomerChangeNotice';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {selectCustomerSites} from '../store/customers/customerSelectors';
import {selectCustomerById} from '../store/records/recordSelectors';

const isActive = site => site.status === 'active';

export default function CustomerDetailScreen({navigation, route}) {
  const {customerId} = route.params;
  const customer = useSelector(state => selectCustomerById(state, customerId));
  const sites = useSelector(
    state => selectCustomerSites(state, customerId),
    shallowEqual,
  );
  const activeSites = useMemo(() => sites.filter(isActive), [sites]);
  const orderedSites = useMemo(
    () => [...activeSites, ...sites.filter(site => !isActive(site))],
    [activeSites, sites],
  );

  if (!customer || customer.deletedAt) {
    return (
      <Screen>
        <EmptyState
          icon="person-remove-outline"
          tone="neutral"
          title={`${customer?.name ?? 'This customer'} was deleted`}
          body="The contact details are erased. Past sites keep the name."
          action={{
            label: 'Show customers',
            onPress: () => navigation.popTo('Tabs', {screen: 'Customers'}),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      headerAction={
        <Button
          compact
          variant="text"
          label="Edit"
          aria-label="Edit customer"
          onPress={() => navigation.navigate('CustomerForm', {customerId})}
        />
      }>
      <CustomerSiteList
        customer={customer}
        sites={orderedSites}
        header={
          <>
            <CustomerHeader
              customer={customer}
              activeSiteCount={activeSites.length}
            />
            <FailedCustomerChangeNotice customerId={customerId} />
            <CustomerContactCard customer={customer} />
          </>
        }
        footer={
          <DeleteCustomerButton customer={customer} activeSites={activeSites} />
        }
      />
    </Screen>
  );
}
