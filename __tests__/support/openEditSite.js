import {buildCustomerItem, buildSiteItem} from './recordBuilders';
import {navigateTo, renderApp} from './renderApp';

export const CUSTOMER_ITEMS = [
  buildCustomerItem(),
  buildCustomerItem({
    customerId: 'customer-2',
    name: 'Mei Lin',
    address: 'Orchard House',
  }),
];

/** Opens Edit site on Priya Raman's site, which has `siteFields`. */
export async function openEditSite(siteFields) {
  const phone = await renderApp({
    items: [...CUSTOMER_ITEMS, buildSiteItem(siteFields)],
  });
  await navigateTo('EditSite', {siteId: 'site-1'});
  return phone;
}
