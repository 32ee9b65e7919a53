import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useStore} from 'react-redux';

import {selectLikelyDuplicate} from '../../store/customers/duplicateSelectors';
import AddressField from '../form/AddressField';
import EmailField from '../form/EmailField';
import TextField from '../form/TextField';
import DuplicateCustomerNotice from './DuplicateCustomerNotice';

/**
 * A customer's text fields, named `namePrefix` + field in `form`. With
 * `onSelectDuplicate`, it points out an existing customer that matches them.
 */
export default function CustomerFields({
  form,
  namePrefix = '',
  onSelectDuplicate,
}) {
  const getPath = fieldName => namePrefix + fieldName;
  const [name, phone, email] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'email'].map(getPath),
  });
  // Not a subscription: a customer that is being saved would match itself.
  const store = useStore();
  const duplicate = useMemo(
    () => selectLikelyDuplicate(store.getState(), {name, phone, email}),
    [store, name, phone, email],
  );

  const renderDuplicateNotice = fieldName =>
    onSelectDuplicate &&
    duplicate?.fieldName === fieldName && (
      <DuplicateCustomerNotice
        duplicate={duplicate}
        onSelect={onSelectDuplicate}
      />
    );

  // Autofill is off because it offers the installer's own contact details.
  return (
    <>
      <TextField
        form={form}
        name={getPath('name')}
        label="Customer name"
        placeholder="Person or business"
        autoFocus={name === ''}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        nextFieldName={getPath('phone')}
      />
      {renderDuplicateNotice('name')}
      <TextField
        form={form}
        name={getPath('phone')}
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        autoComplete="off"
        nextFieldName={getPath('email')}
      />
      {renderDuplicateNotice('phone')}
      <EmailField
        form={form}
        name={getPath('email')}
        placeholder="Optional"
        autoComplete="off"
        nextFieldName={getPath('address')}
      />
      {renderDuplicateNotice('email')}
      <AddressField
        form={form}
        name={getPath('address')}
        label="Billing address"
        nextFieldName={getPath('notes')}
      />
      <TextField
        multiline
        form={form}
        name={getPath('notes')}
        label="Notes"
        placeholder="Optional, such as access or parking"
      />
    </>
  );
}
