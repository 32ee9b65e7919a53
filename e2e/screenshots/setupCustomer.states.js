import {createFakePmu} from '../../dev/fakes/fakePmu';
import {pickCustomer} from '../support/customerActions';
import {expect, test} from '../support/fixtures';
import {getField, getRow, pressButton} from '../support/pageActions';
import {scanTag} from '../support/setupActions';

const LOCATION_FAILURES = [
  {
    status: 'denied',
    title: 'Location not allowed',
    stateName: 'setup-location-denied',
  },
  {
    status: 'blocked',
    title: 'Location is off for Amptap',
    stateName: 'setup-location-blocked',
  },
  {
    status: 'timedOut',
    title: "Couldn't find your location",
    stateName: 'setup-location-timed-out',
  },
];

test.beforeEach(async ({company, phone, page}) => {
  await company.loadDemoData();
  await phone.signIn(company.installer);
  await scanTag(phone, createFakePmu({serial: 'PMU-C41D07'}));
  await pressButton(page, 'Next');
});

test('Customer in New setup', async ({page, captureState}) => {
  await pressButton(page, 'Choose customer');
  await expect(getRow(page.getByRole('dialog'), 'Amina Hassan')).toBeVisible();
  await captureState('setup-customer-picker');

  await page
    .getByRole('searchbox', {name: 'Search customers'})
    .fill('Zielinski');
  await expect(page.getByText('No matching customers')).toBeVisible();
  await captureState('setup-customer-picker-no-match');

  await pressButton(page, 'Add a customer');
  await expect(getField(page, 'Customer name')).toBeVisible();
  await captureState('setup-new-customer');

  await getField(page, 'Customer name').fill('Redcliffe Wharf');
  await getField(page, 'Email').fill(
    'building.manager@redcliffe-wharf-residents.example',
  );
  await expect(page.getByText('Already a customer?')).toBeVisible();
  await captureState('setup-new-customer-duplicate');

  await pressButton(page, 'Use this customer');
  await expect(getRow(page, 'Change customer')).toBeVisible();
  await captureState('setup-customer-long-name');
});

test('Location in New setup', async ({phone, page, captureState}) => {
  const locateButton = getRow(page, 'Use my location');
  await pressButton(page, 'Choose customer');
  await pickCustomer(page, 'Piotr Kowalski');
  await getField(page, 'Site name').fill('Wells Road garage');

  for (const {status, title, stateName} of LOCATION_FAILURES) {
    await phone.setConditions({locationStatus: status});
    await locateButton.click();
    await expect(page.getByText(title)).toBeVisible();
    await captureState(stateName);
  }

  await phone.setConditions({locationStatus: 'located'});
  await locateButton.click();
  await expect(locateButton).toContainText('Pinned to within 8 m');
  await captureState('setup-location-located');

  await pressButton(page, 'Remove pin');
  await phone.setConditions({locationDelayMs: 600000});
  await locateButton.click();
  await expect(locateButton).toContainText('Finding your location…');
  await captureState('setup-location-locating');
});
