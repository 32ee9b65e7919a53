import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {selectPendingChangeCount} from '../../../src/store/outbox/outboxSelectors';
import {retryOutboxItem} from '../../../src/store/outbox/outboxThunks';
import {selectSiteById} from '../../../src/store/records/recordSelectors';
import {updateSite} from '../../../src/store/sites/siteThunks';
import {buildApiError} from '../../support/createFakeApi';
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
