import {
  deleteCustomer,
  updateCustomer,
} from '../../src/store/customers/customerThunks';
import {
  selectConfigurationForm,
  selectSiteConflict,
} from '../../src/store/drafts/draftSelectors';
import {correctOutboxItem} from '../../src/store/outbox/outboxThunks';
import {
  selectCustomerById,
  selectSiteConfiguration,
} from '../../src/store/records/recordSelectors';
import {decommissionSite, replacePmu} from '../../src/store/sites/siteThunks';
import {selectSiteFailedChange} from '../../src/store/sites/syncStateSelectors';
import {syncPhones} from '../support/realServer';
import {setUpSyncScenarios} from '../support/syncScenario';

const {startScenario} = setUpSyncScenarios();

test("keeps both of A's queued edits as a draft when B's edit arrives first", async () => {
  const {phoneA, phoneB} = await startScenario();
  await phoneA.saveWithoutDevice('site-1', {maxLoadAmps: 40});
  await phoneA.saveWithoutDevice('site-1', {backupReservePct: 35});
  await phoneB.saveWithoutDevice('site-1', {gridLimitKw: 5});

  await syncPhones(phoneB, phoneA);

  expect(phoneA.select(selectConfigurationForm, 'site-1')).toMatchObject({
    base: {version: 4, settings: {maxLoadAmps: 32, gridLimitKw: 5}},
    values: {maxLoadAmps: '40', gridLimitKw: '5', backupReservePct: '35'},
  });
});

test("does not take A's applied version 4 for B's version 4", async () => {
  const {phoneA, phoneB, pmu} = await startScenario();
  await phoneA.saveWithoutDevice('site-1', {maxLoadAmps: 40});
  await phoneB.saveWithoutDevice('site-1', {maxLoadAmps: 16});
  await phoneA.applyPending('site-1', pmu);

  await syncPhones(phoneB, phoneA);

  expect(phoneA.select(selectSiteConflict, 'site-1').isOnPmu).toBe(true);
  expect(phoneB.getSyncState('site-1')).toBe('pendingDevice');
});

test("applies B's version 4 as device version 5 over A's refused write", async () => {
  const {phoneA, phoneB, pmu} = await startScenario();
  await phoneA.applyLive('site-1', {maxLoadAmps: 40}, pmu);
  await phoneB.saveWithoutDevice('site-1', {maxLoadAmps: 16});
  await syncPhones(phoneB, phoneA);

  await phoneB.applyPending('site-1', pmu, {consentedDeviceVersions: [4]});
  await syncPhones(phoneB);

  expect(pmu.getDeviceVersion()).toBe(5);
  expect(phoneB.select(selectSiteConfiguration, 'site-1').version).toBe(4);
  expect(phoneB.getSyncState('site-1')).toBe('synced');
});

test('shows Pending device to everyone after an unconfirmed write', async () => {
  const {phoneA, phoneB, pmu, fetchRecords} = await startScenario();
  await phoneA.applyLive('site-1', {maxLoadAmps: 40}, pmu, {
    leavesAt: 'afterWrite',
  });

  await syncPhones(phoneA, phoneB);

  expect(phoneA.getSyncState('site-1')).toBe('pendingDevice');
  expect(phoneB.getSyncState('site-1')).toBe('pendingDevice');
  expect((await fetchRecords()).sites[0].syncState).toBe('pendingDevice');
});

describe('when both set up one serial, B writing last and A syncing first', () => {
  async function setUpTwice() {
    const {phoneA, phoneB, sparePmu} = await startScenario();
    const setupA = await phoneA.setUpPmu(sparePmu);
    const setupB = await phoneB.setUpPmu(sparePmu);
    await syncPhones(phoneA, phoneB);
    return {phoneA, phoneB, setupA, setupB};
  }

  test("B's site is rejected with its data kept", async () => {
    const {phoneB, setupB} = await setUpTwice();

    expect(phoneB.select(selectSiteFailedChange, setupB.siteId)).toMatchObject({
      lastError: {code: 'serial_in_use'},
      payload: {name: 'Canal Street studio', settings: {maxLoadAmps: 32}},
    });
  });

  test("A's site is Pending device", async () => {
    const {phoneA, setupA} = await setUpTwice();

    expect(phoneA.getSyncState(setupA.siteId)).toBe('pendingDevice');
  });
});

test('asks A before writing a PMU that B has set up elsewhere', async () => {
  const {phoneA, phoneB, pmu} = await startScenario();
  const edit = {maxLoadAmps: 40};
  await phoneA.applyLive('site-1', edit, pmu, {leavesAt: 'beforeWrite'});
  await phoneB.dispatch(decommissionSite('site-1'));
  await phoneB.setUpPmu(pmu);

  const {failure} = await phoneA.applyLive('site-1', edit, pmu);

  expect(failure.code).toBe('unexpectedVersion');
  expect(pmu.getSettings().maxLoadAmps).toBe(32);
});

test('accepts a decommissioning and a new setup of its PMU, in order', async () => {
  const {phoneA, phoneB, pmu} = await startScenario();
  await phoneA.dispatch(decommissionSite('site-1'));
  const {siteId} = await phoneA.setUpPmu(pmu);

  await syncPhones(phoneA, phoneB);

  expect(phoneB.getSyncState(siteId)).toBe('synced');
});

describe('when B deletes the customer of a site that A created', () => {
  async function deleteNewSitesCustomer() {
    const {phoneA, phoneB, sparePmu} = await startScenario();
    const customerId = 'customer-2';
    const {siteId} = await phoneA.setUpPmu(sparePmu, {customerId});
    await phoneB.dispatch(deleteCustomer(customerId));
    await syncPhones(phoneB, phoneA);
    return {phoneA, phoneB, siteId};
  }

  test("A's site is kept as Failed", async () => {
    const {phoneA, siteId} = await deleteNewSitesCustomer();

    expect(phoneA.getSyncState(siteId)).toBe('failed');
  });

  test('it syncs once A picks another customer', async () => {
    const {phoneA, phoneB, siteId} = await deleteNewSitesCustomer();
    const {id} = phoneA.select(selectSiteFailedChange, siteId);

    await phoneA.dispatch(correctOutboxItem(id, {customerId: 'customer-1'}));
    await syncPhones(phoneA, phoneB);

    expect(phoneB.getSyncState(siteId)).toBe('synced');
  });
});

test("keeps A's change to a customer's phone and B's to the notes", async () => {
  const {phoneA, phoneB} = await startScenario();
  await phoneA.dispatch(updateCustomer('customer-1', {phone: '07700 900123'}));
  await phoneB.dispatch(updateCustomer('customer-1', {notes: 'Side gate'}));

  await syncPhones(phoneA, phoneB);

  expect(phoneA.select(selectCustomerById, 'customer-1')).toMatchObject({
    phone: '07700 900123',
    notes: 'Side gate',
  });
});

test('refuses an offline write to a PMU that B has replaced', async () => {
  const {phoneA, phoneB, pmu, sparePmu} = await startScenario();
  const {device} = await phoneB.scanTag(sparePmu);
  await phoneB.dispatch(
    replacePmu({siteId: 'site-1', previousPmuSerial: pmu.serial, device}),
  );
  await phoneA.applyLive('site-1', {maxLoadAmps: 40}, pmu);

  await syncPhones(phoneB, phoneA);

  expect(phoneA.select(selectSiteConflict, 'site-1')).toMatchObject({
    previousPmuSerial: pmu.serial,
  });
});
