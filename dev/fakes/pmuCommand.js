import Ndef from 'react-native-nfc-manager/dist/ndef-lib';
import {z} from 'zod';

// Independent of src/validation, so that a mistake there fails a test.
const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const baseCommand = z.strictObject({
  cmd: z.literal('setConfig'),
  version: z.int().min(1),
  maxLoadAmps: z.number().min(1).max(100),
  gridLimitKw: z.number().min(0).max(50).multipleOf(0.1),
  backupReservePct: z.int().min(0).max(100),
});
const commandSchema = z
  .union([
    baseCommand.extend({tariffMode: z.literal('flat')}),
    baseCommand
      .extend({
        tariffMode: z.literal('timeOfUse'),
        peakStart: timeOfDay,
        peakEnd: timeOfDay,
      })
      .refine(command => command.peakStart !== command.peakEnd),
  ])
  .transform(({cmd, version, ...settings}) => ({
    deviceVersion: version,
    settings,
  }));

/**
 * Parses an NDEF message as the PMU's firmware does. Returns
 * `{deviceVersion, settings}`, or null unless it is a valid `setConfig` command.
 */
export function parsePmuCommand(messageBytes) {
  try {
    const [record] = Ndef.decodeMessage(messageBytes);
    const text = Ndef.text.decodePayload(record.payload);
    return commandSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
