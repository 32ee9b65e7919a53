import {z} from 'zod';

import {MAX_SERIAL_LENGTH, parseSerial} from '../pmu/serial';

/** Parses `{serial}` as typed into its canonical form. */
export const serialSchema = z.object({
  serial: z
    .string()
    .trim()
    .min(1, "Enter the serial from the PMU's label")
    .max(MAX_SERIAL_LENGTH, `Use at most ${MAX_SERIAL_LENGTH} characters`)
    .refine(parseSerial, 'Use only A–Z, digits and plain punctuation')
    .transform(parseSerial),
});
