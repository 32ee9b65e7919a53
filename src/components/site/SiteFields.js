import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectCustomerById} from '../../store/records/recordSelectors';
import Button from '../Button';
import Card from '../Card';
import AddressField from '../form/AddressField';
import TextField from '../form/TextField';

/** Edits `name` and `address` of a siteSchema form. */
export default function SiteFields({form}) {
  const [address, customerId, isNewCustomer, newCustomerAddress] = useWatch({
    control: form.control,
    name: ['address', 'customerId', 'isNewCustomer', 'newCustomer.address'],
  });
  const customer = useSelector(state => selectCustomerById(state, customerId));
  const billingAddress = isNewCustomer
    ? newCustomerAddress.trim()
    : customer?.address;

  function copyBillingAddress() {
    form.setValue('address', billingAddress, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Card>
      <TextField
        form={form}
        name="name"
        label="Site name"
        placeholder="Such as Garage or Flat 7"
        hint="2–60 characters"
        autoComplete="off"
        autoCorrect={false}
        nextFieldName="address"
      />
      <AddressField form={form} name="address" label="Address" />
      {Boolean(billingAddress) && billingAddress !== address && (
        <Button
          compact
          variant="text"
          icon="receipt-outline"
          label="Use the billing address"
          onPress={copyBillingAddress}
          style={styles.billingButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the button's icon with the fields above it.
  billingButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    marginLeft: -spacing.md,
  },
});
