import useSchemaForm from './useSchemaForm';

/**
 * A form that is submitted straight to the server through `sendRequest`. If
 * that rejects, the values stay and `errorCode` holds the reason.
 */
export default function useAccountForm({schema, defaultValues, sendRequest}) {
  const form = useSchemaForm(schema, defaultValues);
  const {errors, isSubmitting} = form.formState;

  async function sendValues(values) {
    try {
      await sendRequest(values);
    } catch (error) {
      form.setError('root', {type: error.code ?? 'unexpected'});
    }
  }

  function submitForm() {
    // The keyboard's return key stays enabled while a request is in flight.
    if (!isSubmitting) {
      form.handleSubmit(sendValues)();
    }
  }

  return {form, submitForm, isSubmitting, errorCode: errors.root?.type};
}
