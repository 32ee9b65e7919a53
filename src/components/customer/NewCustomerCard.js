import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import CustomerFields from './CustomerFields';

export default function NewCustomerCard({form, onCancel, onSelectDuplicate}) {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          New customer
        </AppText>
        <Button
          compact
          variant="text"
          label="Cancel"
          aria-label="Cancel new customer"
          onPress={onCancel}
        />
      </View>
      <CustomerFields
        form={form}
        namePrefix="newCustomer."
        onSelectDuplicate={onSelectDuplicate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the button's label with the card's padding.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});
