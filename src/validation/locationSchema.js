import {z} from 'zod';

import {hasCoordinates} from '../utils/coordinates';

/** Parses a form's pin, or null, into a record's `{lat, lng}`. */
export const locationSchema = z
  .object({lat: z.number(), lng: z.number()})
  .nullable()
  .transform(location => location ?? {lat: null, lng: null});

export function toLocationValue(record) {
  return hasCoordinates(record) ? {lat: record.lat, lng: record.lng} : null;
}
