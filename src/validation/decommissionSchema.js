import {z} from 'zod';

import {createOptionalTextSchema} from './textSchemas';

const MAX_NOTE_LENGTH = 500;

export const decommissionSchema = z.object({
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
