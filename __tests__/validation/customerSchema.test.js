import {
  customerSchema,
  EMPTY_CUSTOMER_VALUES,
} from '../../src/validation/customerSchema';

function parseCustomer(values) {
  return customerSchema.safeParse({
    ...EMPTY_CUSTOMER_VALUES,
    name: 'Priya Raman',
    address: '14 Alder Lane',
    ...values,
  });
}

test('turns empty optional fields into null', () => {
  const {data} = parseCustomer({phone: ' ', email: '\u200b', notes: '\n'});

  expect(data).toEqual({
    name: 'Priya Raman',
    address: '14 Alder Lane',
    phone: null,
    email: null,
    notes: null,
    lat: null,
    lng: null,
  });
});

test.each([
  ['markup in a name', 'name', "<b>O'Neil & Sons</b>"],
  ['an emoji sequence in a name', 'name', '👩\u200d🔧 Repairs'],
  ['a name of 100 emoji', 'name', '🔌'.repeat(100)],
  ['an address of 200 characters', 'address', 'a'.repeat(200)],
  ['a phone number of three digits', 'phone', '101'],
  ['phone punctuation', 'phone', '+44 (0)117/496.01-23 x4#'],
  ['notes of 2000 emoji', 'notes', '🔌'.repeat(2000)],
])('keeps %s', (_description, fieldName, text) => {
  expect(parseCustomer({[fieldName]: text}).data[fieldName]).toBe(text);
});

test.each([
  ['a line break in a name', 'name', ' Priya\r\nRaman ', 'Priya Raman'],
  ['control characters in a name', 'name', 'Pri\0ya\u0007', 'Priya'],
  [
    'an address on several lines',
    'address',
    'Flat 7,\r\n\r\nBristol\nBS1 6SR',
    'Flat 7, Bristol, BS1 6SR',
  ],
  [
    'direction marks around a phone number',
    'phone',
    '\u202a07700 900123\u202c',
    '07700 900123',
  ],
  [
    'no-break spaces and hyphens in a phone number',
    'phone',
    '0117\u00a0496\u20110123',
    '0117 496-0123',
  ],
  ['full-width phone digits', 'phone', '＋４４１２', '+4412'],
  ['an upper-case extension mark', 'phone', '496 0123 X4', '496 0123 x4'],
  [
    'case and spaces in an email',
    'email',
    ' Lead@Firm.Example ',
    'lead@firm.example',
  ],
  [
    'a zero-width space in an email',
    'email',
    'jo@firm.example\u200b',
    'jo@firm.example',
  ],
  [
    'Windows line breaks and NUL in notes',
    'notes',
    'Side gate\r\nDog\0',
    'Side gate\nDog',
  ],
])('normalises %s', (_description, fieldName, text, expectedText) => {
  expect(parseCustomer({[fieldName]: text}).data[fieldName]).toBe(expectedText);
});

test.each([
  [
    'a name of only spaces',
    'name',
    ' \u0085\u00a0',
    "Enter the customer's name",
  ],
  [
    'a name of 101 characters',
    'name',
    'a'.repeat(101),
    'Use at most 100 characters',
  ],
  ['an empty address', 'address', '', 'Enter the billing address'],
  [
    'an address of 201 characters',
    'address',
    'a'.repeat(201),
    'Use at most 200 characters',
  ],
  ['a phone number of two digits', 'phone', '(12)', 'Enter at least 3 digits'],
  [
    'letters in a phone number',
    'phone',
    '0117 496 ext 4',
    'Use digits and + ( ) - only, with x before an extension',
  ],
  [
    'a phone number of 41 digits',
    'phone',
    '1'.repeat(41),
    'Use at most 40 characters',
  ],
  [
    'an email without a dot in its domain',
    'email',
    'jo@firm',
    'Enter an email like name@company.com',
  ],
  [
    'a line break in an email',
    'email',
    'jo\n@firm.example',
    'Enter an email like name@company.com',
  ],
  [
    'an email of 255 characters',
    'email',
    `${'a'.repeat(250)}@b.cd`,
    'Use at most 254 characters',
  ],
  [
    'notes of 2001 characters',
    'notes',
    'a'.repeat(2001),
    'Use at most 2000 characters',
  ],
])('rejects %s', (_description, fieldName, text, message) => {
  const {error} = parseCustomer({[fieldName]: text});

  expect(error.issues).toMatchObject([{path: [fieldName], message}]);
});
