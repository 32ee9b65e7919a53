import {memoizeByRecord} from './memoizeByRecord';
import {getNormalizedName} from './searchText';

const NUMBER_WIDTH = 8;

const padNumber = digits => digits.padStart(NUMBER_WIDTH, '0');

/** A unique key that puts "adam" before "Zoe" and "2" before "10". */
const getSortKey = memoizeByRecord(
  record =>
    `${getNormalizedName(record).replace(/\d+/g, padNumber)}\0${record.id}`,
);

/**
 * Returns the records of `recordsById` in name order. It sorts strings, since
 * Hermes would interpret a comparator function for every comparison.
 */
export function sortByName(recordsById) {
  const recordsBySortKey = new Map();
  Object.values(recordsById).forEach(record =>
    recordsBySortKey.set(getSortKey(record), record),
  );
  return [...recordsBySortKey.keys()]
    .sort()
    .map(sortKey => recordsBySortKey.get(sortKey));
}
