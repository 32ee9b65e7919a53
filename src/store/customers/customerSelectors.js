import {createSelector} from '@reduxjs/toolkit';

import {createNameSorter} from '../../utils/createNameSorter';
import {memoizeByRecord} from '../../utils/memoizeByRecord';
import {normalizeText, splitSearchTerms} from '../../utils/searchText';
import {selectCustomersById} from '../records/recordSelectors';
import {selectAllSites} from '../sites/siteSelectors';

const NO_SITES = [];

const sortByName = createNameSorter();

/** The customers that are not deleted, in name order. */
export const selectCustomers = createSelector(
  [selectCustomersById],
  customersById =>
    sortByName(customersById).filter(customer => !customer.deletedAt),
);

const getSearchText = memoizeByRecord(({name, address, email, phone}) =>
  normalizeText(
    [name, address, email, phone, phone?.replace(/\D/g, '')].join(' '),
  ),
);

export const selectMatchingCustomers = createSelector(
  [state => selectCustomers(state), (state, query) => query],
  (customers, query) => {
    const terms = splitSearchTerms(query);
    return customers.filter(customer =>
      terms.every(term => getSearchText(customer).includes(term)),
    );
  },
);

const selectSitesByCustomerId = createSelector([selectAllSites], sites => {
  const sitesByCustomerId = {};
  for (const site of sites) {
    sitesByCustomerId[site.customerId] ??= [];
    sitesByCustomerId[site.customerId].push(site);
  }
  return sitesByCustomerId;
});

/** A customer's active and past sites, in name order. */
export const selectCustomerSites = (state, customerId) =>
  selectSitesByCustomerId(state)[customerId] ?? NO_SITES;

export const selectActiveSiteCount = (state, customerId) =>
  selectCustomerSites(state, customerId).filter(
    site => site.status === 'active',
  ).length;
