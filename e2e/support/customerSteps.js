import {clickButton} from './setupSteps';

/** Matches an accessible name that starts with `name` and a comma. */
export function getRow(scope, name) {
  return scope.getByRole('button', {name: new RegExp(`^${name},`)});
}

export async function openCustomer(phone, customerName) {
  await phone.openTab('Customers');
  await getRow(phone.page, customerName).click();
}

/** Starts on a screen that lists the site. */
export async function openEditSite(page, siteName) {
  await getRow(page, siteName).click();
  await clickButton(page, 'Edit site');
}
