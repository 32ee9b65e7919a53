import {openPendingChanges} from './support/accountActions';
import {pickCustomer} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {getVisibleText, pressButton} from './support/pageActions';
import {setUpSite} from './support/setupActions';

test('corrects a rejected new site without retyping it', async ({
  company,
  phone,
  page,
}) => {
  const deletedCustomer = await company.createCustomer({name: 'Priya Raman'});
  const otherCustomer = await company.createCustomer({name: 'Mei Lin'});
  await phone.signIn(company.installer);
  await phone.setConditions({isOnline: false});
  await setUpSite(phone, {
    siteName: 'Alder Lane garage',
    customerName: 'Priya Raman',
    serial: 'PMU-7F21A9',
  });
  await company.postOutboxItem('deleteCustomer', {
    customerId: deletedCustomer.id,
  });
  await phone.setConditions({isOnline: true});
  await openPendingChanges(phone);

  await pressButton(page, 'Fix');
  await pressButton(page, 'Choose customer');
  await pickCustomer(page, 'Mei Lin');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  expect((await company.fetchRecords()).sites).toMatchObject([
    {
      name: 'Alder Lane garage',
      customerId: otherCustomer.id,
      pmuSerial: 'PMU-7F21A9',
      syncState: 'synced',
    },
  ]);
});
