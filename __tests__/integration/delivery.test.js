import WebSocket from 'ws';

import {createRealtimeClient} from '../../src/api/realtimeClient';
import {selectPendingChangeCount} from '../../src/store/outbox/outboxSelectors';
import {selectSiteById} from '../../src/store/records/recordSelectors';
import {updateSite} from '../../src/store/sites/siteThunks';
import {syncPhones, waitUntilIdle} from '../support/realServer';
import {setUpSyncScenarios} from '../support/syncScenario';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const {server, startScenario} = setUpSyncScenarios();

async function sendWithFault(phone, transportMode) {
  phone.transport.setMode(transportMode);
  phone.network.setConnected(true);
  await phone.saveWithoutDevice('site-1', {maxLoadAmps: 40});
  await waitUntilIdle(phone);
}

test('applies a change once when its response is lost', async () => {
  const {phoneA, fetchRecords} = await startScenario();
  await sendWithFault(phoneA, 'responseLost');

  await syncPhones(phoneA);

  const {configChanges} = await fetchRecords();
  expect(configChanges.map(change => change.toVersion)).toEqual([3, 4]);
  expect(phoneA.getSyncState('site-1')).toBe('pendingDevice');
});

test('counts a Wi-Fi login page as a failed attempt', async () => {
  const {phoneA} = await startScenario();

  await sendWithFault(phoneA, 'captivePortal');

  expect(phoneA.getOutboxItems()).toMatchObject([
    {kind: 'saveConfiguration', status: 'queued', attempts: 1},
  ]);
});

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('with a clock that is a year %s', (description, offsetMs) => {
  function shiftClock() {
    jest.useFakeTimers({
      now: Date.now() + offsetMs,
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  }

  afterEach(() => jest.useRealTimers());

  test('no change is missed', async () => {
    const {phoneA, phoneB} = await startScenario();
    shiftClock();
    await syncPhones(phoneB);
    await phoneA.dispatch(updateSite('site-1', {name: 'Garage'}));

    await syncPhones(phoneA, phoneB);

    expect(phoneB.select(selectSiteById, 'site-1').name).toBe('Garage');
  });

  test('the reading of a reset PMU gives Pending device', async () => {
    const {phoneA, phoneB, pmu} = await startScenario();
    shiftClock();
    pmu.resetToFactory();
    await phoneA.scanTag(pmu);

    await syncPhones(phoneA, phoneB);

    expect(phoneB.getSyncState('site-1')).toBe('pendingDevice');
  });
});

test("brings a teammate's change through the socket", async () => {
  const realtime = createRealtimeClient({baseUrl: server.url, WebSocket});
  const {phoneA, phoneB} = await startScenario({realtime});
  await syncPhones(phoneA, phoneB);
  const originalSite = phoneB.select(selectSiteById, 'site-1');

  await phoneA.dispatch(updateSite('site-1', {name: 'Garage'}));
  await phoneB.waitUntil(
    state => selectSiteById(state, 'site-1') !== originalSite,
  );

  expect(phoneB.select(selectSiteById, 'site-1').name).toBe('Garage');
});

test('delivers 200 offline changes exactly once, over an app restart and a server kill', async () => {
  const {phoneA, fetchRecords} = await startScenario();
  const limitsKw = Array.from({length: 200}, (_, index) => (index + 100) / 10);
  for (const gridLimitKw of limitsKw) {
    await phoneA.saveWithoutDevice('site-1', {gridLimitKw});
  }
  await phoneA.restartApp();

  phoneA.network.setConnected(true);
  await phoneA.waitUntil(state => selectPendingChangeCount(state) <= 100);
  await server.kill();
  await waitUntilIdle(phoneA);
  expect(phoneA.getOutboxItems()[0].attempts).toBe(1);
  await server.start();
  await syncPhones(phoneA);

  const {configChanges} = await fetchRecords();
  const savedLimitsKw = configChanges
    .sort((first, second) => first.toVersion - second.toVersion)
    .map(change => change.settings.gridLimitKw);
  expect(savedLimitsKw).toEqual([7.2, ...limitsKw]);
});
