import {memo} from 'react';

import useCustomerSearch from '../../hooks/useCustomerSearch';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SheetList from '../SheetList';
import CustomerSearchField from './CustomerSearchField';
import NoMatchingCustomers from './NoMatchingCustomers';

const PickerRow = memo(({customer, isSelected, onSelect}) => (
  <ListRow
    title={customer.name}
    subtitle={customer.address}
    subtitleLineCount={1}
    aria-label={`${customer.name}, ${customer.address}${isSelected ? ', selected' : ''}`}
    left={<Avatar name={customer.name} />}
    right={
      isSelected && <Icon name="checkmark-circle" size="lg" color="accent" />
    }
    chevron={false}
    onPress={() => onSelect(customer.id)}
  />
));

/** The searchable list inside the customer chooser's sheet. */
export default function CustomerPicker({selectedId, onSelect, onCreate}) {
  const {query, setQuery, matchingCustomers} = useCustomerSearch();
  return (
    <>
      <CustomerSearchField value={query} onChangeText={setQuery} />
      <SheetList
        data={matchingCustomers}
        renderItem={({item}) => (
          <PickerRow
            customer={item}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={<NoMatchingCustomers onCreate={onCreate} />}
      />
    </>
  );
}
