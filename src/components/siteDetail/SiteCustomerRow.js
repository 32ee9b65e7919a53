import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectCustomerById} from '../../store/records/recordSelectors';
import Avatar from '../Avatar';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

export default function SiteCustomerRow({customerId}) {
  const navigation = useNavigation();
  const customer = useSelector(state => selectCustomerById(state, customerId));

  if (!customer) {
    return (
      <ListRow left={<IconTile icon="person-outline" />} title="No customer" />
    );
  }
  if (customer.deletedAt) {
    return (
      <ListRow
        left={<IconTile icon="person-outline" />}
        title={customer.name}
        subtitle="Deleted customer"
      />
    );
  }
  return (
    <ListRow
      left={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle="Customer"
      onPress={() => navigation.navigate('CustomerDetail', {customerId})}
    />
  );
}
