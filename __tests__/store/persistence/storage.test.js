import {selectAuthStatus} from '../../../src/store/auth/authSelectors';
import {sessionLoadRequested} from '../../../src/store/auth/authSlice';
import {selectCustomers} from '../../../src/store/customers/customerSelectors';
import {updateCustomer} from '../../../src/store/customers/customerThunks';
import {selectSiteById} from '../../../src/store/records/recordSelectors';
import {updateSite} from '../../../src/store/sites/siteThunks';
import {selectSyncErrorCode} from '../../../src/store/sync/syncSelectors';
import {buildCustomerItem} from '../../support/recordBuilders';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

async function queueRenameOffline() {
  const {phone, server} = await startStore();
  phone.network.setConnected(false);
  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  return {phone, server};
}

function listWrittenTables(setMany) {
  return setMany.mock.calls.map(([entries]) =>
    Object.keys(entries).map(key => key.split('/')[2]),
  );
}

test('rejects a save that storage refuses, and shows nothing as saved', async () => {
  const {phone} = await startStore();
  phone.storage.setWritesFailing(true);

  const saving = phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));

  await expect(saving).rejects.toMatchObject({code: 'storageFailed'});
  expect(phone.select(selectSiteById, SITE_ID).name).toBe('Alder Lane garage');
});

test('keeps the stored outbox when a value over 2 MB is refused', async () => {
  const {phone} = await queueRenameOffline();
  const notes = 'x'.repeat(3 * 1024 * 1024);

  const saving = phone.dispatch(updateCustomer('customer-1', {notes}));
  await expect(saving).rejects.toMatchObject({code: 'storageFailed'});
  await phone.restartApp();

  expect(phone.getOutboxItems()).toMatchObject([{kind: 'updateSite'}]);
});

test('does not take a failed read for empty storage', async () => {
  const {phone} = await queueRenameOffline();
  phone.storage.setReadsFailing(true);

  await phone.restartApp();

  expect(phone.select(selectAuthStatus)).toBe('storageFailed');
});

test('finds the outbox when storage can be read again', async () => {
  const {phone} = await queueRenameOffline();
  phone.storage.setReadsFailing(true);
  await phone.restartApp();

  phone.storage.setReadsFailing(false);
  phone.dispatch(sessionLoadRequested());
  await advanceTime();

  expect(phone.getOutboxItems()).toMatchObject([{kind: 'updateSite'}]);
});

test('keeps an item whose acknowledgement cannot be stored', async () => {
  const {phone} = await queueRenameOffline();
  phone.storage.setWritesFailing(true);

  phone.network.setConnected(true);
  await advanceTime();

  expect(phone.select(selectSyncErrorCode)).toBe('storageFailed');
  expect(phone.getOutboxItems()).toMatchObject([{kind: 'updateSite'}]);
});

test('stores the changed record and removes its item in one write', async () => {
  const {phone} = await startStore();
  const setMany = jest.spyOn(phone.storage, 'setMany');

  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  await advanceTime();

  expect(listWrittenTables(setMany)).toEqual([['outbox'], ['sites', 'outbox']]);
});

test('downloads a large page again when only its first part was stored', async () => {
  const {phone, server} = await startStore();
  const {setMany} = phone.storage;
  jest
    .spyOn(phone.storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('Disk full'));
  server.sockets.clear();
  for (let index = 0; index < 1000; index += 1) {
    server.acceptItem(buildCustomerItem({customerId: `added-${index}`}));
  }
  await phone.restartApp();
  await advanceTime();

  await phone.restartApp();
  await advanceTime();

  expect(phone.select(selectCustomers)).toHaveLength(1001);
});

test('removes the keys of sent items at the next start', async () => {
  const {phone} = await startStore();
  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  await advanceTime();

  await phone.restartApp();

  expect(Object.keys(phone.storage.getEntries())).not.toContainEqual(
    expect.stringContaining('/outbox/'),
  );
});

test('reports a row that is not JSON as a storage failure', async () => {
  const {phone} = await startStore();
  await phone.storage.setMany({'v1/user-lead/sites/site-1': '{"id":'});

  await phone.restartApp();

  expect(phone.select(selectAuthStatus)).toBe('storageFailed');
});
