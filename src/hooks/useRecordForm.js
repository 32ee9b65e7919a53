import {useEffect} from 'react';

import useSchemaForm from './useSchemaForm';

// The server's own messages are for developers, and can quote a pattern.
const SERVER_FIELD_ERROR = {
  type: 'server',
  message: 'Not accepted. Correct it and save again.',
};

/** A form that opens with the field errors of `rejectedItem`, if there is one. */
export default function useRecordForm({schema, defaultValues, rejectedItem}) {
  const form = useSchemaForm(schema, defaultValues);
  const {setError} = form;
  const fieldErrors = rejectedItem?.lastError.fieldErrors;

  useEffect(() => {
    for (const fieldName of Object.keys(fieldErrors ?? {})) {
      setError(fieldName, SERVER_FIELD_ERROR);
    }
  }, [fieldErrors, setError]);

  return form;
}
