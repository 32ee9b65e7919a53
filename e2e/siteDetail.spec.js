import {changeMaxLoad} from './support/configurationActions';
import {expect, test} from './support/fixtures';
import {
  getField,
  getRow,
  getVisibleText,
  pressButton,
} from './support/pageActions';
import {setUpPmu} from './support/setupActions';
import {closeSite, openSite} from './support/siteActions';

test('moves a decommissioned site to Past and frees its serial', async ({
  company,
  phone,
  page,
}) => {
  const site = await company.createSite();
  await phone.signIn(company.installer);
  await openSite(page, 'Alder Lane garage');

  await pressButton(page, 'Mark decommissioned');
  await pressButton(page, 'Decommission');

  await getVisibleText(page, 'Past installation').waitFor();
  await closeSite(page);
  await page.getByRole('radio', {name: 'Past · 1'}).click();
  await expect(getRow(page, 'Alder Lane garage')).toBeVisible();
  await setUpPmu(phone, site.pmu, {
    siteName: 'Orchard House',
    customerName: 'Mei Lin',
  });
  await expect.poll(company.fetchRecords).toMatchObject({
    sites: expect.arrayContaining([
      expect.objectContaining({
        name: 'Orchard House',
        pmuSerial: 'PMU-7F21A9',
        status: 'active',
      }),
    ]),
  });
});

test("goes from Pending device through Pending to Synced on a teammate's tap", async ({
  company,
  phone,
  page,
  secondPhone,
}) => {
  const site = await company.createSite();
  await phone.signIn(company.lead);
  await openSite(page, 'Alder Lane garage');
  await changeMaxLoad(phone, '40');
  await secondPhone.signIn(company.installer);
  await openSite(secondPhone.page, 'Alder Lane garage');
  await expect(
    getVisibleText(secondPhone.page, 'Pending device'),
  ).toBeVisible();

  await secondPhone.setConditions({isOnline: false});
  await pressButton(secondPhone.page, 'Apply to PMU');
  await secondPhone.presentTag(site.pmu);
  await pressButton(secondPhone.page, 'Done');
  await expect(getVisibleText(secondPhone.page, 'Pending')).toBeVisible();
  await secondPhone.setConditions({isOnline: true});

  await expect(getVisibleText(secondPhone.page, 'Synced')).toBeVisible();
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  expect(site.pmu.getSettings().maxLoadAmps).toBe(40);
});

test("shows a teammate's change without a refresh", async ({
  company,
  phone,
  page,
}) => {
  const site = await company.createSite();
  await phone.signIn(company.lead);
  await openSite(page, 'Alder Lane garage');

  await company.saveConfiguration(site, {
    settings: {maxLoadAmps: 40},
    user: company.installer,
  });

  await expect(getVisibleText(page, '40 A')).toBeVisible();
});

test('still shows a late conflict after a restart', async ({
  company,
  phone,
  page,
}) => {
  const site = await company.createSite();
  await phone.signIn(company.installer);
  await openSite(page, 'Alder Lane garage');
  await phone.setConditions({isOnline: false});
  await changeMaxLoad(phone, '40');
  await closeSite(page);
  await company.saveConfiguration(site, {settings: {gridLimitKw: 5}});
  await phone.setConditions({isOnline: true});
  await getVisibleText(page, 'Failed').waitFor();

  await phone.restartApp();

  await openSite(page, 'Alder Lane garage');
  await expect(
    getVisibleText(page, 'Site changed by another installer'),
  ).toBeVisible();
  await pressButton(page, 'Review draft');
  await expect(getField(page, 'Max load')).toHaveValue('40');
});
