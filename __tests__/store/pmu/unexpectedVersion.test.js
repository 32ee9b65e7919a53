import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {getFailureMessage} from '../../../src/constants/pmuMessages';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

const EDIT = {maxLoadAmps: 40};

function applyToPmuAt(phone, deviceVersion, options) {
  const pmu = createFakePmu({deviceVersion});
  return phone.applyLive(SITE_ID, EDIT, pmu, options);
}

/** A teammate applies the site's waiting settings, and this phone is not told. */
async function startWithMissedConfirmation() {
  const {phone, server} = await startStore();
  server.changeConfiguration(SITE_ID, {gridLimitKw: 5});
  await advanceTime();
  server.sockets.clear();
  server.acceptItem({
    kind: 'confirmConfiguration',
    payload: {
      siteId: SITE_ID,
      pmuSerial: 'PMU-7F21A9',
      baseConfigurationId: server.records.configurations[SITE_ID].id,
      confirmedDeviceVersion: 4,
    },
  });
  return phone;
}

test('shows both versions while offline', async () => {
  const {phone} = await startStore();
  phone.network.setConnected(false);

  const {failure} = await applyToPmuAt(phone, 7);

  expect(getFailureMessage(failure).body).toContain(
    'It reports version 7; this phone expected version 3.',
  );
});

test('makes the site Pending device even if the installer gives up', async () => {
  const {phone} = await startStore();

  await applyToPmuAt(phone, 7);

  expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');
});

test('writes above the version that the installer consented to', async () => {
  const {phone} = await startStore();

  const result = await applyToPmuAt(phone, 7, {consentedDeviceVersions: [7]});

  expect(result.deviceVersion).toBe(8);
});

test('asks again if the version changed after the consent', async () => {
  const {phone} = await startStore();

  const result = await applyToPmuAt(phone, 8, {consentedDeviceVersions: [7]});

  expect(result.failure.code).toBe('unexpectedVersion');
});

test('reports a conflict when the pull brings a new configuration', async () => {
  const {phone, server} = await startStore();
  server.sockets.clear();
  server.changeConfiguration(SITE_ID, {gridLimitKw: 5}, 4);

  const {failure} = await applyToPmuAt(phone, 4);

  expect(failure.code).toBe('conflict');
});

test('asks only for another tap when the pull explains the version', async () => {
  const phone = await startWithMissedConfirmation();

  const {failure} = await applyToPmuAt(phone, 4);

  expect(failure.code).toBe('siteRefreshed');
});

test('reports waiting settings that a teammate has already applied', async () => {
  const phone = await startWithMissedConfirmation();
  const pmu = createFakePmu({deviceVersion: 4});

  const {failure} = await phone.applyPending(SITE_ID, pmu);

  expect(failure.code).toBe('alreadyApplied');
});

test('applies the settings again to a PMU that was read after a reset', async () => {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 0});
  await phone.scanTag(pmu);

  await phone.applyPending(SITE_ID, pmu);
  await advanceTime();

  expect(phone.getSyncState(SITE_ID)).toBe('synced');
});

test('raises no conflict for a save made after cancelling the check', async () => {
  const {phone, server} = await startStore();
  const releasePull = server.holdRequests('fetchChanges');
  const controller = new AbortController();
  applyToPmuAt(phone, 7, {signal: controller.signal});
  await advanceTime();

  controller.abort();
  await phone.saveWithoutDevice(SITE_ID, EDIT);
  releasePull();
  await advanceTime();

  expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');
});
