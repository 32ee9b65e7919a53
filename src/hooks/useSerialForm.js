import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {serialSchema} from '../validation/serialSchema';

/** The form behind SerialField. */
export default function useSerialForm() {
  return useForm({
    resolver: zodResolver(serialSchema),
    mode: 'onTouched',
    defaultValues: {serial: ''},
  });
}
