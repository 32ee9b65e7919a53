import {applyLive, openEditConfiguration} from './support/configurationActions';
import {expect, test} from './support/fixtures';
import {getField, getVisibleText, pressButton} from './support/pageActions';
import {openSite} from './support/siteActions';

test('applies a change live as a new version, with its diff in History', async ({
  company,
  phone,
  page,
}) => {
  const site = await company.createSite({version: 3});
  await openEditConfiguration(phone, company.installer, site);

  await getField(page, 'Max load').fill('40');
  await applyLive(phone, site.pmu);

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  expect(site.pmu.getDeviceVersion()).toBe(4);
  await pressButton(page, /^History/);
  await expect(
    page.getByText('Configuration changed · version 4'),
  ).toBeVisible();
  await expect(
    page.getByLabel('Max load changed from 32 A to 40 A'),
  ).toBeVisible();
});

test('keeps a change applied offline Pending until the connection returns', async ({
  company,
  phone,
  page,
}) => {
  const site = await company.createSite();
  await openEditConfiguration(phone, company.installer, site);
  await phone.setConditions({isOnline: false});
  await getField(page, 'Max load').fill('40');
  await applyLive(phone, site.pmu);
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await expect(
    getVisibleText(page, 'Offline — changes will sync'),
  ).toBeVisible();

  await phone.setConditions({isOnline: true});

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  expect((await company.fetchRecords()).configurations).toMatchObject([
    {maxLoadAmps: 40},
  ]);
});

test('restores the settings of an earlier version as a new version', async ({
  company,
  phone,
  page,
}) => {
  const site = await company.createSite();
  await company.saveConfiguration(site, {settings: {maxLoadAmps: 63}});
  await phone.signIn(company.installer);
  await openSite(page, site.name);
  await pressButton(page, /^History/);

  await pressButton(page, 'Restore version 1');
  await applyLive(phone, site.pmu);

  await expect(
    page.getByText('Configuration changed · version 3'),
  ).toBeVisible();
  expect(site.pmu.getSettings().maxLoadAmps).toBe(32);
});

test('copies the settings of another site to the PMU', async ({
  company,
  phone,
  page,
}) => {
  const settings = {
    maxLoadAmps: 63,
    gridLimitKw: 22,
    tariffMode: 'timeOfUse',
    peakStart: '22:00',
    peakEnd: '06:00',
    backupReservePct: 0,
  };
  await company.createSite({
    name: 'Harbour Bakery',
    pmuSerial: 'PMU-31C0D4',
    settings,
  });
  const site = await company.createSite();
  await openEditConfiguration(phone, company.installer, site);

  await pressButton(page, 'Copy settings from another site');
  await pressButton(page.getByRole('dialog'), /^Harbour Bakery/);
  await applyLive(phone, site.pmu);

  expect(site.pmu.getSettings()).toEqual(settings);
});

test('picks a peak time on the clock face', async ({company, phone, page}) => {
  await openEditConfiguration(
    phone,
    company.installer,
    await company.createSite(),
  );
  await page.getByRole('radio', {name: 'Time of use'}).click();
  await pressButton(page, 'Pick the start time');
  const sheet = page.getByRole('dialog');

  // The dial handles the pointer for its numerals, hence `force`.
  await sheet.getByText('17', {exact: true}).click({force: true});
  await sheet.getByText('30', {exact: true}).click({force: true});
  await pressButton(sheet, 'Set time');

  await expect(getField(page, 'Peak starts')).toHaveValue('17:30');
});
