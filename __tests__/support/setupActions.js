import {createFakePmu} from '../../dev/fakes/fakePmu';
import {openTab, renderApp} from './renderApp';
import {fillField, findHeading, presentTag, pressButton} from './userActions';

export async function scanTag(services, tag, tapOptions) {
  await openTab('Scan');
  await presentTag(services, tag, tapOptions);
}

/** Renders the app on the Device step of a setup for `pmu`. */
export async function startSetup({pmu = createFakePmu(), items} = {}) {
  const {server, services} = await renderApp({items});
  await scanTag(services, pmu);
  await findHeading('Device');
  return {server, services, pmu};
}

/** Fills the wizard's second step, with a new customer. */
export async function fillSiteStep(siteName = 'Alder Lane garage') {
  await pressButton('New customer');
  await fillField('Customer name', 'Mei Lin');
  await fillField('Billing address', '3 Orchard Way, Bath');
  await fillField('Site name', siteName);
  await fillField('Address', '14 Alder Lane, Bristol');
}

export async function fillLimits() {
  await fillField('Max load', '40');
  await fillField('Grid limit', '7,2');
  await fillField('Backup reserve', '20');
}

/** Goes from the Device step to a filled-in Configuration step. */
export async function fillWizard(siteName) {
  await pressButton('Next');
  await fillSiteStep(siteName);
  await pressButton('Next');
  await fillLimits();
}

/** Like fillWizard, but chooses the existing customer `customerName`. */
export async function fillWizardForCustomer(customerName) {
  await pressButton('Next');
  await pressButton('Choose customer');
  await pressButton(new RegExp(`^${customerName},`));
  await fillField('Site name', 'Orchard House');
  await pressButton('Use the billing address');
  await pressButton('Next');
  await fillLimits();
}
