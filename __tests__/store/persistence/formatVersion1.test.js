import {createFakeServices} from '../../../dev/fakes/fakeServices';
import {
  selectConfigurationForm,
  selectSerialByTagId,
} from '../../../src/store/drafts/draftSelectors';
import {buildInitialDraft} from '../../../src/store/drafts/setupDrafts';
import {selectHistoryEntries} from '../../../src/store/history/historySelectors';
import {loadHistory} from '../../../src/store/history/historyThunks';
import {selectSiteById} from '../../../src/store/records/recordSelectors';
import {selectHasCompletedFirstDownload} from '../../../src/store/sync/syncSelectors';
import {createTestPhone} from '../../support/createTestPhone';
// A phone's storage as release 1.0.0 writes it. Never edit this file.
import valuesByKey from './formatVersion1.json';

async function openStoredApp() {
  const services = createFakeServices();
  services.network.setConnected(false);
  for (const [key, value] of Object.entries(valuesByKey)) {
    await services.storage.setMany({[key]: JSON.stringify(value)});
  }
  const phone = createTestPhone(services);
  await phone.waitUntil(selectHasCompletedFirstDownload);
  return phone;
}

test('opens the records with the outbox applied', async () => {
  const phone = await openStoredApp();

  expect(phone.select(selectSiteById, 'site-1')).toMatchObject({
    name: 'Garage',
    pmuSerial: 'PMU-7F21A9',
  });
});

test('opens the outbox in order', async () => {
  const phone = await openStoredApp();

  expect(phone.getOutboxItems()).toMatchObject([
    {kind: 'recordPmuWriteAttempt', status: 'queued'},
    {kind: 'updateSite', status: 'queued'},
  ]);
});

test('opens the history', async () => {
  const phone = await openStoredApp();

  await phone.dispatch(loadHistory('site-1'));

  expect(phone.select(selectHistoryEntries, 'site-1')).toMatchObject([
    {type: 'configChanged', version: 4},
    {type: 'created', version: 3},
  ]);
});

test('opens a configuration draft with its conflict', async () => {
  const phone = await openStoredApp();

  expect(phone.select(selectConfigurationForm, 'site-1')).toMatchObject({
    values: {maxLoadAmps: '40', gridLimitKw: '5'},
    conflict: {previousSettings: {gridLimitKw: 7.2}},
  });
});

test('opens a setup draft', async () => {
  const phone = await openStoredApp();

  const draft = phone.select(buildInitialDraft, {serial: 'PMU-31C0D4'});

  expect(draft.siteValues.name).toBe('Flat 7');
});

test('opens the tag id of an unconfirmed write', async () => {
  const phone = await openStoredApp();

  expect(phone.select(selectSerialByTagId, '04A1B2C3D4E5F6')).toBe(
    'PMU-7F21A9',
  );
});
