import {EMPTY_CUSTOMER_VALUES} from '../../src/validation/customerSchema';
import {
  EMPTY_SITE_VALUES,
  siteSchema,
  toSiteValues,
} from '../../src/validation/siteSchema';

const SITE = {
  customerId: 'customer-1',
  name: 'Garage',
  address: '14 Alder Lane',
};

function parseSite(values) {
  return siteSchema.safeParse({...EMPTY_SITE_VALUES, ...SITE, ...values});
}

test('accepts a name of 60 emoji', () => {
  const name = '🔌'.repeat(60);

  expect(parseSite({name}).data.site.name).toBe(name);
});

test.each([
  ['one letter', 'A', 'Use at least 2 characters'],
  ['one emoji', '🔌', 'Use at least 2 characters'],
  ['only spaces', '   ', 'Enter a site name'],
  ['61 characters', 'a'.repeat(61), 'Use at most 60 characters'],
  ['61 emoji', '🔌'.repeat(61), 'Use at most 60 characters'],
])('rejects a name of %s', (_description, name, message) => {
  expect(parseSite({name}).error.issues[0]).toMatchObject({
    path: ['name'],
    message,
  });
});

test('reports every missing field at once', () => {
  const {error} = siteSchema.safeParse(EMPTY_SITE_VALUES);

  expect(new Set(error.issues.map(issue => issue.path[0]))).toEqual(
    new Set(['customerId', 'name', 'address']),
  );
});

test('ignores a half-typed new customer once an existing one is chosen', () => {
  const {data} = parseSite({
    newCustomer: {...EMPTY_CUSTOMER_VALUES, phone: '0'},
  });

  expect(data).toEqual({
    customerId: 'customer-1',
    newCustomer: null,
    site: {name: 'Garage', address: '14 Alder Lane', lat: null, lng: null},
  });
});

test('returns a new customer in place of the chosen one', () => {
  const newCustomer = {
    ...EMPTY_CUSTOMER_VALUES,
    name: 'Mei Lin',
    address: 'Orchard House',
  };

  const {data} = parseSite({isNewCustomer: true, newCustomer});

  expect(data).toMatchObject({
    customerId: null,
    newCustomer: {name: 'Mei Lin', phone: null},
  });
});

test("drops a pin's accuracy", () => {
  const {data} = parseSite({
    location: {lat: 51.5, lng: -2.5, accuracyMeters: 8},
  });

  expect(data.site).toEqual({
    name: 'Garage',
    address: '14 Alder Lane',
    lat: 51.5,
    lng: -2.5,
  });
});

test('keeps a pin at 0, 0 from the record to the parsed fields', () => {
  const values = toSiteValues({...SITE, lat: 0, lng: 0});

  expect(siteSchema.parse(values).site).toMatchObject({lat: 0, lng: 0});
});
