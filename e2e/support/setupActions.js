import {createFakePmu} from '../../dev/fakes/fakePmu';
import {pickCustomer} from './customerActions';
import {getField, getHeading, pressButton} from './pageActions';

export async function scanTag(phone, tag, tapOptions) {
  await phone.openTab('Scan');
  await phone.presentTag(tag, tapOptions);
}

/** Fills the wizard's second step, with a new customer. */
export async function fillSiteStep(
  page,
  {
    siteName = 'Alder Lane garage',
    customerName = 'Priya Raman',
    address = '14 Alder Lane, Bristol',
  } = {},
) {
  await pressButton(page, 'New customer');
  await getField(page, 'Customer name').fill(customerName);
  await getField(page, 'Billing address').fill(address);
  await getField(page, 'Site name').fill(siteName);
  await pressButton(page, 'Use the billing address');
}

export async function fillLimits(page) {
  await getField(page, 'Max load').fill('40');
  await getField(page, 'Grid limit').fill('7.2');
  await getField(page, 'Backup reserve').fill('20');
}

/** Goes from the Device step to a filled-in Configuration step. */
export async function fillWizard(page, siteFields) {
  await pressButton(page, 'Next');
  await fillSiteStep(page, siteFields);
  await pressButton(page, 'Next');
  await fillLimits(page);
}

/** Saves a filled-in setup to `pmu`, and waits for the result. */
export async function saveSetup(phone, pmu) {
  await pressButton(phone.page, 'Save');
  await phone.presentTag(pmu);
  await getHeading(phone.page, 'PMU is set up').waitFor();
}

/** Sets `pmu` up for a new customer, and ends on the result. */
export async function setUpPmu(phone, pmu, siteFields) {
  await scanTag(phone, pmu);
  await fillWizard(phone.page, siteFields);
  await saveSetup(phone, pmu);
}

/** Sets a new PMU up for an existing customer, and ends on Installations. */
export async function setUpSite(phone, {siteName, customerName, serial}) {
  const {page} = phone;
  const pmu = createFakePmu({serial});
  await scanTag(phone, pmu);
  await pressButton(page, 'Next');
  await pressButton(page, 'Choose customer');
  await pickCustomer(page, customerName);
  await getField(page, 'Site name').fill(siteName);
  await pressButton(page, 'Use the billing address');
  await pressButton(page, 'Next');
  await fillLimits(page);
  await saveSetup(phone, pmu);
  await pressButton(page, 'Done');
}
