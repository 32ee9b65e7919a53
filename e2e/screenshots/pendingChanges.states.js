import {openPendingChanges} from '../support/accountActions';
import {changeMaxLoad} from '../support/configurationActions';
import {expect, test} from '../support/fixtures';
import {getRow, getVisibleText, pressButton} from '../support/pageActions';
import {setUpSite} from '../support/setupActions';
import {closeSite, openSite} from '../support/siteActions';

test('A change that runs out of retries', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const site = await company.createSite();
  await phone.signIn(company.installer);
  await phone.setConditions({transportMode: 'unreachable'});
  await openSite(page, site.name);
  await changeMaxLoad(phone, '40', site.pmu);
  await changeMaxLoad(phone, '36');
  await closeSite(page);
  await openPendingChanges(phone);
  await expect(page.getByText('Next try at')).toBeVisible();
  await captureState('pending-changes-retrying');

  // Each Retry uses up one attempt of the retry schedule.
  await expect(async () => {
    await pressButton(page, 'Retry');
    await expect(getVisibleText(page, "Can't reach the server")).toBeVisible({
      timeout: 1000,
    });
  }).toPass({intervals: [0]});
  await captureState('pending-changes-failed');

  await getRow(page, site.name).first().click();
  await expect(getVisibleText(page, 'Failed')).toBeVisible();
  await captureState('site-failed');

  await phone.setConditions({transportMode: 'normal'});
  await pressButton(page, 'Retry');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await captureState('pending-changes-empty');
});

test('A conflict', async ({company, phone, page, captureState}) => {
  const site = (await company.loadDemoData())['Alder Lane garage'];
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});
  await openSite(page, site.name);
  await changeMaxLoad(phone, '40', site.pmu);
  await closeSite(page);
  await expect(getVisibleText(page, 'Active · 25')).toBeVisible();
  await captureState('installations-offline');

  await company.saveConfiguration(site, {
    settings: {gridLimitKw: 5},
    isApplied: false,
  });
  await phone.setConditions({isOnline: true});
  await expect(
    page.getByText('Site changed by another installer'),
  ).toBeVisible();
  await captureState('installations-conflict-toast');

  await openPendingChanges(phone);
  await captureState('pending-changes-conflict');
  await getRow(page, site.name).click();
  await captureState('site-conflict');
});

test('A rejected new site', async ({company, phone, page, captureState}) => {
  const siteName = 'Redcliffe Wharf underground car park and EV charging bays';
  const customer = await company.createCustomer({
    name: 'Redcliffe Wharf Residents’ Management Company Limited',
  });
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});
  await setUpSite(phone, {
    siteName,
    customerName: customer.name,
    serial: 'PMU-A40FF0',
  });
  await openPendingChanges(phone);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureState('pending-changes-offline');

  await company.postOutboxItem('deleteCustomer', {customerId: customer.id});
  await phone.setConditions({isOnline: true});
  await expect(page.getByText('The customer was deleted')).toBeVisible();
  await captureState('pending-changes-rejected');

  await getRow(page, siteName).click();
  await captureState('site-rejected');
  await pressButton(page, 'Discard');
  await captureState('pending-changes-discard-dialog');
  await pressButton(page, 'Discard it');
  await expect(page.getByText('This site is not on this phone')).toBeVisible();
  await captureState('site-discarded');
});
