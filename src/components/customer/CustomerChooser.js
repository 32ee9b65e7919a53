import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import useScrollToField from '../../hooks/useScrollToField';
import {selectCustomerById} from '../../store/records/recordSelectors';
import {EMPTY_CUSTOMER_VALUES} from '../../validation/customerSchema';
import BottomSheet from '../BottomSheet';
import FieldError from '../form/FieldError';
import ChosenCustomerCard from './ChosenCustomerCard';
import CustomerPicker from './CustomerPicker';
import NewCustomerCard from './NewCustomerCard';

/**
 * Edits `customerId`, `isNewCustomer` and `newCustomer` of a siteSchema form.
 * The host creates the new customer when it saves.
 */
export default function CustomerChooser({form}) {
  const {control, register, resetField} = form;
  const {field: idField, fieldState} = useController({
    control,
    name: 'customerId',
  });
  const {field: modeField} = useController({control, name: 'isNewCustomer'});
  const {value: customerId, onChange: setCustomerId} = idField;
  const {value: isNewCustomer, onChange: setIsNewCustomer} = modeField;
  const customer = useSelector(state => selectCustomerById(state, customerId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [deletionMessage, setDeletionMessage] = useState(null);
  const containerRef = useRef(null);
  const scrollToField = useScrollToField();

  // Submit focuses the first invalid field in registration order, so these must
  // be registered before the site's fields, although they mount later.
  for (const fieldName of Object.keys(EMPTY_CUSTOMER_VALUES)) {
    register(`newCustomer.${fieldName}`);
  }

  useImperativeHandle(idField.ref, () => ({
    focus: () => scrollToField(containerRef.current),
  }));

  useEffect(() => {
    if (customerId !== '' && (!customer || customer.deletedAt)) {
      const name = customer?.name ?? 'The customer';
      setDeletionMessage(`${name} was deleted. Choose another customer.`);
      // A reset, because the installer has made no change to discard.
      resetField('customerId', {defaultValue: ''});
    }
  }, [customer, customerId, resetField]);

  const chooseCustomer = useCallback(
    chosenId => {
      setIsPickerOpen(false);
      setDeletionMessage(null);
      setIsNewCustomer(false);
      setCustomerId(chosenId);
    },
    [setCustomerId, setIsNewCustomer],
  );

  function startNewCustomer() {
    setIsPickerOpen(false);
    setIsNewCustomer(true);
  }

  if (isNewCustomer) {
    return (
      <NewCustomerCard
        form={form}
        onCancel={() => setIsNewCustomer(false)}
        onSelectDuplicate={chooseCustomer}
      />
    );
  }

  const errorMessage = deletionMessage ?? fieldState.error?.message;
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <ChosenCustomerCard
        customer={customer}
        invalid={Boolean(errorMessage)}
        onOpenPicker={() => setIsPickerOpen(true)}
        onCreate={startNewCustomer}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      <BottomSheet
        visible={isPickerOpen}
        title="Choose customer"
        scrollable={false}
        onDismiss={() => setIsPickerOpen(false)}>
        <CustomerPicker
          selectedId={customerId}
          onSelect={chooseCustomer}
          onCreate={startNewCustomer}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
});
