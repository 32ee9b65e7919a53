import {
  chooseDeviceVersion,
  isPendingDevice,
  isReadingMismatched,
} from '../../src/pmu/versions';

const CONFIRMED = {id: 'configuration-3', deviceVersion: 3};

test.each([
  ['the version being applied', [6, 3, 3], 6],
  ['one above the tag', [1, 3, 0], 4],
  ['one above the highest attempt', [4, 0, 4], 5],
])('sends %s when that is largest', (description, numbers, expectedVersion) => {
  const [version, reportedDeviceVersion, maxAttemptedDeviceVersion] = numbers;

  expect(
    chooseDeviceVersion({
      version,
      reportedDeviceVersion,
      maxAttemptedDeviceVersion,
    }),
  ).toBe(expectedVersion);
});

test.each([
  [false, 'the current configuration is confirmed', {}],
  [true, 'nothing is confirmed', {confirmedConfiguration: null}],
  [true, 'a later configuration exists', {configurationId: 'configuration-4'}],
  [true, 'a later write was attempted', {maxAttemptedDeviceVersion: 4}],
])('isPendingDevice is %s when %s', (expectedResult, description, fields) => {
  expect(
    isPendingDevice({
      configurationId: 'configuration-3',
      confirmedConfiguration: CONFIRMED,
      maxAttemptedDeviceVersion: 3,
      ...fields,
    }),
  ).toBe(expectedResult);
});

test.each([
  [true, 'it differs from the confirmed version', {}],
  [false, 'it equals the confirmed version', {reportedDeviceVersion: 3}],
  [false, 'the phone expected an earlier version', {expectedDeviceVersion: 2}],
  [false, 'nothing is confirmed', {confirmedConfiguration: null}],
])(
  'isReadingMismatched is %s when %s',
  (expectedResult, description, fields) => {
    expect(
      isReadingMismatched({
        confirmedConfiguration: CONFIRMED,
        expectedDeviceVersion: 3,
        reportedDeviceVersion: 0,
        ...fields,
      }),
    ).toBe(expectedResult);
  },
);
