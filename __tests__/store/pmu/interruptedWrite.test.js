import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {selectConfigurationForm} from '../../../src/store/drafts/draftSelectors';
import {addConsent} from '../../../src/store/pmu/writeThunks';
import {selectSiteConfiguration} from '../../../src/store/records/recordSelectors';
import {selectConfirmedSettings} from '../../../src/store/sites/syncStateSelectors';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

const EDIT = {maxLoadAmps: 40};
const LONGER_THAN_POLLING_MS = 3100;

async function failWrite({leavesAt, fault}) {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  pmu.failNextWrite(fault);
  const result = phone.applyLive(SITE_ID, EDIT, pmu, {leavesAt});
  await advanceTime(LONGER_THAN_POLLING_MS);
  return {phone, pmu, failure: (await result).failure};
}

async function killDuringWrite(pausesAt) {
  const {phone} = await startStore();
  const pmu = createFakePmu({deviceVersion: 3});
  phone.applyLive(SITE_ID, EDIT, pmu, {pausesAt});
  await advanceTime();
  await phone.restartApp();
  return {phone, pmu};
}

function getDraftValues(phone) {
  return phone.select(selectConfigurationForm, SITE_ID).values;
}

describe.each([
  ['the tag leaves before the write', {leavesAt: 'beforeWrite'}],
  ['the tag leaves during the write', {leavesAt: 'duringWrite'}],
  ['the write rejects after the bytes landed', {leavesAt: 'reconnect'}],
  ['the tag leaves after the write', {leavesAt: 'afterWrite'}],
  ['the tag is left blank', {fault: 'leftBlank'}],
  ['the tag is left holding the command', {fault: 'holdsCommand'}],
  ['the PMU refuses the command', {fault: 'neverApplies'}],
  ['the PMU applies the command after 3 s', {fault: 'appliesLate'}],
])('when %s', (description, interruption) => {
  test('the write is unconfirmed', async () => {
    const {failure} = await failWrite(interruption);

    expect(failure).toEqual({code: 'unconfirmed', attemptedDeviceVersion: 4});
  });

  test('the draft is kept', async () => {
    const {phone} = await failWrite(interruption);

    expect(getDraftValues(phone).maxLoadAmps).toBe('40');
  });

  test('no settings count as confirmed', async () => {
    const {phone} = await failWrite(interruption);

    expect(phone.select(selectConfirmedSettings, SITE_ID)).toBeNull();
  });

  test('a later reading leaves the site Pending device', async () => {
    const {phone, pmu} = await failWrite(interruption);
    await advanceTime(10000);

    await phone.scanTag(pmu);
    await advanceTime();

    expect(phone.getSyncState(SITE_ID)).toBe('pendingDevice');
  });

  test('Write again gives exactly one new version', async () => {
    const {phone, pmu, failure} = await failWrite(interruption);

    await phone.applyLive(SITE_ID, EDIT, pmu, {
      consentedDeviceVersions: addConsent([], failure),
    });

    expect(phone.select(selectSiteConfiguration, SITE_ID).version).toBe(4);
    expect(pmu.getSettings().maxLoadAmps).toBe(40);
  });
});

describe.each([
  ['before the write', 'read'],
  ['during the write', 'write'],
  ['after the write', 'confirm'],
])('when the app is killed %s', (description, pausesAt) => {
  test('the draft is kept', async () => {
    const {phone} = await killDuringWrite(pausesAt);

    expect(getDraftValues(phone).maxLoadAmps).toBe('40');
  });

  test('writing again gives exactly one new version', async () => {
    const {phone, pmu} = await killDuringWrite(pausesAt);

    await phone.applyLive(SITE_ID, EDIT, pmu, {
      consentedDeviceVersions: [pmu.getDeviceVersion()],
    });

    expect(phone.select(selectSiteConfiguration, SITE_ID).version).toBe(4);
  });
});

test('names its own attempt when it asks after the sheet was closed', async () => {
  const {phone, pmu} = await failWrite({leavesAt: 'afterWrite'});

  const {failure} = await phone.applyLive(SITE_ID, EDIT, pmu);

  expect(failure).toMatchObject({
    code: 'unexpectedVersion',
    reportedDeviceVersion: 4,
    isOwnAttempt: true,
  });
});

test('asks before writing an erased tag after the sheet was closed', async () => {
  const {phone, pmu} = await failWrite({fault: 'leftBlank'});

  const {failure} = await phone.applyLive(SITE_ID, EDIT, pmu);

  expect(failure).toMatchObject({
    code: 'unexpectedVersion',
    reportedDeviceVersion: null,
  });
});

test.each(['leftBlank', 'holdsCommand'])(
  'Scan recognises a tag by its hardware id after the fault %s',
  async fault => {
    const {phone, pmu} = await failWrite({fault});
    await phone.restartApp();

    expect(await phone.scanTag(pmu)).toEqual({
      device: {serial: 'PMU-7F21A9', reading: null},
      siteId: SITE_ID,
    });
  },
);
