import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import SplitRow from '../SplitRow';
import CustomerFields from './CustomerFields';

export default function NewCustomerCard({form, onCancel, onSelectDuplicate}) {
  return (
    <Card>
      <SplitRow style={styles.header}>
        <AppText role="heading" variant="heading">
          New customer
        </AppText>
        <Button
          compact
          variant="text"
          label="Cancel"
          aria-label="Cancel new customer"
          onPress={onCancel}
          style={styles.cancelButton}
        />
      </SplitRow>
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
  header: {marginVertical: -spacing.sm},
  cancelButton: {marginRight: -spacing.md},
});
