import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {selectPendingChanges} from '../../../src/store/outbox/outboxSelectors';
import {updateSite} from '../../../src/store/sites/siteThunks';
import {syncRequested} from '../../../src/store/sync/syncSlice';
import {buildApiError} from '../../support/createFakeApi';
import {advanceTime, SITE_ID, startStore} from '../../support/startStore';

const HOUR_MS = 3600000;
const WHOLE_SCHEDULE_MS = 2555000;

async function saveWhileFailing(error) {
  const {phone, server} = await startStore();
  const restoreServer = server.failRequests('sendOutboxItem', error);
  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  await advanceTime();
  return {phone, server, restoreServer};
}

test('retries after 5 s, 30 s, 2 min, 10 min and 30 min', async () => {
  const {server} = await saveWhileFailing();
  const countAttempts = () =>
    server.api.sendOutboxItem.mock.calls.filter(
      ([{item}]) => item.kind === 'updateSite',
    ).length;

  for (const delayMs of [5000, 30000, 120000, 600000, 1800000]) {
    const attemptCount = countAttempts();
    await advanceTime(delayMs - 1);
    expect(countAttempts()).toBe(attemptCount);
    await advanceTime(1);
    expect(countAttempts()).toBe(attemptCount + 1);
  }
});

test('shows Failed only when the fifth retry fails', async () => {
  const {phone} = await saveWhileFailing();

  await advanceTime(WHOLE_SCHEDULE_MS - 1);
  expect(phone.getSyncState(SITE_ID)).toBe('pending');
  await advanceTime(1);
  expect(phone.getSyncState(SITE_ID)).toBe('failed');
});

test('Sync now replays a failed item', async () => {
  const {phone, restoreServer} = await saveWhileFailing();
  await advanceTime(HOUR_MS);
  restoreServer();

  phone.dispatch(syncRequested());
  await advanceTime();

  expect(phone.getSyncState(SITE_ID)).toBe('synced');
});

test('reports one sync failure however often an item fails', async () => {
  const {phone, server, restoreServer} = await saveWhileFailing();
  await advanceTime(HOUR_MS);
  phone.dispatch(syncRequested());
  await advanceTime(HOUR_MS);
  restoreServer();

  phone.dispatch(syncRequested());
  await advanceTime();

  expect(server.acceptedItems).toMatchObject([
    {kind: 'updateSite'},
    {kind: 'recordSyncFailure', payload: {note: "Can't reach the server"}},
  ]);
});

test('Sync now does not replay a rejected item', async () => {
  const {phone, server} = await saveWhileFailing(
    buildApiError('validation_failed', 422),
  );
  server.api.sendOutboxItem.mockClear();

  phone.dispatch(syncRequested());
  await advanceTime(HOUR_MS);

  expect(server.api.sendOutboxItem).not.toHaveBeenCalled();
});

test('replays once when connectivity reports null, false, true, true', async () => {
  const {phone, server} = await saveWhileFailing();
  server.api.sendOutboxItem.mockClear();

  for (const isConnected of [null, false, true, true]) {
    phone.network.setConnected(isConnected);
    await advanceTime();
  }

  expect(server.api.sendOutboxItem).toHaveBeenCalledTimes(1);
});

test('uses no attempt while offline', async () => {
  const {phone} = await saveWhileFailing();

  phone.network.setConnected(false);
  await advanceTime(HOUR_MS);

  expect(phone.select(selectPendingChanges)).toMatchObject([{attempts: 1}]);
});

test('uses no attempt for a request that going offline cut short', async () => {
  const {phone, server} = await startStore();
  server.api.sendOutboxItem.mockImplementation(async () => {
    phone.network.setConnected(false);
    throw buildApiError('unreachable');
  });

  await phone.dispatch(updateSite(SITE_ID, {name: 'Garage'}));
  await advanceTime();

  expect(phone.select(selectPendingChanges)).toMatchObject([{attempts: 0}]);
});

test('keeps the time of the next attempt over a restart', async () => {
  const {phone, server} = await saveWhileFailing();
  await advanceTime(2000);

  await phone.restartApp();

  await advanceTime(2999);
  expect(server.api.sendOutboxItem).toHaveBeenCalledTimes(1);
  await advanceTime(1);
  expect(server.api.sendOutboxItem).toHaveBeenCalledTimes(2);
});

test.each([
  ['came due in the background', HOUR_MS],
  ['was scheduled before the clock was set back', -HOUR_MS],
])('sends a retry that %s on foreground', async (description, offsetMs) => {
  const {phone, server} = await saveWhileFailing();
  jest.setSystemTime(Date.now() + offsetMs);

  phone.appState.setForeground(true);
  await advanceTime();

  expect(server.api.sendOutboxItem).toHaveBeenCalledTimes(2);
});

test('keeps retrying a write attempt past the end of the schedule', async () => {
  const {phone, server} = await startStore();
  const restoreServer = server.failRequests('sendOutboxItem');
  const pmu = createFakePmu({deviceVersion: 3});
  await phone.applyLive(SITE_ID, {maxLoadAmps: 40}, pmu, {
    leavesAt: 'reconnect',
  });
  await advanceTime(HOUR_MS);

  restoreServer();
  await advanceTime(HOUR_MS);

  expect(server.acceptedItems).toMatchObject([{kind: 'recordPmuWriteAttempt'}]);
});
