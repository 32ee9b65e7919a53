import {getRow, openCustomer} from '../support/customerSteps';
import {expect, test} from '../support/fixtures';
import {clickButton, getField} from '../support/setupSteps';

const LANDLORD_NAME = 'Redcliffe Wharf Residents’ Management Company Limited';

test('Customers before there are any', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await page.route('**/sync*', () => {});
  await phone.submitSignIn(company.lead);
  await clickButton(page, 'Continue while it downloads');
  await phone.openTab('Customers');
  await expect(
    page.getByRole('progressbar', {name: 'Loading customers'}),
  ).toBeVisible();
  await captureState('customers-skeleton');

  await page.unrouteAll();
  await phone.restartApp();
  await phone.openTab('Customers');
  await expect(page.getByText('No customers — add one')).toBeVisible();
  await captureState('customers-empty');
});

test.describe('on the demo firm', () => {
  test.beforeEach(async ({company, phone}) => {
    await company.loadDemoData();
    await phone.signIn(company.lead);
  });

  test('Customers', async ({phone, page, captureState}) => {
    await phone.openTab('Customers');
    await expect(getRow(page, 'Amina Hassan')).toBeVisible();
    await captureState('customers-filled');

    await page
      .getByRole('searchbox', {name: 'Search customers'})
      .fill('Zielinski');
    await expect(page.getByText('No matching customers')).toBeVisible();
    await captureState('customers-no-match');

    await clickButton(page, 'Clear search');
    await phone.setConditions({isOnline: false});
    await getRow(page, 'Harbour Foods Ltd').click();
    await clickButton(page, 'Edit customer');
    await getField(page, 'Phone').fill('0117 496 0143');
    await clickButton(page, 'Save');
    await expect(page.getByText('Map unavailable offline')).toBeVisible();
    await captureState('customer-detail-offline');

    await clickButton(page, 'Back');
    await expect(getRow(page, 'Harbour Foods Ltd')).toContainText('Pending');
    await captureState('customers-offline');
  });

  test('Customer detail', async ({phone, page, captureState}) => {
    await openCustomer(phone, 'Priya Raman');
    await expect(
      page.getByRole('img', {name: 'Map with 3 pins'}),
    ).toBeVisible();
    await captureState('customer-detail');

    await clickButton(page, 'Delete customer');
    await expect(page.getByRole('dialog')).toContainText('Reassign');
    await captureState('customer-delete-refused');

    await clickButton(page, 'Close');
    await clickButton(page, 'Back');
    await getRow(page, 'Piotr Kowalski').click();
    await expect(page.getByText('No sites yet')).toBeVisible();
    await captureState('customer-detail-no-sites');

    await clickButton(page, 'Delete customer');
    await expect(page.getByRole('dialog')).toContainText(
      'Delete this customer?',
    );
    await captureState('customer-delete-confirm');
  });

  test('Customer detail of a landlord', async ({phone, page, captureState}) => {
    await openCustomer(phone, LANDLORD_NAME);
    await expect(
      page.getByRole('heading', {name: LANDLORD_NAME}),
    ).toBeVisible();
    await captureState('customer-detail-long-names');

    await page
      .getByRole('heading', {name: 'Sites'})
      .evaluate(heading => heading.scrollIntoView());
    await captureState('customer-detail-many-sites');

    await clickButton(page, 'Delete customer');
    await expect(page.getByRole('dialog')).toContainText('Reassign');
    await captureState('customer-delete-refused-many-sites');
  });

  test('Customer form', async ({phone, page, captureState}) => {
    await phone.openTab('Customers');
    await clickButton(page, 'Add customer');
    await expect(getField(page, 'Customer name')).toBeVisible();
    await captureState('customer-form-new');

    await getField(page, 'Phone').fill('ask reception');
    await getField(page, 'Email').fill('tomas@ortega');
    await clickButton(page, 'Save');
    await expect(page.getByText('Enter the billing address')).toBeVisible();
    await captureState('customer-form-errors');

    await getField(page, 'Customer name').fill('Mr Tomas Ortega');
    await expect(page.getByText('Already a customer?')).toBeVisible();
    await captureState('customer-form-duplicate');

    await clickButton(page, 'Back');
    await clickButton(page, 'Discard');
    await getRow(page, LANDLORD_NAME).click();
    await clickButton(page, 'Edit customer');
    await expect(getField(page, 'Customer name')).toHaveValue(LANDLORD_NAME);
    await captureState('customer-form-edit');
  });
});

test('Customer changed on the server', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const customer = await company.createCustomer();
  await phone.signIn(company.lead);
  phone.allowConsoleError(/422/);
  await page.route('**/outbox', route => {
    const item = route.request().postDataJSON();
    return route.continue({
      postData: {...item, payload: {...item.payload, phone: 'none'}},
    });
  });
  await openCustomer(phone, 'Priya Raman');
  await clickButton(page, 'Edit customer');
  await getField(page, 'Phone').fill('07700 900124');
  await clickButton(page, 'Save');
  await expect(page.getByText('Some details were not accepted')).toBeVisible();
  await captureState('customer-detail-failed');

  await clickButton(page, 'Edit customer');
  await expect(getField(page, 'Phone')).toHaveValue('07700 900124');
  await captureState('customer-form-rejected');

  await company.postOutboxItem('deleteCustomer', {customerId: customer.id});
  await expect(page.getByText('Deleted by another installer')).toBeVisible();
  await captureState('customer-form-deleted');

  await clickButton(page, 'Back');
  await expect(
    page.getByRole('heading', {name: 'Priya Raman was deleted'}),
  ).toBeVisible();
  await captureState('customer-detail-deleted');
});
