import {shallowEqual} from 'react-redux';
import {z} from 'zod';

import {LIMITS} from '../constants/settings';
import {LIMIT_NAMES, pickSettings} from '../pmu/settings';
import {normalizeClockTime, parseClockTime} from '../utils/clockTime';
import {formatLimitRange} from '../utils/settingsText';

// Stricter than Number(), which accepts "1e1" and "0x10". Some keypads offer
// only a comma as the decimal separator.
const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

const PRECISION_MESSAGES = {
  0: 'Use a whole number',
  1: 'Use one decimal place at most',
};

// Checks the text, because converting it to a number can round it.
function hasPrecision(text, maxDecimalCount = Infinity) {
  const [, decimals = ''] = text.split(/[.,]/);
  return !/[1-9]/.test(decimals.slice(maxDecimalCount));
}

function createLimitSchema(limitName) {
  const {label, min, max, maxDecimalCount} = LIMITS[limitName];
  const rangeMessage = `Must be ${formatLimitRange(limitName)}`;
  return z
    .string()
    .trim()
    .min(1, `Enter the ${label.toLowerCase()}`)
    .regex(DECIMAL_PATTERN, 'Enter a number only')
    .refine(
      text => hasPrecision(text, maxDecimalCount),
      PRECISION_MESSAGES[maxDecimalCount],
    )
    .transform(text => Number(text.replace(',', '.')))
    .pipe(z.number(rangeMessage).min(min, rangeMessage).max(max, rangeMessage));
}

function createTimeSchema(requiredMessage) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .refine(parseClockTime, 'Use a 24-hour time, such as 1730')
    .transform(normalizeClockTime);
}

const limitsSchema = z.object(
  Object.fromEntries(LIMIT_NAMES.map(name => [name, createLimitSchema(name)])),
);

const tariffSchema = z.discriminatedUnion('tariffMode', [
  z.object({tariffMode: z.literal('flat')}),
  z
    .object({
      tariffMode: z.literal('timeOfUse'),
      peakStart: createTimeSchema('Enter the start time'),
      peakEnd: createTimeSchema('Enter the end time'),
    })
    .refine(({peakStart, peakEnd}) => peakStart !== peakEnd, {
      path: ['peakEnd'],
      error: 'Must differ from the start time',
    }),
]);

/** Parses the configuration form's text values into settings. */
export const configurationSchema = z.intersection(limitsSchema, tariffSchema);

/** Returns `baseSettings` with those of the form's `values` that are valid. */
export function mergeValidValues(baseSettings, values) {
  const limits = LIMIT_NAMES.map(name => [
    name,
    limitsSchema.shape[name].safeParse(values[name]).data ?? baseSettings[name],
  ]);
  return pickSettings({
    ...baseSettings,
    ...Object.fromEntries(limits),
    ...tariffSchema.safeParse(values).data,
  });
}

/** Whether the form's `values` are valid and parse to `settings`. */
export function matchesSettings(values, settings) {
  return shallowEqual(configurationSchema.safeParse(values).data, settings);
}
