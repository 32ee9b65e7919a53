import {getRow} from './pageActions';

export async function openCustomer(phone, customerName) {
  await phone.openTab('Customers');
  await getRow(phone.page, customerName).click();
}

/** Starts with the customer picker open. */
export function pickCustomer(page, customerName) {
  return getRow(page.getByRole('dialog'), customerName).click();
}
