import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import {findDevice} from '../../src/pmu/deviceRecord';

const RECORD_TEXT =
  '{"serial":"PMU-7F21A9","model":"P200","fw":"2.4.1","cfgVersion":3,"status":"ok"}';

function buildUtf16Record(textBytes) {
  const statusByte = 0x82;
  const payload = [statusByte, ...Buffer.from('en'), ...textBytes];
  return {tnf: Ndef.TNF_WELL_KNOWN, type: [84], payload};
}

function findReading(fields) {
  const text = JSON.stringify({serial: 'PMU-7F21A9', ...fields});
  return findDevice([Ndef.textRecord(text)]).reading;
}

test.each([
  ['alone', [Ndef.textRecord(RECORD_TEXT)]],
  ['with its type as bytes', [{...Ndef.textRecord(RECORD_TEXT), type: [84]}]],
  [
    'after a URI record',
    [Ndef.uriRecord('https://pmu.example'), Ndef.textRecord(RECORD_TEXT)],
  ],
  [
    'after a text record that is not JSON',
    [Ndef.textRecord('Made in Bristol'), Ndef.textRecord(RECORD_TEXT)],
  ],
  [
    'before a second device record',
    [Ndef.textRecord(RECORD_TEXT), Ndef.textRecord('{"serial":"OTHER"}')],
  ],
  ['with the language code en-US', [Ndef.textRecord(RECORD_TEXT, 'en-US')]],
  [
    'in big-endian UTF-16',
    [buildUtf16Record(Buffer.from(RECORD_TEXT, 'utf16le').swap16())],
  ],
  [
    'in little-endian UTF-16',
    [buildUtf16Record(Buffer.from(`\ufeff${RECORD_TEXT}`, 'utf16le'))],
  ],
  ['after a BOM', [Ndef.textRecord(`\ufeff${RECORD_TEXT}`)]],
  ['before trailing NULs', [Ndef.textRecord(`${RECORD_TEXT}\0\0\0`)]],
  ['before a newline', [Ndef.textRecord(`${RECORD_TEXT}\r\n`)]],
  ['with extra keys', [Ndef.textRecord(RECORD_TEXT.replace('{', '{"hw":2,'))]],
])('reads the device record %s', (description, records) => {
  expect(findDevice(records)).toEqual({
    serial: 'PMU-7F21A9',
    reading: {
      model: 'P200',
      firmware: '2.4.1',
      status: 'ok',
      reportedDeviceVersion: 3,
    },
  });
});

test('trims and upper-cases the serial', () => {
  const records = [Ndef.textRecord('{"serial":" pmu-7f21a9 "}')];

  expect(findDevice(records).serial).toBe('PMU-7F21A9');
});

test('needs no field but the serial', () => {
  expect(findReading({})).toEqual({
    model: null,
    firmware: null,
    status: 'unknown',
    reportedDeviceVersion: 0,
  });
});

test.each([
  [{status: 'overheating'}, {status: 'unknown'}],
  [{status: 'FAULT'}, {status: 'fault'}],
  [{cfgVersion: '7'}, {reportedDeviceVersion: 7}],
  [{cfgVersion: null}, {reportedDeviceVersion: 0}],
  [{fw: 2.4}, {firmware: '2.4'}],
  [{model: 'P'.repeat(65)}, {model: null}],
  [{model: 'P\u0007200'}, {model: null}],
])('reads %j as %j', (fields, expectedReading) => {
  expect(findReading(fields)).toMatchObject(expectedReading);
});

test.each([
  '{"serial":"PMU-7F',
  'null',
  '[]',
  '{"serial":""}',
  '{"serial":7}',
  '{"serial":"PMÜ-1"}',
  `{"serial":"${'A'.repeat(65)}"}`,
  '{"model":"P200"}',
  '{"serial":"PMU-7F21A9","cfgVersion":-1}',
  '{"serial":"PMU-7F21A9","cfgVersion":1.5}',
  '{"serial":"PMU-7F21A9","cfgVersion":4294967295}',
])('finds no device in %s', text => {
  expect(findDevice([Ndef.textRecord(text)])).toBeNull();
});
