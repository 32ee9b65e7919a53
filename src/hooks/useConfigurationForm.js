import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {configurationSchema} from '../validation/configurationSchema';

/** The form behind ConfigurationFields. Its submit handler receives settings. */
export default function useConfigurationForm(defaultValues) {
  return useForm({
    resolver: zodResolver(configurationSchema),
    mode: 'onTouched',
    defaultValues,
  });
}
