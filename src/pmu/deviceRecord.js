import {z} from 'zod';

import {decodeTextRecords} from './ndefText';
import {parseSerial} from './serial';
import {MAX_DEVICE_VERSION} from './versions';

const MAX_LABEL_LENGTH = 64;

// A model or firmware that the server would refuse counts as missing, so that
// it cannot get a finished setup rejected.
const labelSchema = z
  .union([z.string(), z.number()])
  .transform(value => String(value).replaceAll('\0', '').trim())
  .pipe(
    z
      .string()
      .max(MAX_LABEL_LENGTH)
      .regex(/^[ -~\u00a0-\uffff]+$/),
  )
  .catch(null);

const deviceVersionSchema = z
  .union([z.number(), z.string().regex(/^\d+$/).transform(Number)])
  .pipe(z.int().min(0).lt(MAX_DEVICE_VERSION));

const deviceRecordSchema = z.object({
  serial: z.string().transform(parseSerial).pipe(z.string()),
  model: labelSchema,
  fw: labelSchema,
  status: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['ok', 'fault']))
    .catch('unknown'),
  cfgVersion: deviceVersionSchema.nullish(),
});

/**
 * Returns `{serial, reading}` from the first text record that holds a device
 * record, or null if none does.
 */
export function findDevice(ndefRecords) {
  return (
    decodeTextRecords(ndefRecords).map(parseDeviceRecord).find(Boolean) ?? null
  );
}

function parseDeviceRecord(text) {
  try {
    const record = deviceRecordSchema.parse(JSON.parse(text));
    return {
      serial: record.serial,
      reading: {
        model: record.model,
        firmware: record.fw,
        status: record.status,
        reportedDeviceVersion: record.cfgVersion ?? 0,
      },
    };
  } catch {
    return null;
  }
}
