import {createFakePmu} from '../../dev/fakes/fakePmu';
import {getRow} from './customerSteps';
import {
  clickButton,
  fillLimits,
  getField,
  getHeading,
  scanTag,
} from './setupSteps';

/** Starts on Installations. The search brings any row of a long list into view. */
export async function openSite(page, siteName) {
  await page.getByRole('searchbox').fill(siteName);
  await getRow(page, siteName).click();
  await getHeading(page, siteName).waitFor();
}

/** Returns from a site that openSite opened to the whole list. */
export async function closeSite(page) {
  await clickButton(page, 'Back');
  await clickButton(page, 'Clear search');
}

/** Starts and ends on Site detail. Without `pmu`, it saves without the device. */
export async function changeMaxLoad(phone, maxLoadAmps, pmu) {
  await clickButton(phone.page, 'Edit configuration');
  await getField(phone.page, 'Max load').fill(maxLoadAmps);
  if (pmu) {
    await clickButton(phone.page, 'Apply live');
    await phone.presentTag(pmu);
  } else {
    await clickButton(phone.page, 'Save without device');
  }
  await clickButton(phone.page, 'Done');
}

/** Sets a new PMU up for an existing customer, and ends on Installations. */
export async function setUpSite(phone, {siteName, customerName, serial}) {
  const {page} = phone;
  const pmu = createFakePmu({serial});
  await scanTag(phone, pmu);
  await clickButton(page, 'Next');
  await clickButton(page, 'Choose customer');
  await getRow(page.getByRole('dialog'), customerName).click();
  await getField(page, 'Site name').fill(siteName);
  await clickButton(page, 'Use the billing address');
  await clickButton(page, 'Next');
  await fillLimits(page);
  await clickButton(page, 'Save');
  await phone.presentTag(pmu);
  await getHeading(page, 'PMU is set up').waitFor();
  await clickButton(page, 'Done');
}

export async function openPendingChanges(phone) {
  await phone.openTab('Account');
  await phone.page.getByRole('button', {name: /^\d+ changes? /}).click();
}
