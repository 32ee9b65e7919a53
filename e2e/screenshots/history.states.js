import moment from 'moment';

import {confirmConfiguration} from '../../dev/server/records.mjs';
import {
  applyLive,
  openEditConfiguration,
} from '../support/configurationActions';
import {expect, test} from '../support/fixtures';
import {getField, getHeading, pressButton} from '../support/pageActions';
import {openSite} from '../support/siteActions';

const getPastTime = hourCount =>
  moment().subtract(hourCount, 'hours').toISOString();

test('History: changes and restore', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const user = company.installer;
  const site = await company.createSite({user, createdAt: getPastTime(900)});
  await company.recordReading(site, {user, createdAt: getPastTime(24.1)});
  await company.saveConfiguration(site, {
    user,
    createdAt: getPastTime(24),
    settings: {tariffMode: 'timeOfUse', peakStart: '17:00', peakEnd: '21:00'},
  });
  await openEditConfiguration(phone, company.lead, site);
  await phone.setConditions({isOnline: false});
  await getField(page, 'Max load').fill('40');
  await applyLive(phone, site.pmu);
  await pressButton(page, /^History/);
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await captureState('history-not-synced');

  await phone.setConditions({isOnline: true});
  await expect(page.getByText('Not synced yet')).toBeHidden();
  await captureState('history');

  await page.getByLabel('Restore version 1').scrollIntoViewIfNeeded();
  await captureState('history-first-version');

  await pressButton(page, 'Restore version 1');
  await expect(page.getByText('Settings from version 1')).toBeVisible();
  await captureState('configuration-restored');
});

test('History: other events', async ({company, phone, page, captureState}) => {
  const site = await company.createSite({
    name: 'St Bartholomew’s Community Sports Pavilion, east plant room',
    isApplied: false,
    createdAt: getPastTime(900),
  });
  const postItem = (kind, payload, hourCount) =>
    company.postOutboxItem(
      kind,
      {siteId: site.id, ...payload},
      {createdAt: getPastTime(hourCount)},
    );
  await company.recordReading(site, {
    pmuStatus: 'fault',
    createdAt: getPastTime(72.3),
  });
  await postItem(
    'replacePmu',
    {previousPmuSerial: 'PMU-7F21A9', pmuSerial: 'PMU-31C0D4'},
    72.2,
  );
  await confirmConfiguration(company.lead, site.id, {
    createdAt: getPastTime(72.1),
  });
  await postItem('recordSyncFailure', {note: "Can't reach the server"}, 72);
  await postItem(
    'decommissionSite',
    {
      note: 'Pavilion closed for rebuilding. Unit isolated and left on the wall.',
    },
    0,
  );
  await phone.signIn(company.lead);
  await page.getByRole('radio', {name: /^Past/}).click();

  await phone.setConditions({areStorageReadsFailing: true});
  await openSite(page, site.name);
  await pressButton(page, /^History/);
  await expect(getHeading(page, "Couldn't open the history")).toBeVisible();
  await captureState('history-load-failed');

  await phone.setConditions({areStorageReadsFailing: false});
  await phone.storage.pauseReads();
  await pressButton(page, 'Try again');
  await expect(page.getByLabel('Loading history')).toBeVisible();
  await captureState('history-skeleton');

  await phone.storage.resumeReads();
  await expect(page.getByText('PMU replaced')).toBeVisible();
  await captureState('history-events');
});
