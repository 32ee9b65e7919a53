import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {createCustomer} from '../../../src/store/customers/customerThunks';
import {selectSiteEditBase} from '../../../src/store/outbox/editBaseSelectors';
import {
  correctOutboxItem,
  discardOutboxItem,
} from '../../../src/store/outbox/outboxThunks';
import {replacePmu, updateSite} from '../../../src/store/sites/siteThunks';
import {buildApiError} from '../../support/createFakeApi';
import {buildSetup} from '../../support/createTestPhone';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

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

function typeReplacement(phone, siteId, previousPmuSerial, serial) {
  const device = {serial, reading: null};
  return phone.dispatch(replacePmu({siteId, previousPmuSerial, device}));
}

const listAcceptedKinds = server => server.acceptedItems.map(item => item.kind);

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

  expect(listAcceptedKinds(server).slice(1, 3)).toEqual([
    'createCustomer',
    'createSite',
  ]);
});

test('opens a correction on the latest edit', async () => {
  const {phone, siteId} = await rejectSetup();

  await phone.dispatch(updateSite(siteId, {name: 'Second'}));

  expect(phone.select(selectSiteEditBase, {siteId}).site.name).toBe('Second');
});

test('does not let an earlier edit undo a correction', async () => {
  const {phone, server, siteId, item} = await rejectSetup();
  await phone.dispatch(updateSite(siteId, {name: 'Second'}));

  await phone.dispatch(correctOutboxItem(item.id, {name: 'Third'}));
  await advanceTime();

  expect(server.records.sites[siteId].name).toBe('Third');
});

test('drops a replacement that a corrected serial makes redundant', async () => {
  const {phone, server, siteId, item} = await rejectSetup();
  await typeReplacement(phone, siteId, 'PMU-31C0D4', 'PMU-20D6B3');

  await phone.dispatch(correctOutboxItem(item.id, {pmuSerial: 'PMU-20D6B3'}));
  await advanceTime();

  expect(listAcceptedKinds(server)).toEqual([
    'recordPmuWriteAttempt',
    'createSite',
    'recordSyncFailure',
  ]);
});

test.each([
  ['corrected', id => correctOutboxItem(id, {pmuSerial: 'PMU-20D6B3'})],
  ['discarded', discardOutboxItem],
])(
  'confirms nothing on the PMU of a %s replacement',
  async (description, resolveItem) => {
    const {phone, server} = await startStore();
    server.api.sendOutboxItem.mockRejectedValueOnce(
      buildApiError('serial_in_use', 409),
    );
    phone.network.setConnected(false);
    await typeReplacement(phone, SITE_ID, 'PMU-7F21A9', 'PMU-31C0D4');
    await phone.applyPending(SITE_ID, createFakePmu({serial: 'PMU-31C0D4'}));
    phone.network.setConnected(true);
    await advanceTime();

    await phone.dispatch(resolveItem(phone.getOutboxItems()[0].id));
    await advanceTime();

    expect(listAcceptedKinds(server)).toContain('recordPmuWriteAttempt');
    expect(listAcceptedKinds(server)).not.toContain('confirmConfiguration');
  },
);
