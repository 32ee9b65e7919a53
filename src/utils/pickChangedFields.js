/** Returns the entries of `fields` that differ from those of `record`. */
export default function pickChangedFields(record, fields) {
  const changedFields = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== record[name]),
  );
  // The server accepts lat and lng only as a pair.
  return 'lat' in changedFields || 'lng' in changedFields
    ? {...changedFields, lat: fields.lat, lng: fields.lng}
    : changedFields;
}
