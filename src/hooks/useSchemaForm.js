import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

/** A form whose fields are validated by the zod `schema` after blur or submit. */
export default function useSchemaForm(schema, defaultValues) {
  return useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues,
  });
}
