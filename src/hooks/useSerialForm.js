import {serialSchema} from '../validation/serialSchema';
import useSchemaForm from './useSchemaForm';

/** The form behind SerialField. */
export default function useSerialForm() {
  return useSchemaForm(serialSchema, {serial: ''});
}
