import {
  configurationSchema,
  matchesSettings,
  mergeValidValues,
} from '../../src/validation/configurationSchema';
import {EMPTY_CONFIGURATION_VALUES} from '../../src/validation/configurationValues';
import {buildSettings} from '../support/recordBuilders';

const TIME_OF_USE = {
  tariffMode: 'timeOfUse',
  peakStart: '17:00',
  peakEnd: '21:00',
};

function buildValues(fields) {
  return {
    ...EMPTY_CONFIGURATION_VALUES,
    maxLoadAmps: '32',
    gridLimitKw: '7.2',
    backupReservePct: '20',
    ...fields,
  };
}

function parseValues(fields) {
  return configurationSchema.parse(buildValues(fields));
}

/** The first error of each field, which is the one that the form shows. */
function getErrors(fields) {
  const {issues} = configurationSchema.safeParse(buildValues(fields)).error;
  return Object.fromEntries(
    issues.toReversed().map(({path, message}) => [path[0], message]),
  );
}

describe('grid limit', () => {
  test.each([
    ['7.2', 7.2],
    ['7,2', 7.2],
    [' 7.20 ', 7.2],
    ['0', 0],
    ['50', 50],
    ['.5', 0.5],
    ['7.', 7],
  ])('parses %p as %p', (gridLimitKw, expected) => {
    expect(parseValues({gridLimitKw}).gridLimitKw).toBe(expected);
  });

  test.each([
    ['7.25', 'Use one decimal place at most'],
    ['7.20000000000000001', 'Use one decimal place at most'],
    ['7x', 'Enter a number only'],
    ['1e1', 'Enter a number only'],
    ['7.2.1', 'Enter a number only'],
    ['.', 'Enter a number only'],
    ['-1', 'Must be 0–50 kW'],
    ['50.1', 'Must be 0–50 kW'],
    ['', 'Enter the grid limit'],
    ['  ', 'Enter the grid limit'],
  ])('rejects %p with %p', (gridLimitKw, expectedMessage) => {
    expect(getErrors({gridLimitKw})).toEqual({gridLimitKw: expectedMessage});
  });

  test('rejects a number that overflows a double', () => {
    expect(getErrors({gridLimitKw: '9'.repeat(400)})).toEqual({
      gridLimitKw: 'Must be 0–50 kW',
    });
  });
});

describe('max load', () => {
  test.each([
    ['1', 1],
    ['100', 100],
    ['13,5', 13.5],
  ])('parses %p as %p', (maxLoadAmps, expected) => {
    expect(parseValues({maxLoadAmps}).maxLoadAmps).toBe(expected);
  });

  test.each(['0', '0.9', '100.1'])(
    'rejects %p as out of range',
    maxLoadAmps => {
      expect(getErrors({maxLoadAmps})).toEqual({
        maxLoadAmps: 'Must be 1–100 A',
      });
    },
  );
});

describe('backup reserve', () => {
  test.each([
    ['0', 0],
    ['100', 100],
    ['20.0', 20],
  ])('parses %p as %p', (backupReservePct, expected) => {
    expect(parseValues({backupReservePct}).backupReservePct).toBe(expected);
  });

  test.each([
    ['20.5', 'Use a whole number'],
    ['101', 'Must be 0–100 %'],
  ])('rejects %p with %p', (backupReservePct, expectedMessage) => {
    expect(getErrors({backupReservePct})).toEqual({
      backupReservePct: expectedMessage,
    });
  });
});

describe('peak times', () => {
  test.each([
    ['17:00', '17:00'],
    ['1700', '17:00'],
    ['730', '07:30'],
    ['0730', '07:30'],
    ['7', '07:00'],
    ['17', '17:00'],
    [' 7.30 ', '07:30'],
    ['7,30', '07:30'],
    ['0', '00:00'],
    ['2400', '00:00'],
  ])('parses %p as %p', (peakStart, expected) => {
    expect(parseValues({...TIME_OF_USE, peakStart}).peakStart).toBe(expected);
  });

  test.each(['25', '2401', '1760', '170', '7:3', '17000', '5pm'])(
    'rejects %p',
    peakStart => {
      expect(getErrors({...TIME_OF_USE, peakStart})).toEqual({
        peakStart: 'Use a 24-hour time, such as 1730',
      });
    },
  );

  test('accepts a peak across midnight', () => {
    const settings = parseValues({
      ...TIME_OF_USE,
      peakStart: '22:00',
      peakEnd: '06:00',
    });

    expect(settings).toMatchObject({peakStart: '22:00', peakEnd: '06:00'});
  });

  test('rejects equal times, however they are typed', () => {
    expect(getErrors({...TIME_OF_USE, peakEnd: '1700'})).toEqual({
      peakEnd: 'Must differ from the start time',
    });
  });

  test('rejects a time-of-use configuration without peak times', () => {
    expect(getErrors({tariffMode: 'timeOfUse'})).toEqual({
      peakStart: 'Enter the start time',
      peakEnd: 'Enter the end time',
    });
  });

  test('omits the peak times of a flat tariff, even invalid ones', () => {
    expect(parseValues({peakStart: '17:00', peakEnd: '99'})).toStrictEqual({
      maxLoadAmps: 32,
      gridLimitKw: 7.2,
      backupReservePct: 20,
      tariffMode: 'flat',
    });
  });
});

test('reports limit and tariff errors together', () => {
  expect(
    getErrors({...TIME_OF_USE, peakEnd: '17:00', maxLoadAmps: ''}),
  ).toEqual({
    maxLoadAmps: 'Enter the max load',
    peakEnd: 'Must differ from the start time',
  });
});

test('mergeValidValues keeps the base value of an invalid field', () => {
  const values = buildValues({
    maxLoadAmps: '40',
    gridLimitKw: '7x',
    tariffMode: 'timeOfUse',
  });

  expect(mergeValidValues(buildSettings(), values)).toEqual({
    maxLoadAmps: 40,
    gridLimitKw: 7.2,
    backupReservePct: 20,
    tariffMode: 'flat',
  });
});

test.each([
  ['7,20', true],
  ['7.3', false],
  ['7x', false],
])(
  'matchesSettings compares a grid limit of %p with 7.2 as %p',
  (gridLimitKw, expected) => {
    expect(matchesSettings(buildValues({gridLimitKw}), buildSettings())).toBe(
      expected,
    );
  },
);
