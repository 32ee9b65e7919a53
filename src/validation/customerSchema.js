import {z} from 'zod';

import {emailSchema} from './emailSchema';
import {locationSchema, toLocationValue} from './locationSchema';
import {
  convertEmptyToNull,
  createAddressSchema,
  createLineSchema,
  createOptionalTextSchema,
  createTextSchema,
  sanitizeLine,
} from './textSchemas';

// The patterns and lengths are those of server/api/openapi.yaml.
const PHONE_CHARACTERS = /^[0-9 +()./#x-]*$/;
const EMPTY_OR_THREE_DIGITS = /^$|^(\D*\d){3}/;

const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

/** A number copied from Contacts or a web page has non-ASCII digits or dashes. */
function sanitizePhone(text) {
  return sanitizeLine(text.normalize('NFKC'))
    .replace(TYPOGRAPHIC_DASHES, '-')
    .toLowerCase();
}

export const EMPTY_CUSTOMER_VALUES = {
  name: '',
  phone: '',
  email: '',
  address: '',
  notes: '',
  location: null,
};

/** Parses the customer form's values into the fields of a Customer. */
export const customerSchema = z
  .object({
    name: createLineSchema({
      maxLength: 100,
      requiredMessage: "Enter the customer's name",
    }),
    phone: createTextSchema(sanitizePhone, 40)
      .regex(
        PHONE_CHARACTERS,
        'Use digits and + ( ) - only, with x before an extension',
      )
      .regex(EMPTY_OR_THREE_DIGITS, 'Enter at least 3 digits')
      .transform(convertEmptyToNull),
    email: z
      .string()
      .overwrite(sanitizeLine)
      .transform(convertEmptyToNull)
      .pipe(emailSchema.nullable()),
    address: createAddressSchema('Enter the billing address'),
    notes: createOptionalTextSchema(2000),
    location: locationSchema,
  })
  .transform(({location, ...fields}) => ({...fields, ...location}));

export function toCustomerValues(customer) {
  return {
    name: customer.name,
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    address: customer.address,
    notes: customer.notes ?? '',
    location: toLocationValue(customer),
  };
}
