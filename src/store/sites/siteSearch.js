import {createSelector} from '@reduxjs/toolkit';

import {
  compactSerial,
  getNormalizedName,
  splitSearchTerms,
} from '../../utils/searchText';
import {selectCustomersById} from '../records/recordSelectors';
import {selectActiveSites} from './siteSelectors';

// A shorter term, such as the 12 of "flat 12", is part of too many serials.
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
    const termMatches = splitSearchTerms(query).reduce(
      (matches, term) => filterByTerm(matches, customersById, term),
      sites,
    );
    const serialPattern = createSerialPattern(query);
    if (!serialPattern) {
      return termMatches;
    }
    const matchedSites = new Set(termMatches);
    return sites.filter(
      site => matchedSites.has(site) || serialPattern.test(site.pmuSerial),
    );
  },
  // An empty query returns its input by design.
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

function filterByTerm(sites, customersById, term) {
  const serialTerm =
    term.length >= MIN_SERIAL_TERM_LENGTH && term.toUpperCase();
  return sites.filter(site => {
    if (
      (serialTerm && site.pmuSerial.includes(serialTerm)) ||
      getNormalizedName(site).includes(term)
    ) {
      return true;
    }
    const customer = customersById[site.customerId];
    return customer && getNormalizedName(customer).includes(term);
  });
}

/** Matches `query` across a serial's separators; null if it cannot be a serial. */
function createSerialPattern(query) {
  const characters = query.replace(/[\s-]/g, '');
  return characters.length >= MIN_SERIAL_TERM_LENGTH &&
    /^[a-z0-9]+$/i.test(characters)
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
