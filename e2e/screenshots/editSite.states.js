import {pickCustomer} from '../support/customerActions';
import {expect, test} from '../support/fixtures';
import {getField, getRow, pressButton} from '../support/pageActions';
import {openEditSite} from '../support/siteActions';

const LONG_SITE_NAME =
  'Redcliffe Wharf underground car park and EV charging bays';

test('Edit site', async ({company, phone, page, captureState}) => {
  const sites = await company.loadDemoData();
  const siteId = sites['Canal Street studio'].id;
  await phone.signIn(company.installer);
  await openEditSite(page, 'Canal Street studio');
  await expect(page.getByRole('button', {name: 'Save'})).toBeDisabled();
  await captureState('edit-site-unchanged');

  await getField(page, 'Site name').fill('C');
  await getField(page, 'Address').fill('');
  await pressButton(page, 'Save');
  await expect(page.getByText("Enter the site's address")).toBeVisible();
  await captureState('edit-site-errors');

  await getField(page, 'Site name').fill('Canal Street pottery');
  await pressButton(page, 'Use the billing address');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureState('edit-site-changed');

  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('Discard changes?');
  await captureState('edit-site-discard');

  await pressButton(page, 'Keep editing');
  await company.postOutboxItem('updateSite', {
    siteId,
    address: '2a Canal Street, Bristol',
  });
  await expect(page.getByRole('alert')).toContainText(
    'Site changed by another installer',
  );
  await captureState('edit-site-conflict');

  await company.postOutboxItem('decommissionSite', {siteId});
  await expect(page.getByRole('alert')).toContainText(
    'This site was decommissioned',
  );
  await captureState('edit-site-decommissioned');
});

test('Edit site after a rejection', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await company.createSite({name: LONG_SITE_NAME});
  const customer = await company.createCustomer({name: 'Mei Lin'});
  await phone.signIn(company.installer);
  phone.allowConsoleError(/409/);
  await phone.setConditions({isOnline: false});
  await openEditSite(page, LONG_SITE_NAME);
  await getRow(page, 'Change customer').click();
  await pickCustomer(page, 'Mei Lin');
  await pressButton(page, 'Save');
  await company.postOutboxItem('deleteCustomer', {customerId: customer.id});
  await phone.setConditions({isOnline: true});
  await page.getByText('The customer was deleted').first().waitFor();
  await phone.restartApp();

  await openEditSite(page, LONG_SITE_NAME);
  await expect(page.getByText('Choose another customer')).toBeVisible();
  await captureState('edit-site-rejected');
});
