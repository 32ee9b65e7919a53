import {serialSchema} from '../../src/validation/serialSchema';

test('trims and upper-cases a typed serial', () => {
  expect(serialSchema.parse({serial: ' pmu-7f21a9\n'})).toEqual({
    serial: 'PMU-7F21A9',
  });
});

test.each([
  ['only spaces', '   ', "Enter the serial from the PMU's label"],
  ['65 characters', 'A'.repeat(65), 'Use at most 64 characters'],
  ['an en dash', 'PMU–7F21A9', 'Use only A–Z, digits and plain punctuation'],
])('rejects a serial with %s', (_description, serial, expectedMessage) => {
  const {error} = serialSchema.safeParse({serial});

  expect(error.issues[0].message).toBe(expectedMessage);
});
