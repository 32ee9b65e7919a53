import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import Button from '../components/Button';
import Card from '../components/Card';
import CustomerFields from '../components/customer/CustomerFields';
import DiscardDialog from '../components/form/DiscardDialog';
import LocationField from '../components/map/LocationField';
import Notice from '../components/Notice';
import SaveErrorNotice from '../components/SaveErrorNotice';
import Screen from '../components/Screen';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useRecordForm from '../hooks/useRecordForm';
import useSave from '../hooks/useSave';
import {createCustomer} from '../store/customers/customerThunks';
import {saveCustomerEdit} from '../store/customers/saveCustomerEdit';
import {selectCustomerEditBase} from '../store/outbox/editBaseSelectors';
import {selectCustomerById} from '../store/records/recordSelectors';
import showToast from '../utils/showToast';
import {
  customerSchema,
  EMPTY_CUSTOMER_VALUES,
  toCustomerValues,
} from '../validation/customerSchema';

/** Adds a customer, edits `customerId`, or corrects the rejected `outboxItemId`. */
export default function CustomerFormScreen({navigation, route}) {
  const store = useStore();
  const [base] = useState(() =>
    selectCustomerEditBase(store.getState(), route.params ?? {}),
  );
  const {customer, rejectedItem} = base;
  const isNew = customer === undefined;
  const isDeleted = useSelector(state =>
    Boolean(selectCustomerById(state, customer?.id)?.deletedAt),
  );
  const form = useRecordForm({
    schema: customerSchema,
    defaultValues: isNew ? EMPTY_CUSTOMER_VALUES : toCustomerValues(customer),
    rejectedItem,
  });
  const {isDirty} = form.formState;
  const {dialogProps, disableGuard} = useDiscardGuard(isDirty);
  const {runSave, isSaving, saveError} = useSave();

  function showCustomer(customerId) {
    disableGuard();
    if (customerId === customer?.id) {
      navigation.goBack();
    } else {
      navigation.replace('CustomerDetail', {customerId});
    }
  }

  function saveCustomer(fields) {
    const thunk = isNew
      ? createCustomer(fields)
      : saveCustomerEdit(base, fields);
    runSave(thunk, customerId => {
      showToast('Customer saved');
      showCustomer(customerId);
    });
  }

  const canSave = isNew || isDirty || isDeleted || Boolean(rejectedItem);
  return (
    <Screen
      title={isNew ? 'New customer' : 'Edit customer'}
      footer={
        <>
          {isDeleted && (
            <Notice
              tone="warning"
              title="Deleted by another installer"
              body="Saving adds the customer again."
            />
          )}
          <SaveErrorNotice error={saveError} />
          <Button
            label={isDeleted ? 'Save as new customer' : 'Save'}
            loading={isSaving}
            disabled={!canSave}
            onPress={form.handleSubmit(saveCustomer)}
          />
        </>
      }>
      {rejectedItem && !isDeleted && (
        <SaveErrorNotice error={rejectedItem.lastError} />
      )}
      <Card>
        <CustomerFields
          form={form}
          onSelectDuplicate={isNew ? showCustomer : undefined}
        />
      </Card>
      <LocationField form={form} pinKind="customer" />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
