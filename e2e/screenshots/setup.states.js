import {createFakePmu} from '../../dev/fakes/fakePmu';
import {expect, test} from '../support/fixtures';
import {getField, getHeading, pressButton} from '../support/pageActions';
import {fillLimits, fillWizard, scanTag} from '../support/setupActions';

const LONG_SERIAL = 'PMU-2027-BRISTOL-THREE-PHASE-000000-7F21A9';
const LONG_SITE_FIELDS = {
  siteName: 'St Bartholomew’s Community Centre, east wing plant room 12',
  customerName: 'Avonmouth and Severnside Housing Co-operative Limited',
};

test('New setup', async ({company, phone, page, captureState}) => {
  const pmu = createFakePmu({deviceVersion: 3});
  await company.createCustomer();
  await phone.signIn(company.installer);

  await scanTag(phone, createFakePmu({serial: 'PMU-C40E12'}));
  await expect(getHeading(page, 'Device')).toBeVisible();
  await captureState('setup-device');

  await pressButton(page, 'Close');
  await phone.presentTag(pmu);
  await expect(page.getByText('This PMU already has settings')).toBeVisible();
  await captureState('setup-device-has-settings');

  await pressButton(page, 'Next');
  await expect(getHeading(page, 'Customer and site')).toBeVisible();
  await pressButton(page, 'Next');
  await expect(page.getByText('Enter a site name')).toBeVisible();
  await captureState('setup-site-errors');

  await pressButton(page, 'Choose customer');
  await pressButton(page, /^Priya Raman/);
  await pressButton(page, 'Use the billing address');
  await pressButton(page, /^Use my location/);
  await expect(page.getByRole('button', {name: 'Remove pin'})).toBeVisible();
  await getField(page, 'Site name').fill('Alder Lane garage');
  await getHeading(page, 'Customer and site').click();
  await captureState('setup-site');

  await pressButton(page, 'Next');
  await page.getByRole('radio', {name: 'Time of use'}).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter the max load')).toBeVisible();
  await captureState('setup-configuration-errors');

  await fillLimits(page);
  await getField(page, 'Peak starts').fill('17:00');
  await getField(page, 'Peak ends').fill('21:00');
  await getHeading(page, 'Configuration').click();
  await captureState('setup-configuration');

  await pressButton(page, 'Save');
  await phone.presentTag(pmu);
  await expect(page.getByText('Synced').filter({visible: true})).toBeVisible();
  await captureState('setup-result-applied');
});

test('Unfinished setup', async ({company, phone, page, captureState}) => {
  await phone.signIn(company.installer);
  await scanTag(
    phone,
    createFakePmu({serial: LONG_SERIAL, status: 'fault', deviceVersion: 2}),
  );
  await fillWizard(page, LONG_SITE_FIELDS);

  await pressButton(page, 'Close');
  await expect(getHeading(page, 'Leave this setup?')).toBeVisible();
  await captureState('setup-discard');

  await pressButton(page, 'Finish later');
  await expect(getHeading(page, 'Hold phone near the PMU')).toBeVisible();
  await captureState('scan-unfinished-setup');

  await pressButton(page, /Unfinished setup/);
  await expect(getHeading(page, 'Device')).toBeVisible();
  await captureState('setup-resume');

  await pressButton(page, 'Start over');
  await expect(getHeading(page, 'Start over?')).toBeVisible();
  await captureState('setup-start-over');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Resume setup');
  await phone.setConditions({isOnline: false});
  await pressButton(page, 'Save without device');
  await expect(page.getByRole('button', {name: 'View site'})).toBeVisible();
  await captureState('setup-result-without-device');
});

test('Setup of a serial in use', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  await phone.signIn(company.installer);
  await scanTag(phone, createFakePmu());
  await expect(getHeading(page, 'Device')).toBeVisible();

  await company.createSite({name: LONG_SITE_FIELDS.siteName});
  await expect(getHeading(page, 'This PMU is already on a site')).toBeVisible();
  await captureState('setup-serial-in-use');
});

test('Setup after an interrupted write', async ({
  company,
  phone,
  page,
  captureState,
}) => {
  const pmu = createFakePmu();
  await phone.signIn(company.installer);
  await scanTag(phone, pmu);
  await fillWizard(page);
  await pressButton(page, 'Save');
  await phone.presentTag(pmu, {leavesAt: 'duringWrite'});
  await expect(getHeading(page, 'The PMU did not confirm')).toBeVisible();
  await phone.restartApp();

  await scanTag(phone, pmu);
  await expect(
    page.getByText('The last write was not confirmed'),
  ).toBeVisible();
  await captureState('setup-resume-unconfirmed');
});
