import {memoizeByRecord} from './memoizeByRecord';
import {getNormalizedName} from './searchText';

const NUMBER_WIDTH = 8;
// Each insertion shifts the list, so many changes take one full sort instead.
const MAX_INSERTION_COUNT = 100;

const padNumber = digits => digits.padStart(NUMBER_WIDTH, '0');

/** A unique key that puts "adam" before "Zoe" and "2" before "10". */
const getSortKey = memoizeByRecord(
  record =>
    `${getNormalizedName(record).replace(/\d+/g, padNumber)}\0${record.id}`,
);

/**
 * Returns a function from `recordsById` to its records in name order. When few
 * records differ from its previous call, it moves only those.
 */
export function createNameSorter() {
  let previousRecordsById = {};
  let sortedRecords = [];

  return function sortByName(recordsById) {
    const records = Object.values(recordsById);
    const changedRecords = records.filter(
      record => previousRecordsById[record.id] !== record,
    );
    if (changedRecords.length > MAX_INSERTION_COUNT) {
      sortedRecords = sortRecords(records);
    } else {
      sortedRecords = sortedRecords.filter(
        record => recordsById[record.id] === record,
      );
      changedRecords.forEach(record => insertRecord(sortedRecords, record));
    }
    previousRecordsById = recordsById;
    return sortedRecords;
  };
}

// Sorts strings, since Hermes would interpret a comparator for every comparison.
function sortRecords(records) {
  const recordsBySortKey = new Map();
  records.forEach(record => recordsBySortKey.set(getSortKey(record), record));
  return [...recordsBySortKey.keys()]
    .sort()
    .map(sortKey => recordsBySortKey.get(sortKey));
}

function insertRecord(sortedRecords, record) {
  let low = 0;
  let high = sortedRecords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getSortKey(sortedRecords[middle]) < getSortKey(record)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  sortedRecords.splice(low, 0, record);
}
