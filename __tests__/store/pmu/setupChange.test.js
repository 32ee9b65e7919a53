import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {selectSetupDraft} from '../../../src/store/drafts/draftSelectors';
import {saveWithoutDevice} from '../../../src/store/pmu/writeThunks';
import {selectSiteConfiguration} from '../../../src/store/records/recordSelectors';
import {buildSetup} from '../../support/createTestPhone';
import {buildCustomerItem, buildSiteItem} from '../../support/recordBuilders';
import {advanceTime, startStore} from '../../support/startStore';

async function scanNewPmu(pmuState) {
  const {phone, server} = await startStore({items: [buildCustomerItem()]});
  const pmu = createFakePmu(pmuState);
  const {device} = await phone.scanTag(pmu);
  return {phone, server, pmu, device};
}

test('ends with a Synced site', async () => {
  const {phone, pmu, device} = await scanNewPmu();

  const {siteId} = await phone.writeChange(buildSetup(device), pmu);
  await advanceTime();

  expect(phone.getSyncState(siteId)).toBe('synced');
});

test('starts the site of a PMU at version 3 at version 4', async () => {
  const {phone, pmu, device} = await scanNewPmu({deviceVersion: 3});

  const {siteId} = await phone.writeChange(buildSetup(device), pmu);

  expect(phone.select(selectSiteConfiguration, siteId).version).toBe(4);
});

test('sends a new customer before the site', async () => {
  const {phone, server, pmu, device} = await scanNewPmu();
  const newCustomer = {name: 'Mei Lin', address: '3 Orchard Row', phone: null};

  await phone.writeChange(buildSetup(device, {newCustomer}), pmu);
  await advanceTime();

  expect(server.acceptedItems.map(item => item.kind)).toEqual([
    'recordPmuWriteAttempt',
    'createCustomer',
    'createSite',
  ]);
});

test('leaves a setup without device Pending device', async () => {
  const {phone, device} = await scanNewPmu();

  const {siteId} = await phone.dispatch(saveWithoutDevice(buildSetup(device)));
  await advanceTime();

  expect(phone.getSyncState(siteId)).toBe('pendingDevice');
});

test('offers the site that a teammate gave the serial, and writes nothing', async () => {
  const {phone, server, pmu, device} = await scanNewPmu();
  server.acceptItem(buildSiteItem());
  await advanceTime();

  const {failure} = await phone.writeChange(buildSetup(device), pmu);

  expect(failure).toEqual({code: 'serialInUse', siteId: 'site-1'});
  expect(pmu.getWriteCount()).toBe(0);
});

test('asks before writing a PMU whose version changed since the scan', async () => {
  const {phone, device} = await scanNewPmu();
  const changedPmu = createFakePmu({deviceVersion: 1});

  const {failure} = await phone.writeChange(buildSetup(device), changedPmu);

  expect(failure.code).toBe('unexpectedVersion');
});

test('keeps the draft when the app is killed during the write', async () => {
  const {phone, pmu, device} = await scanNewPmu();
  const draft = {device, siteName: 'Canal Street studio'};
  phone.writeChange(buildSetup(device, {draft}), pmu, {pausesAt: 'confirm'});
  await advanceTime();

  await phone.restartApp();

  expect(phone.select(selectSetupDraft, 'PMU-7F21A9')).toMatchObject(draft);
});

test('clears the draft once the PMU confirms', async () => {
  const {phone, pmu, device} = await scanNewPmu();

  await phone.writeChange(buildSetup(device), pmu);

  expect(phone.select(selectSetupDraft, 'PMU-7F21A9')).toBeUndefined();
});
