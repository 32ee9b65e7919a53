import {z} from 'zod';

import {customerSchema, EMPTY_CUSTOMER_VALUES} from './customerSchema';
import {locationSchema, toLocationValue} from './locationSchema';
import {createAddressSchema, createLineSchema} from './textSchemas';

/** Plain JSON, so that a setup draft can store the values as they are. */
export const EMPTY_SITE_VALUES = {
  customerId: '',
  isNewCustomer: false,
  newCustomer: EMPTY_CUSTOMER_VALUES,
  name: '',
  address: '',
  location: null,
};

const siteNameSchema = createLineSchema({
  maxLength: 60,
  requiredMessage: 'Enter a site name',
}).min(2, 'Use at least 2 characters');

const siteFieldsSchema = z.object({
  name: siteNameSchema,
  address: createAddressSchema("Enter the site's address"),
  location: locationSchema,
});

/**
 * Parses the site form's values into `{customerId, newCustomer, site}`, where
 * one of the first two is null and `site` is `{name, address, lat, lng}`.
 */
export const siteSchema = z
  .discriminatedUnion('isNewCustomer', [
    siteFieldsSchema.extend({
      isNewCustomer: z.literal(false),
      customerId: z.string().min(1, 'Choose a customer or add a new one'),
    }),
    siteFieldsSchema.extend({
      isNewCustomer: z.literal(true),
      newCustomer: customerSchema,
    }),
  ])
  .transform(
    ({customerId = null, newCustomer = null, name, address, location}) => ({
      customerId,
      newCustomer,
      site: {name, address, ...location},
    }),
  );

export function toSiteValues(site) {
  return {
    ...EMPTY_SITE_VALUES,
    customerId: site.customerId,
    name: site.name,
    address: site.address,
    location: toLocationValue(site),
  };
}
