import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {createCustomer} from '../../../src/store/customers/customerThunks';
import {selectPendingChangeCount} from '../../../src/store/outbox/outboxSelectors';
import {
  correctOutboxItem,
  discardOutboxItem,
  retryOutboxItem,
} from '../../../src/store/outbox/outboxThunks';
import {selectSiteById} from '../../../src/store/records/recordSelectors';
import {updateSite} from '../../../src/store/sites/siteThunks';
import {buildApiError} from '../../support/createFakeApi';
import {buildSetup} from '../../support/createTestPhone';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

async function rejectRename() {
  const {phone, server} = await startStore();
  server.api.sendOutboxItem.mockRejectedValueOnce(
    buildApiError('validation_failed', 422, {name: 'too long'}),
  );
  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  await advanceTime();
  return {phone, server, item: phone.getOutboxItems()[0]};
}

/** The setup reached its PMU; its write attempt is accepted, its site is not. */
async function rejectSetup() {
  const {phone, server} = await startStore();
  const {sendOutboxItem} = server.api;
  sendOutboxItem
    .mockImplementationOnce(sendOutboxItem.getMockImplementation())
    .mockRejectedValueOnce(buildApiError('serial_in_use', 409));
  const pmu = createFakePmu({serial: 'PMU-31C0D4'});
  const {device} = await phone.scanTag(pmu);
  const {siteId} = await phone.writeChange(buildSetup(device), pmu);
  await advanceTime();
  return {phone, server, siteId, item: phone.getOutboxItems()[0]};
}

test("keeps a rejected item with the server's reason", async () => {
  const {item} = await rejectRename();

  expect(item).toMatchObject({
    status: 'rejected',
    payload: {name: 'Garage'},
    lastError: {code: 'validation_failed', fieldErrors: {name: 'too long'}},
  });
});

test("shows the server's record in place of a rejected edit", async () => {
  const {phone} = await rejectRename();

  expect(phone.select(selectSiteById, SITE_ID).name).toBe('Alder Lane garage');
});

test('Retry sends a rejected item again', async () => {
  const {phone, server, item} = await rejectRename();

  await phone.dispatch(retryOutboxItem(item.id));
  await advanceTime();

  expect(server.records.sites[SITE_ID].name).toBe('Garage');
});

test('keeps a rejected new site as Failed', async () => {
  const {phone, siteId} = await rejectSetup();

  expect(phone.getSyncState(siteId)).toBe('failed');
});

test('discards the later changes of a discarded new site', async () => {
  const {phone, siteId, item} = await rejectSetup();
  await phone.saveWithoutDevice(siteId, {maxLoadAmps: 40});

  await phone.dispatch(discardOutboxItem(item.id));

  expect(phone.getOutboxItems()).toEqual([]);
});

test('does not claim that the PMU of a corrected serial was written', async () => {
  const {phone, siteId, item} = await rejectSetup();

  await phone.dispatch(correctOutboxItem(item.id, {pmuSerial: 'PMU-20D6B3'}));
  await advanceTime();

  expect(phone.getSyncState(siteId)).toBe('pendingDevice');
});

test('carries a corrected serial into later settings', async () => {
  const {phone, server, siteId, item} = await rejectSetup();
  await phone.saveWithoutDevice(siteId, {maxLoadAmps: 40});

  await phone.dispatch(correctOutboxItem(item.id, {pmuSerial: 'PMU-20D6B3'}));
  await advanceTime();

  expect(server.acceptedItems.at(-1)).toMatchObject({
    kind: 'saveConfiguration',
    payload: {pmuSerial: 'PMU-20D6B3'},
  });
});

test('sends a later customer before the site that was corrected to it', async () => {
  const {phone, server, item} = await rejectSetup();
  phone.network.setConnected(false);
  const customerId = await phone.dispatch(
    createCustomer({name: 'Mei Lin', address: '3 Orchard Row'}),
  );

  await phone.dispatch(correctOutboxItem(item.id, {customerId}));
  phone.network.setConnected(true);
  await advanceTime();

  expect(server.acceptedItems.map(({kind}) => kind).slice(1, 3)).toEqual([
    'createCustomer',
    'createSite',
  ]);
});

test('drops a rejected reading', async () => {
  const {phone, server} = await startStore();
  server.failRequests('sendOutboxItem', buildApiError('not_found', 404));

  await phone.scanTag(createFakePmu({deviceVersion: 3}));
  await advanceTime();

  expect(phone.getOutboxItems()).toEqual([]);
});

test('keeps a rejected write attempt', async () => {
  const {phone, server} = await startStore();
  server.failRequests('sendOutboxItem', buildApiError('forbidden', 403));
  const pmu = createFakePmu({deviceVersion: 3});

  await phone.applyLive(SITE_ID, {maxLoadAmps: 40}, pmu, {
    leavesAt: 'reconnect',
  });
  await advanceTime();

  expect(phone.getOutboxItems()).toMatchObject([
    {kind: 'recordPmuWriteAttempt', attempts: 1},
  ]);
});

test('does not count a queued reading as a pending change', async () => {
  const {phone} = await startStore();
  phone.network.setConnected(false);

  await phone.scanTag(createFakePmu({deviceVersion: 3}));

  expect(phone.select(selectPendingChangeCount)).toBe(0);
});
