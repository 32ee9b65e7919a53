import {expect, test} from './support/fixtures';
import {getField, getRow, pressButton} from './support/pageActions';
import {openEditSite} from './support/siteActions';

test.beforeEach(async ({company, phone, page}) => {
  await company.createSite();
  await phone.signIn(company.installer);
  await openEditSite(page, 'Alder Lane garage');
});

test('prompts for the address and stays usable when location is denied', async ({
  company,
  phone,
  page,
}) => {
  await phone.setConditions({locationStatus: 'denied'});

  await getRow(page, 'Use my location').click();

  await expect(page.getByRole('alert')).toContainText(
    'Type the address instead',
  );
  await pressButton(page, 'Type the address');
  await expect(getField(page, 'Address')).toBeFocused();
  await getField(page, 'Address').fill('2 Canal Street, Bristol');
  await pressButton(page, 'Save');
  await expect.poll(company.fetchRecords).toMatchObject({
    sites: [{address: '2 Canal Street, Bristol', lat: null, lng: null}],
  });
});

test('syncs a site name of 60 emoji', async ({company, page}) => {
  const name = '🔌'.repeat(60);

  await getField(page, 'Site name').fill(name);
  await pressButton(page, 'Save');

  await expect.poll(company.fetchRecords).toMatchObject({sites: [{name}]});
});

test('syncs a pin at 0, 0', async ({company, phone, page}) => {
  await phone.location.setPosition({lat: 0, lng: 0, accuracyMeters: 5});

  await getRow(page, 'Use my location').click();
  await pressButton(page, 'Save');

  await expect
    .poll(company.fetchRecords)
    .toMatchObject({sites: [{lat: 0, lng: 0}]});
});

test("focuses an inline customer's error before the site's", async ({page}) => {
  await pressButton(page, 'New customer');
  await getField(page, 'Site name').fill('');

  await pressButton(page, 'Save');

  await expect(getField(page, 'Customer name')).toBeFocused();
});
