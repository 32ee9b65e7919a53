import {clickButton} from './accountActions';

export {clickButton};

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

export function getHeading(page, name) {
  return page.getByRole('heading', {name, exact: true});
}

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
  await clickButton(page, 'New customer');
  await getField(page, 'Customer name').fill(customerName);
  await getField(page, 'Billing address').fill(address);
  await getField(page, 'Site name').fill(siteName);
  await clickButton(page, 'Use the billing address');
}

export async function fillLimits(page) {
  await getField(page, 'Max load').fill('40');
  await getField(page, 'Grid limit').fill('7.2');
  await getField(page, 'Backup reserve').fill('20');
}

/** Goes from the Device step to a filled-in Configuration step. */
export async function fillWizard(page, siteFields) {
  await clickButton(page, 'Next');
  await fillSiteStep(page, siteFields);
  await clickButton(page, 'Next');
  await fillLimits(page);
}

/** Sets `pmu` up through the wizard, and waits for the result. */
export async function setUpPmu(phone, pmu, siteFields) {
  await scanTag(phone, pmu);
  await fillWizard(phone.page, siteFields);
  await clickButton(phone.page, 'Save');
  await phone.presentTag(pmu);
  await getHeading(phone.page, 'PMU is set up').waitFor();
}
