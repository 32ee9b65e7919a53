import {openCustomer, pickCustomer} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {getField, getHeading, getRow, pressButton} from './support/pageActions';
import {openEditSite} from './support/siteActions';

async function deleteOpenCustomer(page) {
  await pressButton(page, 'Delete customer');
  await pressButton(page.getByRole('dialog'), 'Delete');
}

test('refuses to delete a customer with an active site', async ({
  company,
  phone,
  page,
}) => {
  await company.createSite();
  await phone.signIn(company.installer);
  await openCustomer(phone, 'Priya Raman');

  await pressButton(page, 'Delete customer');

  await expect(
    page.getByRole('heading', {name: 'Reassign or decommission sites first'}),
  ).toBeVisible();
  const {customers} = await company.fetchRecords();
  expect(customers).toMatchObject([{name: 'Priya Raman', deletedAt: null}]);
});

test('deletes a customer after its site is reassigned', async ({
  company,
  phone,
  page,
}) => {
  await company.createSite();
  const newOwner = await company.createCustomer({name: 'Mei Lin'});
  await phone.signIn(company.installer);
  await openCustomer(phone, 'Priya Raman');

  await openEditSite(page, 'Alder Lane garage');
  await getRow(page, 'Change customer').click();
  await pickCustomer(page, 'Mei Lin');
  await pressButton(page, 'Save');
  await getRow(page, 'Mei Lin').waitFor();
  await pressButton(page, 'Back');
  await deleteOpenCustomer(page);

  await expect(page.getByText('1 customer', {exact: true})).toBeVisible();
  await expect.poll(company.fetchRecords).toMatchObject({
    sites: [{customerId: newOwner.id}],
    customers: expect.arrayContaining([
      expect.objectContaining({
        name: 'Priya Raman',
        deletedAt: expect.any(String),
      }),
    ]),
  });
});

test('keeps only the name of a deleted customer, on its past site, on a second phone', async ({
  company,
  phone,
  page,
  secondPhone,
}) => {
  const customer = await company.createCustomer({
    address: '7 Billing Row, Bath',
    phone: '07700 900123',
    email: 'priya@raman.example',
    notes: 'Key safe by the side gate',
  });
  const site = await company.createSite({customerId: customer.id});
  await company.postOutboxItem('decommissionSite', {siteId: site.id});
  const readSecondStorage = async () =>
    JSON.stringify(await secondPhone.storage.getEntries());
  await secondPhone.signIn(company.installer);
  await expect.poll(readSecondStorage).toContain('07700 900123');
  await phone.signIn(company.lead);

  await openCustomer(phone, 'Priya Raman');
  await deleteOpenCustomer(page);

  await expect
    .poll(readSecondStorage)
    .not.toMatch(/Billing Row|07700 900123|priya@raman|Key safe/);
  await secondPhone.page.getByRole('radio', {name: /^Past/}).click();
  await expect(getRow(secondPhone.page, 'Alder Lane garage')).toContainText(
    'Priya Raman',
  );
});

test('syncs a customer added offline with pasted contact details', async ({
  company,
  phone,
  page,
}) => {
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});
  await phone.openTab('Customers');

  await pressButton(page, 'Add customer');
  await getField(page, 'Customer name').fill("<b>O'Neil & Sons</b>");
  await getField(page, 'Phone').fill('\u202a+44\u00a07700\u2011900123\u202c');
  await getField(page, 'Billing address').fill('8 Feeder Road, Bristol');
  await getField(page, 'Notes').fill('Side gate\nRing first');
  await pressButton(page, 'Save');
  await getHeading(page, "<b>O'Neil & Sons</b>").waitFor();
  await phone.setConditions({isOnline: true});

  await expect.poll(company.fetchRecords).toMatchObject({
    customers: [
      {
        name: "<b>O'Neil & Sons</b>",
        phone: '+44 7700-900123',
        email: null,
        notes: 'Side gate\nRing first',
      },
    ],
  });
});
