import {openCustomer} from '../support/customerActions';
import {expect, test} from '../support/fixtures';
import {getField, getRow, pressButton} from '../support/pageActions';

const LANDLORD_NAME = 'Redcliffe Wharf Residents’ Management Company Limited';

test('Customers before there are any', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await page.route('**/sync*', () => {});
  await phone.submitSignIn(company.lead);
  await pressButton(page, 'Continue while it downloads');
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

    await pressButton(page, 'Clear search');
    await phone.setConditions({isOnline: false});
    await getRow(page, 'Harbour Foods Ltd').click();
    await pressButton(page, 'Edit customer');
    await getField(page, 'Phone').fill('0117 496 0143');
    await pressButton(page, 'Save');
    await expect(page.getByText('Map unavailable offline')).toBeVisible();
    await captureState('customer-detail-offline');

    await pressButton(page, 'Back');
    await expect(getRow(page, 'Harbour Foods Ltd')).toContainText('Pending');
    await captureState('customers-offline');
  });

  test('Customer detail', async ({phone, page, captureState}) => {
    await openCustomer(phone, 'Priya Raman');
    await expect(
      page.getByRole('img', {name: 'Map with 3 pins'}),
    ).toBeVisible();
    await captureState('customer-detail');

    await pressButton(page, 'Delete customer');
    await expect(page.getByRole('dialog')).toContainText('Reassign');
    await captureState('customer-delete-refused');

    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await getRow(page, 'Piotr Kowalski').click();
    await expect(page.getByText('No sites yet')).toBeVisible();
    await captureState('customer-detail-no-sites');

    await pressButton(page, 'Delete customer');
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

    await pressButton(page, 'Delete customer');
    await expect(page.getByRole('dialog')).toContainText('Reassign');
    await captureState('customer-delete-refused-many-sites');
  });

  test('Customer form', async ({phone, page, captureState}) => {
    await phone.openTab('Customers');
    await pressButton(page, 'Add customer');
    await expect(getField(page, 'Customer name')).toBeVisible();
    await captureState('customer-form-new');

    await getField(page, 'Phone').fill('ask reception');
    await getField(page, 'Email').fill('tomas@ortega');
    await pressButton(page, 'Save');
    await expect(page.getByText('Enter the billing address')).toBeVisible();
    await captureState('customer-form-errors');

    await getField(page, 'Customer name').fill('Mr Tomas Ortega');
    await expect(page.getByText('Already a customer?')).toBeVisible();
    await captureState('customer-form-duplicate');

    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await getRow(page, LANDLORD_NAME).click();
    await pressButton(page, 'Edit customer');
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
  await pressButton(page, 'Edit customer');
  await getField(page, 'Phone').fill('07700 900124');
  await pressButton(page, 'Save');
  await expect(page.getByText('Some details were not accepted')).toBeVisible();
  await captureState('customer-detail-failed');

  await pressButton(page, 'Edit customer');
  await expect(getField(page, 'Phone')).toHaveValue('07700 900124');
  await captureState('customer-form-rejected');

  await company.postOutboxItem('deleteCustomer', {customerId: customer.id});
  await expect(page.getByText('Deleted by another installer')).toBeVisible();
  await captureState('customer-form-deleted');

  await pressButton(page, 'Back');
  await expect(
    page.getByRole('heading', {name: 'Priya Raman was deleted'}),
  ).toBeVisible();
  await captureState('customer-detail-deleted');
});
