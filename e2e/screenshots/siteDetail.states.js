import {changeMaxLoad} from '../support/configurationActions';
import {expect, test} from '../support/fixtures';
import {getField, getVisibleText, pressButton} from '../support/pageActions';
import {closeSite, openSite} from '../support/siteActions';

const LONG_SITE_NAME =
  'Redcliffe Wharf underground car park and EV charging bays';

const SITE_NAMES_BY_STATE = {
  'site-synced': 'Alder Lane garage',
  'site-pending-device': 'Harbour Bakery',
  'site-fault': 'Mill Road workshop',
  'site-never-read': 'Greenbank Road loft',
};

test('Site detail of the demo firm', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await company.loadDemoData();
  await phone.signIn(company.lead);
  for (const [stateName, siteName] of Object.entries(SITE_NAMES_BY_STATE)) {
    await openSite(page, siteName);
    await captureState(stateName);
    await closeSite(page);
  }

  await openSite(page, LONG_SITE_NAME);
  await captureState('site-long-name');
  await pressButton(page, 'Mark decommissioned');
  await captureState('site-decommission-dialog');
  await pressButton(page, 'Cancel');
  await captureState('site-actions');
  await pressButton(page, 'Share setup record');
  await expect(page.getByText('PMU setup record')).toBeVisible();
  await captureState('site-share');
  await pressButton(page, 'Close');
  await closeSite(page);

  await page.getByRole('radio', {name: 'Past'}).click();
  await openSite(page, 'Quayside Café');
  await expect(page.getByText('PMU returned to stock')).toBeVisible();
  await captureState('site-past');
});

test('Site detail during a visit', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const site = await company.createSite({version: 3, lat: 51.47, lng: -2.59});
  await phone.signIn(company.installer);
  await openSite(page, site.name);
  await phone.setConditions({isOnline: false});
  await changeMaxLoad(phone, '40', site.pmu);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureState('site-pending');
  await phone.setConditions({isOnline: true});

  await pressButton(page, 'Edit configuration');
  await getField(page, 'Max load').fill('45');
  await expect
    .poll(async () => JSON.stringify(await phone.storage.getEntries()))
    .toContain('typedValues');
  await phone.restartApp();
  await openSite(page, site.name);
  await expect(getVisibleText(page, 'Unsaved draft')).toBeVisible();
  await captureState('site-draft');
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard it');

  await company.postOutboxItem('recordPmuWriteAttempt', {
    pmuSerial: site.pmuSerial,
    attemptedDeviceVersion: 5,
  });
  await expect(page.getByText('The last write')).toBeVisible();
  await captureState('site-unconfirmed-write');

  await pressButton(page, 'Read PMU');
  await captureState('site-read-pmu');
  site.pmu.resetToFactory();
  await phone.presentTag(site.pmu);
  await page.getByRole('heading', {name: site.name}).scrollIntoViewIfNeeded();
  await expect(page.getByText('The PMU reported version 0')).toBeVisible();
  await captureState('site-reset');
});
