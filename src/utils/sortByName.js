import {weakMapMemoize} from '@reduxjs/toolkit';

import {createSortKey} from './searchText';

const SEPARATOR = '\0';

const getSortEntry = weakMapMemoize(
  record => createSortKey(record.name) + SEPARATOR + record.id,
);

/**
 * Returns the records of `recordsById` in name order. It sorts strings, since
 * Hermes would interpret a comparator function for every comparison.
 */
export function sortByName(recordsById) {
  return Object.values(recordsById)
    .map(record => getSortEntry(record))
    .sort()
    .map(entry => recordsById[entry.slice(entry.lastIndexOf(SEPARATOR) + 1)]);
}
