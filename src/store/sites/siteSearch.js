import {createSelector} from '@reduxjs/toolkit';

import {
  compactSerial,
  getNormalizedName,
  splitSearchTerms,
} from '../../utils/searchText';
import {selectCustomersById} from '../records/recordSelectors';
import {selectActiveSites} from './siteSelectors';

// In "flat 12", the short term must not match every serial that contains 12.
const MIN_SERIAL_TERM_LENGTH = 3;
const MIN_SIMILAR_SERIAL_LENGTH = 4;
const MAX_SIMILAR_SITE_COUNT = 3;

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
    const serialPattern = createSerialPattern(query);
    return sites.filter(
      site =>
        serialPattern?.test(site.pmuSerial) ||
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
    getNormalizedName(site).includes(term) ||
    (customer && getNormalizedName(customer).includes(term)) ||
    (term.length >= MIN_SERIAL_TERM_LENGTH &&
      site.pmuSerial.toLowerCase().includes(term))
  );
}

/** Matches `query` across a serial's separators; null if it cannot be a serial. */
function createSerialPattern(query) {
  const characters = query.replace(/[\s-]/g, '');
  return /^[a-z0-9]+$/i.test(characters)
    ? new RegExp([...characters].join('[^a-z0-9]*'), 'i')
    : null;
}

/** Active sites whose serial contains `text`, ignoring case and separators. */
export const selectSitesWithSimilarSerial = createSelector(
  [state => selectActiveSites(state), (state, text) => compactSerial(text)],
  (sites, serial) => {
    if (serial.length < MIN_SIMILAR_SERIAL_LENGTH) {
      return [];
    }
    const serialPattern = createSerialPattern(serial);
    return sites
      .filter(site => serialPattern.test(site.pmuSerial))
      .slice(0, MAX_SIMILAR_SITE_COUNT);
  },
);
