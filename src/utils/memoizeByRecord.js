/**
 * Caches `deriveValue(record)` for as long as the record object lives. Reselect's
 * weakMapMemoize does the same at several times the cost per call.
 */
export function memoizeByRecord(deriveValue) {
  const valuesByRecord = new WeakMap();
  return record => {
    let value = valuesByRecord.get(record);
    if (value === undefined) {
      value = deriveValue(record);
      valuesByRecord.set(record, value);
    }
    return value;
  };
}
