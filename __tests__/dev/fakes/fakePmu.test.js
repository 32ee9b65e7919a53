import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import {createFakePmu} from '../../../dev/fakes/fakePmu';

const SETTINGS = {
  maxLoadAmps: 40,
  gridLimitKw: 7.2,
  tariffMode: 'flat',
  backupReservePct: 20,
};

function writeCommand(pmu, overrides) {
  const command = {cmd: 'setConfig', version: 4, ...SETTINGS, ...overrides};
  pmu.writeMessage(
    Ndef.encodeMessage([Ndef.textRecord(JSON.stringify(command))]),
  );
}

function readJsonRecords(pmu) {
  return Ndef.decodeMessage(pmu.readMessage()).map(record =>
    JSON.parse(Ndef.text.decodePayload(record.payload)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('exposes its device record', () => {
  const pmu = createFakePmu({deviceVersion: 3});

  expect(readJsonRecords(pmu)).toEqual([
    {
      serial: 'PMU-7F21A9',
      model: 'P200',
      fw: '2.4.1',
      cfgVersion: 3,
      status: 'ok',
    },
  ]);
});

test('applies a valid command', () => {
  const pmu = createFakePmu();

  writeCommand(pmu);

  expect(pmu.getSettings()).toEqual(SETTINGS);
  expect(pmu.getDeviceVersion()).toBe(4);
});

test.each([
  [0, 'nothing', []],
  [300, 'the command', [{cmd: 'setConfig'}]],
  [600, 'the new record', [{cfgVersion: 4}]],
])('%i ms into a 600 ms command gives %s', (elapsedMs, _, expectedRecords) => {
  const pmu = createFakePmu({processingMs: 600});

  writeCommand(pmu);
  jest.advanceTimersByTime(elapsedMs);

  expect(readJsonRecords(pmu)).toMatchObject(expectedRecords);
});

test.each([
  {maxLoadAmps: 101},
  {gridLimitKw: 7.25},
  {gridLimitKw: '7.2'},
  {tariffMode: 'timeOfUse'},
  {tariffMode: 'timeOfUse', peakStart: '17:00', peakEnd: '17:00'},
  {tariffMode: 'flat', peakStart: '17:00', peakEnd: '21:00'},
])('keeps its version after a command with %j', overrides => {
  const pmu = createFakePmu({deviceVersion: 3});

  writeCommand(pmu, overrides);

  expect(readJsonRecords(pmu)).toMatchObject([{cfgVersion: 3}]);
});

test.each([
  ['leftBlank', 60000, []],
  ['holdsCommand', 60000, [{cmd: 'setConfig'}]],
  ['neverApplies', 60000, [{cfgVersion: 3}]],
  ['appliesLate', 3500, [{cmd: 'setConfig'}]],
  ['appliesLate', 5000, [{cfgVersion: 4}]],
])(
  'with fault %s holds after %i ms %j',
  (fault, elapsedMs, expectedRecords) => {
    const pmu = createFakePmu({deviceVersion: 3});
    pmu.failNextWrite(fault);

    writeCommand(pmu);
    jest.advanceTimersByTime(elapsedMs);

    expect(readJsonRecords(pmu)).toMatchObject(expectedRecords);
  },
);

test('finishes a command after being copied through JSON', () => {
  const pmu = createFakePmu({processingMs: 600});
  writeCommand(pmu);

  const copy = createFakePmu(JSON.parse(JSON.stringify(pmu)));
  jest.advanceTimersByTime(600);

  expect(copy.getDeviceVersion()).toBe(4);
});

test('reports version 0 after a factory reset', () => {
  const pmu = createFakePmu({deviceVersion: 3, settings: SETTINGS});

  pmu.resetToFactory();

  expect(readJsonRecords(pmu)).toMatchObject([{cfgVersion: 0}]);
});
