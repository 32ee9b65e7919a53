import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm} from 'react-hook-form';

const FORM_NAMES_BY_PAYLOAD_NAME = {pmuSerial: 'serial'};

/** Converts a rejected item's `fieldErrors` to react-hook-form's `errors`. */
function toFormErrors(fieldErrors) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([name, message]) => [
      FORM_NAMES_BY_PAYLOAD_NAME[name] ?? name,
      {
        type: 'server',
        message: message.charAt(0).toUpperCase() + message.slice(1),
      },
    ]),
  );
}

/** A form that opens with the field errors of `rejectedItem`, if there is one. */
export default function useRecordForm({schema, defaultValues, rejectedItem}) {
  const fieldErrors = rejectedItem?.lastError.fieldErrors;
  // useForm applies `errors` again whenever its identity changes.
  const errors = useMemo(
    () => fieldErrors && toFormErrors(fieldErrors),
    [fieldErrors],
  );
  return useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues,
    errors,
  });
}
