import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import {
  compactSerial,
  normalizeText,
  splitSearchTerms,
} from '../../utils/searchText';
import {selectCustomersById} from '../records/recordSelectors';
import {selectActiveSites} from './siteSelectors';

// In "flat 12", the short term must not match every serial that contains 12.
const MIN_SERIAL_TERM_LENGTH = 3;
const MIN_SIMILAR_SERIAL_LENGTH = 4;
const MAX_SIMILAR_SITE_COUNT = 3;

const getSearchName = weakMapMemoize(record => normalizeText(record.name));
const getSearchSerial = weakMapMemoize(site => compactSerial(site.pmuSerial));

/** Those of `sites` whose name, customer or serial matches `query`. */
export const selectMatchingSites = createSelector(
  [
    state => selectCustomersById(state),
    (state, sites) => sites,
    (state, sites, query) => query,
  ],
  (customersById, sites, query) => {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) {
      return sites;
    }
    const serialQuery = terms.join('').replaceAll('-', '');
    return sites.filter(
      site =>
        (serialQuery && getSearchSerial(site).includes(serialQuery)) ||
        terms.every(term =>
          matchesTerm(site, customersById[site.customerId], term),
        ),
    );
  },
  // An empty query returns its input by design.
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

function matchesTerm(site, customer, term) {
  return (
    getSearchName(site).includes(term) ||
    (customer && getSearchName(customer).includes(term)) ||
    (term.length >= MIN_SERIAL_TERM_LENGTH &&
      site.pmuSerial.toLowerCase().includes(term))
  );
}

/** Active sites whose serial contains `text`, ignoring case and separators. */
export const selectSitesWithSimilarSerial = createSelector(
  [state => selectActiveSites(state), (state, text) => compactSerial(text)],
  (sites, serial) =>
    serial.length < MIN_SIMILAR_SERIAL_LENGTH
      ? []
      : sites
          .filter(site => getSearchSerial(site).includes(serial))
          .slice(0, MAX_SIMILAR_SITE_COUNT),
);
