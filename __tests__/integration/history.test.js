import {selectHistoryEntries} from '../../src/store/history/historySelectors';
import {loadHistory} from '../../src/store/history/historyThunks';
import {decommissionSite, replacePmu} from '../../src/store/sites/siteThunks';
import {syncPhones} from '../support/realServer';
import {setUpSyncScenarios} from '../support/syncScenario';

const EXPECTED_ENTRIES = [
  {type: 'decommissioned', note: 'Building sold'},
  {type: 'pmuReplaced'},
  {type: 'configApplied', deviceVersion: 5},
  {type: 'configChanged', version: 5, appliedToDevice: false},
  {
    type: 'configChanged',
    version: 4,
    appliedToDevice: true,
    diff: {maxLoadAmps: {from: 32, to: 40}},
  },
  {type: 'scanned', pmuStatus: 'ok'},
  {type: 'created', version: 3},
];

const {startScenario} = setUpSyncScenarios();

async function doEveryAction({phoneA: phone, pmu, sparePmu}) {
  const device = {serial: sparePmu.serial, reading: null};
  await phone.scanTag(pmu);
  await phone.applyLive('site-1', {maxLoadAmps: 40}, pmu);
  await phone.saveWithoutDevice('site-1', {gridLimitKw: 5});
  await phone.applyPending('site-1', pmu);
  await phone.dispatch(
    replacePmu({siteId: 'site-1', previousPmuSerial: pmu.serial, device}),
  );
  await phone.dispatch(decommissionSite('site-1', 'Building sold'));
}

test('shows one entry for each action while offline', async () => {
  const scenario = await startScenario();
  await doEveryAction(scenario);

  await scenario.phoneA.dispatch(loadHistory('site-1'));

  expect(scenario.phoneA.select(selectHistoryEntries, 'site-1')).toMatchObject(
    EXPECTED_ENTRIES,
  );
});

test("adds the same entries to a teammate's open history", async () => {
  const scenario = await startScenario();
  await scenario.phoneB.dispatch(loadHistory('site-1'));
  await doEveryAction(scenario);

  await syncPhones(scenario.phoneA, scenario.phoneB);

  expect(scenario.phoneB.select(selectHistoryEntries, 'site-1')).toMatchObject(
    EXPECTED_ENTRIES,
  );
});
