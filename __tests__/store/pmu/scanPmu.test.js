import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {
  createBlankTag,
  createNonNdefTag,
  createTextTag,
} from '../../../dev/fakes/fakeTags';
import {getFailureMessage} from '../../../src/constants/pmuMessages';
import {scanPmu} from '../../../src/store/pmu/readThunks';
import {selectHasPmuFault} from '../../../src/store/sites/siteSelectors';
import {decommissionSite} from '../../../src/store/sites/siteThunks';
import {createFakeApi} from '../../support/createFakeApi';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

test("finds a known serial's site", async () => {
  const {phone} = await startStore();

  const {siteId} = await phone.scanTag(createFakePmu({deviceVersion: 3}));

  expect(siteId).toBe(SITE_ID);
});

test("records a known PMU's reading", async () => {
  const {phone} = await startStore();

  await phone.scanTag(createFakePmu({deviceVersion: 3, status: 'fault'}));

  expect(phone.select(selectHasPmuFault, SITE_ID)).toBe(true);
});

test('finds no site for a serial with only past sites', async () => {
  const {phone} = await startStore();
  await phone.dispatch(decommissionSite(SITE_ID));

  const {siteId} = await phone.scanTag(createFakePmu());

  expect(siteId).toBeNull();
});

test('counts no serial as unknown before the first download ends', async () => {
  const server = createFakeApi();
  server.holdRequests('fetchChanges');
  const {phone} = await startStore({server});

  const {failure} = await phone.scanTag(createFakePmu());

  expect(failure.code).toBe('downloadIncomplete');
});

describe.each([
  ['a blank tag', createBlankTag()],
  ['a non-NDEF tag', createNonNdefTag()],
  ['truncated JSON', createTextTag('{"serial":"PMU-7F')],
])('%s', (description, tag) => {
  test('is not a supported PMU', async () => {
    const {phone} = await startStore();

    const {failure} = await phone.scanTag(tag);

    expect(getFailureMessage(failure).title).toBe('Not a supported PMU');
  });

  test('saves nothing', async () => {
    const {phone} = await startStore();
    const entriesBefore = phone.storage.getEntries();

    await phone.scanTag(tag);

    expect(phone.storage.getEntries()).toEqual(entriesBefore);
  });

  test('does not hinder the next scan', async () => {
    const {phone} = await startStore();
    await phone.scanTag(tag);

    const {device} = await phone.scanTag(createFakePmu());

    expect(device.serial).toBe('PMU-7F21A9');
  });
});

test('reports a radio error apart from an unsupported tag', async () => {
  const {phone} = await startStore();

  const {failure} = await phone.scanTag(createFakePmu(), {leavesAt: 'read'});

  expect(failure.code).toBe('tagLost');
});

test('refuses another PMU than the expected one', async () => {
  const {phone} = await startStore();

  const {failure} = await phone.scanTag(createFakePmu({serial: 'PMU-31C0D4'}), {
    expectedSerial: 'PMU-7F21A9',
  });

  expect(failure.code).toBe('wrongPmu');
});

test('leaves no request open after a cancel in the same tick', async () => {
  const {phone} = await startStore();
  const controller = new AbortController();

  phone.dispatch(scanPmu({signal: controller.signal}));
  controller.abort();
  await advanceTime();

  expect(phone.nfc.isSessionOpen()).toBe(false);
});

test('makes a Synced site Pending device when its PMU reports version 0', async () => {
  const {phone} = await startStore();

  await phone.scanTag(createFakePmu({deviceVersion: 0}));

  expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');
});

test('never clears Pending device', async () => {
  const {phone} = await startStore();
  await phone.saveWithoutDevice(SITE_ID, {maxLoadAmps: 40});

  await phone.scanTag(createFakePmu({deviceVersion: 4}));

  expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');
});
