import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {createBlankTag} from '../../../dev/fakes/fakeTags';
import {getFailureMessage} from '../../../src/constants/pmuMessages';
import {decodeTextRecords} from '../../../src/pmu/ndefText';
import NfcError from '../../../src/pmu/NfcError';
import {selectSiteConfiguration} from '../../../src/store/records/recordSelectors';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

const EDIT = {maxLoadAmps: 40};

test.each([
  [
    'a time-of-use tariff',
    {tariffMode: 'timeOfUse', peakStart: '17:00', peakEnd: '21:00'},
    '{"cmd":"setConfig","version":4,"maxLoadAmps":40,"gridLimitKw":7.2,"tariffMode":"timeOfUse","peakStart":"17:00","peakEnd":"21:00","backupReservePct":20}',
  ],
  [
    'a flat tariff',
    {tariffMode: 'flat', peakStart: '17:00', peakEnd: '21:00'},
    '{"cmd":"setConfig","version":4,"maxLoadAmps":40,"gridLimitKw":7.2,"tariffMode":"flat","backupReservePct":20}',
  ],
])('writes the command for %s', async (description, tariff, expectedText) => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  const writeMessage = jest.spyOn(pmu, 'writeMessage');

  await phone.applyLive(SITE_ID, {...EDIT, ...tariff}, pmu);

  const [bytes] = writeMessage.mock.lastCall;
  expect(decodeTextRecords(Ndef.decodeMessage(bytes))).toEqual([expectedText]);
});

test('saves one new version once the PMU confirms', async () => {
  const {phone} = await startStore();

  await phone.applyLive(SITE_ID, EDIT, createFakePmu({deviceVersion: 3}));

  expect(phone.select(selectSiteConfiguration, SITE_ID)).toMatchObject({
    version: 4,
    maxLoadAmps: 40,
  });
});

test('names each phase in the system sheet', async () => {
  const {phone} = await startStore();

  await phone.applyLive(SITE_ID, EDIT, createFakePmu({deviceVersion: 3}));

  expect(phone.nfc.getPrompts()).toEqual([
    'Hold phone near the PMU',
    'Keep holding. Writing the settings…',
    'Keep holding. Waiting for the PMU to confirm…',
    'The PMU confirmed the settings',
  ]);
});

test('vibrates only when the re-read gives the new record', async () => {
  const {phone} = await startStore();
  // This PMU reads as blank for 1 s, and as the command for another.
  const pmu = createFakePmu({deviceVersion: 3, processingMs: 2000});

  phone.applyLive(SITE_ID, EDIT, pmu);

  await advanceTime(1900);
  expect(phone.haptics.getVibrationCount()).toBe(0);
  await advanceTime(100);
  expect(phone.haptics.getVibrationCount()).toBe(1);
});

test('sends nothing while the tap lasts', async () => {
  const {phone, server} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});

  phone.applyLive(SITE_ID, EDIT, pmu, {pausesAt: 'confirm'});
  await advanceTime();

  expect(server.api.sendOutboxItem).not.toHaveBeenCalled();
});

test.each([
  ['wrongPmu', {serial: 'PMU-31C0D4'}],
  ['tagReadOnly', {isWritable: false}],
  ['tagTooSmall', {capacityBytes: 96}],
  ['unexpectedVersion', {deviceVersion: 7}],
])('writes nothing on %s', async (expectedCode, pmuState) => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3, ...pmuState});

  const {failure} = await phone.applyLive(SITE_ID, EDIT, pmu);

  expect(failure.code).toBe(expectedCode);
  expect(pmu.getWriteCount()).toBe(0);
});

test('names both serials when another PMU is presented', async () => {
  const {phone} = await startStore();
  const pmu = createFakePmu({serial: 'PMU-31C0D4'});

  const {failure} = await phone.applyLive(SITE_ID, EDIT, pmu);

  expect(getFailureMessage(failure).body).toContain(
    'This is PMU-31C0D4, not PMU-7F21A9.',
  );
});

test('refuses a blank tag that no write of this phone erased', async () => {
  const {phone} = await startStore();

  const {failure} = await phone.applyLive(SITE_ID, EDIT, createBlankTag());

  expect(failure.code).toBe('unsupportedTag');
});

test('writes nothing if the attempt cannot be stored', async () => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  const result = phone.applyLive(SITE_ID, EDIT, pmu, {pausesAt: 'read'});
  await advanceTime();

  phone.storage.setWritesFailing(true);
  phone.nfc.resumeTap();

  expect((await result).failure.code).toBe('storageFailed');
  expect(pmu.getWriteCount()).toBe(0);
});

test('can write after the phone reported NFC as busy', async () => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  phone.nfc.failNextSession('busy');
  await phone.applyLive(SITE_ID, EDIT, pmu);

  const {deviceVersion} = await phone.applyLive(SITE_ID, EDIT, pmu);

  expect(deviceVersion).toBe(4);
});

test('moves a Pending device site to Pending, then Synced', async () => {
  const {phone, server} = await startStore();
  server.changeConfiguration(SITE_ID, EDIT);
  await advanceTime();
  const releaseRequests = server.holdRequests('sendOutboxItem');
  expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');

  await phone.applyPending(SITE_ID, createFakePmu({deviceVersion: 3}));
  expect(phone.getSyncState(SITE_ID)).toBe('pending');

  releaseRequests();
  await advanceTime();
  expect(phone.getSyncState(SITE_ID)).toBe('synced');
});

test('keeps polling after the tag refuses a read', async () => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  const result = phone.applyLive(SITE_ID, EDIT, pmu, {pausesAt: 'confirm'});
  await advanceTime();

  jest.spyOn(pmu, 'readMessage').mockImplementationOnce(() => {
    throw new NfcError('tagLost');
  });
  phone.nfc.resumeTap();
  await advanceTime(100);

  expect((await result).deviceVersion).toBe(4);
});

test('is unconfirmed if the confirmation cannot be stored', async () => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  const result = phone.applyLive(SITE_ID, EDIT, pmu, {pausesAt: 'confirm'});
  await advanceTime();

  phone.storage.setWritesFailing(true);
  phone.nfc.resumeTap();

  expect((await result).failure.code).toBe('unconfirmed');
});
