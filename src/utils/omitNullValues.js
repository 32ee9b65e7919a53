export function omitNullValues(object) {
  return Object.fromEntries(
    Object.entries(object).filter(([, value]) => (value ?? null) !== null),
  );
}
