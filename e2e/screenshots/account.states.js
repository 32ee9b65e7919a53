import {expect, test} from '../support/fixtures';
import {pressButton} from '../support/pageActions';

test('Account of a lead', async ({company, phone, page, captureState}) => {
  await phone.signIn(company.lead);
  await phone.openTab('Account');
  await expect(page.getByText('No changes waiting')).toBeVisible();
  await captureState('account-lead');

  await phone.setConditions({isOnline: false});
  await phone.openTab('Customers');
  await pressButton(page, 'Add customer');
  await page.getByLabel('Customer name').fill('Mei Lin');
  await page.getByLabel('Billing address').fill('3 Orchard Row, Bath');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Customer name')).toBeHidden();
  await phone.restartApp();
  await phone.openTab('Account');
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  await captureState('account-pending');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState('account-sign-out-warning');

  await pressButton(page, 'Stay signed in');
  await phone.setConditions({transportMode: 'hanging'});
  await phone.setConditions({isOnline: true});
  await expect(page.getByRole('button', {name: 'Syncing…'})).toBeVisible();
  await captureState('account-syncing');
});

test('Account of an installer', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await phone.signIn(company.installer);
  await phone.openTab('Account');
  await expect(page.getByText('No changes waiting')).toBeVisible();
  await captureState('account-installer');

  await phone.setConditions({transportMode: 'unreachable'});
  await pressButton(page, 'Sync now');
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await captureState('account-sync-failed');
});

test('Help', async ({company, phone, page, captureState}) => {
  await phone.signIn(company.installer);
  await phone.openTab('Account');
  await pressButton(page, /^Help/);
  await expect(page.getByText('Where to hold the phone')).toBeVisible();
  await captureState('help');

  await page
    .getByRole('heading', {name: 'Badges'})
    .evaluate(heading => heading.scrollIntoView());
  await captureState('help-badges');

  await page
    .getByRole('link', {name: 'Privacy policy'})
    .evaluate(link => link.scrollIntoView());
  await captureState('help-privacy-policy');
});
